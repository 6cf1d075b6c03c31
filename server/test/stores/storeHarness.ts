import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Logger, runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import { appStoreVerifier } from '../../src/billing/appStore';
import { billingJobs } from '../../src/billing/jobs';
import { playStoreVerifier } from '../../src/billing/playStore';
import { startTestServer } from '../harness';
import { startFakeAppStore } from './fakeAppStore';
import { startFakePlayStore } from './fakePlayStore';

/** The real server and the real verifiers, set up from settings, over both fake stores. */
export async function startServerWithStores() {
  const [apple, google] = await Promise.all([startFakeAppStore(), startFakePlayStore()]);
  const keysDir = await mkdtemp(join(tmpdir(), 'fernhour-keys-'));
  const env = {
    ...apple.env,
    ...google.env,
    TERMS_URL: 'https://fernhour.test/terms',
    PRIVACY_URL: 'https://fernhour.test/privacy',
  };
  for (const [name, content] of Object.entries({ ...apple.files, ...google.files })) {
    env[name] = join(keysDir, name);
    await writeFile(env[name], content);
  }

  const server = await startTestServer({ env });
  const { context, db } = server;
  const { appStore, playStore, PUBLIC_URL } = context.settings;
  context.verifiers = {
    app_store: appStoreVerifier(appStore, { Client: apple.Client, onlineChecks: false }),
    play_store: playStoreVerifier(playStore, PUBLIC_URL, google.transporterOptions),
  };
  const { tasks } = billingJobs(context);

  /** Runs the waiting jobs, those that wait for a retry included. */
  async function runJobs() {
    await db.execute(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
    );
    const logger = new Logger(() => () => {});
    await runOnce({ pgPool: db.$client, taskList: tasks, logger, noHandleSignals: true });
    // The worker returns before it has recorded how its last job ended.
    const locked = 'select from graphile_worker.jobs where locked_at is not null';
    await vi.waitUntil(async () => (await db.execute(locked)).rowCount === 0, 30_000);
  }

  const push = ({ source }, notification) =>
    server.app.inject({
      method: 'POST',
      url: `/api/billing/notifications/${source}`,
      ...notification,
    });

  async function addMember() {
    const member = await server.addMember();
    return {
      ...member,
      claim: (receipt) => member.call('POST', '/billing/receipts', receipt),
      entitlement: async () => (await member.call('GET', '/me')).json().entitlement,
    };
  }

  return {
    ...server,
    apple,
    google,
    addMember,
    push,
    runJobs,

    /** A new member who has bought in the store and sent the receipt. */
    async addSubscriber(store, fields) {
      const member = await addMember();
      const subscription = store.sell({ accountId: member.id, ...fields });
      const receipt = store.receiptFor(subscription);
      return { member, subscription, receipt, reply: await member.claim(receipt) };
    },

    /** Changes a subscription in its store, which notifies the server. */
    async announce(store, subscription, change) {
      await push(store, store.notificationFor(Object.assign(subscription, change)));
      await runJobs();
    },

    async recheck() {
      await tasks.queue_rechecks();
      await runJobs();
    },

    stop: () =>
      Promise.all([server.stop(), apple.stop(), google.stop(), rm(keysDir, { recursive: true })]),
  };
}
