import { nextId } from '../../domain/test/builders';

export const aUser = (fields = {}) => ({
  id: nextId(),
  email: 'fern@fernhour.test',
  // The zone that expo-localization reports under Jest.
  timezone: 'America/New_York',
  entitlement: { status: 'none', expiresAt: null },
  ...fields,
});

export const aSnapshot = (user, fields = {}) => ({
  user,
  playlists: [],
  favorites: [],
  reminders: [],
  shoppingList: [],
  sessions: { items: [], nextCursor: null },
  completedRuns: [],
  ...fields,
});
