import { dayNumber, type LocalDate } from '../calendar';

export type DayPart = 'morning' | 'afternoon' | 'evening';

export function dayPartAt(hour: number): DayPart {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Gives each id a number from 0 to 1 that holds all day and is another tomorrow. */
export function luckOn(date: LocalDate): (id: string) => number {
  const day = dayNumber(date);
  return (id) => {
    let hash = day;
    for (let index = 0; index < id.length; index++) {
      hash = Math.imul(hash ^ id.charCodeAt(index), 0x9e3779b1);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0) / 2 ** 32;
  };
}
