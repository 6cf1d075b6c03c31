import { LIMITS } from './limits';

/** Two playlist names are the same name when their keys are equal. */
export const playlistNameKey = (name: string): string =>
  // The round trip through upper case also folds ß and the final sigma.
  name.trim().toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

/** The name itself if it is free, else the first free of "Name (2)", "Name (3)" and so on. */
export function freePlaylistName(name: string, takenNames: readonly string[]): string {
  const taken = new Set(takenNames.map(playlistNameKey));
  let candidate = name;
  for (let copy = 2; taken.has(playlistNameKey(candidate)); copy++) {
    const suffix = ` (${copy})`;
    const stem = [...name].slice(0, LIMITS.playlistName - suffix.length).join('');
    candidate = stem.trimEnd() + suffix;
  }
  return candidate;
}

/**
 * The order after adding or moving one item. With no `after`, a new item goes last and one that is
 * present stays; `null` puts it first. An `after` that has left the list counts as none.
 */
export function placeInPlaylist(
  order: readonly string[],
  contentId: string,
  after?: string | null,
): string[] {
  const others = order.filter((id) => id !== contentId);
  if (after === null) return [contentId, ...others];
  const anchor = after === undefined ? -1 : others.indexOf(after);
  if (anchor < 0) return order.includes(contentId) ? [...order] : [...order, contentId];
  return [...others.slice(0, anchor + 1), contentId, ...others.slice(anchor + 1)];
}
