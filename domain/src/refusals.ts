import { LIMITS } from './limits';

/** Refusals that the server gives and the app also reaches offline, by error code. */
export const REFUSALS = {
  name_taken: 'Name already used',
  too_many_playlists: `You can keep up to ${LIMITS.playlists} playlists. Delete one to make room.`,
  playlist_full: `A playlist holds up to ${LIMITS.playlistItems} items.`,
  playlist_gone: 'That playlist no longer exists.',
  too_many_reminders: `You can keep up to ${LIMITS.reminders} reminders. Delete one to make room.`,
  shopping_list_full: `The shopping list holds up to ${LIMITS.shoppingEntries} ingredients. Clear some to make room.`,
  item_gone: 'That item is no longer available.',
  locked: 'Subscribe to unlock this.',
} as const;

export type RefusalCode = keyof typeof REFUSALS;
