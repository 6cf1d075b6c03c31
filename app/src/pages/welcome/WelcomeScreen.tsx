import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BesideLandscape } from '@components/BesideLandscape';
import { Landscape } from '@components/Landscape';
import { LightStatusBar } from '@components/LightStatusBar';
import { Logo } from '@components/Logo';
import { Button } from '@components/ui/button';
import { Icon, type IconName } from '@components/ui/icon';
import { Heading, Text } from '@components/ui/text';
import { FIXED_COLORS } from '@constants/tokens';
import { useHour } from '@hooks/useHour';
import { useTightFit } from '@hooks/useTightFit';
import { useWide } from '@hooks/useWide';
import { go, openSection } from '@navigation/navigate';

const OFFER: [IconName, string][] = [
  ['leaf-outline', 'Meditation and breathwork for busy minds'],
  ['moon-outline', 'Sleep sessions and all-night sounds'],
  ['barbell-outline', 'Short workouts that need no gym'],
  ['restaurant-outline', 'Good, simple recipes for every meal'],
];

const FADE = [`${FIXED_COLORS.night}00`, FIXED_COLORS.night] as const;

function Scene({ short }: { short: boolean }) {
  const hour = useHour();
  const { top } = useSafeAreaInsets();
  return (
    <View className={`grow px-6 ${short ? 'pb-22' : 'pb-40'}`} style={{ paddingTop: top + 24 }}>
      <Landscape hour={hour} landHeight={short ? 120 : 210} />
      <LinearGradient
        colors={FADE}
        style={{ position: 'absolute', left: 0, right: 0, bottom: -1, height: short ? 44 : 72 }}
      />
      <Logo tone="onNight" />
    </View>
  );
}

export function WelcomeScreen() {
  const wide = useWide();
  const short = useTightFit().short && !wide;
  const { bottom } = useSafeAreaInsets();
  const column = `w-full max-w-lg self-center ${wide ? 'px-14' : 'px-6'}`;
  return (
    <View className="flex-1 bg-night">
      <LightStatusBar />
      <BesideLandscape>
        <View className="flex-1 justify-center" style={{ paddingBottom: bottom + 12 }}>
          <ScrollView
            bounces={false}
            style={{ flexGrow: wide ? 0 : 1 }}
            contentContainerStyle={{ flexGrow: 1 }}>
            {!wide && <Scene short={short} />}
            <View className={`${column} ${short ? 'gap-2' : 'gap-3 pb-3'}`}>
              <Heading
                level={1}
                size={wide ? '4xl' : short ? '2xl' : '3xl'}
                tone="onNight"
                className="mb-2.5 web:text-balance">
                A little time for you, every day
              </Heading>
              {OFFER.map(([icon, line]) => (
                <View key={icon} className="flex-row items-center gap-3">
                  <Icon name={icon} color="accent" />
                  <Text size={short ? 'sm' : 'md'} tone="onNightMuted" className="flex-1">
                    {line}
                  </Text>
                </View>
              ))}
            </View>
          </ScrollView>
          <View className={`${column} gap-2 pt-5`}>
            <Button label="Sign up" onPress={() => go('SignUp')} />
            <Button variant="night" label="Sign in" onPress={() => go('SignIn')} />
            <Button
              variant="nightPlain"
              size="sm"
              label="Look around"
              onPress={() => openSection('Home')}
            />
          </View>
        </View>
      </BesideLandscape>
    </View>
  );
}
