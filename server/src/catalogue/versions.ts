import { sql } from 'drizzle-orm';
import type { affirmations, contentItems, recipes, trainers } from './tables';

export type VersionedTable =
  typeof contentItems | typeof recipes | typeof trainers | typeof affirmations;

/** The columns to set with any change, so that a form opened before it cannot save over it. */
export const nextVersion = (table: VersionedTable) => ({
  version: sql`${table.version} + 1`,
  updatedAt: sql`now()`,
});
