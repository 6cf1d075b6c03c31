/** State that lives in the website's query string, so that it survives Back and a reload. */
type Query = Partial<Record<string, string>> | undefined;

export type RouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  Onboarding: undefined;
  Paywall: undefined;
  Home: undefined;
  Routine: undefined;
  Meditate: Query;
  Breathe: Query;
  Sleep: Query;
  Move: Query;
  Eat: Query;
  Search: Query;
  Item: { id: string };
  Player: undefined;
  Recipe: { id: string; servings?: string };
  Cook: { id: string; servings?: string };
  ShoppingList: undefined;
  Playlists: undefined;
  Playlist: { id: string };
  Favourites: undefined;
  Progress: undefined;
  Reminders: undefined;
  Settings: undefined;
  NotFound: undefined;
};

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { name: Name; params: RouteParams[Name] };
  navigation: { setParams: (params: Partial<RouteParams[Name]>) => void };
}

interface RouteInfo {
  path: string;
  title: string;
  /** Covers the drawer and the minimised bar. */
  fullScreen?: true;
  /** Makes the screen members-only: a visitor sees this invitation in its place. */
  invitation?: string;
}

export const ROUTES: Record<RouteName, RouteInfo> = {
  Welcome: { path: 'welcome', title: 'Welcome', fullScreen: true },
  SignUp: { path: 'sign-up', title: 'Sign up', fullScreen: true },
  SignIn: { path: 'sign-in', title: 'Sign in', fullScreen: true },
  Onboarding: { path: 'onboarding', title: 'Getting started', fullScreen: true },
  Paywall: {
    path: 'subscribe',
    title: 'Subscribe',
    fullScreen: true,
    invitation: 'A subscription belongs to your account, so it works on your phone and on the web.',
  },
  Home: { path: 'home', title: 'Home' },
  Routine: { path: 'routine', title: 'Your routine' },
  Meditate: { path: 'meditate', title: 'Meditate' },
  Breathe: { path: 'breathe', title: 'Breathe' },
  Sleep: { path: 'sleep', title: 'Sleep' },
  Move: { path: 'move', title: 'Move' },
  Eat: { path: 'eat', title: 'Eat' },
  Search: { path: 'search', title: 'Search' },
  Item: { path: 'item/:id', title: 'Session' },
  Player: { path: 'player', title: 'Now playing', fullScreen: true },
  Recipe: { path: 'recipe/:id', title: 'Recipe' },
  Cook: { path: 'recipe/:id/cook', title: 'Cook mode', fullScreen: true },
  ShoppingList: {
    path: 'eat/shopping-list',
    title: 'Shopping list',
    invitation: 'Gather ingredients from any recipe and tick them off in the shop.',
  },
  Playlists: {
    path: 'playlists',
    title: 'Playlists',
    invitation: 'Line up meditations, workouts and sounds, and play them in one go.',
  },
  Playlist: {
    path: 'playlists/:id',
    title: 'Playlist',
    invitation: 'A playlist belongs to the member who made it.',
  },
  Favourites: {
    path: 'favourites',
    title: 'Favourites',
    invitation: 'Keep the sessions and recipes that you love in one place.',
  },
  Progress: {
    path: 'progress',
    title: 'Progress',
    invitation: 'See your minutes add up and your streak grow, on every device.',
  },
  Reminders: {
    path: 'reminders',
    title: 'Reminders',
    invitation: 'Get a gentle nudge at the times that suit you.',
  },
  Settings: {
    path: 'settings',
    title: 'Settings',
    invitation: 'Sign in to change your goals, manage your plan or delete your account.',
  },
  NotFound: { path: '*', title: 'Page not found' },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
