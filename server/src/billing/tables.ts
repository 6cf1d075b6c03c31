import { ENTITLEMENT_STATUSES, PLANS, STORES } from '@fernhour/domain';
import { boolean, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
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
