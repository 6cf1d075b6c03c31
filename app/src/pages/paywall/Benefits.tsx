import { CATEGORY_OF, countOf, type Category } from '@fernhour/domain';
import { View } from 'react-native';
import { useColumns } from '@components/catalogue/useColumns';
import { IconDisc, type IconName } from '@components/ui/icon';
import { Text } from '@components/ui/text';
import { useCatalogue } from '@store/catalogue';

function Benefit({
  icon,
  title,
  count,
  noun,
}: {
  icon: IconName;
  title: string;
  count: number;
  noun: string;
}) {
  const paired = useColumns(136) > 1;
  return (
    <View
      className="grow flex-row items-center gap-2.5"
      style={{ flexBasis: paired ? '45%' : '100%' }}>
      <IconDisc square name={icon} size={36} />
      <View className="flex-1">
        <Text size="sm" weight="bold">
          {title}
        </Text>
        <Text size="xs" tone="muted">
          {count > 0 ? countOf(count, noun) : `Every ${noun}`}
        </Text>
      </View>
    </View>
  );
}

/** What a subscription holds, counted from the catalogue so that it is never an overstatement. */
export function Benefits() {
  const { content, recipes } = useCatalogue();
  const countIn = (category: Category) =>
    content.filter(({ type }) => CATEGORY_OF[type] === category).length;
  const workouts = content.filter(({ type }) => type === 'workout').length;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Benefit
        icon="leaf-outline"
        title="Feel calmer"
        count={countIn('meditate')}
        noun="meditation"
      />
      <Benefit
        icon="moon-outline"
        title="Sleep deeply"
        count={countIn('sleep')}
        noun="sleep track"
      />
      <Benefit icon="barbell-outline" title="Get stronger" count={workouts} noun="workout" />
      <Benefit icon="restaurant-outline" title="Eat well" count={recipes.length} noun="recipe" />
    </View>
  );
}
