import { countOf, type ShoppingEntry } from '@fernhour/domain';
import { ItemRow } from '@components/catalogue/ItemRow';
import { Section } from '@components/Section';
import { IconButton } from '@components/ui/button';
import { useCatalogue } from '@store/catalogue';
import { removeFromList } from './edits';

/** The recipes that the list is for. Each can be taken off it again. */
export function Sources({ entries }: { entries: ShoppingEntry[] }) {
  const recipeById = useCatalogue((state) => state.recipeById);
  const recipes = new Set(entries.flatMap(({ recipeId }) => recipeById.get(recipeId ?? '') ?? []));
  if (recipes.size === 0) return null;
  return (
    <Section title="For these recipes">
      {[...recipes].map((recipe) => {
        const what = `the ingredients of ${recipe.title}`;
        const own = entries.filter(({ recipeId }) => recipeId === recipe.id);
        return (
          <ItemRow
            key={recipe.id}
            item={recipe}
            detail={countOf(own.length, 'ingredient')}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove ${what}`}
                onPress={() => removeFromList(own, what)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
