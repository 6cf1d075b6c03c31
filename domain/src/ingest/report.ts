import * as z from 'zod';
import { ASSET_KINDS } from '../vocabulary';
import { formatBytes, sourceFileSchema } from './assets';

export const SHEET_KINDS = ['items', 'recipes', 'affirmations'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const SHEET_FILE_TYPES = ['xlsx', 'csv'] as const;
export type SheetFileType = (typeof SHEET_FILE_TYPES)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SHEET_LIMITS = { bytes: 10e6, unpackedBytes: 50e6, rows: 10_000, files: 20_000 };

export const SHEET_TOO_LARGE = `A sheet can be up to ${formatBytes(SHEET_LIMITS.bytes)}. Split it into smaller ones.`;

/** A sheet that cannot be read at all. The message is for an editor. */
export class SheetError extends Error {}

/** A file in the folder that came with a sheet. `path` tells apart files of the same name. */
const folderFileSchema = sourceFileSchema.extend({ path: z.string().max(4096) });
export type FolderFile = z.infer<typeof folderFileSchema>;

export const importOptionsSchema = z.object({
  files: z
    .array(folderFileSchema)
    .max(SHEET_LIMITS.files, `Choose a folder of at most ${SHEET_LIMITS.files} files`)
    .optional(),
  dateOrder: z.enum(DATE_ORDERS, 'The date order is dmy or mdy').optional(),
  /** The tab of a workbook to read. The default is the first that has a header. */
  tab: z.string().max(100).optional(),
  dryRun: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const remarkSchema = z.object({ row: z.int(), column: z.string().nullable(), message: z.string() });
export type Remark = z.infer<typeof remarkSchema>;

const rowChangeSchema = z.object({
  row: z.int(),
  title: z.string(),
  action: z.enum(['add', 'change']),
  cells: z.array(z.object({ column: z.string(), from: z.string(), to: z.string() })),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

export const importReportSchema = z.object({
  kind: z.enum(SHEET_KINDS),
  applied: z.boolean(),
  /** The workbook's tabs that could be imported. */
  tabs: z.array(z.string()),
  /** A date that can be read two ways, when nothing in the sheet says which. */
  ambiguousDate: z.string().nullable(),
  changes: z.array(rowChangeSchema),
  unchanged: z.int(),
  /** Any one of these stops the whole import. */
  errors: z.array(remarkSchema),
  warnings: z.array(remarkSchema),
  notes: z.array(z.string()),
  /** The folder's files that the sheet names, each with the name to upload it under. */
  files: z.array(
    z.object({
      path: z.string(),
      fileName: z.string(),
      kind: z.enum(ASSET_KINDS),
      uploaded: z.boolean(),
    }),
  ),
  /** How many files the sheet names that are nowhere to be found. Each is also an error. */
  missingFiles: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export function tally({ changes, unchanged }: ImportReport) {
  const added = changes.filter(({ action }) => action === 'add').length;
  return { added, changed: changes.length - added, unchanged };
}
