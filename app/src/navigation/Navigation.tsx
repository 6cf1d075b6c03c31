import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { DRAWER_WIDTH } from '@constants/layout';
import { hideSplash } from '@helper/splash';
import { useTheme } from '@hooks/useTheme';
import { useWide } from '@hooks/useWide';
import { BarDock } from './BarDock';
import { preloadScreens } from './lazyScreen';
import { linking } from './linking';
import { menuEntry } from './menuEntries';
import { MenuPanel, UnderMenu } from './MenuPanel';
import { navigationRef, useCurrentScreen } from './navigate';
import { Pages } from './Pages';
import { ROUTES } from './routes';

const Drawer = createDrawerNavigator();

function DockedPages() {
  return (
    <UnderMenu>
      <BarDock>
        <Pages />
      </BarDock>
    </UnderMenu>
  );
}

function onReady() {
  hideSplash();
  if (Platform.OS === 'web') void preloadScreens();
}

export function Navigation() {
  const { scheme, colors } = useTheme();
  const current = useCurrentScreen();
  const { fullScreen } = ROUTES[current];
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
      documentTitle={{ enabled: false }}>
      <Drawer.Navigator
        drawerContent={() => !fullScreen && <MenuPanel permanent={permanent} />}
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
