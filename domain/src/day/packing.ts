interface Timed {
  durationSec: number;
}

/** The total that a selection should reach, and the total that it must not pass, in seconds. */
export interface Window {
  least: number;
  most: number;
}

/** What using all of the time is worth, on the scale of the options' scores. */
const FULLNESS_SCORE = 8;

/** The best-scoring choice of at most one option from each group that lands in the window, or none. */
export function pickOneEach<Item extends Timed>(
  groups: { item: Item; score: number }[][],
  { least, most }: Window,
): Item[] {
  let byTotal = new Map([[0, { score: 0, items: [] as Item[] }]]);
  for (const options of groups) {
    const extended = new Map(byTotal);
    for (const [seconds, choice] of byTotal) {
      for (const option of options) {
        const [total, score] = [seconds + option.item.durationSec, choice.score + option.score];
        if (total <= most && score > (extended.get(total)?.score ?? -Infinity)) {
          extended.set(total, { score, items: [...choice.items, option.item] });
        }
      }
    }
    byTotal = extended;
  }

  let best = { score: -Infinity, items: [] as Item[] };
  for (const [total, choice] of byTotal) {
    const score = choice.score + (FULLNESS_SCORE * total) / most;
    if (total >= least && score > best.score) best = { score, items: choice.items };
  }
  return best.items;
}

/**
 * Any subset that lands in the window, drawn from as early in the list as possible; failing that,
 * the fullest one under it. Bit n of a mask says that some subset of the items so far lasts n seconds.
 */
export function pickAny<Item extends Timed>(
  items: readonly Item[],
  { least, most }: Window,
): Item[] {
  const within = (1n << BigInt(most + 1)) - 1n;
  const tried: { item: Item; before: bigint }[] = [];
  let reachable = 1n;
  for (const item of items) {
    if (reachable >> BigInt(least)) break;
    tried.push({ item, before: reachable });
    reachable |= (reachable << BigInt(item.durationSec)) & within;
  }

  let left = reachable.toString(2).length - 1;
  const picked: Item[] = [];
  for (const { item, before } of tried.reverse()) {
    if ((before >> BigInt(left)) & 1n) continue;
    picked.unshift(item);
    left -= item.durationSec;
  }
  return picked;
}
