import { ENTITLEMENT_STATUSES, PLANS, STORES, type SubscriptionTerms } from '@fernhour/domain';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId, users } from '../accounts/tables';
import { instant, instantNow } from '../db/columns';

export const entitlementStatus = pgEnum('entitlement_status', ENTITLEMENT_STATUSES);
export const plan = pgEnum('plan', PLANS);
export const store = pgEnum('store', STORES);

export const entitlements = pgTable('entitlements', {
  userId: ownerId().primaryKey(),
  status: entitlementStatus().notNull().default('none'),
  plan: plan(),
  expiresAt: instant(),
  willRenew: boolean().notNull().default(false),
  trialUsed: boolean().notNull().default(false),
  source: store(),
  updatedAt: instantNow(),
});

/** The latest word of a store on each subscription. Entitlements are derived from these rows. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    source: store().notNull(),
    storeId: text().notNull(),
    /** Null while no account holds it, as after an account's deletion. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: entitlementStatus().$type<SubscriptionTerms['status']>().notNull(),
    plan: plan().notNull(),
    expiresAt: instant().notNull(),
    willRenew: boolean().notNull(),
    /** The store id of an earlier subscription, which no longer counts. */
    replaces: text(),
    /** Counts writes, so that a slow reading of the store can tell that it was overtaken. */
    revision: integer().notNull(),
    recheckAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.source, t.storeId] }),
    index('subscriptions_user').on(t.userId),
    index('subscriptions_replaces').on(t.replaces),
    index('subscriptions_recheck').on(t.recheckAt),
  ],
);
