import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through a JavaScript Date. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const instantNow = () => instant().notNull().defaultNow();

/** In an upsert's `set`, the value that the insert gave this field. */
export const excluded = (field: string) => sql`excluded.${sql.identifier(toSnakeCase(field))}`;
