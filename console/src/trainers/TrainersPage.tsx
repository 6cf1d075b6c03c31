import { countOf } from '@fernhour/domain';
import type { TrainerRow } from '@fernhour/domain/editor';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { rowsQuery } from '../api/records';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { Thumb } from '../ui/Thumb';

function Trainers({ trainers }: { trainers: TrainerRow[] }) {
  if (!trainers.length) {
    return (
      <Card>
        <EmptyState
          icon="people"
          title="No trainers yet"
          actions={<LinkButton to="new">Add the first trainer</LinkButton>}>
          Add the people who lead your sessions, then choose them on each item.
        </EmptyState>
      </Card>
    );
  }
  return (
    <ul className="grid grid-cols-[repeat(auto-fill,minmax(260px,1fr))] gap-3">
      {trainers.map(({ id, name, bio, thumbUrl, itemCount }) => (
        <li key={id}>
          <Link
            to={id}
            className="flex h-full flex-col gap-3 rounded-xl bg-card p-5 shadow-sm hover:shadow-md">
            <span className="flex items-center gap-3">
              <Thumb url={thumbUrl} icon="person" className="size-14 rounded-full" />
              <span className="min-w-0">
                <span className="line-clamp-2 text-lg font-bold">{name}</span>
                <span className="text-sm text-muted">{countOf(itemCount, 'item')}</span>
              </span>
            </span>
            <span className="line-clamp-3 text-sm text-muted">{bio || 'No bio yet.'}</span>
          </Link>
        </li>
      ))}
    </ul>
  );
}

export function TrainersPage() {
  const query = useQuery(rowsQuery('trainer'));
  return (
    <Page
      title="Trainers"
      description="The people who lead your sessions."
      actions={
        <LinkButton to="new" variant="primary" icon="add">
          New trainer
        </LinkButton>
      }>
      <Loaded query={query}>{(trainers) => <Trainers trainers={trainers} />}</Loaded>
    </Page>
  );
}
