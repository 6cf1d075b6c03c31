import { ApiError } from '@api/errors';
import { takeTurns } from '@helper/turns';
import { aSession, nextId } from '../../../domain/test/builders';
import { aSnapshot, aUser } from '../../test/accounts';
import { heldReply } from '../../test/answers';
import { memoryStorage } from '../../test/memoryStorage';
import { createReplica } from './replica';

const user = aUser();
const favourite = (itemId) => ({ kind: 'favorite.save', itemKind: 'content', itemId, at: '' });
const failure = (status?) => new ApiError({ status, code: 'no', message: 'Not possible.' });
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function launch(storage = memoryStorage(), { online = true } = {}) {
  const api = {
    send: jest.fn(() => (online ? Promise.resolve() : Promise.reject(failure()))),
    getSnapshot: jest.fn(async () => aSnapshot(user)),
  };
  const [notify, onChange] = [jest.fn(), jest.fn()];
  const replica = createReplica({
    user,
    api,
    storage,
    lock: takeTurns(),
    newId: nextId,
    notify,
    onChange,
  });
  await replica.load();
  const state = () => onChange.mock.lastCall[0];
  const favourites = () => state().snapshot.favorites.map(({ itemId }) => itemId);
  return { ...replica, api, notify, state, favourites };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a write shows and is stored before anything is awaited, and leaves other slices as they were', async () => {
  const disk = new Map();
  const app = await launch(memoryStorage(disk));
  const before = app.state().snapshot;
  app.write([favourite('a')]);
  expect([app.favourites(), disk.size]).toEqual([['a'], 1]);
  await app.refresh();
  expect(app.state().snapshot.playlists).toBe(before.playlists);
});

test('a refused write is dropped with a message and does not hold up the next', async () => {
  const app = await launch();
  app.api.send.mockRejectedValueOnce(failure(404));
  app.api.getSnapshot.mockRejectedValue(failure());
  app.write([favourite('hidden'), favourite('b')]);
  await pass();
  expect(app.notify.mock.calls).toEqual([["A change wasn't saved. Not possible."]]);
  expect([app.favourites(), app.state().unsent]).toEqual([['b'], 0]);
});

test.each([undefined, 429, 500])(
  'after status %s a write is retried under one key, less and less often',
  async (status) => {
    const app = await launch();
    app.api.send.mockRejectedValue(failure(status));
    app.write([favourite('a')]);
    await pass(30_000);
    const keys = app.api.send.mock.calls.map(([, key]) => key);
    expect([5, 6]).toContain(keys.length);
    expect(new Set(keys).size).toBe(1);
    expect(app.state()).toMatchObject({ unsent: 1, stalled: true });

    app.api.send.mockResolvedValue();
    await pass(60_000);
    expect(app.state()).toMatchObject({ unsent: 0, stalled: false });
  },
);

test("a night's checkpoints take one entry, and a stale server does not win", async () => {
  const disk = new Map();
  const app = await launch(memoryStorage(disk), { online: false });
  const session = aSession({ secondsPlayed: 120 });
  for (const secondsPlayed of [450, 465, 480])
    app.write([{ kind: 'session.save', session: { ...session, secondsPlayed } }]);
  app.api.getSnapshot.mockResolvedValue(aSnapshot(user, { sessions: { items: [session] } }));
  await app.refresh();
  expect([...disk.keys()].filter((key) => key.startsWith('outbox:'))).toHaveLength(1);
  expect(app.state().snapshot.sessions.items).toMatchObject([{ secondsPlayed: 480 }]);
});

test.each([0, 1, 2, 3])(
  'a kill %i storage writes after the acknowledgement hides nothing at an offline start',
  async (writes) => {
    const disk = new Map();
    let left = Infinity;
    const app = await launch(
      memoryStorage(disk, () => {
        if (left-- <= 0) throw new Error('Killed');
      }),
    );
    await app.refresh();
    app.write([favourite('a'), favourite('b')]);
    left = writes;
    await pass();
    expect((await launch(memoryStorage(disk), { online: false })).favourites()).toEqual(['b', 'a']);
  },
);

test('a write accepted before the first sync still shows after a restart', async () => {
  const storage = memoryStorage();
  (await launch(storage)).write([favourite('a')]);
  await pass();
  const app = await launch(storage, { online: false });
  expect([app.favourites(), app.state().unsent, app.state().status]).toEqual([['a'], 0, 'loading']);
});

test('writes keep their order across a restart when the clock has gone back', async () => {
  const storage = memoryStorage();
  (await launch(storage, { online: false })).write([favourite('a')]);
  jest.setSystemTime(Date.now() - 3_600_000);
  (await launch(storage, { online: false })).write([
    { ...favourite('a'), kind: 'favorite.delete' },
  ]);
  expect((await launch(storage, { online: false })).favourites()).toEqual([]);
});

test('with storage full a write is kept in memory, the member is warned once, and it is sent', async () => {
  const full = memoryStorage();
  full.setItem = () => Promise.reject(new Error('Full'));
  const app = await launch(full, { online: false });
  app.write([favourite('a'), favourite('b')]);
  await pass(10_000);
  expect(app.notify.mock.calls).toEqual([[expect.stringContaining('out of space')]]);
  app.api.send.mockClear().mockResolvedValue();
  await app.refresh();
  expect(app.api.send.mock.calls.map(([{ itemId }]) => itemId)).toEqual(['a', 'b']);
});

test('a sync that began before a purchase does not lock the app again', async () => {
  const app = await launch();
  const { reply, give } = heldReply();
  app.api.getSnapshot.mockReturnValueOnce(reply).mockRejectedValue(failure());
  void app.refresh();
  await pass();
  app.setEntitlement({ status: 'trial', expiresAt: null });
  give(aSnapshot(user));
  await pass();
  expect(app.state().snapshot.user.entitlement.status).toBe('trial');
});

test("the first release's storage opens, and what cannot be read is left alone", async () => {
  const disk = new Map([
    [
      `library:${user.id}`,
      `{"version":1,"loaded":true,"settled":[],"snapshot":${JSON.stringify(aSnapshot(user))}}`,
    ],
    [`outbox:${user.id}:1`, '{"id":"1","order":1,"op":{"kind":"journal.save"}}'],
    [`outbox:${user.id}:2`, '{"id":"2","ord'],
    [
      `outbox:${user.id}:3`,
      '{"id":"3","order":3,"op":{"kind":"favorite.save","itemKind":"content","itemId":"a","at":""}}',
    ],
  ]);
  const app = await launch(memoryStorage(disk));
  expect([app.state().status, app.favourites()]).toEqual(['ready', ['a']]);
  await pass();
  expect([app.api.send.mock.calls.length, disk.size]).toEqual([1, 3]);
});
