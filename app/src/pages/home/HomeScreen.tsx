import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlanNotice } from '@components/billing/PlanNotice';
import { sceneAt } from '@components/Landscape';
import { SyncIndicator } from '@components/library/SyncIndicator';
import { LightStatusBar } from '@components/LightStatusBar';
import { useHour } from '@hooks/useHour';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { Hero } from './Hero';
import { Suggestions } from './Suggestions';

export function HomeScreen() {
  const wide = useWide();
  const hour = useHour();
  const { top } = useSafeAreaInsets();
  const { side, bottom } = useScreenInsets();
  return (
    <>
      <ScrollView
        contentContainerStyle={{
          gap: 24,
          paddingTop: wide ? top + 28 : 0,
          paddingHorizontal: side,
          paddingBottom: bottom,
        }}>
        <View style={{ marginHorizontal: wide ? 0 : -side }}>
          <Hero hour={hour} />
        </View>
        {!wide && <SyncIndicator />}
        <PlanNotice />
        <Suggestions hour={hour} />
      </ScrollView>
      {!wide && (
        // A strip of sky keeps the status bar readable once the hero has scrolled away.
        <View
          className="absolute inset-x-0 top-0"
          style={{ height: top, backgroundColor: sceneAt(hour).sky[0] }}>
          <LightStatusBar />
        </View>
      )}
    </>
  );
}
