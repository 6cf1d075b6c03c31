import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { TooManyRequests } from '../http/errors';
import { keyedHash } from '../keyedHash';
import { allowances } from './tables';

export const ALLOWANCES = {
  codesPerAddress: { max: 5, minutes: 15 },
  // With five tries a code, this bounds a guesser's chances.
  codesPerAddressDaily: { max: 30, minutes: 24 * 60 },
  // A mobile carrier puts thousands of people behind one IP address.
  codesPerIp: { max: 1500, minutes: 60 },
  triesPerIp: { max: 5000, minutes: 60 },
  exportsPerMember: { max: 20, minutes: 60 },
};

/** One subject's share of a limit that all server processes count together. */
export function allowance(
  { db, settings }: Context,
  name: keyof typeof ALLOWANCES,
  subject: string,
) {
  const { max, minutes } = ALLOWANCES[name];
  const key = keyedHash(settings, name, subject);
  const { used, renewsAt } = allowances;

  return {
    /** Uses one, or throws a 429 that says how long to wait. */
    async spend() {
      const now = Date.now();
      const lapsed = sql`${renewsAt} <= ${new Date(now)}`;
      const [row] = await db
        .insert(allowances)
        .values({ key, used: 1, renewsAt: new Date(now + minutes * 60_000) })
        .onConflictDoUpdate({
          target: allowances.key,
          set: {
            used: sql`case when ${lapsed} then 1 else least(${used}, ${max}) + 1 end`,
            renewsAt: sql`case when ${lapsed} then excluded.renews_at else ${renewsAt} end`,
          },
        })
        .returning();
      if (row && row.used > max) {
        throw new TooManyRequests(Math.ceil((row.renewsAt.getTime() - now) / 1000));
      }
    },
    async refund() {
      await db
        .update(allowances)
        .set({ used: sql`greatest(${used} - 1, 0)` })
        .where(eq(allowances.key, key));
    },
    async renew() {
      await db.delete(allowances).where(eq(allowances.key, key));
    },
  };
}
