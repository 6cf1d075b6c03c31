/** A value that the app stored, or null if it is missing or damaged. */
export function parseStored<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** `next`, with every part that equals its counterpart in `previous` swapped for it, so that React skips it. */
export function keepUnchanged<Value>(previous: unknown, next: Value): Value {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  const parts = Object.entries(next).map(
    ([key, part]) => [key, keepUnchanged(previous[key], part)] as const,
  );
  const same =
    parts.length === Object.keys(previous).length &&
    parts.every(([key, part]) => part === previous[key]);
  if (same) return previous as Value;
  return (Array.isArray(next) ? parts.map(([, part]) => part) : Object.fromEntries(parts)) as Value;
}
