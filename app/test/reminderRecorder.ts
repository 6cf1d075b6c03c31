import type { Reminder, ReminderKind } from '@fernhour/domain';
import type { ReminderPermission, ReminderScheduler } from '@services/reminders';

/** A ReminderScheduler that only remembers what it was asked to do. */
export function reminderRecorder() {
  const device = {
    permission: 'granted' as ReminderPermission,
    scheduled: new Map<string, Reminder>(),
    tap: undefined as ((kind: ReminderKind) => void) | undefined,
  };
  const scheduler: ReminderScheduler = {
    getPermission: async () => device.permission,
    requestPermission: async () =>
      (device.permission = device.permission === 'unasked' ? 'granted' : device.permission),
    schedule: async (reminder) => void device.scheduled.set(reminder.id, reminder),
    cancel: async (id) => void device.scheduled.delete(id),
    scheduledIds: async () => [...device.scheduled.keys()],
    onOpen: (handler) => void (device.tap = handler),
    openSettings: jest.fn(),
  };
  return { device, scheduler };
}
