import type { LocalDate } from '@fernhour/domain';
import { clsx } from 'clsx';
import { Link } from 'react-router';
import { formatDate } from '../dates';
import { daysOf, monthPath, shiftMonth, type Month } from './months';

/** How full each month of the shown year is. */
export function YearStrip({
  month: shown,
  isWritten,
}: {
  month: Month;
  isWritten(date: LocalDate): boolean;
}) {
  const year = shown.slice(0, 4);
  const months = Array.from({ length: 12 }, (_, offset) => shiftMonth(`${year}-01`, offset));
  return (
    <nav
      aria-label={`Months of ${year}`}
      className="grid grid-cols-4 gap-1 rounded-xl bg-card p-2 shadow-sm sm:grid-cols-6 xl:grid-cols-12">
      {months.map((month) => {
        const days = daysOf(month);
        const written = days.filter(isWritten).length;
        return (
          <Link
            key={month}
            to={monthPath(month)}
            preventScrollReset
            aria-current={month === shown}
            aria-label={`${formatDate(month, 'MMMM')}: ${written} of ${days.length} days written`}
            className={clsx(
              'space-y-1.5 rounded-md px-2.5 py-2',
              month === shown ? 'bg-accent-tint' : 'hover:bg-page',
            )}>
            <span className="block text-sm font-bold">
              {formatDate(month, 'MMM')}
              <span className="block text-xs font-normal text-muted">
                {written}/{days.length}
              </span>
            </span>
            <span className="block h-1 overflow-hidden rounded-full bg-border">
              <span
                className="block h-full bg-accent"
                style={{ width: `${(100 * written) / days.length}%` }}
              />
            </span>
          </Link>
        );
      })}
    </nav>
  );
}
