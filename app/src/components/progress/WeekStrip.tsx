import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@components/ui/icon';
import { useProgress } from '@hooks/useProgress';
import { useTheme } from '@hooks/useTheme';
import { DayLabel } from './DayLabel';
import { weekdayName } from './dayNames';

const SIZE = 32;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, strokeWidth: 4, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

function Ring({ completion }: { completion: number }) {
  const { colors } = useTheme();
  if (completion === 1) {
    return (
      <View className="size-8 items-center justify-center rounded-full bg-accent">
        <Icon name="checkmark" size={18} color="onAccent" />
      </View>
    );
  }
  return (
    <View style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.border} />
        {completion > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[completion * AROUND, AROUND]}
          />
        )}
      </Svg>
    </View>
  );
}

const outcomeOf = (completion: number) =>
  completion === 1 ? 'completed' : completion > 0 ? 'started' : 'no session';

/** This week as seven rings, Monday first. A ring closes when a session of that day is completed. */
export function WeekStrip() {
  const { days, today } = useProgress();
  return (
    <View className="flex-row">
      {days.map(({ date, completion }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${weekdayName(date)}: ${outcomeOf(completion)}`}
          className="flex-1 items-center gap-1.5">
          <Ring completion={completion} />
          <DayLabel date={date} today={today} />
        </View>
      ))}
    </View>
  );
}
