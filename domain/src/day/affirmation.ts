import { dayNumber, type LocalDate } from '../calendar';
import type { Affirmation } from '../schemas/catalogue';

/** The one dated today. A day with none takes an earlier one, the same for everyone. */
export function affirmationFor(
  affirmations: readonly Affirmation[],
  today: LocalDate,
): Affirmation | undefined {
  const soFar = affirmations
    .filter(({ date }) => date <= today)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const latest = soFar.at(-1);
  return latest?.date === today ? latest : soFar[dayNumber(today) % soFar.length];
}
