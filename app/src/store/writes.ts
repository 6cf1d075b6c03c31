import {
  LIMITS,
  playlistNameKey,
  sessionOf,
  type ContentSummary,
  type ItemKind,
  type ProfilePatch,
  type RefusalCode,
  type Reminder,
  type SessionCheckpoint,
  type ShoppingEntry,
} from '@fernhour/domain';
import type { Operation } from '@sync/operations';
import { currentReplica, useLibrary } from './library';

// Each write shows at once and is sent when it can be. One that has a rule returns its refusal, or null.

const write = (...ops: Operation[]) => currentReplica()?.write(ops);
const library = useLibrary.getState;
const now = () => new Date().toISOString();
const holds = (rows: readonly { id: string }[], id: string) => rows.some((row) => row.id === id);

/** A toast's Undo button. It does nothing once the account that saw the toast has left. */
export function undoing(undo: () => void) {
  const owner = currentReplica();
  return { label: 'Undo', onPress: () => currentReplica() === owner && undo() };
}

export const updateProfile = (patch: ProfilePatch): void => write({ kind: 'profile.save', patch });

export const saveSession = (checkpoint: SessionCheckpoint, item: ContentSummary): void =>
  write({ kind: 'session.save', session: sessionOf(checkpoint, item) });

export const setFavorite = (itemKind: ItemKind, itemId: string, wanted: boolean): void =>
  write(
    wanted
      ? { kind: 'favorite.save', itemKind, itemId, at: now() }
      : { kind: 'favorite.delete', itemKind, itemId },
  );

/** Creates the playlist, or renames it if it exists. */
export function savePlaylist(id: string, name: string): RefusalCode | null {
  const { playlists } = library();
  const others = playlists.filter((playlist) => playlist.id !== id);
  if (others.some((other) => playlistNameKey(other.name) === playlistNameKey(name)))
    return 'name_taken';
  const existing = holds(playlists, id);
  if (!existing && playlists.length >= LIMITS.playlists) return 'too_many_playlists';
  write({ kind: 'playlist.save', id, name, at: now(), existing });
  return null;
}

export const deletePlaylist = (id: string): void => write({ kind: 'playlist.delete', id });

/** Adds or moves an item: last by default, first for `null`, or else behind `after`. */
export function placePlaylistItem(
  id: string,
  contentId: string,
  after?: string | null,
): RefusalCode | null {
  const items = library().playlists.find((playlist) => playlist.id === id)?.items;
  if (!items) return 'playlist_gone';
  const existing = items.some((item) => item.contentId === contentId);
  if (!existing && items.length >= LIMITS.playlistItems) return 'playlist_full';
  write({ kind: 'playlistItem.save', id, contentId, after, existing });
  return null;
}

export const removePlaylistItem = (id: string, contentId: string): void =>
  write({ kind: 'playlistItem.delete', id, contentId });

export function saveReminder(reminder: Reminder): RefusalCode | null {
  const { reminders } = library();
  const existing = holds(reminders, reminder.id);
  if (!existing && reminders.length >= LIMITS.reminders) return 'too_many_reminders';
  write({ kind: 'reminder.save', reminder, existing });
  return null;
}

export const deleteReminder = (id: string): void => write({ kind: 'reminder.delete', id });

/** Saves all of them or, if they would not fit, none. */
export function saveShoppingEntries(entries: readonly ShoppingEntry[]): RefusalCode | null {
  const { shoppingList } = library();
  const ops = entries.map((entry) => ({
    kind: 'shopping.save' as const,
    entry,
    existing: holds(shoppingList, entry.id),
  }));
  const added = ops.filter(({ existing }) => !existing).length;
  if (added > 0 && shoppingList.length + added > LIMITS.shoppingEntries)
    return 'shopping_list_full';
  write(...ops);
  return null;
}

export const deleteShoppingEntries = (ids: readonly string[]): void =>
  write(...ids.map((id) => ({ kind: 'shopping.delete' as const, id })));
