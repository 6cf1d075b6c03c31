import { isTimeZone } from '@fernhour/domain';
import { getCalendars } from 'expo-localization';

export function deviceTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}
