import {
  CommonActions,
  createNavigationContainerRef,
  DrawerActions,
  StackActions,
  type DrawerNavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { RouteName, RouteParams } from './routes';

export const navigationRef = createNavigationContainerRef<{
  Pages: NavigatorScreenParams<RouteParams>;
}>();

/** The names of the open screens, the visible one last. */
export const useTrail = create<{ names: RouteName[] }>(() => ({ names: [] }));

export const useCurrentScreen = (): RouteName => useTrail(({ names }) => names.at(-1) ?? 'Welcome');

type ParamsOf<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

/** Runs now, or once the first screen is up: a reminder's tap can arrive during a cold start. */
function whenReady(move: () => void): void {
  if (navigationRef.isReady()) return move();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    move();
  });
}

/** Opens a screen over the current one. */
export function go<Name extends RouteName>(name: Name, ...[params]: ParamsOf<Name>): void {
  whenReady(() => {
    const current = navigationRef.getCurrentRoute();
    const alreadyThere =
      current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
    if (!alreadyThere) navigationRef.dispatch(StackActions.push(name, params));
  });
}

/** Opens a drawer entry. Back then leads Home on a phone, and to the page before in a browser. */
export function openSection<Name extends RouteName>(name: Name, ...rest: ParamsOf<Name>): void {
  whenReady(() => {
    if (Platform.OS === 'web') return go(name, ...rest);
    navigationRef.dispatch((state) => {
      const home = { name: 'Home', key: state.routes.find((route) => route.name === 'Home')?.key };
      const routes = name === 'Home' ? [home] : [home, { name, params: rest[0] }];
      return CommonActions.reset({ routes });
    });
  });
}

/** Leaves the current screen for another, so that Back does not return to it. */
export const returnTo = (name: RouteName): void => navigationRef.dispatch(StackActions.popTo(name));
export const returnHome = (): void => returnTo('Home');

/** Goes Home when there is nothing to go back to, as after following a link. */
export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else returnHome();
}

export const openMenu = (): void => navigationRef.dispatch(DrawerActions.openDrawer());
export const closeMenu = (): void => navigationRef.dispatch(DrawerActions.closeDrawer());

/** An open drawer is an entry in the browser's history, which must be gone before the next is added. */
export function afterClosingMenu(move: () => void): void {
  const drawer = navigationRef.getRootState() as DrawerNavigationState<ParamListBase>;
  if (!drawer.history.some(({ type }) => type === 'drawer')) return move();
  const stop = navigationRef.addListener('state', () => {
    stop();
    setTimeout(move);
  });
  closeMenu();
}
