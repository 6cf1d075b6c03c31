import { capitalise, countOf } from '@fernhour/domain';
import { memo, useMemo } from 'react';
import { Grid } from '@components/catalogue/Grid';
import { ItemRow } from '@components/catalogue/ItemRow';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { useTwoColumns } from '@components/catalogue/useColumns';
import { Caption } from '@components/library/Caption';
import { ScrollBody } from '@components/Screen';
import { LoadFailed, StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { Icon, IconDisc } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { go } from '@navigation/navigate';
import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import type { Entry, Tab } from './entries';
import type { Search } from './searchIndex';

function Result({ item: { target } }: { item: Entry }) {
  if (!('route' in target)) return <ItemRow item={target} />;
  return (
    <Pressable
      aria-label={`${target.title}, ${target.hint}`}
      className="flex-row items-center gap-3 rounded-xl bg-card p-2 pr-4 shadow-sm"
      onPress={() => go(target.route)}>
      <IconDisc square size={64} name={target.icon} />
      <Caption title={target.title} detail={target.hint} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}

interface ResultsProps {
  search: Search;
  indexing: boolean;
  query: string;
  tab: Tab;
  onTab: (tab: Tab) => void;
}

export const Results = memo(function Results({
  search,
  indexing,
  query,
  tab,
  onTab,
}: ResultsProps) {
  const status = useCatalogue((state) => state.status);
  const columns = useTwoColumns() ? 2 : 1;
  const found = useMemo(() => search(query), [search, query]);
  const shown = useMemo(
    () => found.filter((entry) => tab === 'all' || entry.tab === tab),
    [found, tab],
  );

  if (shown.length > 0) {
    const count = (
      <Text aria-live="polite" size="sm" tone="muted" className="py-2">
        {countOf(shown.length, 'result')}
        {tab !== 'all' && ` under ${capitalise(tab)}`}
      </Text>
    );
    return (
      <Grid
        items={shown}
        Cell={Result}
        columns={columns}
        subject={`${tab} ${query}`}
        header={count}
      />
    );
  }

  return (
    <ScrollBody>
      {status === 'failed' ? (
        <LoadFailed what="the library" onRetry={refreshCatalogue} />
      ) : indexing || status === 'loading' ? (
        <RowsSkeleton />
      ) : (
        <StateView
          icon="search-outline"
          title={query ? `Nothing found for '${query}'` : 'Nothing here yet'}
          message={
            found.length > 0
              ? `Not under ${capitalise(tab)}, but the other tabs have ${countOf(found.length, 'result')}.`
              : 'Try fewer words, a topic such as sleep, or the name of a trainer.'
          }>
          {found.length > 0 && <Button label="Show all results" onPress={() => onTab('all')} />}
        </StateView>
      )}
    </ScrollBody>
  );
});
