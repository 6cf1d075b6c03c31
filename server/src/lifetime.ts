import { codeOf } from './errorCode';
import { createLog } from './log';
import { SettingsError } from './settings';

/** How long requests and jobs in progress get to finish. Most supervisors wait 30 seconds. */
const GRACE_MS = 20_000;

const log = createLog('error');

/** Ends the process, in a plain sentence where the fault is the operator's to mend. */
export function fail(error: unknown): never {
  if (error instanceof SettingsError) {
    console.error(error.message);
  } else if (error instanceof Error && codeOf(error) === 'EADDRINUSE') {
    console.error(`PORT is taken (${error.message}): stop what uses it, or set another.`);
  } else {
    log.error({ err: error }, 'Fernhour has stopped');
  }
  process.exit(1);
}

interface Service {
  stop: () => Promise<void>;
  /** Rejects if the service cannot go on. */
  broken?: Promise<unknown>;
}

async function serve(start: () => Promise<Service>) {
  const service = await start();
  // The listeners stay, because one Ctrl-C arrives twice: from the terminal, and from npm.
  await new Promise((resolve, reject) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    service.broken?.catch(reject);
  }).finally(() => {
    setTimeout(fail, GRACE_MS, new Error('Work in progress did not finish in time'));
    return service.stop();
  });
}

/** Starts a service, stops it in good order on a signal, and ends the process. */
export function runUntilStopped(start: () => Promise<Service>): void {
  process.on('uncaughtException', fail);
  // graphile-worker does not await its record of a job's end, which fails when a connection is cut.
  process.on('unhandledRejection', (err) => log.error({ err }, 'Background work failed'));
  serve(start).then(() => process.exit(0), fail);
}
