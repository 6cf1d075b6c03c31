import { LIMITS, REFUSALS, type Reminder } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { Row, RowGroup } from '@components/Rows';
import { Screen, ScrollBody } from '@components/Screen';
import { LoadFailed, StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { Text } from '@components/ui/text';
import { services } from '@services/index';
import { refreshLibrary, useLibrary } from '@store/library';
import { dailyReminder } from '@store/reminders';
import { DeliveryNotice } from './DeliveryNotice';
import { ReminderCard } from './ReminderCard';
import { ReminderSheet } from './ReminderSheet';

function NoReminders() {
  const status = useLibrary((state) => state.status);
  if (status === 'loading') return <RowsSkeleton rows={3} />;
  if (status === 'failed') return <LoadFailed what="your reminders" onRetry={refreshLibrary} />;
  return (
    <StateView
      icon="notifications-outline"
      title="Give your habit a time"
      message="Add a reminder to meditate, move or read the day's affirmation."
    />
  );
}

export function RemindersScreen() {
  const reminders = useLibrary((state) => state.reminders);
  const [draft, setDraft] = useState<{ reminder: Reminder; isNew: boolean } | null>(null);
  const { openAlarmSettings } = services().reminders;
  const byTime = [...reminders].sort((a, b) => a.time.localeCompare(b.time));

  const footer =
    reminders.length < LIMITS.reminders ? (
      <Button
        icon="add"
        label="Add reminder"
        onPress={() => setDraft({ reminder: dailyReminder('08:00', 'meditate'), isNew: true })}
      />
    ) : (
      <Text size="sm" tone="muted" className="text-center">
        {REFUSALS.too_many_reminders}
      </Text>
    );

  return (
    <Screen title="Reminders" measure="reading">
      <ScrollBody measure="reading" footer={footer}>
        <DeliveryNotice anyEnabled={reminders.some(({ enabled }) => enabled)} />
        {reminders.length === 0 ? (
          <NoReminders />
        ) : (
          <View className="gap-3">
            {byTime.map((reminder) => (
              <ReminderCard
                key={reminder.id}
                reminder={reminder}
                onEdit={() => setDraft({ reminder, isNew: false })}
              />
            ))}
          </View>
        )}
        {openAlarmSettings && reminders.length > 0 && (
          <RowGroup>
            <Row
              icon="alarm-outline"
              title="Ring right on time"
              subtitle="Android may delay reminders unless Fernhour is allowed to set alarms."
              onPress={openAlarmSettings}
            />
          </RowGroup>
        )}
      </ScrollBody>
      {draft && <ReminderSheet {...draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
