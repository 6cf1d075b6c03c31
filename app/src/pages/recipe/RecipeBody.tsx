import type { Recipe } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useTwoColumns } from '@components/catalogue/useColumns';
import { Section } from '@components/Section';
import { Card } from '@components/ui/card';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { AddToListButton } from './AddToListButton';
import { Ingredients } from './Ingredients';
import { Method } from './Method';
import type { Servings } from './servings';

const PARTS = ['Ingredients', 'Steps'] as const;

/** Ingredients and steps: side by side where they fit, and otherwise behind a switch. */
export function RecipeBody({ recipe, servings }: { recipe: Recipe; servings: Servings }) {
  const twoColumns = useTwoColumns();
  const [shown, setShown] = useState<(typeof PARTS)[number]>('Ingredients');
  const parts = {
    Ingredients: (
      <>
        <Ingredients recipe={recipe} servings={servings} />
        <AddToListButton recipe={recipe} factor={servings.factor} />
      </>
    ),
    Steps: (
      <Card className="py-5">
        <Method source={recipe.stepsMd} />
      </Card>
    ),
  };

  if (twoColumns) {
    return (
      <View className="flex-row gap-8">
        {PARTS.map((part) => (
          <View key={part} className="flex-1">
            <Section title={part}>{parts[part]}</Section>
          </View>
        ))}
      </View>
    );
  }

  return (
    <View className="gap-3">
      <View role="tablist" className="flex-row rounded-full bg-raised p-1">
        {PARTS.map((part) => (
          <Pressable
            key={part}
            role="tab"
            aria-selected={part === shown}
            className={`min-h-11 flex-1 items-center justify-center rounded-full border ${part === shown ? 'border-outline/40 bg-card' : 'border-raised bg-raised'}`}
            onPress={() => setShown(part)}>
            <Text weight="semibold" tone={part === shown ? 'ink' : 'muted'}>
              {part}
            </Text>
          </Pressable>
        ))}
      </View>
      {parts[shown]}
    </View>
  );
}
