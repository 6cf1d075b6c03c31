import type { Change } from '@fernhour/domain/editor';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { changesQuery, pathOf } from '../api/records';
import { formatDate, formatMoment } from '../dates';
import { nameFields } from '../fieldLabels';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon, type IconName } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { TONES, type Tone } from '../ui/tones';

const ACTIONS: Record<Change['action'], { verb: string; icon: IconName; tone: Tone }> = {
  created: { verb: 'Added', icon: 'add', tone: 'neutral' },
  updated: { verb: 'Changed', icon: 'pencil', tone: 'neutral' },
  published: { verb: 'Published', icon: 'eye', tone: 'success' },
  hidden: { verb: 'Hid', icon: 'eyeOff', tone: 'warning' },
  deleted: { verb: 'Deleted', icon: 'trash', tone: 'danger' },
};

function authorOf({ via, email }: Change): string {
  if (via === 'operator') return 'An operator’s command';
  const who = email ?? 'A former editor';
  return via === 'import' ? `${who}, by import` : who;
}

function Subject({ change: { kind, subjectId, title, action } }: { change: Change }) {
  const isDay = kind === 'affirmation';
  const name = isDay ? `the affirmation for ${formatDate(title, 'd MMM yyyy')}` : title;
  if (action === 'deleted') return <span className="font-semibold">{name}</span>;
  return (
    <Link to={pathOf(kind, isDay ? title : subjectId)} className="text-link">
      {name}
    </Link>
  );
}

function Entry({ change, named }: { change: Change; named: boolean }) {
  const { verb, icon, tone } = ACTIONS[change.action];
  return (
    <li className="flex items-center gap-3">
      <span className={`grid size-9 shrink-0 place-items-center rounded-full ${TONES[tone]}`}>
        <Icon name={icon} size={18} />
      </span>
      <div className="min-w-0">
        <p>
          {verb} {change.fields.length > 0 && `the ${nameFields(change.fields)} of `}
          {named ? <Subject change={change} /> : `this ${change.kind}`}
        </p>
        <p className="text-sm text-muted">
          {authorOf(change)} · <time dateTime={change.at}>{formatMoment(change.at)}</time>
        </p>
      </div>
    </li>
  );
}

/** Changes to one record, or to the whole library. It shows `first` of them until asked for more. */
export function ChangeList({
  subjectId,
  first = Infinity,
}: {
  subjectId?: string;
  first?: number;
}) {
  const query = useInfiniteQuery(changesQuery(subjectId));
  const [limit, setLimit] = useState(first);
  const changes = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isFolded = changes.length > limit;

  if (query.isSuccess && !changes.length) {
    if (subjectId) return <p className="text-muted">No changes yet.</p>;
    return (
      <EmptyState icon="time" title="No changes yet">
        Each change will be listed here, with who made it.
      </EmptyState>
    );
  }
  return (
    <Loaded query={query}>
      {() => (
        <>
          <ol className="space-y-4">
            {changes.slice(0, limit).map((change) => (
              <Entry key={change.id} change={change} named={!subjectId} />
            ))}
          </ol>
          {(isFolded || query.hasNextPage) && (
            <Button
              className="self-start"
              isPending={query.isFetchingNextPage}
              onPress={() => (isFolded ? setLimit(Infinity) : query.fetchNextPage())}>
              Show earlier changes
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
