import { sql } from 'drizzle-orm';
import type { Database, Transaction } from './connect';

/** Runs `work` while no other process on this database runs work of the same name. */
export async function withLock(db: Database, name: string, work: () => Promise<void>) {
  const holder = await db.$client.connect();
  try {
    await holder.query('select pg_advisory_lock(hashtext($1))', [`fernhour.${name}`]);
    await work();
  } finally {
    // Closing the connection gives up the lock.
    holder.release(true);
  }
}

/** Waits for any other transaction that has locked this name, and holds it until this one ends. */
export async function lockName(tx: Transaction, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
}
