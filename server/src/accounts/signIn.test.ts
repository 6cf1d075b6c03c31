import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { startInbox } from '../../test/inbox';
import { freePort } from '../../test/ports';
import { outcome, tally, times } from '../../test/replies';
import { ALLOWANCES } from './allowances';
import { allowances, signInCodes, tokens } from './tables';

const server = await startTestServer({ env: { TRUST_PROXY: '127.0.0.1' } });
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

const anAddress = () => `${randomUUID()}@fernhour.test`;
const ask = (email, headers?) => server.call('POST', '/auth/signin', { email }, headers);
const answer = (email, code) => server.call('POST', '/auth/verify', { email, code });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const minutesPass = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);

async function codeFor(email) {
  expect(outcome(await ask(email))).toBe('202');
  return server.inbox.codeFor(email);
}

test('a mailed code signs in, to one account however the address is typed', async () => {
  const first = (await answer('ada@fernhour.test', await codeFor(' Ada@Fernhour.test'))).json();
  const again = (await answer('ADA@fernhour.test ', await codeFor('ada@fernhour.test'))).json();
  expect(first.user).toMatchObject({ email: 'ada@fernhour.test', entitlement: { status: 'none' } });
  expect((await server.callAs(again.token)('GET', '/me')).json()).toEqual(first.user);
});

test('replies do not reveal whether an address has an account', async () => {
  const { email: known } = await server.addMember();
  const replies = [];
  for (const email of [known, anAddress()]) {
    for (const path of ['/auth/signup', '/auth/signin']) {
      const { statusCode, body } = await server.call('POST', path, { email });
      const mail = server.inbox.messages.at(-1).text.replace(/\d{6}/, '');
      replies.push(`${statusCode} ${body} ${mail}`);
    }
  }
  expect(new Set(replies).size).toBe(1);
});

test('asking again leaves the earlier code good, once, also when entries race', async () => {
  const email = anAddress();
  const first = await codeFor(email);
  await codeFor(email);
  expect(await tally(times(4, () => answer(email, first)))).toEqual({
    200: 1,
    '400 wrong_code': 3,
  });
});

test('a code is good for its own address, for ten minutes', async () => {
  const email = anAddress();
  const [first, second] = [await codeFor(email), await codeFor(email)];
  expect(outcome(await answer(anAddress(), first))).toBe('400 wrong_code');
  minutesPass(9);
  expect(outcome(await answer(email, first))).toBe('200');
  minutesPass(1);
  expect(outcome(await answer(email, second))).toBe('400 wrong_code');
});

test.each([
  [4, '200'],
  [5, '400 wrong_code'],
])('after %i wrong tries at once, the right code gets %s', async (tries, expected) => {
  const email = anAddress();
  const code = await codeFor(email);
  await tally(times(tries, () => answer(email, wrong(code))));
  expect(outcome(await answer(email, code))).toBe(expected);
});

test('an address gets five codes in a quarter of an hour, and is told how long to wait', async () => {
  const email = anAddress();
  minutesPass(0);
  expect(await tally(times(7, () => ask(email)))).toEqual({ 202: 5, '429 too_many_requests': 2 });
  minutesPass(5);
  const refused = await ask(email);
  expect(refused.headers['retry-after']).toBe('600');
  expect(refused.json().message).toBe('Too many requests. Please try again in 10 minutes.');
  minutesPass(10);
  expect(outcome(await ask(email))).toBe('202');
});

test('the limit per IP address counts the client that a trusted proxy names', async () => {
  const from = (chain) => ask(anAddress(), { 'x-forwarded-for': chain });
  await server.db.delete(allowances);
  await from('192.0.2.1');
  await server.db.update(allowances).set({ used: ALLOWANCES.codesPerIp.max });

  expect(outcome(await from('192.0.2.7, 192.0.2.1'))).toBe('429 too_many_requests');
  expect(outcome(await from('192.0.2.2'))).toBe('202');
});

test('neither a code, its address nor a token is stored as it was sent', async () => {
  const email = anAddress();
  const { token } = (await answer(email, await codeFor(email))).json();
  const code = await codeFor(email);
  const rows = await Promise.all(
    [signInCodes, tokens, allowances].map((table) => server.db.select().from(table)),
  );
  for (const secret of [`"${code}"`, email, token]) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

test('requests that arrive together are each answered as their own member', async () => {
  const members = await Promise.all(times(6, () => server.addMember()));
  const callers = [...members, { call: server.callAs('made-up') }, ...members];
  const replies = await Promise.all(callers.map(({ call }) => call('GET', '/me')));
  expect(replies.map((reply) => reply.json().id)).toEqual(callers.map(({ id }) => id));
});

test('signing out revokes that token alone', async () => {
  const phone = await server.addMember();
  const website = await server.addMember({ email: phone.email });
  const bodiless = { 'content-type': 'application/json' };
  expect(outcome(await phone.call('POST', '/auth/signout', undefined, bodiless))).toBe('204');
  expect(outcome(await phone.call('GET', '/me'))).toBe('401 signed_out');
  expect(outcome(await website.call('GET', '/me'))).toBe('200');
});

test('the member is told when the mail server refuses their address', async () => {
  expect(outcome(await ask('ada@fernhour.invalid'))).toBe('400 undeliverable');
});

test('while SMTP is down the member is told, and their tries cost them nothing', async (t) => {
  const port = await freePort();
  const cutOff = await startTestServer({ env: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
  t.onTestFinished(cutOff.stop);
  const email = anAddress();
  const request = async () => outcome(await cutOff.call('POST', '/auth/signup', { email }));
  for (let attempt = 0; attempt < 7; attempt++) expect(await request()).toBe('503 mail_down');

  const inbox = await startInbox(port);
  t.onTestFinished(inbox.stop);
  expect(await request()).toBe('202');
  const code = await inbox.codeFor(email);
  expect(outcome(await cutOff.call('POST', '/auth/verify', { email, code }))).toBe('200');
});
