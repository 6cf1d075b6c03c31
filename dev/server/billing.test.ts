import { refreshSubscription } from '@fernhour/server/billing/refresh';
import { subscriptions } from '@fernhour/server/billing/tables';
import { startTestServer } from '@fernhour/server/test/harness';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { devVerifiers, giveSubscription } from './billing';

const server = await startTestServer({ services: { verifiers: devVerifiers } });
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

test.each([
  ['trial', 'trial', 'active'],
  ['active', 'active', 'active'],
  ['cancelled', 'active', 'expired'],
  ['grace', 'grace', 'expired'],
  ['expired', 'expired', 'expired'],
])('the stage %s is %s now, and %s when rechecked in two years', async (stage, now, later) => {
  const member = await server.addMember();
  const status = async () => (await member.call('GET', '/me')).json().entitlement.status;
  await giveSubscription(server.context, member.id, 'active');
  await giveSubscription(server.context, member.id, stage);
  expect(await status()).toBe(now);

  vi.setSystemTime(Date.now() + 730 * 86_400_000);
  for (const { source, storeId } of await server.db.select().from(subscriptions)) {
    await refreshSubscription(server.context, { source, storeId });
  }
  expect(await status()).toBe(later);
});
