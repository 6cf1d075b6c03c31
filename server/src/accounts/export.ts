import { eq } from 'drizzle-orm';
import { subscriptionsOf } from '../billing/ledger';
import { readTogether, type Database } from '../db/connect';
import { changes } from '../editor/tables';
import { readLibrary } from '../library/sync';
import { readAllSessions } from '../progress/sessions';
import { readCompletedRuns } from '../progress/totals';
import { appliedWrites, tokens } from './tables';
import { readUser } from './users';

/** Everything that we hold on a member, apart from secrets that would unlock their account. */
export const exportMember = (db: Database, userId: string) =>
  readTogether(db, async (tx) => ({
    exportedAt: new Date().toISOString(),
    user: await readUser(tx, userId),
    subscriptions: await subscriptionsOf(tx, userId),
    signedInDevices: await tx
      .select({ signedInAt: tokens.createdAt })
      .from(tokens)
      .where(eq(tokens.userId, userId)),
    ...(await readLibrary(tx, userId)),
    sessions: await readAllSessions(tx, userId),
    completedRuns: await readCompletedRuns(tx, userId),
    appliedWrites: await tx.select().from(appliedWrites).where(eq(appliedWrites.userId, userId)),
    catalogueChanges: await tx.select().from(changes).where(eq(changes.userId, userId)),
  }));
