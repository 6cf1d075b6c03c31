import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { DRAWER_WIDTH } from '@constants/layout';
import { hideSplash } from '@helper/splash';
import { useTheme } from '@hooks/useTheme';
import { useWide } from '@hooks/useWide';
import { BarDock } from './BarDock';
import { preloadScreens } from './lazyScreen';
import { linking } from './linking';
import { Menu } from './Menu';
import { menuEntry } from './menuEntries';
import { navigationRef, useCurrentScreen } from './navigate';
import { Pages } from './Pages';
import { ROUTES } from './routes';

const Drawer = createDrawerNavigator();

function DockedPages() {
  return (
    <BarDock>
      <Pages />
    </BarDock>
  );
}

function DrawerContent({ permanent }: { permanent: boolean }) {
  const shown = useDrawerStatus() === 'open' || permanent;
  return (
    // Off screen is not enough for a browser, whose Tab key would still reach the links.
    <View
      aria-hidden={!shown}
      className={`flex-1 ${shown ? '' : 'web:invisible web:transition-[visibility] web:duration-300'}`}>
      <Menu />
    </View>
  );
}

function onReady() {
  hideSplash();
  if (Platform.OS === 'web') void preloadScreens();
}

export function Navigation() {
  const { scheme, colors } = useTheme();
  const current = useCurrentScreen();
  const { fullScreen, title } = ROUTES[current];
  const permanent = useWide() && !fullScreen;

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accentInk,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={onReady}
      documentTitle={{
        formatter: () => `${title} · Fernhour`,
      }}>
      <Drawer.Navigator
        drawerContent={() => !fullScreen && <DrawerContent permanent={permanent} />}
        screenOptions={{
          headerShown: false,
          drawerType: permanent ? 'permanent' : 'front',
          drawerStyle: { width: permanent ? DRAWER_WIDTH : 280 },
          // Elsewhere a swipe from the edge means Back.
          swipeEnabled: menuEntry(current) !== undefined,
          overlayAccessibilityLabel: 'Close menu',
        }}>
        <Drawer.Screen name="Pages" component={DockedPages} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
