import type { ReminderScheduler } from '@services/reminders';

/** A closed page cannot ring, so the website edits reminders and leaves the ringing to the phone. */
export const reminders: ReminderScheduler = {
  getPermission: async () => 'elsewhere',
  requestPermission: async () => 'elsewhere',
  schedule: async () => undefined,
  cancel: async () => undefined,
  scheduledIds: async () => [],
  onOpen: () => undefined,
  openSettings: () => undefined,
};
