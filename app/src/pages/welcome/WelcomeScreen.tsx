import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape } from '@components/Landscape';
import { LightStatusBar } from '@components/LightStatusBar';
import { Logo } from '@components/Logo';
import { Button } from '@components/ui/button';
import { Icon, type IconName } from '@components/ui/icon';
import { Heading, Text } from '@components/ui/text';
import { FIXED_COLORS } from '@constants/tokens';
import { useHour } from '@hooks/useHour';
import { useWide } from '@hooks/useWide';
import { go, openSection } from '@navigation/navigate';

const OFFER: [IconName, string][] = [
  ['leaf-outline', 'Meditation and breathwork for busy minds'],
  ['moon-outline', 'Sleep sessions and all-night sounds'],
  ['barbell-outline', 'Short workouts that need no gym'],
  ['restaurant-outline', 'Good, simple recipes for every meal'],
];

const FADE = [`${FIXED_COLORS.night}00`, FIXED_COLORS.night] as const;

export default function WelcomeScreen() {
  const wide = useWide();
  const hour = useHour();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      className="bg-night"
      bounces={false}
      contentContainerStyle={{ flexGrow: 1, flexDirection: wide ? 'row' : 'column' }}>
      <LightStatusBar />
      <View
        className={`min-h-56 flex-1 ${wide ? 'px-10' : 'px-6'}`}
        style={{ paddingTop: top + (wide ? 40 : 24) }}>
        <Landscape hour={hour} landHeight={wide ? 420 : 210} />
        {!wide && (
          <LinearGradient
            colors={FADE}
            style={{ position: 'absolute', left: 0, right: 0, bottom: -1, height: 72 }}
          />
        )}
        <Logo tone="onNight" />
      </View>
      <View
        className={`w-full max-w-lg gap-6 self-center ${wide ? 'px-14 pt-6' : 'px-6'}`}
        style={{ paddingBottom: bottom + 16 }}>
        <Heading level={1} size={wide ? '4xl' : '3xl'} tone="onNight">
          A little time for you, every day
        </Heading>
        <View className="gap-3">
          {OFFER.map(([icon, line]) => (
            <View key={icon} className="flex-row items-center gap-3">
              <Icon name={icon} color="accent" />
              <Text tone="onNightMuted" className="flex-1">
                {line}
              </Text>
            </View>
          ))}
        </View>
        <View className="mt-2 gap-2.5">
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
    </ScrollView>
  );
}
