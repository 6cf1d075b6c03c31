import { dayPartAt, recommend, type RecipeSummary } from '@fernhour/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useTwoColumns } from '@components/catalogue/useColumns';
import { useListing, type Listed } from '@components/catalogue/useListing';
import { Cover } from '@components/Cover';
import { IconDisc } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { useHour } from '@hooks/useHour';
import { useSubscribed } from '@hooks/useSubscribed';
import { useToday } from '@hooks/useToday';
import { openListed } from '@navigation/gates';

function Feature({ recipe }: { recipe: Listed }) {
  const { length, byline, locked, spoken } = useListing(recipe);
  const beside = useTwoColumns();
  return (
    <Pressable
      aria-label={`Today's idea: ${spoken}`}
      className={`rounded-xl bg-card shadow-sm ${beside ? 'flex-row' : ''}`}
      onPress={() => openListed(recipe)}>
      <Cover
        url={recipe.coverUrl}
        className={beside ? 'h-60 w-1/2 rounded-l-xl' : 'h-48 rounded-t-xl'}
      />
      <View className={`flex-row items-center gap-3 ${beside ? 'flex-1 p-8' : 'p-4'}`}>
        <View className="flex-1 gap-0.5">
          <Text size="sm" weight="semibold" tone="accentInk">
            Today&apos;s idea
          </Text>
          <Text size={beside ? '2xl' : 'lg'} weight="bold" numberOfLines={3}>
            {recipe.title}
          </Text>
          <Text size={beside ? 'md' : 'sm'} tone="muted">
            {length} · {byline}
          </Text>
        </View>
        <IconDisc name={locked ? 'lock-closed' : 'chevron-forward'} />
      </View>
    </Pressable>
  );
}

/** One recipe for the time of day, and another tomorrow. */
export function TodaysRecipe({ recipes }: { recipes: RecipeSummary[] }) {
  const subscribed = useSubscribed();
  const today = useToday();
  const dayPart = dayPartAt(useHour());
  const recipe = useMemo(() => {
    const taste = {
      goals: ['nutrition'],
      preferredMinutes: 0,
      subscribed,
      today,
      dayPart,
    } as const;
    return recommend({ content: [], recipes }, taste)[0]?.items[0];
  }, [recipes, subscribed, today, dayPart]);
  return recipe ? <Feature recipe={recipe} /> : null;
}
