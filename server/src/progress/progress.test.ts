import { isCompleted, localDateOf, mergeRuns, streakDays, weekTotals } from '@fernhour/domain';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { aCheckpoint } from '../../test/activity';
import { startTestServer } from '../../test/harness';
import { times } from '../../test/replies';
import { contentItems } from '../catalogue/tables';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

const meditation = await server.addItem();
const workout = await server.addItem({ type: 'workout' });

async function aMember(timezone = 'UTC') {
  const { call } = await server.addMember({ timezone });
  const get = async (path) => (await call('GET', path)).json();
  return {
    get,
    log: async (fields = {}) =>
      (await call('POST', '/sessions', aCheckpoint(meditation.id, { timezone, ...fields }))).json(),
    progressAt(time) {
      vi.setSystemTime(time);
      return get('/progress');
    },
  };
}

test('18 minutes of a 20-minute workout complete it', async () => {
  const { log, progressAt } = await aMember();
  const start = { contentId: workout.id, startedAt: '2025-01-06T07:00:00Z' };
  const { clientId, completed } = await log({ ...start, secondsPlayed: 1079, completed: true });
  expect(completed).toBe(false);
  expect(await log({ ...start, clientId, secondsPlayed: 1080 })).toMatchObject({ completed: true });
  expect(await progressAt('2025-01-06T08:00Z')).toEqual({
    streakDays: 1,
    weekMinutes: 18,
    weekMinutesByCategory: { meditate: 0, breathe: 0, sleep: 0, move: 18 },
  });
});

test('replayed, racing and stale checkpoints leave one session at its furthest', async () => {
  const { log, get } = await aMember();
  const { clientId } = aCheckpoint(meditation.id);
  const at = (secondsPlayed, positionSec) => log({ clientId, secondsPlayed, positionSec });
  await Promise.all([at(120, 500), at(480, 30), at(480, 30), at(300, 580)]);
  await at(120, 500);
  expect((await get('/sessions')).items).toMatchObject([{ secondsPlayed: 480, positionSec: 30 }]);
  expect(await at(480, 15)).toMatchObject({ secondsPlayed: 480, positionSec: 15 });
});

test("one member's clientId cannot touch another's session", async () => {
  const [owner, other] = [await aMember(), await aMember()];
  const session = await owner.log({ secondsPlayed: 60 });
  await other.log({ clientId: session.clientId });
  expect((await owner.get('/sessions')).items).toEqual([session]);
});

test('a session keeps its item as it was, and a hidden item can still be logged', async () => {
  const { log } = await aMember();
  const { id: contentId } = await server.addItem({ title: 'Before' });
  const { clientId } = await log({ contentId, secondsPlayed: 10 });
  await server.db
    .update(contentItems)
    .set({ title: 'After', durationSec: 3000, published: false })
    .where(eq(contentItems.id, contentId));
  expect(await log({ contentId, clientId })).toMatchObject({ title: 'Before', completed: true });
  expect(await log({ contentId })).toMatchObject({ title: 'After', completed: false });
  expect(await log({ contentId: clientId })).toMatchObject({ code: 'item_gone' });
});

test('today is not missed until it is over', async () => {
  const { log, progressAt } = await aMember();
  await log({ startedAt: '2025-01-06T07:00:00Z' });
  expect((await progressAt('2025-01-07T21:00Z')).streakDays).toBe(1);
  expect((await progressAt('2025-01-08T00:00Z')).streakDays).toBe(0);
});

test('a streak runs through a change of clocks', async () => {
  const { log, get } = await aMember('Europe/Berlin');
  vi.setSystemTime('2027-11-01T12:00Z');
  for (const time of ['10-30T07:00:00+02', '10-31T07:00:00+01', '11-01T07:00:00+01']) {
    await log({ startedAt: `2027-${time}:00` });
  }
  expect((await get('/progress')).streakDays).toBe(3);
});

test('a session over midnight belongs to the day and week of its start', async () => {
  const { log, progressAt } = await aMember('America/Los_Angeles');
  await log({ startedAt: '2025-01-12T23:50:00-08:00', secondsPlayed: 1200 });
  expect((await progressAt('2025-01-12T23:59-08:00')).weekMinutes).toBe(20);
  expect((await progressAt('2025-01-13T00:10-08:00')).weekMinutes).toBe(0);
});

test('a clock that is a little fast is believed, and an absurd one is refused', async () => {
  const { log } = await aMember();
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  expect(await log({ startedAt: inHours(2) })).toMatchObject({ completed: true });
  for (const startedAt of [inHours(48), '1970-01-01T00:10:00Z', '0000-01-01T00:00:00Z']) {
    expect(await log({ startedAt })).toMatchObject({ code: 'clock_wrong' });
  }
});

test('history pages through equal times without a gap, and /sync holds the whole week', async () => {
  const { log, get } = await aMember();
  const now = new Date().toISOString();
  await Promise.all(times(110, (n) => log({ startedAt: n < 70 ? now : '2025-01-06T07:00:00Z' })));

  const pages = [await get('/sessions?cursor=')];
  while (pages.at(-1).nextCursor) {
    pages.push(await get(`/sessions?cursor=${pages.at(-1).nextCursor}`));
  }
  const all = pages.flatMap((page) => page.items);
  expect(pages.map((page) => page.items.length)).toEqual([50, 50, 10]);
  expect(new Set(all.map((session) => session.clientId)).size).toBe(110);

  const { sessions } = await get('/sync');
  expect(sessions.items).toEqual(all.filter((session) => session.startedAt === now));
  expect((await get(`/sessions?cursor=${sessions.nextCursor}`)).items).toEqual(all.slice(70));
});

test("the server's progress is what the app works out offline, wherever the member travels", async () => {
  const now = Date.parse('2025-03-12T11:00Z');
  const zone = fc.constantFrom('Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Pago_Pago');
  const play = fc.record({
    contentId: fc.constantFrom(meditation.id, workout.id),
    timezone: zone,
    secondsPlayed: fc.constantFrom(0, 59, 539, 540, 1079, 1080, 5000),
    startedAt: fc.nat(150).map((hours) => new Date(now - hours * 3_600_000).toISOString()),
  });
  const property = fc.asyncProperty(zone, fc.array(play), async (timezone, plays) => {
    const { log, get, progressAt } = await aMember(timezone);
    const sessions = await Promise.all(plays.map(log));
    const today = localDateOf(now, timezone);
    const days = sessions
      .filter((session) => isCompleted(session.secondsPlayed, session.durationSec))
      .map(({ localDate }) => ({ from: localDate, to: localDate }));
    expect(await progressAt(now)).toEqual({
      streakDays: streakDays(days, today),
      ...weekTotals(sessions, today),
    });
    expect((await get('/sync')).completedRuns).toEqual(mergeRuns(days));
  });
  await fc.assert(property, { numRuns: 25 });
});
