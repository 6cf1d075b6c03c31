import { dayPartAt } from '@fernhour/domain';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BedtimeShortcut } from '@components/bedtime/BedtimeShortcut';
import { PlanNotice } from '@components/billing/PlanNotice';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { sceneAt } from '@components/Landscape';
import { LightStatusBar } from '@components/LightStatusBar';
import { RoutinePicker } from '@components/routine/RoutinePicker';
import { LoadFailed, StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { useHour } from '@hooks/useHour';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { go } from '@navigation/navigate';
import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import { Continue } from './Continue';
import { Hero } from './Hero';
import { Recommendations } from './Recommendations';
import { Wanted } from './Wanted';

function Suggestions({ hour }: { hour: number }) {
  const { status, content, recipes } = useCatalogue();
  if (status === 'loading') return <RowsSkeleton rows={4} />;
  if (status === 'failed') return <LoadFailed what="the library" onRetry={refreshCatalogue} />;
  if (content.length + recipes.length === 0) {
    return (
      <StateView
        icon="leaf-outline"
        title="The library is still growing"
        message="Sessions and recipes appear here as soon as they are published."
      />
    );
  }
  return (
    <>
      <Wanted />
      <BedtimeShortcut />
      <Continue />
      <RoutinePicker>
        <Button label="Plan my routine" onPress={() => go('Routine')} />
      </RoutinePicker>
      <Recommendations dayPart={dayPartAt(hour)} />
    </>
  );
}

export default function HomeScreen() {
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
