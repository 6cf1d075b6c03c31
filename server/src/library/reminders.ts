import { LIMITS, type Reminder } from '@fernhour/domain';
import { reminderInputSchema, reminderSchema } from '@fernhour/domain/schemas';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { idParams, noContent, type Routes } from '../http/routes';
import { addDeleteRoute, saveOwned, type Collection } from './owned';
import { reminders } from './tables';

const REMINDERS: Collection = {
  table: reminders,
  max: LIMITS.reminders,
  whenFull: 'too_many_reminders',
  whenGone: 'item_gone',
};

const { userId: owner, ...fields } = getTableColumns(reminders);

export const readReminders = async (db: Queryable, userId: string): Promise<Reminder[]> =>
  db.select(fields).from(reminders).where(eq(owner, userId)).orderBy(reminders.time, reminders.id);

export const reminderRoutes: Routes = async (api) => {
  const { db } = api.context;

  api.get(
    '/reminders',
    { schema: { summary: 'Reminders, by time of day', response: { 200: reminderSchema.array() } } },
    ({ member }) => readReminders(db, member.id),
  );

  api.put(
    '/reminders/:id',
    {
      schema: {
        summary: 'Create or replace a reminder',
        params: idParams,
        body: reminderInputSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await saveOwned(request, REMINDERS, (tx, key) =>
        tx
          .insert(reminders)
          .values({ ...key, ...request.body })
          .onConflictDoUpdate({ target: [owner, reminders.id], set: request.body }),
      );
      return reply.code(204).send();
    },
  );

  addDeleteRoute(api, '/reminders/:id', reminders);
};
