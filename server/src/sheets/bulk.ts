import type { affirmations, contentItems, recipes } from '../catalogue/tables';
import { nextVersion } from '../catalogue/versions';
import { excluded } from '../db/columns';
import type { Queryable } from '../db/connect';
import { keepEarlierPicture } from '../uploads/pictures';

type Edited = typeof contentItems | typeof recipes | typeof affirmations;

/** Adds the rows, or writes their fields over the stored rows of the same ids as a new version. */
export async function upsertAll<Table extends Edited>(
  tx: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const target: Edited = table;
  const given = Object.keys(rows[0] ?? {})
    .filter((key) => key !== 'id' && key !== 'createdAt')
    .map((key) => [key, excluded(key)]);
  await tx
    .insert(target)
    .values(rows)
    .onConflictDoUpdate({
      target: target.id,
      set: {
        ...Object.fromEntries(given),
        ...('coverId' in target && keepEarlierPicture(target)),
        ...nextVersion(target),
      },
    });
}
