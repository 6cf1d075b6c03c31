import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_COLORS } from '@constants/tokens';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import type { BedtimePlan } from './useBedtime';

const { sky, ridges } = SCENE_COLORS.night;

export const describePlan = ({ meditation, sound }: BedtimePlan): string =>
  `${meditation.title}, then ${sound.title}`;

/** The ground that Bedtime has on Sleep and on Home. Its children are its actions. */
export function NightSky({ plan, children }: { plan: BedtimePlan | null; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 overflow-hidden rounded-xl p-4">
      <LinearGradient
        colors={[sky[0], sky[1], ridges[0]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="shrink grow basis-52 flex-row items-center gap-3">
        <View className="size-11 items-center justify-center rounded-full bg-on-night/10">
          <Icon name="moon" color="sleep" />
        </View>
        <View className="flex-1">
          <Text size="lg" weight="bold" tone="onNight">
            {plan ? `Bedtime · ${plan.timerMin} min` : 'Bedtime'}
          </Text>
          <Text size="sm" tone="onNightMuted" numberOfLines={2}>
            {plan ? describePlan(plan) : 'A meditation, then a sound that fades.'}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
