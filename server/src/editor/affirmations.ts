import {
  affirmationInputSchema,
  affirmationRowSchema,
  type AffirmationInput,
  type AffirmationRow,
} from '@fernhour/domain/editor';
import { eq } from 'drizzle-orm';
import { affirmations } from '../catalogue/tables';
import type { Subject } from './records';

const { date, text, version } = affirmations;

export const affirmationSubject: Subject<AffirmationInput, AffirmationRow> = {
  kind: 'affirmation',
  table: affirmations,
  inputSchema: affirmationInputSchema,
  rowSchema: affirmationRowSchema,
  whenTaken: 'That day already has an affirmation. Choose another date.',
  titleOf: (affirmation) => affirmation.date,

  list: ({ db }) =>
    db.select({ id: affirmations.id, date, text, version }).from(affirmations).orderBy(date),

  async read(db, id) {
    const [row] = await db
      .select({ date, text, version })
      .from(affirmations)
      .where(eq(affirmations.id, id));
    return row;
  },

  write: (tx, id, set) =>
    tx
      .insert(affirmations)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: affirmations.id, set }),
};
