import { subDays } from 'date-fns/subDays';
import { isNotNull, lt } from 'drizzle-orm';
import type { Jobs } from '../jobs/queue';
import { allowances, appliedWrites, signInCodes, users } from './tables';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      erase_deleted_accounts: Record<string, never>;
      forget_expired: Record<string, never>;
    }
  }
}

export const accountJobs: Jobs = ({ db }) => ({
  tasks: {
    // Every table that holds something of a member's cascades from this row.
    async erase_deleted_accounts() {
      await db.delete(users).where(isNotNull(users.deletedAt));
    },
    async forget_expired() {
      await db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
      await db.delete(allowances).where(lt(allowances.renewsAt, new Date()));
      await db.delete(appliedWrites).where(lt(appliedWrites.appliedAt, subDays(new Date(), 90)));
    },
  },
  cron: [
    { task: 'erase_deleted_accounts', match: '20 3 * * *' },
    { task: 'forget_expired', match: '40 * * * *' },
  ],
});
