import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { reminderRecorder } from '@/test/reminderRecorder';
import { provideServices } from '@services/index';
import { useAccount } from './account';
import { useLibrary } from './library';
import { dailyReminder, startReminders, useReminderPermission } from './reminders';

test('the schedule follows the list at launch, after a sync, on foreground and on sign-out', async () => {
  const { device, scheduler } = reminderRecorder();
  const [morning, evening, stale] = ['07:00', '21:00', '12:00'].map((time) =>
    dailyReminder(time, 'meditate'),
  );
  const scheduled = (...expected) =>
    waitFor(() => expect([...device.scheduled.values()]).toEqual(expected));
  provideServices({ reminders: scheduler });
  device.scheduled.set(stale.id, stale);

  useAccount.setState({ status: 'member' });
  startReminders();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  await waitFor(() => expect(useReminderPermission.getState().permission).toBe('granted'));
  await scheduled(stale);

  useLibrary.setState({ status: 'ready', reminders: [morning, { ...evening, enabled: false }] });
  await scheduled(morning);
  useLibrary.setState({ reminders: [morning, evening] });
  await scheduled(morning, evening);

  device.permission = 'denied';
  onAppState('active');
  await scheduled();
  expect(useReminderPermission.getState().permission).toBe('denied');
  device.permission = 'granted';
  onAppState('active');
  await scheduled(morning, evening);

  useLibrary.setState(useLibrary.getInitialState());
  useAccount.setState({ status: 'visitor' });
  await scheduled();
});
