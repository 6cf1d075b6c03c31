import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { DAY } from '../../test/stores/fakeStore';
import { startServerWithStores } from '../../test/stores/storeHarness';
import { subscriptions } from './tables';

const MINUTE = 60_000;
const server = await startServerWithStores();
const { apple, google, addMember, addSubscriber, announce, push, recheck, runJobs } = server;
const iso = (time) => new Date(time).toISOString();

afterAll(server.stop);
afterEach(async () => {
  vi.useRealTimers();
  await server.db.delete(subscriptions);
});

describe.each([apple, google])('$source', (store) => {
  afterEach(store.recover);

  test('a whole life: trial, renewal, grace, hold, recovery, cancellation and expiry', async () => {
    const { member, subscription, reply } = await addSubscriber(store, { phase: 'trial' });
    expect(reply.json()).toMatchObject({
      status: 'trial',
      plan: 'monthly',
      source: store.source,
      expiresAt: iso(subscription.expiresAt),
      willRenew: true,
      trialUsed: true,
    });
    const start = Date.now();
    const day = (number) => start + number * DAY;
    const on = async (number, change) => {
      vi.setSystemTime(day(number));
      await announce(store, subscription, change);
      return member.entitlement();
    };

    expect(await on(7, { phase: 'paid', expiresAt: day(37) })).toMatchObject({
      status: 'active',
      expiresAt: iso(day(37)),
    });
    expect(await on(37, { phase: 'grace', graceEndsAt: day(53) })).toMatchObject({
      status: 'grace',
      expiresAt: iso(day(53)),
    });
    expect(await on(53, { phase: 'hold' })).toMatchObject({ status: 'expired' });
    expect(await on(55, { phase: 'paid', expiresAt: day(85) })).toMatchObject({ status: 'active' });
    expect(await on(60, { autoRenew: false })).toMatchObject({
      status: 'active',
      expiresAt: iso(day(85)),
      willRenew: false,
    });
    expect(await on(85, { phase: 'expired' })).toMatchObject({
      status: 'expired',
      trialUsed: true,
    });
  });

  test('a refund locks at once, and replaying what came before it grants nothing', async () => {
    const { member, subscription, receipt } = await addSubscriber(store);
    const earlier = store.notificationFor(subscription);
    await announce(store, subscription, { phase: 'refunded' });
    expect(await member.entitlement()).toMatchObject({ status: 'expired', willRenew: false });

    await push(store, earlier);
    await runJobs();
    expect((await member.entitlement()).status).toBe('expired');
    expect((await member.claim(receipt)).json().status).toBe('expired');
  });

  test('after a plan change only the new plan counts', async () => {
    const { member, subscription, receipt } = await addSubscriber(store, { plan: 'annual' });
    const changed = store.changePlan(subscription, 'quarterly');
    await announce(store, changed);
    expect(await member.entitlement()).toMatchObject({ status: 'active', plan: 'quarterly' });

    await announce(store, changed, { phase: 'refunded' });
    expect((await member.claim(receipt)).json().status).toBe('expired');
  });

  test('a purchase reaches its account even if the phone never sends the receipt', async () => {
    const member = await addMember();
    await announce(store, store.sell({ accountId: member.id.toUpperCase() }));
    expect((await member.entitlement()).status).toBe('active');
  });

  test('notifications in any order, any number of times, leave the current state', async () => {
    const phase = fc.constantFrom('trial', 'paid', 'grace', 'hold', 'expired', 'refunded');
    const statuses = { trial: 'trial', paid: 'active', grace: 'grace' };
    const list = (of) => fc.array(of, { minLength: 3, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(list(phase), list(fc.nat()), async (history, picks) => {
        const graceEndsAt = Date.now() + DAY;
        const { member, subscription } = await addSubscriber(store, { graceEndsAt });
        const sent = history.map((next) =>
          store.notificationFor(Object.assign(subscription, { phase: next })),
        );
        const deliver = (pick) => push(store, sent[pick % sent.length]);
        const replies = await Promise.all([...picks, ...picks].map(deliver));
        await runJobs();
        expect(new Set(replies.map((reply) => reply.statusCode))).toEqual(new Set([204]));
        expect((await member.entitlement()).status).toBe(statuses[history.at(-1)] ?? 'expired');
      }),
      { numRuns: 6 },
    );
  });

  test.each(['a known', 'a new'])('a slow, older reading of %s purchase loses', async (kind) => {
    const member = await addMember();
    const subscription = store.sell({ accountId: member.id });
    if (kind === 'a known') await announce(store, subscription);

    const held = store.holdNextAnswer();
    const slowClaim = Promise.resolve(member.claim(store.receiptFor(subscription)));
    const sendOldAnswer = await held;
    await announce(store, subscription, { phase: 'refunded' });
    sendOldAnswer();
    expect((await slowClaim).json().status).toBe('expired');
  });

  test('with no notification, a payer keeps access across a late renewal', async () => {
    const { member, subscription } = await addSubscriber(store);
    const end = subscription.expiresAt;
    for (const minute of [-5, 0, 5, 10, 15, 20, 25]) {
      if (minute === 20) subscription.expiresAt += 30 * DAY;
      vi.setSystemTime(end + minute * MINUTE);
      expect((await member.entitlement()).status).toBe('active');
      await recheck();
    }
    expect((await member.entitlement()).expiresAt).toBe(iso(end + 30 * DAY));
  });

  test('with no notification, a refund and a recovery are each found within a day', async () => {
    const { member, subscription } = await addSubscriber(store, { plan: 'annual' });
    for (const [phase, status] of Object.entries({ refunded: 'expired', paid: 'active' })) {
      subscription.phase = phase;
      vi.setSystemTime(Date.now() + DAY);
      await recheck();
      expect((await member.entitlement()).status).toBe(status);
    }
  });

  test('a period that ends with no word from the store locks paid media', async () => {
    const { member, subscription } = await addSubscriber(store);
    const { id } = await server.addItem();
    const play = async () => (await member.call('GET', `/content/${id}/media`)).statusCode;
    expect(await play()).toBe(200);
    vi.setSystemTime(subscription.expiresAt);
    expect(await play()).toBe(403);
  });

  test('a subscription that the store no longer knows ends', async () => {
    const { member, subscription } = await addSubscriber(store);
    store.forget(subscription);
    await announce(store, subscription);
    expect((await member.entitlement()).status).toBe('expired');
  });

  test.each([401, 429, 500])('a store that answers %i changes nothing', async (statusCode) => {
    const { member, subscription, receipt } = await addSubscriber(store);
    const before = await member.entitlement();
    await push(store, store.notificationFor(Object.assign(subscription, { autoRenew: false })));

    store.failWith(statusCode);
    const reply = await member.claim(receipt);
    await runJobs();
    expect([reply.statusCode, reply.json().code]).toEqual([503, 'store_unreachable']);
    expect(await member.entitlement()).toEqual(before);

    store.recover();
    await runJobs();
    expect((await member.entitlement()).willRenew).toBe(false);
  });
});

test('with a subscription in each store, the better one counts', async () => {
  const { member, subscription: annual } = await addSubscriber(google, { plan: 'annual' });
  await announce(apple, apple.sell({ accountId: member.id }));
  expect(await member.entitlement()).toMatchObject({ source: 'play_store', plan: 'annual' });

  await announce(google, annual, { phase: 'refunded' });
  expect(await member.entitlement()).toMatchObject({ source: 'app_store', status: 'active' });
});
