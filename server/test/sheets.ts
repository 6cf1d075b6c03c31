import type {
  ImportOptions,
  ImportReport,
  SheetFileType,
  SheetKind,
} from '@fernhour/domain/ingest';
import { sql } from 'drizzle-orm';
import type { TestServer } from './harness';
import { addUploader } from './media';

/** An editor who imports and exports through the API. */
export async function addImporter(server: TestServer) {
  const editor = await addUploader(server);
  const post = (sheet: string | Buffer, options: Partial<ImportOptions> = {}) =>
    editor.call('POST', '/editor/sheets/import', {
      sheet: Buffer.from(sheet).toString('base64'),
      dryRun: false,
      ...options,
    });
  const apply = async (...args: Parameters<typeof post>) =>
    (await post(...args)).json<ImportReport>();
  return {
    ...editor,
    post,
    apply,
    dryRun: (sheet: string | Buffer, options: Partial<ImportOptions> = {}) =>
      apply(sheet, { ...options, dryRun: true }),
    download: async (kind: SheetKind, what: 'export' | 'template', as: SheetFileType = 'csv') =>
      (await editor.call('GET', `/editor/sheets/${kind}/${what}?as=${as}`)).rawPayload,
    emptyLibrary: () =>
      server.db.execute(sql`
        delete from content_items; delete from recipes; delete from affirmations;
        delete from trainers; delete from assets; delete from changes`),
  };
}
