import type { RefusalCode } from '@fernhour/domain';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { mustExist, writeOnce } from '../accounts/writes';
import type { Transaction } from '../db/connect';
import { refusal } from '../http/errors';
import { idParams, noContent, type Routes } from '../http/routes';
import type { playlists, reminders, shoppingEntries } from './tables';

type OwnedTable = typeof playlists | typeof reminders | typeof shoppingEntries;
type RowRequest = FastifyRequest<{ Params: { id: string } }>;

/** A kind of row that a member keeps a limited number of. */
export interface Collection {
  table: OwnedTable;
  max: number;
  whenFull: RefusalCode;
  whenGone: RefusalCode;
}

const theRow = (table: OwnedTable, { member, params }: RowRequest) =>
  and(eq(table.userId, member.id), eq(table.id, params.id));

/** Runs `upsert`, and undoes it if the member then has too many rows. */
export const saveOwned = (
  request: RowRequest,
  { table, max, whenFull, whenGone }: Collection,
  upsert: (tx: Transaction, key: { userId: string; id: string }) => Promise<unknown>,
): Promise<void> =>
  writeOnce(request, async (tx) => {
    const userId = request.member.id;
    if (mustExist(request) && !(await tx.$count(table, theRow(table, request)))) {
      throw refusal(412, whenGone);
    }
    await upsert(tx, { userId, id: request.params.id });
    if ((await tx.$count(table, eq(table.userId, userId))) > max) throw refusal(409, whenFull);
  });

export function addDeleteRoute(api: Parameters<Routes>[0], path: string, table: OwnedTable): void {
  api.delete(
    path,
    { schema: { summary: 'Delete it, if it exists', params: idParams, response: noContent } },
    async (request, reply) => {
      await writeOnce(request, (tx) => tx.delete(table).where(theRow(table, request)));
      return reply.code(204).send();
    },
  );
}
