import axios from 'axios';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { takeTurns } from '../../app/src/helper/turns';
import { issueToken } from '../../server/src/accounts/tokens';
import { startTestServer } from '../../server/test/harness';
import { FAULTS, startDevice } from './device';
import { anyEdit } from './edits';
import { createOracle } from './oracle';

const SCHEDULES = Number(process.env.SCHEDULES ?? 25);

const device = fc.constantFrom(0, 1);
const fates = fc.array(fc.oneof(fc.constant('fine'), fc.constantFrom(...FAULTS), anyEdit), {
  maxLength: 5,
});
const step = (weight, does, fields = {}) => ({
  weight,
  arbitrary: fc.record({ does: fc.constant(does), device, ...fields }),
});
const anySchedule = fc.array(
  fc.oneof(
    step(12, 'edit', { edit: anyEdit }),
    step(6, 'sync', { fates }),
    step(2, 'sync', { fates, writes: fc.integer({ min: 1, max: 4 }) }),
    step(1, 'race', { fates }),
    step(1, 'restart'),
    step(1, 'revoke'),
    step(1, 'straggle'),
  ),
  { maxLength: 80, size: 'max' },
);

let server, origin, items;

beforeAll(async () => {
  server = await startTestServer();
  origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  for (const title of ['A', 'B', 'C']) await server.addItem({ title });
  items = (await server.call('GET', '/catalogue')).json().content;
});
afterAll(() => server.stop());

async function startWorld() {
  const member = await server.addMember();
  const onServer = async () => (await member.call('GET', '/sync')).json();
  const playlist = `/playlists/${crypto.randomUUID()}`;
  await member.call('PUT', playlist, { name: 'Shared' });
  for (const { id } of items.slice(1)) await member.call('PUT', `${playlist}/items/${id}`, {});

  const start = await onServer();
  const oracle = createOracle(start);
  const answers = [];
  const inTurn = takeTurns();
  const overHttp = axios.getAdapter('fetch');

  /** One request at a time, so that the answers are noted in the order the server gave them. */
  async function deliver(request) {
    let response;
    await inTurn(async () => {
      response = await overHttp({ ...request, validateStatus: null });
      answers.push([
        request.headers.get('Idempotency-Key'),
        response.status,
        JSON.parse(request.data ?? '{}').name,
      ]);
    });
    return response;
  }

  const newToken = () => issueToken(server.db, member.id);
  return {
    origin,
    items,
    user: start.user,
    oracle,
    deliver,
    newToken,
    stragglers: [],
    answers,
    onServer,
  };
}

async function follow(schedule) {
  const world = await startWorld();
  const devices = [await startDevice(world), await startDevice(world)];
  const syncAll = async () => {
    for (const each of devices) await each.sync();
  };
  const actions = {
    edit: (one, { edit }) => one.edit(edit),
    sync: (one, { fates, writes }) => one.sync(fates, writes),
    race: (one, { fates }) =>
      Promise.all(devices.map((each) => each.sync(each === one ? fates : []))),
    revoke: (one) => server.callAs(one.token())('POST', '/auth/signout'),
    straggle: () => Promise.all(world.stragglers.splice(0).map(world.deliver)),
    async restart(one) {
      const before = one.state().snapshot;
      await one.restart();
      expect(one.state().snapshot).toEqual(before);
    },
  };

  try {
    await syncAll();
    for (const planned of schedule) await actions[planned.does](devices[planned.device], planned);

    // Once to sign in again, once to send, and once to hear what the other sent.
    await syncAll();
    await syncAll();
    await actions.straggle();
    await syncAll();

    const end = await world.onServer();
    for (const answer of world.answers) world.oracle.answered(...answer);
    world.oracle.verify(end);
    for (const each of devices) {
      await actions.restart(each);
      expect(each.state()).toEqual({ status: 'ready', snapshot: end, unsent: 0, stalled: false });
    }
  } finally {
    await Promise.all(devices.map((each) => each.kill()));
  }
}

test(
  'two devices converge through lost requests, lost replies, kills and 401s, with nothing lost or doubled',
  { timeout: SCHEDULES * 10_000 },
  () => fc.assert(fc.asyncProperty(anySchedule, follow), { numRuns: SCHEDULES, unbiased: true }),
);
