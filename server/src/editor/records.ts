import { changedFields, type Stored, type SubjectKind } from '@fernhour/domain/editor';
import { eq, type SQL } from 'drizzle-orm';
import type { ZodType } from 'zod';
import { nextVersion, type VersionedTable } from '../catalogue/versions';
import type { Database, Queryable, Transaction } from '../db/connect';
import { databaseErrorOf } from '../db/errors';
import { lockName } from '../db/locks';
import { HttpError } from '../http/errors';
import type { Settings } from '../settings';
import { recordChanges, type Author, type NewChange } from './changes';

/** A kind of thing that editors keep. Versions, locks and the record of changes are handled here. */
export interface Subject<Values extends object = object, Row extends object = object> {
  kind: SubjectKind;
  table: VersionedTable;
  inputSchema: ZodType<Values>;
  rowSchema: ZodType<Row>;
  /** What to say when a save would break the table's unique rule. */
  whenTaken?: string;
  /** What to say when other rows still refer to one that is being deleted. */
  whenInUse?: string;
  titleOf(values: Values): string;
  list(from: { db: Queryable; settings: Settings }, where?: SQL): Promise<Row[]>;
  read(db: Queryable, id: string): Promise<(Values & { version: number }) | undefined>;
  /** Checks and locks the files that `values` name. Workers lock a file before its owner, too. */
  holdFiles?(tx: Transaction, values: Values): Promise<void>;
  /** Inserts or updates the row, which is locked by now. */
  write(tx: Transaction, id: string, values: Values): Promise<unknown>;
}

const UNIQUE_VIOLATION = '23505';
const STILL_REFERRED_TO = ['23503', '23001'];

const stale = (what: string) =>
  new HttpError(409, 'stale', `Someone ${what} this after you opened it. Open it again first.`);

export async function readRecord(
  db: Queryable,
  subject: Subject,
  id: string,
): Promise<Stored<object>> {
  const row = await subject.read(db, id);
  if (!row) throw new HttpError(404, 'not_found', `That ${subject.kind} does not exist.`);
  const { version, ...values } = row;
  return { id, version, values };
}

/** Locks a row that is still at `version`. Version 0 reserves the id of a row to come. */
async function lockAt(tx: Transaction, { table }: Subject, id: string, version: number) {
  if (version === 0) await lockName(tx, id);
  const [row] = await tx
    .select({ version: table.version })
    .from(table)
    .where(eq(table.id, id))
    .for('no key update');
  if ((row?.version ?? 0) !== version) throw stale(row ? 'changed' : 'deleted');
}

function describe(before: object | null, after: object): Pick<NewChange, 'action' | 'fields'>[] {
  const isPublished = (values: object | null) =>
    values !== null && 'published' in values && values.published === true;
  const changed: string[] = before ? changedFields(before, after) : [];
  const fields = changed.filter((field) => field !== 'published');

  const made: ReturnType<typeof describe> = [];
  if (!before) made.push({ action: 'created' });
  if (fields.length) made.push({ action: 'updated', fields });
  if (isPublished(before) !== isPublished(after)) {
    made.push({ action: isPublished(after) ? 'published' : 'hidden' });
  }
  return made;
}

export async function saveRecord(
  db: Database,
  author: Author,
  subject: Subject,
  { id, version, values }: Stored<object>,
): Promise<Stored<object>> {
  const { kind, table, whenTaken } = subject;
  try {
    return await db.transaction(async (tx) => {
      await subject.holdFiles?.(tx, values);
      await lockAt(tx, subject, id, version);
      const before = version ? (await readRecord(tx, subject, id)).values : null;
      await subject.write(tx, id, values);
      const after = await readRecord(tx, subject, id);

      const about = { kind, subjectId: id, title: subject.titleOf(after.values) };
      const made = describe(before, after.values).map((change) => ({ ...about, ...change }));
      await recordChanges(tx, author, made);
      if (!before || !made.length) return after;
      await tx.update(table).set(nextVersion(table)).where(eq(table.id, id));
      return { ...after, version: version + 1 };
    });
  } catch (error) {
    const taken = whenTaken && databaseErrorOf(error)?.code === UNIQUE_VIOLATION;
    throw taken ? new HttpError(409, 'taken', whenTaken) : error;
  }
}

export async function deleteRecord(
  db: Database,
  author: Author,
  subject: Subject,
  { id, version }: { id: string; version: number },
): Promise<void> {
  const { kind, table, whenInUse } = subject;
  try {
    await db.transaction(async (tx) => {
      const title = subject.titleOf((await readRecord(tx, subject, id)).values);
      await lockAt(tx, subject, id, version);
      await tx.delete(table).where(eq(table.id, id));
      await recordChanges(tx, author, [{ kind, subjectId: id, title, action: 'deleted' }]);
    });
  } catch (error) {
    const inUse = whenInUse && STILL_REFERRED_TO.includes(databaseErrorOf(error)?.code ?? '');
    throw inUse ? new HttpError(409, 'in_use', whenInUse) : error;
  }
}
