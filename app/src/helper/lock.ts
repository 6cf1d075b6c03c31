import { takeTurns } from './turns';

const queues = new Map<string, ReturnType<typeof takeTurns>>();

/** Runs one task of each name at a time: across a browser's tabs, or else within this app. */
export async function withLock(name: string, task: () => Promise<void>): Promise<void> {
  const locks: LockManager | undefined = globalThis.navigator?.locks;
  if (locks) return locks.request(name, task);
  const inTurn = queues.get(name) ?? takeTurns();
  queues.set(name, inTurn);
  return inTurn(task);
}
