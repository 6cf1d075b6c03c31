import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import {
  importOptionsSchema,
  SHEET_LIMITS,
  SheetError,
  type FolderFile,
  type ImportOptions,
  type ImportReport,
} from '@fernhour/domain/ingest';
import type { Command, Context } from '../context';
import { codeOf } from '../errorCode';
import { HttpError } from '../http/errors';
import { sourcePath } from '../uploads/folders';
import { finishUpload, offerFile } from '../uploads/intake';
import { importSheet } from './importer';
import { reportText } from './reportText';

const USAGE =
  'Usage: import SHEET [--dry-run] [--media FOLDER] [--date-order dmy|mdy] [--tab NAME]';

async function listFolder(folder: string): Promise<FolderFile[]> {
  const files: FolderFile[] = [];
  for (const name of await readdir(folder, { recursive: true })) {
    const path = join(folder, name);
    const entry = await stat(path);
    if (!entry.isFile()) continue;
    files.push({
      path,
      fileName: basename(path),
      bytes: entry.size,
      modifiedMs: Math.floor(entry.mtimeMs),
    });
  }
  return files;
}

async function readArguments(args: string[]): Promise<{ sheet: Buffer; options: ImportOptions }> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean', default: false },
      media: { type: 'string' },
      'date-order': { type: 'string' },
      tab: { type: 'string' },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new SheetError(USAGE);
  const options = importOptionsSchema.safeParse({
    dryRun: values['dry-run'],
    dateOrder: values['date-order'],
    tab: values.tab,
    files: values.media ? await listFolder(values.media) : [],
  });
  if (!options.success) throw new SheetError(options.error.issues[0]?.message);
  // One byte past the limit is enough to have the sheet refused.
  return {
    sheet: await buffer(createReadStream(path, { end: SHEET_LIMITS.bytes })),
    options: options.data,
  };
}

/** Copies in the files that the sheet names and the server lacks. A worker then processes them. */
async function copyIn(
  context: Context,
  needed: ImportReport['files'],
  folder: FolderFile[] = [],
): Promise<void> {
  const byPath = new Map(folder.map((file) => [file.path, file]));
  for (const { path, fileName, kind, uploaded } of needed) {
    const file = byPath.get(path);
    if (uploaded || !file) continue;
    const { id, status } = await offerFile(context, { ...file, fileName, kind });
    if (status !== 'uploading') continue;
    await pipeline(
      createReadStream(path),
      createWriteStream(sourcePath(context.settings.MEDIA_DIR, id)),
    );
    await finishUpload(context.db, id);
  }
}

async function runImport(context: Context, args: string[]): Promise<ImportReport> {
  const { sheet, options } = await readArguments(args);
  const run = (dryRun: boolean) =>
    importSheet(context.db, sheet, { ...options, dryRun }, { via: 'operator' });
  const trial = await run(true);
  if (options.dryRun || trial.errors.length) return trial;
  await copyIn(context, trial.files, options.files);
  return run(false);
}

/** Node's errors about arguments and files say enough as they stand. */
const isPlain = (error: unknown): error is Error =>
  error instanceof SheetError ||
  error instanceof HttpError ||
  (error instanceof Error && /^(E[A-Z]+|ERR_PARSE_ARGS_\w+)$/.test(String(codeOf(error))));

export const importCommand: Command = async (context, args) => {
  try {
    const report = await runImport(context, args);
    return { text: reportText(report), ok: report.errors.length === 0 };
  } catch (error) {
    if (isPlain(error)) return { text: error.message, ok: false };
    throw error;
  }
};
