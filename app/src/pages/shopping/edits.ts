import { LIMITS, REFUSALS, type Ingredient, type ShoppingEntry } from '@fernhour/domain';
import { newId } from '@helper/ids';
import { toast } from '@helper/toast';
import { deleteShoppingEntries, saveShoppingEntries, undoing } from '@store/writes';

/** Whether there was room. If not, the member is told. */
function save(entries: readonly ShoppingEntry[]): boolean {
  const refusal = saveShoppingEntries(entries);
  if (refusal) toast(REFUSALS[refusal], { tone: 'problem' });
  return !refusal;
}

export const addToList = (ingredients: readonly Ingredient[], recipeId: string | null): boolean =>
  save(
    ingredients.map(({ qty, item }) => ({
      id: newId(),
      // Scaling can lengthen a quantity that was already at the limit.
      qty: qty.slice(0, LIMITS.ingredientQty),
      item,
      recipeId,
      checked: false,
    })),
  );

export const tick = (entries: readonly ShoppingEntry[], checked: boolean): boolean =>
  save(entries.map((entry) => ({ ...entry, checked })));

export function removeFromList(entries: readonly ShoppingEntry[], what: string): void {
  deleteShoppingEntries(entries.map(({ id }) => id));
  toast(`Removed ${what}`, { action: undoing(() => save(entries)) });
}
