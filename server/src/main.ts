import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildApp } from './app';
import type { Context } from './context';
import { closeApp } from './http/close';
import { startWorker } from './jobs/worker';
import { runUntilStopped } from './lifetime';
import { CONSOLE_DIR, WEBSITE_DIR } from './paths';
import { releaseContext } from './release';
import { SettingsError } from './settings';

async function startWeb(context: Context) {
  const ifBuilt = (dir: string) => {
    if (existsSync(join(dir, 'index.html'))) return dir;
    context.log.warn(`${dir} holds no site, so it is not served. npm run build makes it.`);
  };
  const app = await buildApp(context, {
    websiteDir: ifBuilt(WEBSITE_DIR),
    consoleDir: ifBuilt(CONSOLE_DIR),
  });
  const { PORT: port, HOST: host, PUBLIC_URL: publicUrl } = context.settings;
  await app.listen({
    port,
    host,
    listenTextResolver: (url) => `Listening on ${new URL(url).host}`,
  });
  context.log.info({ publicUrl }, 'Fernhour is ready');
  return { stop: () => closeApp(app, 10_000) };
}

const PARTS = new Map([
  [undefined, [startWeb, startWorker]],
  ['web', [startWeb]],
  ['worker', [startWorker]],
]);

runUntilStopped(async () => {
  const parts = PARTS.get(process.argv[2]);
  if (!parts) throw new SettingsError('Usage: npm start [web | worker]. With neither, both run.');
  const context = await releaseContext();
  const running = await Promise.all(parts.map((start) => start(context)));
  return {
    async stop() {
      await Promise.all(running.map((part) => part.stop()));
      await context.db.$client.end();
    },
  };
});
