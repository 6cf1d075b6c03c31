import { byId } from '@fernhour/domain';
import type { PublishRequest, PublishResult } from '@fernhour/domain/editor';
import { inArray } from 'drizzle-orm';
import type { contentItems, recipes } from '../catalogue/tables';
import { nextVersion } from '../catalogue/versions';
import type { Context } from '../context';
import { recordChanges, type Author } from './changes';
import type { Subject } from './records';

interface Listed {
  id: string;
  title: string;
  published: boolean;
}

export interface Publishable<
  Values extends object = object,
  Row extends Listed = Listed,
> extends Subject<Values, Row> {
  table: typeof contentItems | typeof recipes;
  whyNotPublishable?(row: Row): string | null;
}

/** Publishes or hides all that it can, and says why not for each of the rest. */
export function setPublished(
  { db, settings }: Context,
  author: Author,
  subject: Publishable,
  request: PublishRequest,
): Promise<PublishResult> {
  const { kind, table } = subject;
  const { published } = request;
  const ids = [...new Set(request.ids)];

  return db.transaction(async (tx) => {
    const asked = inArray(table.id, ids);
    // In id order, so that two overlapping selections cannot deadlock.
    await tx
      .select({ id: table.id })
      .from(table)
      .where(asked)
      .orderBy(table.id)
      .for('no key update');
    const rows = byId(await subject.list({ db: tx, settings }, asked));

    const refused: PublishResult['refused'] = [];
    const turning: Listed[] = [];
    for (const id of ids) {
      const row = rows.get(id);
      const reason = row ? published && subject.whyNotPublishable?.(row) : 'It has been deleted.';
      if (reason) refused.push({ id, title: row?.title ?? null, reason });
      else if (row && row.published !== published) turning.push(row);
    }

    if (turning.length) {
      const turningIds = turning.map((row) => row.id);
      await tx
        .update(table)
        .set({ published, ...nextVersion(table) })
        .where(inArray(table.id, turningIds));
      const action = published ? 'published' : 'hidden';
      await recordChanges(
        tx,
        author,
        turning.map(({ id, title }) => ({ kind, subjectId: id, title, action })),
      );
    }
    return { done: ids.length - refused.length, refused };
  });
}
