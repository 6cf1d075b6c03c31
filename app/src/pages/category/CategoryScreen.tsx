import { categoryList } from '@fernhour/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { BedtimeCard } from '@components/bedtime/BedtimeCard';
import { FilterBar } from '@components/catalogue/FilterBar';
import { FilteredCards } from '@components/catalogue/FilteredCards';
import { NothingListed } from '@components/catalogue/NothingListed';
import { useFilters } from '@components/catalogue/useFilters';
import { Screen } from '@components/Screen';
import { IconButton } from '@components/ui/button';
import { go } from '@navigation/navigate';
import type { ScreenProps } from '@navigation/routes';
import { useCatalogue } from '@store/catalogue';

const SECTIONS = {
  Meditate: { category: 'meditate', what: 'meditations', icon: 'leaf-outline' },
  Breathe: { category: 'breathe', what: 'breathing exercises', icon: 'flower-outline' },
  Sleep: { category: 'sleep', what: 'sleep meditations or sounds', icon: 'moon-outline' },
  Move: { category: 'move', what: 'workouts', icon: 'barbell-outline' },
} as const;

export function CategoryScreen({ route, navigation }: ScreenProps<keyof typeof SECTIONS>) {
  const { category, what, icon } = SECTIONS[route.name];
  const content = useCatalogue((state) => state.content);
  const list = useMemo(() => categoryList(category, content), [category, content]);
  const filters = useFilters(list, route.params, navigation.setParams);

  return (
    <Screen
      title={route.name}
      leading="menu"
      actions={<IconButton icon="search-outline" label="Search" onPress={() => go('Search')} />}>
      {list.items.length === 0 ? (
        <NothingListed what={what} icon={icon} />
      ) : (
        <>
          <FilterBar {...filters} />
          <FilteredCards filters={filters} noun="session">
            {category === 'sleep' && filters.chosen.length === 0 && (
              <View className="pt-2 pb-1">
                <BedtimeCard />
              </View>
            )}
          </FilteredCards>
        </>
      )}
    </Screen>
  );
}
