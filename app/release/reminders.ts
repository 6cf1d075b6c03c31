import { clockOf, EVERY_DAY, nudgeOf, REMINDER_KINDS, type Reminder } from '@fernhour/domain';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission, ReminderScheduler } from '@services/reminders';

const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
const CHANNEL = 'reminders';
const ANDROID_12 = 31;

// Android shows no permission prompt until the app has a channel.
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf({
  granted,
  status,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return status === 'undetermined' && canAskAgain ? 'unasked' : 'denied';
}

/** iOS keeps 64 notifications. One daily trigger for all seven days holds ten reminders to 60. */
function triggersOf({
  time,
  weekdays,
}: Reminder): Notifications.SchedulableNotificationTriggerInput[] {
  const at = { ...clockOf(time), channelId: CHANNEL };
  if (weekdays.length === EVERY_DAY.length) return [{ type: DAILY, ...at }];
  // The library counts from Sunday.
  return weekdays.map((day) => ({ type: WEEKLY, weekday: (day % 7) + 1, ...at }));
}

/** A notification's identifier is its reminder's id, a slash and a number. */
async function pending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => ({ identifier, id: identifier.replace(/\/\d+$/, '') }));
}

async function cancel(id: string, except: string[] = []) {
  for (const request of await pending()) {
    if (request.id === id && !except.includes(request.identifier))
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
}

export const reminders: ReminderScheduler = {
  getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async schedule(reminder) {
    await ensureChannel();
    const content = { ...nudgeOf(reminder), sound: true, data: { kind: reminder.kind } };
    const requests = triggersOf(reminder).map((trigger, index) => ({
      identifier: `${reminder.id}/${index}`,
      content,
      trigger,
    }));
    // A request replaces its namesake, so an app killed half-way still has the reminder set.
    await cancel(
      reminder.id,
      requests.map(({ identifier }) => identifier),
    );
    for (const request of requests) await Notifications.scheduleNotificationAsync(request);
  },

  cancel: (id) => cancel(id),

  scheduledIds: async () => [...new Set((await pending()).map(({ id }) => id))],

  onOpen(handler) {
    // Without a handler, nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null) => {
      const kind = REMINDER_KINDS.find(
        (known) => known === response?.notification.request.content.data?.kind,
      );
      if (!kind) return;
      Notifications.clearLastNotificationResponse();
      handler(kind);
    };
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);
  },

  openSettings: () => void Linking.openSettings(),

  openAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};
