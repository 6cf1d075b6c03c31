import { weekdayOf, weekOf, type LocalDate } from '@fernhour/domain';
import { clsx } from 'clsx';
import { Link } from 'react-router';
import { pathOf } from '../api/records';
import { formatDate, today } from '../dates';
import { Icon } from '../ui/Icon';
import { daysOf, type Month } from './months';

function Day({ date, text }: { date: LocalDate; text: string | undefined }) {
  const isToday = date === today();
  const isGap = !text && date >= today();
  return (
    <Link
      to={pathOf('affirmation', date)}
      preventScrollReset
      aria-label={`${formatDate(date, 'EEEE d MMMM')}: ${text ?? 'Empty'}`}
      aria-current={isToday && 'date'}
      className={clsx(
        'flex h-full gap-x-3 gap-y-1 rounded-md border p-2 text-sm hover:border-accent-ink max-md:items-center md:min-h-26 md:flex-col md:text-xs',
        text ? 'border-transparent bg-page' : 'border-dashed',
        isGap ? 'border-warning/50 bg-warning-tint/40 text-warning' : !text && 'text-muted',
      )}>
      <span className="flex shrink-0 items-center text-sm text-muted">
        <span className="w-9 md:hidden">{formatDate(date, 'EEE')}</span>
        <span
          className={clsx(
            'grid size-6.5 place-items-center rounded-full font-bold',
            isToday ? 'bg-accent text-on-accent' : 'text-ink',
          )}>
          {formatDate(date, 'd')}
        </span>
      </span>
      {text ? (
        <span className="line-clamp-4 min-w-0">{text}</span>
      ) : (
        <span className="flex items-center gap-0.5 font-semibold md:mt-auto">
          <Icon name="add" size={16} />
          Empty
        </span>
      )}
    </Link>
  );
}

/** Weeks from Monday on a wide screen, and a list of days on a narrow one. */
export function MonthGrid({
  month,
  textOn,
}: {
  month: Month;
  textOn(date: LocalDate): string | undefined;
}) {
  const first = `${month}-01`;
  return (
    <div>
      <div
        aria-hidden
        className="mb-2 grid grid-cols-7 gap-1.5 text-sm font-semibold text-muted max-md:hidden">
        {weekOf(first).map((date) => (
          <span key={date} className="px-2.5">
            {formatDate(date, 'EEE')}
          </span>
        ))}
      </div>
      <ol aria-label="Days" className="flex grid-cols-7 flex-col gap-1.5 md:grid">
        {daysOf(month).map((date) => (
          <li key={date} style={{ gridColumnStart: weekdayOf(date) }}>
            <Day date={date} text={textOn(date)} />
          </li>
        ))}
      </ol>
    </div>
  );
}
