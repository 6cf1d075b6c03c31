import * as z from 'zod';

/** Something that a form edits. Version 0 has never been saved. */
export interface Stored<Values> {
  id: string;
  version: number;
  values: Values;
}

export const versionSchema = z.int32().min(0);

// Objects from a form and from the database hold the same keys in different orders.
function isSame(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return Object.is(a, b);
  return changedFields(a, b).length === 0;
}

export function changedFields<Values extends object>(
  before: Values,
  after: Values,
): (keyof Values & string)[] {
  const fields = Object.keys({ ...before, ...after }) as (keyof Values & string)[];
  return fields.filter((field) => !isSame(before[field], after[field]));
}

/**
 * Lays my edits of `base` over their edits of it. Where both changed a field differently mine is
 * kept, and the field is named in `clashes`.
 */
export function mergeEdits<Values extends object>(base: Values, mine: Values, theirs: Values) {
  const values = { ...theirs };
  for (const field of changedFields(base, mine)) values[field] = mine[field];
  const overridden = changedFields(theirs, values);
  const clashes = changedFields(base, theirs).filter((field) => overridden.includes(field));
  return { values, clashes };
}
