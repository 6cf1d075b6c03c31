import fc from 'fast-check';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { reminders } from './reminders';

const mockPending = new Map();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  scheduleNotificationAsync: async (request) => mockPending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockPending.delete(identifier),
}));

const reminder = (fields) => ({
  id: 'a',
  time: '20:00',
  weekdays: [1],
  kind: 'move',
  label: '',
  enabled: true,
  ...fields,
});
const triggers = () => [...mockPending.values()].map(({ trigger }) => trigger);
const tapOn = (request) => ({ notification: { request } });

beforeEach(() => {
  mockPending.clear();
  jest.clearAllMocks();
});

test('Monday and Sunday ring on those days by the wall clock, with no zone or date to drift', async () => {
  await reminders.schedule(reminder({ weekdays: [1, 7] }));
  expect(triggers()).toEqual(
    [2, 1].map((weekday) => ({
      type: 'weekly',
      weekday,
      hour: 20,
      minute: 0,
      channelId: 'reminders',
    })),
  );
});

test('all seven days take one daily trigger, which replaces the weekly ones', async () => {
  await reminders.schedule(reminder({ weekdays: [1, 2, 3] }));
  await reminders.schedule(reminder({ weekdays: [1, 2, 3, 4, 5, 6, 7], time: '07:05' }));
  expect(triggers()).toEqual([{ type: 'daily', hour: 7, minute: 5, channelId: 'reminders' }]);
});

test('any ten reminders stay within the 64 that iOS keeps', async () => {
  const days = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(days, { minLength: 10, maxLength: 10 }), async (all) => {
      for (const [index, weekdays] of all.entries())
        await reminders.schedule(reminder({ id: `r${index}`, weekdays }));
      expect(mockPending.size).toBeLessThanOrEqual(60);
      expect(await reminders.scheduledIds()).toHaveLength(10);
    }),
  );
});

test('cancelling one reminder leaves the others', async () => {
  await reminders.schedule(reminder({ id: 'a', weekdays: [1, 2] }));
  await reminders.schedule(reminder({ id: 'b' }));
  await reminders.cancel('a');
  expect(await reminders.scheduledIds()).toEqual(['b']);
});

test('the tap that launched the app is heard once, and so is every later tap', async () => {
  await reminders.schedule(reminder({ id: 'a', kind: 'move' }));
  await reminders.schedule(reminder({ id: 'b', kind: 'meditate' }));
  const [move, meditate] = mockPending.values();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(move));
  const opened = jest.fn();

  reminders.onOpen(opened);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  onTap(tapOn(meditate));
  onTap(tapOn(meditate));
  expect(opened.mock.calls.flat()).toEqual(['move', 'meditate', 'meditate']);
});

test.each([
  ['granted', { granted: true }],
  [
    'granted',
    { status: 'undetermined', ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } },
  ],
  ['unasked', { status: 'undetermined', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: false }],
])('permission reads as %s', async (expected, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await reminders.getPermission()).toBe(expected);
});

test('on Android the channel exists before the prompt', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await reminders.requestPermission();
  platform.restore();
  const [channel] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channel).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
});
