import {
  exportGrid,
  importOptionsSchema,
  importReportSchema,
  SHEET_FILE_TYPES,
  SHEET_KINDS,
  SHEET_LIMITS,
  SheetError,
  templateGrid,
  type Grid,
  type SheetFileType,
} from '@fernhour/domain/ingest';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { gzipLongReply } from '../http/compress';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { writeCsv } from './csv';
import { importSheet } from './importer';
import { loadLinks, withShelf } from './shelves';
import { writeXlsx } from './xlsx';

const WRITERS = {
  csv: { write: writeCsv, mime: 'text/csv; charset=utf-8' },
  xlsx: {
    write: writeXlsx,
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

const download = (summary: string) => ({
  schema: {
    summary,
    params: z.object({ kind: z.enum(SHEET_KINDS) }),
    querystring: z.object({ as: z.enum(SHEET_FILE_TYPES).default('csv') }),
  },
});

const sendSheet = async (reply: FastifyReply, name: string, type: SheetFileType, grid: Grid) =>
  reply
    .type(WRITERS[type].mime)
    .header('content-disposition', `attachment; filename="${name}.${type}"`)
    .send(await WRITERS[type].write(grid));

export const sheetRoutes: Routes = async (api) => {
  const { db } = api.context;
  api.addHook('onSend', gzipLongReply);

  api.post(
    '/editor/sheets/import',
    {
      // Room for the sheet in base64 and for the list of the folder's files.
      bodyLimit: 2 * SHEET_LIMITS.bytes,
      schema: {
        summary: 'Check a sheet, or import all of it',
        body: importOptionsSchema.extend({ sheet: z.base64() }),
        response: { 200: importReportSchema },
      },
    },
    async ({ body: { sheet, ...options }, member }) => {
      try {
        return await importSheet(db, Buffer.from(sheet, 'base64'), options, {
          via: 'import',
          userId: member.id,
        });
      } catch (error) {
        throw error instanceof SheetError
          ? new HttpError(400, 'unreadable_sheet', error.message)
          : error;
      }
    },
  );

  api.get(
    '/editor/sheets/:kind/export',
    download('Every record'),
    async ({ params, query }, reply) => {
      const grid = await withShelf(params.kind, async ({ format, load }) =>
        exportGrid(format, await load(db), await loadLinks(db)),
      );
      return sendSheet(reply, `${params.kind}-export`, query.as, grid);
    },
  );

  api.get(
    '/editor/sheets/:kind/template',
    download('A sheet to fill in'),
    ({ params, query }, reply) => {
      const grid = withShelf(params.kind, ({ format }) => templateGrid(format));
      return sendSheet(reply, `${params.kind}-template`, query.as, grid);
    },
  );
};
