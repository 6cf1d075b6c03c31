import type { LocalDate } from '@fernhour/domain';
import { Text } from '@components/ui/text';
import { weekdayName } from './dayNames';

export function DayLabel({ date, today }: { date: LocalDate; today: LocalDate }) {
  const isToday = date === today;
  return (
    <Text size="xs" weight={isToday ? 'bold' : 'semibold'} tone={isToday ? 'accentInk' : 'muted'}>
      {weekdayName(date).charAt(0)}
    </Text>
  );
}
