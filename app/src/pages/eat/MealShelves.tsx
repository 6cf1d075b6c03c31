import { MEAL_LABELS, MEAL_TYPES, type MealType, type RecipeSummary } from '@fernhour/domain';
import { ItemCard } from '@components/catalogue/ItemCard';
import { ScrollBody } from '@components/Screen';
import { Section } from '@components/Section';
import { Shelf } from '@components/Shelf';
import { TodaysRecipe } from './TodaysRecipe';

const SHELF_SIZE = 6;

interface MealShelvesProps {
  recipes: RecipeSummary[];
  onMeal: (meal: MealType) => void;
}

export function MealShelves({ recipes, onMeal }: MealShelvesProps) {
  return (
    <ScrollBody>
      <TodaysRecipe recipes={recipes} />
      {MEAL_TYPES.map((meal) => {
        const shelf = recipes.filter(({ mealType }) => mealType === meal).slice(0, SHELF_SIZE);
        return (
          shelf.length > 0 && (
            <Section
              key={meal}
              title={MEAL_LABELS[meal]}
              link={{ label: 'See all', onPress: () => onMeal(meal) }}>
              <Shelf items={shelf} renderItem={(recipe) => <ItemCard item={recipe} />} />
            </Section>
          )
        );
      })}
    </ScrollBody>
  );
}
