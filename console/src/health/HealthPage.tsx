import { AFFIRMATION_DAYS_AHEAD, libraryHealth, type Finding } from '@fernhour/domain/editor';
import { useQueries } from '@tanstack/react-query';
import { pathOf, refreshLists, rowsQuery } from '../api/records';
import { formatDate, today } from '../dates';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { LinkList } from '../ui/LinkList';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';

type Health = ReturnType<typeof libraryHealth>;

const linkTo = ({ kind, id, title, detail }: Finding) => ({ to: pathOf(kind, id), title, detail });

const checksOf = (health: Health) => [
  {
    title: 'Failed media',
    about: 'Recordings and pictures that could not be used.',
    links: health.failedFiles.map(linkTo),
  },
  {
    title: 'Missing covers',
    about: 'Published items and recipes with no picture.',
    links: health.missingCovers.map(linkTo),
  },
  {
    title: 'Markers out of range',
    about: 'Exercises that start after their video has ended.',
    links: health.strayMarkers.map(linkTo),
  },
  {
    title: 'Days without an affirmation',
    about: `In the next ${AFFIRMATION_DAYS_AHEAD} days.`,
    links: health.emptyDays.map((date) => ({
      to: pathOf('affirmation', date),
      title: formatDate(date, 'd MMMM'),
      detail: formatDate(date, 'EEEE'),
    })),
  },
  {
    title: 'Chips that match nothing',
    about: 'Filters that lead members to an empty list.',
    links: health.emptyChips.map(({ section, label }) => ({
      to: pathOf(section === 'Eat' ? 'recipe' : 'item'),
      title: label,
      detail: `Nothing published in ${section} fits it.`,
    })),
  },
];

function Checks({ health }: { health: Health }) {
  const checks = checksOf(health);
  const failing = checks.filter(({ links }) => links.length).length;
  return (
    <div className="flex flex-col gap-3">
      {failing ? (
        <Notice>
          {failing} of {checks.length} checks found something to mend.
        </Notice>
      ) : (
        <Notice tone="success">The library is in good shape.</Notice>
      )}
      {checks.map(({ title, about, links }) => (
        <Card
          key={title}
          title={title}
          description={about}
          actions={
            links.length ? (
              <Badge tone="warning">{links.length} to mend</Badge>
            ) : (
              <Badge tone="success" icon="checkmark">
                All clear
              </Badge>
            )
          }>
          <LinkList links={links} />
        </Card>
      ))}
    </div>
  );
}

export function HealthPage() {
  const queries = useQueries({
    queries: [
      rowsQuery('item'),
      rowsQuery('recipe'),
      rowsQuery('trainer'),
      rowsQuery('affirmation'),
    ],
  });
  const [{ data: items }, { data: recipes }, { data: trainers }, { data: affirmations }] = queries;
  const library = items &&
    recipes &&
    trainers &&
    affirmations && { items, recipes, trainers, affirmations };
  const query = {
    data: library && libraryHealth(library, today()),
    error: queries.find(({ error }) => error)?.error,
    refetch: refreshLists,
  };
  return (
    <Page title="Library health" description="What members would trip over.">
      <Loaded query={query}>{(health) => <Checks health={health} />}</Loaded>
    </Page>
  );
}
