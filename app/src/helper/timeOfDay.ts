import { clockOf } from '@fernhour/domain';
import { getCalendars } from 'expo-localization';

/** "HH:MM" on a given local day. The default day has no change of clocks. */
export function atTime(time: string, day = new Date(2001, 0, 15)): Date {
  const { hour, minute } = clockOf(time);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute);
}

/** "HH:MM" as the device's own clock would show it. */
export function formatTime(time: string): string {
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : undefined;
  return atTime(time).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle,
  });
}
