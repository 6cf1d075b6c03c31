import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through a JavaScript Date. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const instantNow = () => instant().notNull().defaultNow();
