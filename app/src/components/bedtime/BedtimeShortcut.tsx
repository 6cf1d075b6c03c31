import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { describePlan, NightSky } from './NightSky';
import { useBedtime } from './useBedtime';

/** Starts the remembered bedtime with one tap. */
export function BedtimeShortcut() {
  const { plan, start } = useBedtime();
  if (!plan) return null;
  return (
    <Pressable
      aria-label={`Start bedtime: ${describePlan(plan)}, ${plan.timerMin} min`}
      className="rounded-xl"
      onPress={() => start(plan)}>
      <NightSky plan={plan}>
        <View className="size-11 items-center justify-center rounded-full bg-on-night pl-0.5">
          <Icon name="play" color="night" />
        </View>
      </NightSky>
    </Pressable>
  );
}
