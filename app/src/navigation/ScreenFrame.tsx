import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { CrashBoundary } from '@components/CrashBoundary';
import { FullScreenContext } from '@hooks/useScreenInsets';
import { useIsMember } from '@store/account';
import { Invitation } from './Invitation';
import { ROUTES, type RouteName } from './routes';
import { useTabTitle } from './useTabTitle';

// A browser's history has no end, so only the latest screens in it stay mounted.
const KEPT_SCREENS = Platform.OS === 'web' ? 5 : Infinity;

/** What every screen gets: a safety net, the members-only gate and keyboard focus. */
export function ScreenFrame({
  route,
  children,
}: {
  route: { key: string; name: RouteName; params?: { id?: string } };
  children: ReactNode;
}) {
  const { fullScreen = false, invitation } = ROUTES[route.name];
  const member = useIsMember();
  const kept = useNavigationState(({ routes }) => {
    const position = routes.findIndex(({ key }) => key === route.key);
    return position < 0 || routes.length - position <= KEPT_SCREENS;
  });
  const focused = useIsFocused();
  useTabTitle(route.name, route.params?.id ?? '', focused);
  const page = useRef<View>(null);

  useEffect(() => {
    // The next Tab then starts in the new page, unless one of its fields has taken the focus.
    if (focused && Platform.OS === 'web' && document.activeElement?.tagName !== 'INPUT')
      page.current?.focus();
  }, [focused]);

  if (!kept) return null;
  return (
    <View ref={page} role="main" tabIndex={-1} className="flex-1">
      <FullScreenContext value={fullScreen}>
        <CrashBoundary>
          {invitation && !member ? <Invitation name={route.name} message={invitation} /> : children}
        </CrashBoundary>
      </FullScreenContext>
    </View>
  );
}
