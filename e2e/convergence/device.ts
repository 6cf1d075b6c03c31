import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { ContentSummary, User } from '@fernhour/domain';
import { AxiosError, type AxiosAdapter } from 'axios';
import { createClient } from '../../app/src/api/http';
import { libraryApi } from '../../app/src/api/library';
import { createReplica, type Replica, type ReplicaState } from '../../app/src/sync/replica';
import { memoryStorage } from '../../app/test/memoryStorage';
import { operationFor, type Edit } from './edits';
import type { Oracle } from './oracle';

export const FAULTS = ['dropped', 'replyLost', 'arrivesLate', 'killedOnReply', 429, 503] as const;

/** What befalls one request. An edit is made while the request is under way. */
export type Fate = 'fine' | (typeof FAULTS)[number] | Edit;

export interface World {
  origin: string;
  user: User;
  items: ContentSummary[];
  oracle: Oracle;
  newToken: () => Promise<string>;
  /** Carries a request to the server, and gives the reply whatever its status. */
  deliver: AxiosAdapter;
  /** Requests that timed out and are still on their way. */
  stragglers: Parameters<AxiosAdapter>[0][];
}

/** The app's real outbox and HTTP client, on a disk that outlasts it and a network that misbehaves. */
export async function startDevice(world: World) {
  const disk = new Map<string, string>();
  let token = await world.newToken();
  let refused = false;
  let fates: Fate[] = [];
  let state: ReplicaState;
  let lastKey = '';
  let replica: Replica;
  let life: { writesLeft: number; turns: (() => Promise<void>)[] };

  function edit(made: Edit) {
    const op = life.writesLeft > 0 && operationFor(made, state.snapshot, world.items);
    if (!op) return;
    replica.write([op]);
    world.oracle.edited(lastKey, op);
  }

  const network: AxiosAdapter = async (request) => {
    const fate = life.writesLeft > 0 ? (fates.shift() ?? 'fine') : 'dropped';
    if (fate === 'arrivesLate') world.stragglers.push(request);
    if (fate === 'dropped' || fate === 'arrivesLate') throw new AxiosError();
    const response =
      typeof fate === 'number'
        ? {
            status: fate,
            statusText: '',
            headers: {},
            config: request,
            data: '{"code":"busy","message":"Busy"}',
          }
        : await world.deliver(request);
    if (typeof fate === 'object') edit(fate);
    if (fate === 'killedOnReply') life.writesLeft = 0;
    if (fate === 'replyLost') throw new AxiosError();
    if (response.status >= 400) throw new AxiosError('', '', request, null, response);
    return response;
  };

  const http = createClient(world.origin, () => (refused = true));
  http.defaults.adapter = network;

  async function launch() {
    const mine = (life = { writesLeft: Infinity, turns: [] as typeof life.turns });
    replica = createReplica({
      user: world.user,
      api: libraryApi(http, token),
      storage: memoryStorage(disk, () =>
        assert.ok(mine.writesLeft-- > 0, 'The app has been killed'),
      ),
      // The app takes its turns only within `sync`, so that a schedule always runs the same way.
      lock: (task) => new Promise((resolve) => mine.turns.push(() => task().then(resolve))),
      newId: () => (lastKey = randomUUID()),
      onChange: (next) => (state = next),
      notify: () => undefined,
    });
    await replica.load();
  }

  async function kill() {
    life.writesLeft = 0;
    await replica.close().catch(() => undefined);
  }

  await launch();
  return {
    edit,
    kill,
    state: () => state,
    token: () => token,
    restart: () => kill().then(launch),

    /** Syncs once. The app is killed after `writes` more writes to its disk, and then starts again. */
    async sync(planned: readonly Fate[] = [], writes = Infinity) {
      fates = [...planned];
      life.writesLeft = writes;
      void replica.refresh();
      for (const turn of life.turns.splice(0)) await turn();
      const killed = life.writesLeft <= 0;
      life.writesLeft = Infinity;
      if (!killed && !refused) return;
      await (killed ? kill() : replica.close());
      if (refused) token = await world.newToken();
      refused = false;
      await launch();
    },
  };
}
