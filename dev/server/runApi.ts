import { runUntilStopped } from '@fernhour/server/lifetime';
import { printBanner } from './banner';
import { startDevServer } from './start';

runUntilStopped(async () => {
  const server = await startDevServer({ env: process.env });
  printBanner(server);
  return server;
});
