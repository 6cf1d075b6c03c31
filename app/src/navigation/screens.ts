import type { FunctionComponent } from 'react';
import { lazyScreen } from './lazyScreen';
import type { RouteName, ScreenProps } from './routes';

const SignInScreen = lazyScreen(() => import('@pages/signIn/SignInScreen'));
const CategoryScreen = lazyScreen(() => import('@pages/category/CategoryScreen'));
const kitchen = () => import('@pages/recipe/kitchen');

export const SCREENS: { [Name in RouteName]: FunctionComponent<ScreenProps<Name>> } = {
  Welcome: lazyScreen(() => import('@pages/welcome/WelcomeScreen')),
  SignUp: SignInScreen,
  SignIn: SignInScreen,
  Onboarding: lazyScreen(() => import('@pages/onboarding/OnboardingScreen')),
  Paywall: lazyScreen(() => import('@pages/paywall/PaywallScreen')),
  Home: lazyScreen(() => import('@pages/home/HomeScreen')),
  Routine: lazyScreen(() => import('@pages/routine/RoutineScreen')),
  Meditate: CategoryScreen,
  Breathe: CategoryScreen,
  Sleep: CategoryScreen,
  Move: CategoryScreen,
  Eat: lazyScreen(() => import('@pages/eat/EatScreen')),
  Search: lazyScreen(() => import('@pages/search/SearchScreen')),
  Item: lazyScreen(() => import('@pages/item/ItemScreen')),
  Player: lazyScreen(() => import('@pages/player/PlayerScreen')),
  Recipe: lazyScreen(async () => ({ default: (await kitchen()).RecipeScreen })),
  Cook: lazyScreen(async () => ({ default: (await kitchen()).CookScreen })),
  ShoppingList: lazyScreen(async () => ({ default: (await kitchen()).ShoppingListScreen })),
  Playlists: lazyScreen(() => import('@pages/playlists/PlaylistsScreen')),
  Playlist: lazyScreen(() => import('@pages/playlists/PlaylistScreen')),
  Favourites: lazyScreen(() => import('@pages/favourites/FavouritesScreen')),
  Progress: lazyScreen(() => import('@pages/progress/ProgressScreen')),
  Reminders: lazyScreen(() => import('@pages/reminders/RemindersScreen')),
  Settings: lazyScreen(() => import('@pages/settings/SettingsScreen')),
  NotFound: lazyScreen(() => import('@pages/notFound/NotFoundScreen')),
};
