import { STORES } from '@fernhour/domain';
import { addMinutes } from 'date-fns';
import { and, inArray, lte } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queryable } from '../db/connect';
import { enqueue, type Jobs } from '../jobs/queue';
import { askStore } from './askStore';
import { lockLedger } from './ledger';
import { refreshSubscription } from './refresh';
import { subscriptions } from './tables';
import type { SubscriptionKey } from './verifier';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      refresh_subscription: SubscriptionKey;
      acknowledge_purchase: SubscriptionKey;
      queue_rechecks: unknown;
    }
  }
}

/** Any number of requests for one subscription wait as a single job. */
export const queueRefresh = (db: Queryable, key: SubscriptionKey): Promise<void> =>
  enqueue(db, 'refresh_subscription', key, { key: `subscription:${key.source}:${key.storeId}` });

/** A refresh sets the next recheck. Until one succeeds, it falls due every five minutes. */
async function queueRechecks({ db, verifiers }: Context): Promise<void> {
  const now = new Date();
  const stores = STORES.filter((source) => verifiers[source]);
  const due = await db.transaction(async (tx) => {
    await lockLedger(tx);
    return tx
      .update(subscriptions)
      .set({ recheckAt: addMinutes(now, 5) })
      .where(and(lte(subscriptions.recheckAt, now), inArray(subscriptions.source, stores)))
      .returning({ source: subscriptions.source, storeId: subscriptions.storeId });
  });
  for (const key of due) await queueRefresh(db, key);
}

export const billingJobs: Jobs = (context) => ({
  tasks: {
    async refresh_subscription(key) {
      await refreshSubscription(context, key);
    },
    acknowledge_purchase: ({ source, storeId }) =>
      askStore(context, source, async (store) => store.acknowledge?.(storeId)),
    queue_rechecks: () => queueRechecks(context),
  },
  cron: [{ task: 'queue_rechecks', match: '* * * * *' }],
});
