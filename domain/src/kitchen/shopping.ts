import type { Ingredient } from '../schemas/catalogue';
import type { ShoppingEntry } from '../schemas/library';
import { AMOUNT, readQuantity, writeAgreed, type Quantity } from './quantity';
import { unitNamed } from './units';

/** One row of the shopping list, and the entries that it sums. */
export interface ShoppingLine extends Ingredient {
  id: string;
  checked: boolean;
  entries: ShoppingEntry[];
}

type Group = [ShoppingEntry, ...ShoppingEntry[]];

const NO_AMOUNT = /^$|^(to|for|as|if|optional)\b/i;

const wordsIn = (text: string) =>
  text.normalize('NFC').match(/\p{L}+|\d+(?:\.\d+)?|[^\s.-]/gu) ?? [];

/** The same for a word and its regular plural: berry and berries, tomato and tomatoes. */
const stem = (word: string) => word.toLowerCase().replace(/(..)(?:i?e?s?|y)$/, '$1');

const itemKey = (item: string) => wordsIn(item).map(stem);

/** The same for quantities that differ only in their amounts and in how they spell their units. */
function unitKey(qty: string) {
  const { before, amounts } = readQuantity(qty);
  return [before, ...amounts.map(({ after }) => after)].map((text) =>
    wordsIn(text).map((word) => unitNamed(word)?.id ?? stem(word)),
  );
}

const add = (sum: Quantity, { amounts }: Quantity): Quantity => ({
  before: sum.before,
  amounts: sum.amounts.map((amount, at) => ({
    ...amount,
    low: amount.low + (amounts[at]?.low ?? 0),
    high: amount.high + (amounts[at]?.high ?? 0),
  })),
});

function total(group: Group) {
  const [{ qty }] = group;
  if (group.length === 1) return qty;
  const sum = group.map((entry) => readQuantity(entry.qty)).reduce(add);
  if (sum.amounts.length > 0) return writeAgreed(sum);
  return NO_AMOUNT.test(qty) ? qty : `${qty} × ${group.length}`;
}

/** The list from A to Z, with the same item and unit added up. What is ticked is summed apart. */
export function shoppingLines(entries: readonly ShoppingEntry[]): ShoppingLine[] {
  const groups = new Map<string, Group>();
  for (const entry of entries) {
    const key = JSON.stringify([itemKey(entry.item), unitKey(entry.qty), entry.checked]);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  const { compare } = new Intl.Collator('en');
  return [...groups.values()]
    .map((group) => {
      const [{ id, item, checked }] = group;
      return { id, item, checked, qty: total(group), entries: group };
    })
    .sort((a, b) => compare(a.item, b.item));
}

/** Splits what a member types: "500 g flour", "2 lemons" or just "washing-up liquid". */
export function readTypedEntry(typed: string): Ingredient {
  const text = typed.trim();
  const amount = new RegExp(`^${AMOUNT}`).exec(text)?.[0] ?? '';
  const word = /^\s*\p{L}+(?=\s)/u.exec(text.slice(amount.length))?.[0] ?? '';
  const qty = amount && unitNamed(word.trim()) ? amount + word : amount;
  const item = /^\s+(?:(?:of|x)\s+)?(.+)/s.exec(text.slice(qty.length))?.[1];
  return item ? { qty, item } : { qty: '', item: text };
}
