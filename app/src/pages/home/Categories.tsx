import { CATEGORY_OF, type Category } from '@fernhour/domain';
import { View } from 'react-native';
import { useColumns } from '@components/catalogue/useColumns';
import { Cover } from '@components/Cover';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { openSection } from '@navigation/navigate';
import { useCatalogue } from '@store/catalogue';

/** A way into each part of the library, where the drawer is out of sight. */
export function Categories() {
  const { content, recipes } = useCatalogue();
  const firstIn = (category: Category) =>
    content.find(({ type }) => CATEGORY_OF[type] === category);
  const doors = [
    ['Meditate', firstIn('meditate')],
    ['Breathe', firstIn('breathe')],
    ['Sleep', firstIn('sleep')],
    ['Move', firstIn('move')],
    ['Eat', recipes[0]],
  ] as const;
  const fitting = useColumns(56);
  const width = `${99.9 / Math.min(fitting, doors.length)}%` as const;
  const height = fitting >= 2 * doors.length ? 88 : 60;

  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-3">
      {doors.map(([name, first]) => (
        <Pressable
          key={name}
          className="gap-1.5 rounded-lg"
          style={{ width }}
          onPress={() => openSection(name)}>
          <Cover url={first?.thumbUrl ?? null} className="mx-1 rounded-lg" style={{ height }} />
          <Text size="xs" weight="semibold" className="text-center">
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
