/** A calendar day with no time zone, as YYYY-MM-DD. Such strings sort in date order. */
export type LocalDate = string;

export const DAY_MS = 86_400_000;

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export function localDateOf(instant: number, timeZone: string): LocalDate {
  const [month, day, year] = formatterFor(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Days since 1 January 1970. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const shiftDate = (date: LocalDate, days: number): LocalDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const mondayOf = (date: LocalDate): LocalDate => shiftDate(date, 1 - weekdayOf(date));

export function weekOf(date: LocalDate): LocalDate[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, offset) => shiftDate(monday, offset));
}
