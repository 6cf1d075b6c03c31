import { randomUUID } from 'node:crypto';
import { PREFERRED_MINUTES, sessionOf, type ContentSummary, type Snapshot } from '@fernhour/domain';
import fc from 'fast-check';
import type { Operation } from '../../app/src/sync/operations';

/** What a member has before them, and a way to choose from it. */
interface Moment {
  shown: Snapshot;
  item: ContentSummary;
  pick: <Choice>(choices: readonly Choice[]) => Choice | undefined;
}

// Few names, in two cases, so that the devices often collide.
const NAMES = ['Evening', 'evening', 'Evening (2)', 'Morning'];
const now = () => new Date().toISOString();

function named(
  { shown, pick }: Moment,
  id: string | undefined,
  existing: boolean,
): Operation | undefined {
  const taken = shown.playlists.map(({ name }) => name.toLowerCase());
  const name = pick(NAMES.filter((name) => !taken.includes(name.toLowerCase())));
  return id && name ? { kind: 'playlist.save', id, name, at: now(), existing } : undefined;
}

const EDITS = {
  createPlaylist: (moment) => named(moment, randomUUID(), false),
  renamePlaylist: (moment) => named(moment, moment.pick(moment.shown.playlists)?.id, true),
  deletePlaylist({ shown, pick }) {
    const playlist = pick(shown.playlists);
    return playlist && { kind: 'playlist.delete', id: playlist.id };
  },
  toggleItem({ shown, item, pick }) {
    const playlist = pick(shown.playlists);
    if (!playlist) return undefined;
    const target = { id: playlist.id, contentId: item.id };
    return playlist.items.some(({ contentId }) => contentId === item.id)
      ? { kind: 'playlistItem.delete', ...target }
      : { kind: 'playlistItem.save', ...target, existing: false };
  },
  moveItem({ shown, pick }) {
    const playlist = pick(shown.playlists);
    const moved = pick(playlist?.items ?? []);
    if (!playlist || !moved) return undefined;
    const after =
      pick([...playlist.items.filter((other) => other !== moved), null])?.contentId ?? null;
    return {
      kind: 'playlistItem.save',
      id: playlist.id,
      contentId: moved.contentId,
      after,
      existing: true,
    };
  },
  toggleFavorite: ({ shown, item }) =>
    shown.favorites.some(({ itemId }) => itemId === item.id)
      ? { kind: 'favorite.delete', itemKind: 'content', itemId: item.id }
      : { kind: 'favorite.save', itemKind: 'content', itemId: item.id, at: now() },
  play({ shown, item, pick }) {
    const earlier = pick([
      ...shown.sessions.items.filter(({ contentId }) => contentId === item.id),
      undefined,
    ]);
    const { clientId = randomUUID(), startedAt = now() } = earlier ?? {};
    const secondsPlayed = (earlier?.secondsPlayed ?? 0) + 300;
    const checkpoint = {
      clientId,
      contentId: item.id,
      startedAt,
      timezone: 'UTC',
      secondsPlayed,
      positionSec: secondsPlayed,
    };
    return { kind: 'session.save', session: sessionOf(checkpoint, item) };
  },
  saveReminder({ shown, pick }) {
    const old = pick([...shown.reminders, undefined]);
    if (old)
      return { kind: 'reminder.save', reminder: { ...old, enabled: !old.enabled }, existing: true };
    const reminder = { id: randomUUID(), time: '07:00', weekdays: [1], label: '', enabled: true };
    return { kind: 'reminder.save', reminder: { ...reminder, kind: 'move' }, existing: false };
  },
  deleteReminder({ shown, pick }) {
    const reminder = pick(shown.reminders);
    return reminder && { kind: 'reminder.delete', id: reminder.id };
  },
  saveShopping({ shown, pick }) {
    const old = pick([...shown.shoppingList, undefined]);
    const entry = old ?? {
      id: randomUUID(),
      qty: '2',
      item: 'Limes',
      recipeId: null,
      checked: true,
    };
    return {
      kind: 'shopping.save',
      entry: { ...entry, checked: !entry.checked },
      existing: entry === old,
    };
  },
  deleteShopping({ shown, pick }) {
    const entry = pick(shown.shoppingList);
    return entry && { kind: 'shopping.delete', id: entry.id };
  },
  chooseLength: ({ pick }) => ({
    kind: 'profile.save',
    patch: { preferredMinutes: pick(PREFERRED_MINUTES) },
  }),
} satisfies Record<string, (moment: Moment) => Operation | undefined>;

export interface Edit {
  what: keyof typeof EDITS;
  /** Settles every choice within the edit. */
  dice: number;
}

const KINDS = Object.keys(EDITS) as Edit['what'][];

export const anyEdit: fc.Arbitrary<Edit> = fc.record({
  what: fc.constantFrom(...KINDS, 'toggleItem', 'toggleItem', 'moveItem', 'toggleFavorite', 'play'),
  dice: fc.nat(5040),
});

/** The write that an edit makes on a device that shows `shown`, if it can be made there. */
export function operationFor(
  { what, dice }: Edit,
  shown: Snapshot,
  items: ContentSummary[],
): Operation | undefined {
  let left = dice;
  const pick: Moment['pick'] = (choices) => {
    const choice = choices[left % choices.length];
    left = Math.floor(left / (choices.length || 1));
    return choice;
  };
  const item = pick(items);
  return item && EDITS[what]({ shown, item, pick });
}
