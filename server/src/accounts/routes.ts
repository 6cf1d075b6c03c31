import { profilePatchSchema, userSchema } from '@fernhour/domain/schemas';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { releaseSubscriptions } from '../billing/ledger';
import type { Transaction } from '../db/connect';
import { noContent, type Routes } from '../http/routes';
import { enqueue } from '../jobs/queue';
import { reminders } from '../library/tables';
import { allowance } from './allowances';
import { exportMember } from './export';
import { tokens, users } from './tables';
import { readUser } from './users';
import { writeOnce } from './writes';

async function deleteAccount(tx: Transaction, userId: string) {
  // First, so that billing's lock is always taken before the member's row.
  await releaseSubscriptions(tx, userId);
  await tx.update(users).set({ email: null, deletedAt: new Date() }).where(eq(users.id, userId));
  await tx.delete(tokens).where(eq(tokens.userId, userId));
  await tx.delete(reminders).where(eq(reminders.userId, userId));
  await enqueue(tx, 'erase_deleted_accounts', {});
}

export const accountRoutes: Routes = async (api) => {
  const { db } = api.context;

  api.get(
    '/me',
    { schema: { summary: 'The member and their entitlement', response: { 200: userSchema } } },
    ({ member }) => readUser(db, member.id),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change profile fields',
        body: profilePatchSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const { member, body } = request;
      if (Object.keys(body).length > 0) {
        await writeOnce(request, (tx) => tx.update(users).set(body).where(eq(users.id, member.id)));
      }
      return readUser(db, member.id);
    },
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account', response: noContent } },
    async ({ member }, reply) => {
      await db.transaction((tx) => deleteAccount(tx, member.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/export',
    {
      schema: {
        summary: 'Everything held on the member, as one file',
        response: { 200: z.looseObject({ exportedAt: z.string(), user: userSchema }) },
      },
    },
    async ({ member }, reply) => {
      await allowance(api.context, 'exportsPerMember', member.id).spend();
      const file = await exportMember(db, member.id);
      return reply
        .header('content-disposition', 'attachment; filename="fernhour-data.json"')
        .send(file);
    },
  );
};
