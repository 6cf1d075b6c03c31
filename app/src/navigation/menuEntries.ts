import type { IconName } from '@components/ui/icon';
import type { RouteName } from './routes';

/** The drawer's entries, each with its resting and its active icon. */
export const MENU_ENTRIES = [
  { name: 'Home', icons: ['home-outline', 'home'] },
  { name: 'Meditate', icons: ['leaf-outline', 'leaf'] },
  { name: 'Breathe', icons: ['flower-outline', 'flower'] },
  { name: 'Sleep', icons: ['moon-outline', 'moon'] },
  { name: 'Move', icons: ['barbell-outline', 'barbell'] },
  { name: 'Eat', icons: ['restaurant-outline', 'restaurant'] },
  { name: 'Playlists', icons: ['albums-outline', 'albums'] },
  { name: 'Favourites', icons: ['heart-outline', 'heart'] },
  { name: 'Search', icons: ['search-outline', 'search'] },
  { name: 'Progress', icons: ['stats-chart-outline', 'stats-chart'] },
  { name: 'Settings', icons: ['settings-outline', 'settings'] },
] as const satisfies { name: RouteName; icons: [IconName, IconName] }[];

export type MenuEntry = (typeof MENU_ENTRIES)[number];

/** The entry that an inner page belongs to, however it was reached. */
const PARENTS: Partial<Record<RouteName, MenuEntry['name']>> = {
  Routine: 'Home',
  Recipe: 'Eat',
  ShoppingList: 'Eat',
  Playlist: 'Playlists',
  Reminders: 'Settings',
};

export const activeEntry = (trail: RouteName[]): RouteName | undefined =>
  trail.map((name) => PARENTS[name] ?? name).findLast(menuEntry);

export const menuEntry = (name: RouteName): MenuEntry | undefined =>
  MENU_ENTRIES.find((entry) => entry.name === name);
