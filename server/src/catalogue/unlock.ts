import { isPlayable } from '@fernhour/domain';
import type { Member } from '../accounts/tokens';
import { refusal } from '../http/errors';

/** A published item, if the caller may have all of it. A hidden item looks like one that never was. */
export function unlock<Item extends { free: boolean; published: boolean }>(
  item: Item | undefined,
  caller: Member | null,
): Item {
  if (!item) throw refusal(404, 'item_gone');
  if (!isPlayable(item, caller?.subscribed ?? false)) throw refusal(403, 'locked');
  return item;
}
