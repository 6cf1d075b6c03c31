import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { Platform } from 'react-native';
import { SERVER_URL } from '@constants/settings';
import { ROUTE_NAMES, ROUTES, type RouteParams } from './routes';

const screens = {
  ...Object.fromEntries(ROUTE_NAMES.map((name) => [name, ROUTES[name].path])),
  // Android's playback notification opens trackplayer://notification.click.
  Player: { path: ROUTES.Player.path, alias: ['notification.click'] },
};

// With no screen beneath a linked one, Android's Back would close the app and iOS's swipe do nothing.
const initialRouteName = Platform.OS === 'web' ? undefined : 'Home';

export const linking: LinkingOptions<{ Pages: NavigatorScreenParams<RouteParams> }> = {
  prefixes: ['fernhour://', 'trackplayer://', SERVER_URL].filter(Boolean),
  config: { screens: { Pages: { path: '', initialRouteName, screens } } },
};
