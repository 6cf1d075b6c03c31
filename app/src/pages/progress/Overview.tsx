import { CATEGORIES, CATEGORY_LABELS, countOf, type Progress } from '@fernhour/domain';
import { View } from 'react-native';
import { SyncIndicator } from '@components/library/SyncIndicator';
import { WeekStrip } from '@components/progress/WeekStrip';
import { Card } from '@components/ui/card';
import { IconDisc, type IconName, type Tint } from '@components/ui/icon';
import { Text } from '@components/ui/text';
import { FIXED_COLORS } from '@constants/tokens';
import { useProgress } from '@hooks/useProgress';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { EarlierWeeks } from './EarlierWeeks';
import { WeekChart } from './WeekChart';

const SIDE_BY_SIDE_FROM = 700;

function Figure({
  value,
  unit,
  icon,
  tone,
}: {
  value: number;
  unit: string;
  icon: IconName;
  tone?: Tint;
}) {
  return (
    <View className="flex-row items-center gap-3">
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={`${value} ${unit}`}
        className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text size="4xl" weight="bold">
          {value}
        </Text>
        <Text size="lg" weight="semibold" tone="muted">
          {unit}
        </Text>
      </View>
      <IconDisc name={icon} tone={tone} />
    </View>
  );
}

function encouragement(streakDays: number, doneToday: boolean) {
  if (doneToday) return 'Today is counted. See you tomorrow.';
  return streakDays > 0
    ? 'Finish a session today to keep it going.'
    : 'Finish any session to start a streak.';
}

function Categories({ minutes }: { minutes: Progress['weekMinutesByCategory'] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-3 border-t border-border pt-4">
      {CATEGORIES.map((category) => (
        <View
          key={category}
          accessible
          role="group"
          aria-label={`${CATEGORY_LABELS[category]}: ${countOf(minutes[category], 'minute')}`}
          className="gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <View
              className="size-2 rounded-full"
              style={{ backgroundColor: FIXED_COLORS[category] }}
            />
            <Text size="sm" tone="muted">
              {CATEGORY_LABELS[category]}
            </Text>
          </View>
          <Text weight="bold">{minutes[category]} min</Text>
        </View>
      ))}
    </View>
  );
}

/** The streak and this week's minutes. */
export function Overview() {
  const { streakDays, weekMinutes, weekMinutesByCategory, days, today } = useProgress();
  const wide = useWide();
  const sideBySide = useScreenInsets().contentWidth >= SIDE_BY_SIDE_FROM;
  const card = `justify-between gap-4 p-5 ${sideBySide ? 'flex-1' : ''}`;
  const doneToday = days.some(({ date, completion }) => date === today && completion === 1);
  return (
    <View className="gap-3 pt-2">
      {!wide && <SyncIndicator />}
      <View className={`gap-3 ${sideBySide ? 'flex-row' : ''}`}>
        <Card className={card}>
          <View>
            <Figure
              value={streakDays}
              unit="day streak"
              icon={streakDays > 0 ? 'flame' : 'flame-outline'}
              tone="warning"
            />
            <Text size="sm" tone="muted">
              {encouragement(streakDays, doneToday)}
            </Text>
          </View>
          <View className="gap-2.5">
            {sideBySide && <EarlierWeeks today={today} />}
            <WeekStrip />
          </View>
        </Card>
        <Card className={card}>
          <Figure
            value={weekMinutes}
            unit={`${weekMinutes === 1 ? 'minute' : 'minutes'} this week`}
            icon="time-outline"
          />
          <WeekChart days={days} today={today} />
          <Categories minutes={weekMinutesByCategory} />
        </Card>
      </View>
    </View>
  );
}
