import type { IconName } from '@components/ui/icon';
import { menuEntry, type MenuEntry } from '@navigation/menuEntries';
import { ROUTES } from '@navigation/routes';

type Destination = MenuEntry['name'] | 'Reminders' | 'Routine' | 'ShoppingList';

/** A screen, or something on one, that Search can lead to. */
export interface Page {
  key: string;
  title: string;
  keywords: string[];
  route: Destination;
  icon: IconName;
  hint: string;
}

const screen = (route: Destination, hint: string, keywords: string, icon?: IconName): Page => ({
  key: route,
  title: ROUTES[route].title,
  keywords: keywords.split(', '),
  route,
  icon: icon ?? menuEntry(route)?.icons[0] ?? 'compass-outline',
  hint,
});

const partOf = (route: Destination, title: string, keywords: string): Page => ({
  ...screen(route, `In ${ROUTES[route].title}`, `${ROUTES[route].title}, ${keywords}`),
  key: title,
  title,
});

export const PAGE_INDEX: Page[] = [
  screen('Home', "Today's affirmation and picks", 'affirmations, continue, recommended, today'),
  screen('Meditate', 'Guided meditation and mindfulness', 'meditations, mindfulness'),
  screen('Breathe', 'Breathing exercises', 'breathing exercises, breathwork'),
  screen('Sleep', 'Sleep meditations and sounds', 'sounds, night, insomnia'),
  screen('Move', 'Workouts, warm-ups and cool-downs', 'workouts, exercise, fitness, training'),
  screen('Eat', 'Recipes for every meal', 'recipes, food, meals, cooking, nutrition'),
  screen('Playlists', 'Sessions that you have lined up', 'my lists, queue'),
  screen('Favourites', 'All that you have saved', 'favorites, saved, liked, bookmarks'),
  screen(
    'Progress',
    'Your minutes, streak and history',
    'streak, history, minutes, statistics, stats',
  ),
  screen('Routine', 'A plan that fits the time you have', 'plan, time', 'time-outline'),
  screen('ShoppingList', 'Ingredients to buy', 'groceries, grocery, ingredients', 'basket-outline'),
  screen(
    'Reminders',
    'Nudges at the times you choose',
    'settings, notifications, alarms, alerts, schedule',
    'notifications-outline',
  ),
  screen(
    'Settings',
    'Your account and preferences',
    'account, preferences, profile, e-mail, options',
  ),
  partOf('Sleep', 'Bedtime', 'timer, wind down'),
  partOf('Settings', 'Goals', 'preferred workout length, interests'),
  partOf('Settings', 'Default video quality', 'resolution, streaming, HD, 480p, 720p, 1080p'),
  partOf('Settings', 'Cellular streaming limit', 'mobile data, data saver, Wi-Fi'),
  partOf('Settings', 'Appearance', 'dark mode, light mode, theme'),
  partOf(
    'Settings',
    'Manage subscription',
    'cancel, unsubscribe, subscribe, billing, payment, plan, trial, membership, restore purchases',
  ),
  partOf('Settings', 'Download my data', 'export, privacy, GDPR'),
  partOf('Settings', 'Sign out', 'log out, logout'),
  partOf('Settings', 'Delete account', 'close, erase, remove'),
];
