import type { ImportReport, SheetFileType, SheetKind } from '@fernhour/domain/ingest';
import { http } from '../api/client';
import { describeFile } from '../uploads/transfers';
import type { Choice } from './importState';

// A sheet may be megabytes long, and share a slow line with uploads.
const timeout = 180_000;

export async function postSheet(
  { sheet, folder, dateOrder, tab }: Choice,
  dryRun: boolean,
): Promise<ImportReport> {
  const files = Array.from(folder, ([path, file]) => ({ path, ...describeFile(file) }));
  const body = { sheet: sheet?.base64, files, dateOrder, tab, dryRun };
  return (await http.post<ImportReport>('/editor/sheets/import', body, { timeout })).data;
}

export async function downloadSheet(
  kind: SheetKind,
  what: 'template' | 'export',
  as: SheetFileType,
): Promise<void> {
  const { data } = await http.get<Blob>(`/editor/sheets/${kind}/${what}`, {
    params: { as },
    responseType: 'blob',
    timeout,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = `${kind}-${what}.${as}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), timeout);
}
