import type { Logger } from 'pino';
import type { ReceiptVerifiers } from './billing/verifier';
import { connect, type Database } from './db/connect';
import { createLog } from './log';
import type { Settings } from './settings';

/** The outside services, handed in by an entry point. */
export interface Services {
  verifiers: ReceiptVerifiers;
}

/** What routes, jobs and operator commands share. */
export interface Context extends Services {
  settings: Settings;
  db: Database;
  log: Logger;
}

/** What `npm run operator` runs. It prints the text, and exits with 1 unless `ok`. */
export type Command = (context: Context, args: string[]) => Promise<{ text: string; ok: boolean }>;

export function createContext(settings: Settings, services: Services): Context {
  const log = createLog(settings.LOG_LEVEL);
  return { ...services, settings, log, db: connect(settings.DATABASE_URL, log) };
}
