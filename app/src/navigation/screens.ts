import { lazy, type FunctionComponent } from 'react';
import type { RouteName, ScreenProps } from './routes';

const SignInScreen = lazy(() => import('@pages/signIn/SignInScreen'));
const CategoryScreen = lazy(() => import('@pages/category/CategoryScreen'));
const kitchen = () => import('@pages/recipe/kitchen');

export const SCREENS: { [Name in RouteName]: FunctionComponent<ScreenProps<Name>> } = {
  Welcome: lazy(() => import('@pages/welcome/WelcomeScreen')),
  SignUp: SignInScreen,
  SignIn: SignInScreen,
  Onboarding: lazy(() => import('@pages/onboarding/OnboardingScreen')),
  Paywall: lazy(() => import('@pages/paywall/PaywallScreen')),
  Home: lazy(() => import('@pages/home/HomeScreen')),
  Routine: lazy(() => import('@pages/routine/RoutineScreen')),
  Meditate: CategoryScreen,
  Breathe: CategoryScreen,
  Sleep: CategoryScreen,
  Move: CategoryScreen,
  Eat: lazy(() => import('@pages/eat/EatScreen')),
  Search: lazy(() => import('@pages/search/SearchScreen')),
  Item: lazy(() => import('@pages/item/ItemScreen')),
  Player: lazy(() => import('@pages/player/PlayerScreen')),
  Recipe: lazy(async () => ({ default: (await kitchen()).RecipeScreen })),
  Cook: lazy(async () => ({ default: (await kitchen()).CookScreen })),
  ShoppingList: lazy(async () => ({ default: (await kitchen()).ShoppingListScreen })),
  Playlists: lazy(() => import('@pages/playlists/PlaylistsScreen')),
  Playlist: lazy(() => import('@pages/playlists/PlaylistScreen')),
  Favourites: lazy(() => import('@pages/favourites/FavouritesScreen')),
  Progress: lazy(() => import('@pages/progress/ProgressScreen')),
  Reminders: lazy(() => import('@pages/reminders/RemindersScreen')),
  Settings: lazy(() => import('@pages/settings/SettingsScreen')),
  NotFound: lazy(() => import('@pages/notFound/NotFoundScreen')),
};
