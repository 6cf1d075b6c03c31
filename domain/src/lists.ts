export const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

/** Ties keep their order. */
export const bestFirst = <Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, score: scoreOf(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);

export const totalSec = (parts: readonly { durationSec: number }[]): number =>
  parts.reduce((sum, part) => sum + part.durationSec, 0);
