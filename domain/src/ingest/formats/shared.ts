import type { AssetKind } from '../../vocabulary';
import { isNothing, quoted, readYesNo } from '../cells/text';
import type { Column, Links, Reading } from './format';

export const fileNameOf = (id: string | null, { files }: Links): string =>
  files.asset(id)?.fileName ?? '';

/** The asset that a cell names. An empty cell keeps the current one: no sheet deletes a recording. */
export function readFile(
  cell: string,
  kind: AssetKind,
  currentId: string | null,
  { files, warn }: Reading<unknown>,
): string | null {
  if (isNothing(cell)) return currentId;
  const chosen = files.fromFolder(cell, kind);
  if (!chosen && cell === files.asset(currentId)?.fileName) return currentId;
  const asset = chosen ?? files.fromLibrary(cell, kind, currentId);
  if (!chosen && asset.id !== currentId) {
    warn(`${quoted(cell)} is not in the folder, so the earlier upload of that name is used`);
  }
  if (asset.problem) warn(`${asset.fileName}: ${asset.problem}`);
  // Unlike media, a new cover takes the old one's place at once.
  return kind === 'cover' && asset.problem && currentId ? currentId : asset.id;
}

export const titleColumn = (example: string, aliases: string[]): Column<{ title: string }> => ({
  name: 'title',
  aliases: ['name', ...aliases],
  path: 'title',
  isKey: true,
  example,
  write: ({ title }) => title,
  read: (title) => ({ title }),
});

export const freeColumn: Column<{ free: boolean }> = {
  name: 'free',
  aliases: ['is free'],
  path: 'free',
  example: 'no',
  write: ({ free }) => (free ? 'yes' : 'no'),
  read: (cell) => ({ free: readYesNo(cell) }),
};

export const coverColumn = (example: string): Column<{ coverId: string | null }> => ({
  name: 'cover',
  aliases: ['cover url', 'cover file', 'cover image', 'image', 'picture', 'photo'],
  path: 'coverId',
  assetOf: ({ coverId }) => coverId,
  example,
  write: ({ coverId }, links) => fileNameOf(coverId, links),
  read: (cell, reading) => ({ coverId: readFile(cell, 'cover', reading.draft.coverId, reading) }),
});
