import {
  countOf,
  formatLength,
  totalSec,
  TYPE_LABELS,
  type ContentSummary,
} from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ItemRow } from '@components/catalogue/ItemRow';
import { RoutinePicker } from '@components/routine/RoutinePicker';
import { ScrollBody } from '@components/Screen';
import { Section } from '@components/Section';
import { Button, IconButton } from '@components/ui/button';
import { Sheet } from '@components/ui/sheet';
import { Text } from '@components/ui/text';
import { play } from '@navigation/play';
import { saveRoutine } from './saveRoutine';
import { ShortfallNotice } from './ShortfallNotice';
import { useRoutine } from './useRoutine';

const SWAPS_SHOWN = 12;

export function Plan() {
  const { request, parts, shortfall, swapsFor, swap } = useRoutine();
  const [swapping, setSwapping] = useState<ContentSummary | null>(null);
  const swaps = swapping ? swapsFor(swapping).slice(0, SWAPS_SHOWN) : [];
  const label = `${request.minutes} minutes for ${request.need}`;

  return (
    <ScrollBody
      measure="reading"
      footer={
        <Button
          icon="play"
          label="Start routine"
          disabled={parts.length === 0}
          onPress={() => play(parts, { label })}
        />
      }>
      <RoutinePicker />
      {shortfall && <ShortfallNotice shortfall={shortfall} />}
      {parts.length > 0 && (
        <Section
          title={`${formatLength(totalSec(parts))} in ${countOf(parts.length, 'part')}`}
          link={{ label: 'Save as playlist', onPress: () => saveRoutine(label, parts) }}>
          <View role="list" className="gap-3">
            {parts.map((part) => (
              <View key={part.id} role="listitem">
                <ItemRow
                  item={part}
                  trailing={
                    <IconButton
                      icon="swap-horizontal"
                      label={`Swap ${part.title}`}
                      onPress={() => setSwapping(part)}
                    />
                  }
                />
              </View>
            ))}
          </View>
        </Section>
      )}
      {swapping && (
        <Sheet
          open
          title={`Swap the ${TYPE_LABELS[swapping.type].toLowerCase()}`}
          onClose={() => setSwapping(null)}>
          {swaps.length === 0 && (
            <Text tone="muted">
              Nothing else of this kind fits. Add a few minutes for more choice.
            </Text>
          )}
          <View className="gap-2">
            {swaps.map((other) => (
              <ItemRow
                key={other.id}
                item={other}
                onPress={() => {
                  swap(swapping, other);
                  setSwapping(null);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </ScrollBody>
  );
}
