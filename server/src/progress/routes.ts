import {
  progressSchema,
  sessionCheckpointSchema,
  sessionPageSchema,
  sessionSchema,
} from '@fernhour/domain/schemas';
import * as z from 'zod';
import type { Routes } from '../http/routes';
import { historyReader, sessionSaver, type Cursor } from './sessions';
import { progressReader } from './totals';

const cursorSchema = z
  .string()
  .regex(/^(\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/, "Use a page's nextCursor")
  .transform((text): Cursor | undefined => {
    const [time, id] = text.split('_');
    return id ? { startedAt: new Date(Number(time)).toISOString(), id } : undefined;
  });

export const progressRoutes: Routes = async (api) => {
  const { db } = api.context;
  const saveSession = sessionSaver(db);
  const readHistory = historyReader(db);
  const readProgress = progressReader(db);

  api.post(
    '/sessions',
    {
      schema: {
        summary: 'Save a checkpoint of a session',
        body: sessionCheckpointSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ member, body }) => saveSession(member.id, body),
  );

  api.get(
    '/sessions',
    {
      schema: {
        summary: 'A page of history, newest first',
        querystring: z.object({ cursor: cursorSchema.optional() }),
        response: { 200: sessionPageSchema },
      },
    },
    ({ member, query }) => readHistory(member.id, query.cursor),
  );

  api.get(
    '/progress',
    {
      schema: { summary: "The streak and this week's minutes", response: { 200: progressSchema } },
    },
    ({ member }) => readProgress(member),
  );
};
