import type { LightMyRequestResponse as Reply } from 'fastify';

export const times = <T>(length: number, make: (index: number) => T): T[] =>
  Array.from({ length }, (_, index) => make(index));

/** "204" for a success, "409 name_taken" for a refusal. */
export const outcome = (reply: Reply): string =>
  reply.statusCode < 400 ? String(reply.statusCode) : `${reply.statusCode} ${reply.json().code}`;

/** How many of some simultaneous requests met each outcome. */
export async function tally(requests: Promise<Reply>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of (await Promise.all(requests)).map(outcome)) {
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}
