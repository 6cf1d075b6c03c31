import { capitalise, countOf, type Recipe } from '@fernhour/domain';
import { scaleIngredients } from '@fernhour/domain/kitchen';
import { View } from 'react-native';
import { Stepper } from '@components/Stepper';
import { Card } from '@components/ui/card';
import { Text } from '@components/ui/text';
import { SERVINGS_RANGE, type Servings } from './servings';

export function Ingredients({ recipe, servings }: { recipe: Recipe; servings: Servings }) {
  return (
    <Card className="py-1">
      <View className="flex-row items-center gap-3 py-2">
        <Text aria-live="polite" weight="bold" className="flex-1">
          {countOf(servings.count, 'serving')}
        </Text>
        <Stepper
          unit="servings"
          value={servings.count}
          range={SERVINGS_RANGE}
          onChange={servings.change}
        />
      </View>
      <View role="list" aria-label="Ingredients">
        {scaleIngredients(recipe.ingredients, servings.factor).map(({ qty, item }, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            className="flex-row items-center gap-3 border-t border-border py-3">
            <View className="size-1.5 rounded-full bg-accent" />
            <Text className="flex-1">{capitalise(item)}</Text>
            <Text weight="semibold" className="max-w-1/2 text-right">
              {qty}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
