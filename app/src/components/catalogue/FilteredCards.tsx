import { countOf } from '@fernhour/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../Screen';
import { StateView } from '../StateView';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { Grid } from './Grid';
import { ItemCard } from './ItemCard';
import { useCardColumns } from './useColumns';
import type { Filters } from './useFilters';
import type { Listed } from './useListing';

interface FilteredCardsProps<Item> {
  filters: Filters<Item>;
  noun: 'session' | 'recipe';
  /** Shown above the cards. */
  children?: ReactNode;
}

export function FilteredCards<Item extends Listed>({
  filters: { shown, chosen, clear },
  noun,
  children,
}: FilteredCardsProps<Item>) {
  const columns = useCardColumns();
  const labels = chosen.map(({ label }) => label);

  if (shown.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="options-outline"
          title={`No ${noun}s match these filters`}
          message={labels.join(' · ')}>
          <Button label="Clear filters" onPress={clear} />
        </StateView>
      </ScrollBody>
    );
  }

  const header = (
    <>
      {children}
      <View className="min-h-11 flex-row items-center gap-3">
        <Text aria-live="polite" size="sm" tone="muted" className="flex-1">
          {[countOf(shown.length, noun), ...labels].join(' · ')}
        </Text>
        {chosen.length > 0 && (
          <Button
            size="sm"
            variant="link"
            className="-mr-2 px-2"
            label="Clear"
            aria-label="Clear filters"
            onPress={clear}
          />
        )}
      </View>
    </>
  );
  return (
    <Grid<Listed>
      items={shown}
      Cell={ItemCard}
      columns={columns}
      subject={labels.join()}
      header={header}
    />
  );
}
