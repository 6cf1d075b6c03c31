import { fileURLToPath } from 'node:url';
import { buildApp, type AppOptions } from '@fernhour/server/app';
import { createContext } from '@fernhour/server/context';
import { withLock } from '@fernhour/server/db/locks';
import { migrate } from '@fernhour/server/db/migrate';
import { closeApp } from '@fernhour/server/http/close';
import { startWorker } from '@fernhour/server/jobs/worker';
import { readSettings, withoutBlanks, type Environment } from '@fernhour/server/settings';
import { startInbox } from '@fernhour/server/test/inbox';
import { freePort } from '@fernhour/server/test/ports';
import { loadSamples } from '../samples/load';
import { devBillingRoutes, devLegalSettings, devVerifiers } from './billing';
import { ensureDatabase } from './database';
import { INBOX_PATH, inboxPage } from './inboxPage';
import { ensureTestLogins } from './logins';

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/fernhour_dev',
  PORT: '3000',
  LOG_LEVEL: 'warn',
  MAIL_FROM: 'Fernhour <hello@fernhour.test>',
  MEDIA_DIR: fileURLToPath(new URL('../../.data/media', import.meta.url)),
  SECRET: 'a secret for development only, known to everyone',
};

interface DevServerOptions extends Omit<AppOptions, 'routes'> {
  /** Settings that replace the defaults. PORT 0 picks a free port. */
  env?: Environment;
  /** This computer's address on a network whose phones should reach the server. */
  lanHost?: string;
}

/** The API and its worker, with the stand-ins, the sample library and the test logins. */
export async function startDevServer({ env = {}, lanHost, ...sites }: DevServerOptions = {}) {
  const given: Environment = { ...DEFAULTS, ...withoutBlanks(env) };
  const inbox = given.SMTP_URL ? undefined : await startInbox();
  if (given.PORT === '0') given.PORT = String(await freePort());
  given.SMTP_URL ??= inbox?.smtpUrl;
  given.HOST ??= lanHost ? '0.0.0.0' : '127.0.0.1';
  given.PUBLIC_URL ??= `http://${lanHost ?? 'localhost'}:${given.PORT}`;
  const settings = readSettings({ ...devLegalSettings(given.PUBLIC_URL), ...given });

  await ensureDatabase(settings.DATABASE_URL);
  const context = createContext(settings, { verifiers: devVerifiers });
  await migrate(context.db);
  await withLock(context.db, 'samples', async () => {
    await loadSamples(context);
    await ensureTestLogins(context);
  });

  const app = await buildApp(context, { ...sites, routes: [devBillingRoutes] });
  if (inbox) await app.register(inboxPage, { inbox });
  await app.listen({ port: settings.PORT, host: settings.HOST });
  const worker = await startWorker(context);

  return {
    url: settings.PUBLIC_URL,
    context,
    /** Absent when SMTP_URL is set. */
    inbox: inbox && { ...inbox, url: settings.PUBLIC_URL + INBOX_PATH },
    async stop() {
      await Promise.all([closeApp(app, 500), worker.stop(), inbox?.stop()]);
      await context.db.$client.end();
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
