import { EVERY_DAY, type RefusalCode, type Reminder, type ReminderKind } from '@fernhour/domain';
import { create } from 'zustand';
import { reportCrash } from '@helper/crashReports';
import { onForeground } from '@helper/foreground';
import { newId } from '@helper/ids';
import { takeTurns } from '@helper/turns';
import { services } from '@services/index';
import type { ReminderPermission } from '@services/reminders';
import { useAccount } from './account';
import { useLibrary } from './library';
import { saveReminder } from './writes';

export const useReminderPermission = create<{ permission?: ReminderPermission }>(() => ({}));

const inTurn = takeTurns();

/** Makes the device's schedule match the member's reminders, in the device's present time zone. */
async function matchSchedule() {
  const scheduler = services().reminders;
  const permission = await scheduler.getPermission();
  useReminderPermission.setState({ permission });

  const { status, reminders } = useLibrary.getState();
  const wanted = permission === 'granted' ? reminders.filter(({ enabled }) => enabled) : [];
  // Until a member's list has loaded, a reminder that is missing from it may well still exist.
  const listIsWhole = status === 'ready' || useAccount.getState().status === 'visitor';
  for (const id of await scheduler.scheduledIds()) {
    const isIn = (list: Reminder[]) => list.some((reminder) => reminder.id === id);
    if (!isIn(wanted) && (listIsWhole || isIn(reminders))) await scheduler.cancel(id);
  }
  for (const reminder of wanted) await scheduler.schedule(reminder);
}

const reconcile = () => void inTurn(matchSchedule).catch(reportCrash);

export function startReminders(): void {
  reconcile();
  onForeground(reconcile);
  useLibrary.subscribe((now, before) => {
    if (now.reminders !== before.reminders || now.status !== before.status) reconcile();
  });
  useAccount.subscribe((now, before) => {
    if (now.status !== before.status) reconcile();
  });
}

export const askToRemind = (): void =>
  void services().reminders.requestPermission().then(reconcile, reportCrash);

/** Saves a reminder whatever the permission, and asks for that when it is first needed. */
export function keepReminder(reminder: Reminder): RefusalCode | null {
  const refusal = saveReminder(reminder);
  if (!refusal && reminder.enabled && useReminderPermission.getState().permission !== 'granted')
    askToRemind();
  return refusal;
}

export const dailyReminder = (time: string, kind: ReminderKind): Reminder => ({
  id: newId(),
  time,
  kind,
  weekdays: EVERY_DAY,
  label: '',
  enabled: true,
});
