import { searchIdeas } from '@fernhour/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useColumns } from '@components/catalogue/useColumns';
import { Cover } from '@components/Cover';
import { Row, RowGroup } from '@components/Rows';
import { ScrollBody } from '@components/Screen';
import { Section } from '@components/Section';
import { Button } from '@components/ui/button';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { go } from '@navigation/navigate';
import { useCatalogue } from '@store/catalogue';
import { PAGE_INDEX } from './pageIndex';

const TRAINERS_SHOWN = 12;
const SHORTCUTS = PAGE_INDEX.filter(({ key }) =>
  ['Routine', 'Reminders', 'ShoppingList'].includes(key),
);

/** What Search offers before anything is typed. */
export function Ideas({ onPick }: { onPick: (query: string) => void }) {
  const { content, recipes, trainers } = useCatalogue();
  const ideas = useMemo(() => searchIdeas({ content, recipes }), [content, recipes]);
  const teaching = useMemo(() => {
    const ids = new Set(content.map((item) => item.trainerId));
    return trainers.filter(({ id }) => ids.has(id)).slice(0, TRAINERS_SHOWN);
  }, [content, trainers]);
  const columns = Math.min(8, useColumns(86));

  return (
    <ScrollBody>
      {ideas.length > 0 && (
        <Section title="Try searching for">
          <View className="flex-row flex-wrap gap-2">
            {ideas.map((idea) => (
              <Button
                key={idea}
                size="sm"
                variant="tinted"
                label={idea}
                onPress={() => onPick(idea)}
              />
            ))}
          </View>
        </Section>
      )}
      {teaching.length > 0 && (
        <Section title="Guides and trainers">
          <View className="flex-row flex-wrap gap-y-4">
            {teaching.map(({ id, name, photoUrl }) => (
              <Pressable
                key={id}
                className="items-center gap-2 rounded-md"
                style={{ width: `${99.9 / columns}%` }}
                onPress={() => onPick(name)}>
                <Cover url={photoUrl} className="size-20 rounded-full" />
                <Text size="xs" weight="semibold" numberOfLines={3} className="px-0.5 text-center">
                  {name.replace(' ', '\n')}
                </Text>
              </Pressable>
            ))}
          </View>
        </Section>
      )}
      <Section title="Go straight to">
        <RowGroup>
          {SHORTCUTS.map(({ key, icon, title, hint, route }) => (
            <Row key={key} icon={icon} title={title} subtitle={hint} onPress={() => go(route)} />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
