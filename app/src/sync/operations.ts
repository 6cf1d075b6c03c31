import {
  mergeRuns,
  placeInPlaylist,
  type ItemKind,
  type ProfilePatch,
  type Reminder,
  type Session,
  type ShoppingEntry,
  type Snapshot,
} from '@fernhour/domain';

/**
 * One write, as it is stored on the device: later releases must go on reading these shapes.
 * `existing` marks an edit, which must not bring back what another device has deleted.
 */
export type Operation =
  | { kind: 'profile.save'; patch: ProfilePatch }
  | { kind: 'session.save'; session: Session }
  | { kind: 'playlist.save'; id: string; name: string; at: string; existing: boolean }
  | { kind: 'playlist.delete'; id: string }
  | {
      kind: 'playlistItem.save';
      id: string;
      contentId: string;
      after?: string | null;
      existing: boolean;
    }
  | { kind: 'playlistItem.delete'; id: string; contentId: string }
  | { kind: 'favorite.save'; itemKind: ItemKind; itemId: string; at: string }
  | { kind: 'favorite.delete'; itemKind: ItemKind; itemId: string }
  | { kind: 'reminder.save'; reminder: Reminder; existing: boolean }
  | { kind: 'reminder.delete'; id: string }
  | { kind: 'shopping.save'; entry: ShoppingEntry; existing: boolean }
  | { kind: 'shopping.delete'; id: string };

type ByKind = { [Op in Operation as Op['kind']]: Op };

const without = <Row extends { id: string }>(rows: Row[], id: string) =>
  rows.filter((row) => row.id !== id);

function saved<Row extends { id: string }>(rows: Row[], row: Row, existing: boolean): Row[] {
  if (rows.some(({ id }) => id === row.id))
    return rows.map((old) => (old.id === row.id ? row : old));
  return existing ? rows : [...rows, row];
}

function reordered({ playlists }: Snapshot, id: string, change: (order: string[]) => string[]) {
  return {
    playlists: playlists.map((playlist) => {
      if (playlist.id !== id) return playlist;
      const order = change(playlist.items.map((item) => item.contentId));
      return { ...playlist, items: order.map((contentId, position) => ({ contentId, position })) };
    }),
  };
}

function withSession({ sessions, completedRuns }: Snapshot, session: Session): Partial<Snapshot> {
  const known = sessions.items.find(({ clientId }) => clientId === session.clientId);
  if (known && known.secondsPlayed > session.secondsPlayed) return {};
  const items = sessions.items.filter((item) => item !== known);
  const older = items.findIndex(({ startedAt }) => startedAt <= session.startedAt);
  items.splice(older < 0 ? items.length : older, 0, { ...session, id: known?.id ?? session.id });
  const day = { from: session.localDate, to: session.localDate };
  return {
    sessions: { ...sessions, items },
    completedRuns: session.completed ? mergeRuns([...completedRuns, day]) : completedRuns,
  };
}

/** What the server will make of each operation. */
const EFFECTS: {
  [Kind in keyof ByKind]: (state: Snapshot, op: ByKind[Kind]) => Partial<Snapshot>;
} = {
  'profile.save': ({ user }, { patch }) => ({ user: { ...user, ...patch } }),
  'session.save': (state, { session }) => withSession(state, session),
  'playlist.save': ({ playlists }, { id, name, at, existing }) => {
    const items = playlists.find((playlist) => playlist.id === id)?.items ?? [];
    return { playlists: saved(playlists, { id, name, items, updatedAt: at }, existing) };
  },
  'playlist.delete': ({ playlists }, { id }) => ({ playlists: without(playlists, id) }),
  'playlistItem.save': (state, { id, contentId, after, existing }) =>
    reordered(state, id, (order) =>
      existing && !order.includes(contentId) ? order : placeInPlaylist(order, contentId, after),
    ),
  'playlistItem.delete': (state, { id, contentId }) =>
    reordered(state, id, (order) => order.filter((other) => other !== contentId)),
  'favorite.save': ({ favorites }, { itemKind, itemId, at }) =>
    favorites.some((favorite) => favorite.itemId === itemId)
      ? {}
      : { favorites: [{ itemKind, itemId, createdAt: at }, ...favorites] },
  'favorite.delete': ({ favorites }, { itemId }) => ({
    favorites: favorites.filter((favorite) => favorite.itemId !== itemId),
  }),
  'reminder.save': ({ reminders }, { reminder, existing }) => ({
    reminders: [...saved(reminders, reminder, existing)].sort((a, b) =>
      a.time + a.id < b.time + b.id ? -1 : 1,
    ),
  }),
  'reminder.delete': ({ reminders }, { id }) => ({ reminders: without(reminders, id) }),
  'shopping.save': ({ shoppingList }, { entry, existing }) => ({
    shoppingList: saved(shoppingList, entry, existing),
  }),
  'shopping.delete': ({ shoppingList }, { id }) => ({ shoppingList: without(shoppingList, id) }),
};

export const isKnownKind = (kind: string): boolean => kind in EFFECTS;

export const applyOperation = <Kind extends keyof ByKind>(
  state: Snapshot,
  op: ByKind[Kind] & { kind: Kind },
): Snapshot => ({
  ...state,
  ...EFFECTS[op.kind](state, op),
});
