import type { ShoppingEntry } from '@fernhour/domain';
import { shoppingLines } from '@fernhour/domain/kitchen';
import { useMemo } from 'react';
import { View } from 'react-native';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { SyncIndicator } from '@components/library/SyncIndicator';
import { RowGroup } from '@components/Rows';
import { Screen, ScrollBody } from '@components/Screen';
import { Section } from '@components/Section';
import { LoadFailed, StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { ProgressBar } from '@components/ui/progress';
import { useWide } from '@hooks/useWide';
import { openSection } from '@navigation/navigate';
import { refreshLibrary, useLibrary } from '@store/library';
import { AddField } from './AddField';
import { removeFromList } from './edits';
import { LineRow } from './LineRow';
import { Sources } from './Sources';

function Lines({ entries }: { entries: ShoppingEntry[] }) {
  const lines = useMemo(() => shoppingLines(entries), [entries]);
  const ticked = lines.filter(({ checked }) => checked);
  const left = lines.length - ticked.length;
  const clearTicked = () =>
    removeFromList(
      ticked.flatMap((line) => line.entries),
      'what you ticked',
    );
  return (
    <Section
      title={left > 0 ? `${left} to get` : 'All in the basket'}
      link={ticked.length > 0 ? { label: 'Clear ticked', onPress: clearTicked } : undefined}>
      <ProgressBar label="Ticked" value={ticked.length / lines.length} />
      <RowGroup>
        {lines.map((line) => (
          <LineRow key={line.id} {...line} />
        ))}
      </RowGroup>
    </Section>
  );
}

function List() {
  const entries = useLibrary((state) => state.shoppingList);
  const wide = useWide();
  return (
    <>
      <AddField />
      {entries.length === 0 ? (
        <StateView
          icon="basket-outline"
          title="Nothing to buy yet"
          message="Add a recipe's ingredients, then tick them off in the shop, even with no signal.">
          <Button label="Find a recipe" onPress={() => openSection('Eat')} />
        </StateView>
      ) : (
        <>
          <Lines entries={entries} />
          <Sources entries={entries} />
          <View className="items-center">
            <Button
              size="sm"
              variant="danger"
              label="Clear the list"
              onPress={() => removeFromList(entries, 'everything')}
            />
          </View>
          {/* Last, so that its coming and going never moves a row from under a thumb. */}
          {!wide && <SyncIndicator />}
        </>
      )}
    </>
  );
}

export function ShoppingListScreen() {
  const status = useLibrary((state) => state.status);
  return (
    <Screen title="Shopping list" measure="reading">
      <ScrollBody measure="reading">
        {status === 'loading' && <RowsSkeleton />}
        {status === 'failed' && <LoadFailed what="your shopping list" onRetry={refreshLibrary} />}
        {status === 'ready' && <List />}
      </ScrollBody>
    </Screen>
  );
}
