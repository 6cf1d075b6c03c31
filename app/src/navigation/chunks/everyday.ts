// Lists, forms and the player.
export { default as CategoryScreen } from '@pages/category/CategoryScreen';
export { default as EatScreen } from '@pages/eat/EatScreen';
export { default as FavouritesScreen } from '@pages/favourites/FavouritesScreen';
export { default as ItemScreen } from '@pages/item/ItemScreen';
export { default as NotFoundScreen } from '@pages/notFound/NotFoundScreen';
export { default as OnboardingScreen } from '@pages/onboarding/OnboardingScreen';
export { default as PaywallScreen } from '@pages/paywall/PaywallScreen';
export { default as PlayerScreen } from '@pages/player/PlayerScreen';
export { default as PlaylistScreen } from '@pages/playlists/PlaylistScreen';
export { default as PlaylistsScreen } from '@pages/playlists/PlaylistsScreen';
export { default as ProgressScreen } from '@pages/progress/ProgressScreen';
export { default as RemindersScreen } from '@pages/reminders/RemindersScreen';
export { default as RoutineScreen } from '@pages/routine/RoutineScreen';
export { default as SearchScreen } from '@pages/search/SearchScreen';
export { default as SettingsScreen } from '@pages/settings/SettingsScreen';
export { default as SignInScreen } from '@pages/signIn/SignInScreen';
