import { describeWeekdays, type Reminder } from '@fernhour/domain';
import { View } from 'react-native';
import { Card } from '@components/ui/card';
import { IconDisc } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Switch } from '@components/ui/switch';
import { Text } from '@components/ui/text';
import { formatTime } from '@helper/timeOfDay';
import { keepReminder } from '@store/reminders';
import { KINDS } from './kinds';

export function ReminderCard({ reminder, onEdit }: { reminder: Reminder; onEdit: () => void }) {
  const kind = KINDS[reminder.kind];
  const [name, time, days] = [
    reminder.label || kind.label,
    formatTime(reminder.time),
    describeWeekdays(reminder.weekdays),
  ];
  const tone = reminder.enabled ? 'ink' : 'muted';
  return (
    <Card className="flex-row items-center p-0 pr-3">
      <Pressable
        aria-label={`Edit ${name}, ${time}, ${days}`}
        className="flex-1 flex-row items-center gap-3 rounded-xl p-4"
        onPress={onEdit}>
        <IconDisc square name={kind.icon} />
        <View className="flex-1">
          <Text size="xl" weight="bold" tone={tone}>
            {time}
          </Text>
          <Text size="sm" weight="semibold" tone={tone}>
            {name}
          </Text>
          <Text size="sm" tone="muted">
            {days}
          </Text>
        </View>
      </Pressable>
      <Switch
        label={`${name} at ${time}`}
        on={reminder.enabled}
        onChange={(enabled) => keepReminder({ ...reminder, enabled })}
      />
    </Card>
  );
}
