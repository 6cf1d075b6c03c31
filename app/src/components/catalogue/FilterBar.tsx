import { Fragment } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { Chip } from '../ui/chip';
import { ChipRow } from './ChipRow';
import type { Filters } from './useFilters';

const TYPICAL_CHIP_WIDTH = 110;

/** What kind of thing on the first line and the finer choices on a second, unless one line will do. */
export function FilterBar<Item>({ facets, chosen, toggle }: Filters<Item>) {
  const { contentWidth } = useScreenInsets();
  const fits = facets.flatMap(({ chips }) => chips).length * TYPICAL_CHIP_WIDTH <= contentWidth;
  const lines = fits || facets.length <= 2 ? [facets] : [facets.slice(0, 1), facets.slice(1)];
  return (
    <View role="group" aria-label="Filters" className="pb-1">
      {lines.map((line, lineIndex) => (
        <ChipRow key={lineIndex}>
          {line.map((facet, index) => (
            <Fragment key={facet.key}>
              {index > 0 && <View className="mx-1 h-5 w-px bg-outline opacity-40" />}
              {facet.chips.map((chip) => (
                <Chip
                  key={chip.value}
                  label={chip.label}
                  selected={chosen.includes(chip)}
                  onPress={() => toggle(facet, chip)}
                />
              ))}
            </Fragment>
          ))}
        </ChipRow>
      ))}
    </View>
  );
}
