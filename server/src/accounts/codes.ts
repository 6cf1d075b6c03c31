import { randomInt } from 'node:crypto';
import { LIMITS } from '@fernhour/domain';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/connect';
import { keyedHash } from '../keyedHash';
import type { Settings } from '../settings';
import { signInCodes } from './tables';

const hashesOf = (settings: Settings, email: string, code: string) => ({
  addressHash: keyedHash(settings, 'address', email),
  codeHash: keyedHash(settings, 'code', `${email} ${code}`),
});

/** Makes a code and hands it to `deliver`. A code that could not be delivered is withdrawn. */
export async function issueCode(
  { db, settings }: Context,
  email: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hashes = hashesOf(settings, email, code);
  const expiresAt = new Date(Date.now() + LIMITS.codeMinutes * 60_000);
  await db.insert(signInCodes).values({ ...hashes, expiresAt });
  try {
    await deliver(code);
  } catch (error) {
    await db.delete(signInCodes).where(eq(signInCodes.codeHash, hashes.codeHash));
    throw error;
  }
}

/** Uses up the code if it is open, else counts a wrong try. Tries at one address take turns. */
export async function redeemCode(
  tx: Transaction,
  settings: Settings,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  const { addressHash, codeHash } = hashesOf(settings, email, code);
  const open = await tx
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.addressHash, addressHash), gt(signInCodes.expiresAt, new Date())))
    .orderBy(signInCodes.id)
    .for('update');

  const match = open.find((row) => row.codeHash === codeHash);
  if (match) {
    await tx.delete(signInCodes).where(eq(signInCodes.id, match.id));
    return true;
  }

  const tried = inArray(
    signInCodes.id,
    open.map((row) => row.id),
  );
  if (open.some((row) => row.wrongTries + 1 >= LIMITS.codeTries)) {
    await tx.delete(signInCodes).where(tried);
  } else {
    const wrongTries = sql`${signInCodes.wrongTries} + 1`;
    await tx.update(signInCodes).set({ wrongTries }).where(tried);
  }
  return false;
}
