import { shiftDate, weekOf, type LocalDate } from '@fernhour/domain';
import { View } from 'react-native';
import { Text } from '@components/ui/text';
import { useLibrary } from '@store/library';

/** The three weeks before this one, as a calendar whose columns line up with the week strip. */
export function EarlierWeeks({ today }: { today: LocalDate }) {
  const runs = useLibrary((library) => library.completedRuns);
  const isDone = (date: LocalDate) => runs.some(({ from, to }) => from <= date && date <= to);
  const weeks = [-21, -14, -7].map((days) => weekOf(shiftDate(today, days)));
  return (
    <View
      accessible
      role="img"
      aria-label={`Completed on ${weeks.flat().filter(isDone).length} of the 21 days before this week`}
      className="gap-2.5">
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row justify-around">
          {week.map((date) => (
            <View
              key={date}
              className={`size-8 items-center justify-center rounded-full ${isDone(date) ? 'bg-accent' : 'bg-page'}`}>
              <Text size="xs" weight="semibold" tone={isDone(date) ? 'onAccent' : 'muted'}>
                {Number(date.slice(-2))}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
