import { CATEGORIES, countOf, type LocalDate, type WeekDay } from '@fernhour/domain';
import { View } from 'react-native';
import { DayLabel } from '@components/progress/DayLabel';
import { weekdayName } from '@components/progress/dayNames';
import { Text } from '@components/ui/text';
import { FIXED_COLORS } from '@constants/tokens';

const TALLEST = 104;
const SHORTEST = 4;
/** Without a floor, a first session of two minutes would fill the chart. */
const LEAST_SCALE_MINUTES = 15;

/** Minutes by day, each bar divided by category. */
export function WeekChart({ days, today }: { days: WeekDay[]; today: LocalDate }) {
  const scale = Math.max(LEAST_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  return (
    <View className="min-h-38 flex-row">
      {days.map(({ date, minutes, seconds }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${weekdayName(date)}: ${countOf(minutes, 'minute')}`}
          className="flex-1 items-center justify-end gap-1.5">
          {minutes > 0 && (
            <Text size="xs" weight="semibold" numberOfLines={1}>
              {minutes}
            </Text>
          )}
          <View
            className="w-7 flex-col-reverse gap-px overflow-hidden rounded-sm bg-border"
            style={{ height: Math.max(SHORTEST, (minutes / scale) * TALLEST) }}>
            {CATEGORIES.filter((category) => seconds[category] > 0).map((category) => (
              <View
                key={category}
                style={{ flexGrow: seconds[category], backgroundColor: FIXED_COLORS[category] }}
              />
            ))}
          </View>
          <DayLabel date={date} today={today} />
        </View>
      ))}
    </View>
  );
}
