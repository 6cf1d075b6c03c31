import type { FunctionComponent } from 'react';
import { HomeScreen } from '@pages/home/HomeScreen';
import { WelcomeScreen } from '@pages/welcome/WelcomeScreen';
import { everyday, kitchen } from './chunks';
import { lazyScreen } from './lazyScreen';
import type { RouteName, ScreenProps } from './routes';

const SignInScreen = lazyScreen(everyday, (code) => code.SignInScreen);
const CategoryScreen = lazyScreen(everyday, (code) => code.CategoryScreen);

export const SCREENS: { [Name in RouteName]: FunctionComponent<ScreenProps<Name>> } = {
  Welcome: WelcomeScreen,
  SignUp: SignInScreen,
  SignIn: SignInScreen,
  Onboarding: lazyScreen(everyday, (code) => code.OnboardingScreen),
  Paywall: lazyScreen(everyday, (code) => code.PaywallScreen),
  Home: HomeScreen,
  Routine: lazyScreen(everyday, (code) => code.RoutineScreen),
  Meditate: CategoryScreen,
  Breathe: CategoryScreen,
  Sleep: CategoryScreen,
  Move: CategoryScreen,
  Eat: lazyScreen(everyday, (code) => code.EatScreen),
  Search: lazyScreen(everyday, (code) => code.SearchScreen),
  Item: lazyScreen(everyday, (code) => code.ItemScreen),
  Player: lazyScreen(everyday, (code) => code.PlayerScreen),
  Recipe: lazyScreen(kitchen, (code) => code.RecipeScreen),
  Cook: lazyScreen(kitchen, (code) => code.CookScreen),
  ShoppingList: lazyScreen(kitchen, (code) => code.ShoppingListScreen),
  Playlists: lazyScreen(everyday, (code) => code.PlaylistsScreen),
  Playlist: lazyScreen(everyday, (code) => code.PlaylistScreen),
  Favourites: lazyScreen(everyday, (code) => code.FavouritesScreen),
  Progress: lazyScreen(everyday, (code) => code.ProgressScreen),
  Reminders: lazyScreen(everyday, (code) => code.RemindersScreen),
  Settings: lazyScreen(everyday, (code) => code.SettingsScreen),
  NotFound: lazyScreen(everyday, (code) => code.NotFoundScreen),
};
