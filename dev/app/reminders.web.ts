import { nudgeOf, type Reminder, type ReminderKind } from '@fernhour/domain';
import { atTime } from '@helper/timeOfDay';
import { toast } from '@helper/toast';
import type { ReminderPermission, ReminderScheduler } from '@services/reminders';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let onOpen: ((kind: ReminderKind) => void) | undefined;

const permissionOf = (answer: NotificationPermission): ReminderPermission =>
  answer === 'default' ? 'unasked' : answer;

function msUntilNext({ time, weekdays }: Reminder): number {
  for (const day = new Date(); ; day.setDate(day.getDate() + 1)) {
    const wait = atTime(time, day).getTime() - Date.now();
    if (wait > 0 && weekdays.includes(day.getDay() || 7)) return wait;
  }
}

function ring(reminder: Reminder) {
  const { title, body } = nudgeOf(reminder);
  new Notification(title, { body, tag: reminder.id }).addEventListener('click', () => {
    window.focus();
    onOpen?.(reminder.kind);
  });
  void reminders.schedule(reminder);
}

/** Rings through the browser's notifications for as long as the page is open. */
export const reminders: ReminderScheduler = {
  getPermission: async () => permissionOf(Notification.permission),
  requestPermission: async () => permissionOf(await Notification.requestPermission()),
  async schedule(reminder) {
    clearTimeout(timers.get(reminder.id));
    timers.set(
      reminder.id,
      setTimeout(() => ring(reminder), msUntilNext(reminder)),
    );
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
  scheduledIds: async () => [...timers.keys()],
  onOpen(handler) {
    onOpen = handler;
  },
  openSettings: () => toast('Allow notifications from the icon beside the address bar.'),
};
