import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { devReceipt } from '../../../dev/server/billingReceipt';
import { newCertificateChain, newKeyPair } from '../../test/stores/certificateChain';
import { startServerWithStores } from '../../test/stores/storeHarness';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { askStore } from './askStore';
import { storeVerifiers } from './stores';

const server = await startServerWithStores();
const { apple, google, addMember, addSubscriber, announce, push, runJobs } = server;
afterAll(server.stop);

async function expectRefusal(receipt, statusCode = 400, code = 'bad_receipt') {
  const member = await addMember();
  const reply = await member.claim(receipt);
  expect([reply.statusCode, reply.json().code]).toEqual([statusCode, code]);
  expect((await member.entitlement()).status).toBe('none');
}

async function expectIgnoredNotification(store, statusCode, options, fields) {
  const member = await addMember();
  const subscription = store.sell({ accountId: member.id, ...fields });
  const reply = await push(store, store.notificationFor(subscription, options));
  await runJobs();
  expect(reply.statusCode).toBe(statusCode);
  expect((await member.entitlement()).status).toBe('none');
}

describe.each([apple, google])('$source', (store) => {
  test("another app's receipt, another product's and an unknown one grant nothing", async () => {
    await expectRefusal(store.receiptFor(store.sell({ appId: 'test.other.app' })));
    await expectRefusal(store.receiptFor(store.sell({ productId: 'stickers' })));
    const unknown = store.sell();
    store.forget(unknown);
    await expectRefusal(store.receiptFor(unknown));
  });

  test.each([
    ['a dev receipt', devReceipt(randomUUID(), 'annual', 'active').receipt],
    ['nonsense', 'a.b.c'],
    ['a path', '../x?y=\0'],
    ['a long text', 'x'.repeat(30_000)],
  ])('%s grants nothing', (_name, receipt) => expectRefusal({ source: store.source, receipt }));

  test('a subscription belongs to the account that bought it, whoever sends it first', async () => {
    const buyer = await addMember();
    const receipt = store.receiptFor(store.sell({ accountId: buyer.id }));
    await expectRefusal(receipt, 409, 'receipt_taken');
    expect((await buyer.claim(receipt)).json().status).toBe('active');
    await expectRefusal(receipt, 409, 'receipt_taken');
  });

  test('of several accounts that claim an unlinked purchase at once, one gets it', async () => {
    const receipt = store.receiptFor(store.sell());
    const members = await Promise.all([1, 2, 3, 4].map(() => addMember()));
    const replies = await Promise.all(members.map((member) => member.claim(receipt)));
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409, 409, 409]);
  });

  test('deleting an account frees its subscription for a restore', async () => {
    const { member, subscription, receipt } = await addSubscriber(store);
    await member.call('DELETE', '/me');
    await announce(store, subscription);
    const successor = await addMember();
    await successor.claim(receipt);
    await announce(store, subscription);
    expect((await successor.entitlement()).status).toBe('active');
  });

  test('a test notification is accepted, and an unsigned one is not', async () => {
    expect((await push(store, store.notificationFor())).statusCode).toBe(204);
    expect((await push(store, { payload: {} })).statusCode).toBe(401);
  });
});

describe('the App Store', () => {
  test.each([
    ['another root', newCertificateChain().sign],
    ['another key', (payload) => apple.sign(payload, newKeyPair('ec').privateKey)],
  ])('a signature under %s grants nothing', async (_name, sign) => {
    await expectRefusal(apple.receiptFor(apple.sell(), sign));
    await expectIgnoredNotification(apple, 401, { sign });
    await expectIgnoredNotification(apple, 401, { signInner: sign });
  });

  test.each(['Xcode', 'LocalTesting'])('the %s environment grants nothing', (environment) =>
    expectRefusal(apple.receiptFor(apple.sell({ environment }))),
  );

  test("App Review's sandbox purchase works, apart from a real one with the same id", async () => {
    const real = await addSubscriber(apple);
    const review = await addSubscriber(apple, { environment: 'Sandbox', id: real.subscription.id });
    expect(review.reply.json().status).toBe('active');
    await announce(apple, review.subscription, { phase: 'expired' });
    expect((await review.member.entitlement()).status).toBe('expired');
    expect((await real.member.entitlement()).status).toBe('active');
  });

  test('a downgrade waits for the renewal', async () => {
    const { member, subscription } = await addSubscriber(apple, { plan: 'annual' });
    await announce(apple, subscription, { nextPlan: 'monthly' });
    expect((await member.entitlement()).plan).toBe('annual');
  });

  test('subscribing again from a new account moves the subscription there', async () => {
    const { member, subscription } = await addSubscriber(apple);
    const payer = await addMember();
    await announce(apple, subscription, { accountId: payer.id });
    expect((await payer.entitlement()).status).toBe('active');
    expect((await member.entitlement()).status).toBe('none');
  });
});

describe('Google Play', () => {
  test.each([
    ['another key', { key: newKeyPair('rsa').privateKey }],
    ['another audience', { aud: 'https://other.test' }],
    ['another issuer', { iss: 'https://other.test' }],
    ["another customer's account", { email: 'push@other.test' }],
    ['an unverified address', { email_verified: false }],
  ])('a push under %s is refused', (_name, claims) =>
    expectIgnoredNotification(google, 401, claims),
  );

  test("another app's event on the topic is dropped", () =>
    expectIgnoredNotification(google, 204, {}, { appId: 'test.other.app' }));

  test('a purchase is acknowledged once, outlasting an outage', async () => {
    const { member, subscription, receipt } = await addSubscriber(google);
    google.failWith(503);
    await runJobs();
    google.recover();
    expect(subscription.acknowledged).toBe(0);
    await member.claim(receipt);
    await announce(google, subscription);
    expect(subscription.acknowledged).toBe(1);
  });

  test('a pending plan change leaves the earlier plan standing until it is paid', async () => {
    const { member, subscription } = await addSubscriber(google);
    const change = google.changePlan(subscription, 'annual');
    await announce(google, change, { phase: 'pending' });
    expect((await member.claim(google.receiptFor(change))).json().code).toBe('purchase_unpaid');
    expect(await member.entitlement()).toMatchObject({ status: 'active', plan: 'monthly' });
    expect(change.acknowledged).toBe(0);

    await announce(google, change, { phase: 'paid' });
    expect(await member.entitlement()).toMatchObject({ status: 'active', plan: 'annual' });
    expect(change.acknowledged).toBe(1);
  });

  test('a replaced token grants nothing, even when its replacement was seen first', async () => {
    const old = google.sell();
    await addSubscriber(google, { linkedId: old.id });
    const other = await addMember();
    await other.claim(google.receiptFor(old));
    expect((await other.entitlement()).status).toBe('none');
  });

  test('a pause locks, and resubscribing in the Play Store finds the account', async () => {
    const { member, subscription } = await addSubscriber(google);
    await announce(google, subscription, { phase: 'paused' });
    expect((await member.entitlement()).status).toBe('expired');

    const comeback = google.sell({ comebackOf: subscription });
    await announce(google, comeback);
    await announce(google, comeback);
    expect(comeback.acknowledged).toBe(1);
    expect((await member.entitlement()).status).toBe('active');
  });
});

test('a silent store is an outage after ten seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const answer = askStore(server.context, 'app_store', () => new Promise(() => {}));
  vi.advanceTimersByTime(10_000);
  await expect(answer).rejects.toMatchObject({ statusCode: 503 });
});

test("an outage is logged without the purchase token in the store's address", async () => {
  let written = '';
  const log = createLog('warn', { write: (line) => (written += line) });
  const failure = new Error('request to https://store.test/tokens/TOKEN failed, reason: ETIMEDOUT');
  const answer = askStore({ ...server.context, log }, 'play_store', () => Promise.reject(failure));
  await expect(answer).rejects.toMatchObject({ statusCode: 503 });
  expect(written).toContain('ETIMEDOUT');
  expect(written).not.toContain('TOKEN');
});

describe('settings', () => {
  const without = (pattern) =>
    Object.fromEntries(Object.entries(server.env).filter(([name]) => !pattern.test(name)));

  test('a store with no settings is off', async () => {
    const verifiers = storeVerifiers(readSettings(without(/^(APP_STORE|PLAY|TERMS|PRIVACY)_/)));
    const answer = askStore({ ...server.context, verifiers }, 'play_store', vi.fn());
    await expect(answer).rejects.toMatchObject({ statusCode: 400, code: 'store_off' });
  });

  test('a store with some settings names the rest, beside every other fault', () => {
    const env = {
      ...without(/^(SECRET|PLAY_PUSH_EMAIL|TERMS_URL|PRIVACY_URL)$/),
      APP_STORE_KEY: server.env.APP_STORE_ROOT_CERTIFICATE,
    };
    expect(() => readSettings(env)).toThrow(
      /^SECRET is missing.*\nAPP_STORE_KEY is wrong.*\nPLAY_PUSH_EMAIL is missing.*\nTERMS_URL is missing.*\nPRIVACY_URL is missing.*$/,
    );
  });

  test('anyone can read the addresses of the terms and the privacy policy', async () => {
    expect((await server.call('GET', '/billing/legal')).json()).toEqual({
      termsUrl: server.env.TERMS_URL,
      privacyUrl: server.env.PRIVACY_URL,
    });
  });
});
