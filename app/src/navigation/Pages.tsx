import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  type FunctionComponent,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { restOrientation } from '@helper/orientation';
import { subscribedNow, useAccount } from '@store/account';
import { go, useTrail } from './navigate';
import { ROUTE_NAMES, ROUTES, type RouteName, type RouteParams } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<RouteParams>();

const SIGNED_OUT: RouteName[] = ['Welcome', 'SignUp', 'SignIn'];
const OTHERS = ROUTE_NAMES.filter((name) => ![...SIGNED_OUT, 'Onboarding', 'Home'].includes(name));

/** Each stage starts on its first screen. */
const STAGES: Record<'visitor' | 'newcomer' | 'member', RouteName[]> = {
  visitor: [...SIGNED_OUT, 'Home', ...OTHERS],
  newcomer: ['Onboarding'],
  member: ['Home', ...OTHERS],
};

const PRESENTATIONS: Partial<Record<RouteName, NativeStackNavigationOptions>> = {
  Paywall: { animation: 'slide_from_bottom' },
  // Dragging the player down reveals the page beneath it.
  Player: Platform.select({
    native: { presentation: 'containedTransparentModal', animation: 'slide_from_bottom' },
  }),
};

function Trail({ routes, children }: { routes: { name: RouteName }[]; children: ReactNode }) {
  useLayoutEffect(() => useTrail.setState({ names: routes.map(({ name }) => name) }), [routes]);
  return children;
}

/** One stack of every screen that the person's stage allows. */
export const Pages = memo(function Pages() {
  const stage = useAccount(({ user }) =>
    !user ? 'visitor' : user.onboarded ? 'member' : 'newcomer',
  );
  const signOuts = useAccount((state) => state.signOuts);
  const before = useRef(stage);

  useEffect(() => {
    if (before.current === 'newcomer' && stage === 'member' && !subscribedNow()) go('Paywall');
    before.current = stage;
  }, [stage]);

  useEffect(() => {
    if (Platform.OS !== 'web') restOrientation();
  }, []);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => <Trail routes={state.routes}>{children}</Trail>}
      screenLayout={({ route, children }) => <ScreenFrame route={route}>{children}</ScreenFrame>}>
      {/* A new key closes every screen of the account that left. */}
      <Stack.Group navigationKey={String(signOuts)}>
        {STAGES[stage].map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name] as FunctionComponent}
            options={{ title: ROUTES[name].title, ...PRESENTATIONS[name] }}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
});
