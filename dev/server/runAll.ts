import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runUntilStopped } from '@fernhour/server/lifetime';
import { SettingsError } from '@fernhour/server/settings';
import { freePort } from '@fernhour/server/test/ports';
import { concurrently } from 'concurrently';
import { printBanner } from './banner';
import { startDevServer } from './start';

const workspace = (name: string) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new SettingsError('--lan needs this computer to be on a network.');
  return found.address;
}

const EXPO_ENV = {
  // Without these three, Expo calls its makers' servers and downloads its debugger.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Without this, a new class in a lazy screen needs a restart.
  EXPO_NO_METRO_LAZY: '1',
};

runUntilStopped(async () => {
  const lanHost = process.argv.includes('--lan') ? lanAddress() : undefined;
  const server = await startDevServer({ env: process.env, lanHost });
  const [appPort, consolePort] = [await freePort(8081), await freePort(5173)];

  const { commands, result } = concurrently(
    [
      {
        name: 'app',
        cwd: workspace('dev'),
        command: `expo start --dev-client --port ${appPort} ${lanHost ? '--lan' : '--localhost'}`,
        env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: server.url },
      },
      {
        name: 'console',
        cwd: workspace('console'),
        command: `vite --port ${consolePort} --strictPort --logLevel warn`,
        env: { API_URL: server.url },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  const bundlersEnded = Promise.allSettled([result]);

  printBanner(server, {
    App: `http://localhost:${appPort}`,
    ...(lanHost && { Phone: `http://${lanHost}:${appPort}, in a development build` }),
    Console: `http://localhost:${consolePort}/console/`,
  });

  return {
    broken: bundlersEnded.then(() => {
      throw new SettingsError('A bundler has stopped, for the reason above, so the rest has too.');
    }),
    async stop() {
      for (const command of commands) command.kill();
      await Promise.all([bundlersEnded, server.stop()]);
    },
  };
});
