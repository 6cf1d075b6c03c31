const FIRST_MS = 1000;
const LONGEST_MS = 60_000;

/** Doubles with each failure, and is partly random so that phones do not all return at once. */
export const retryDelay = (failures: number): number =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
