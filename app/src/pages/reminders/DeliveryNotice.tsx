import { Banner } from '@components/Banner';
import { services } from '@services/index';
import { askToRemind, useReminderPermission } from '@store/reminders';

/** Says so when saved reminders will not ring on this device. */
export function DeliveryNotice({ anyEnabled }: { anyEnabled: boolean }) {
  const { permission } = useReminderPermission();
  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        message="Reminders are off — enable notifications"
        action={{ label: 'Open settings', onPress: services().reminders.openSettings }}
      />
    );
  }
  if (permission === 'unasked' && anyEnabled) {
    return (
      <Banner
        icon="notifications"
        message="Allow notifications so that your reminders ring on this device."
        action={{ label: 'Allow', onPress: askToRemind }}
      />
    );
  }
  if (permission === 'elsewhere') {
    return (
      <Banner
        tone="accent"
        icon="phone-portrait-outline"
        message="Reminders ring on your phone. Changes made here apply when you next open the app."
      />
    );
  }
  return null;
}
