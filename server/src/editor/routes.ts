import {
  changePageSchema,
  changeQuerySchema,
  MAX_PUBLISHED_AT_ONCE,
  publishRequestSchema,
  publishResultSchema,
  versionSchema,
} from '@fernhour/domain/editor';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { gzipLongReply } from '../http/compress';
import { idParams as params, noContent, type Routes } from '../http/routes';
import { affirmationSubject } from './affirmations';
import { listChanges, type Author } from './changes';
import { itemSubject } from './items';
import { setPublished, type Publishable } from './publishing';
import { recipeSubject } from './recipes';
import { deleteRecord, readRecord, saveRecord, type Subject } from './records';
import { trainerSubject } from './trainers';

const PUBLISHABLE: Publishable[] = [itemSubject, recipeSubject];
const SUBJECTS: Subject[] = [...PUBLISHABLE, trainerSubject, affirmationSubject];

const BYTES_PER_ID = 40;

// The values have the input's shape but may break its rules, as markers do past a shorter new file.
const storedSchema = params.extend({ version: versionSchema, values: z.unknown() });

const authorOf = (request: FastifyRequest): Author => ({
  via: 'console',
  userId: request.member.id,
});

export const editorRoutes: Routes = async (api) => {
  const { context } = api;
  const { db } = context;
  api.addHook('onSend', gzipLongReply);

  for (const subject of SUBJECTS) {
    const path = `/editor/${subject.kind}s`;

    api.get(
      path,
      {
        // A pass through Zod over thousands of rows would hold up members' requests.
        serializerCompiler: () => JSON.stringify,
        schema: { summary: `Every ${subject.kind}`, response: { 200: z.array(subject.rowSchema) } },
      },
      () => subject.list(context),
    );

    api.get(
      `${path}/:id`,
      {
        schema: {
          summary: `One ${subject.kind}, with its version`,
          params,
          response: { 200: storedSchema },
        },
      },
      (request) => readRecord(db, subject, request.params.id),
    );

    api.put(
      `${path}/:id`,
      {
        schema: {
          summary: `Save one ${subject.kind}`,
          description: 'Send the version that was read, or 0 to create. 409 if it is stale.',
          params,
          body: z.object({ version: versionSchema, values: subject.inputSchema }),
          response: { 200: storedSchema },
        },
      },
      (request) =>
        saveRecord(db, authorOf(request), subject, { ...request.params, ...request.body }),
    );

    api.delete(
      `${path}/:id`,
      {
        schema: {
          summary: `Delete one ${subject.kind} that nothing else needs`,
          params,
          querystring: z.object({ version: z.coerce.number().int().min(1) }),
          response: noContent,
        },
      },
      async (request, reply) => {
        await deleteRecord(db, authorOf(request), subject, { ...request.params, ...request.query });
        return reply.code(204).send();
      },
    );
  }

  for (const subject of PUBLISHABLE) {
    api.post(
      `/editor/${subject.kind}s/publish`,
      {
        bodyLimit: MAX_PUBLISHED_AT_ONCE * BYTES_PER_ID,
        schema: {
          summary: `Publish or hide ${subject.kind}s`,
          body: publishRequestSchema,
          response: { 200: publishResultSchema },
        },
      },
      (request) => setPublished(context, authorOf(request), subject, request.body),
    );
  }

  api.get(
    '/editor/changes',
    {
      schema: {
        summary: 'Who changed what, newest first',
        querystring: changeQuerySchema,
        response: { 200: changePageSchema },
      },
    },
    (request) => listChanges(db, request.query),
  );

  // Guarded like the rest, so that only editors learn which addresses exist.
  api.route({
    method: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    url: '/editor/*',
    schema: { hide: true },
    handler: (_request, reply) => reply.callNotFound(),
  });
};
