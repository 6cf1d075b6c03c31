import type { RecipeInput } from '@fernhour/domain/editor';
import { readIngredient } from '@fernhour/domain/ingest';
import type { ClipboardEvent, KeyboardEvent } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { TextField } from '../forms/fields';
import { ListError } from '../forms/ListError';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';

export const NO_INGREDIENT = { qty: '', item: '' };

export function IngredientsCard() {
  const { control, getValues } = useFormContext<RecipeInput>();
  const { fields, insert, remove, move, replace } = useFieldArray({ control, name: 'ingredients' });

  const addAt = (at: number) => insert(at, NO_INGREDIENT, { focusName: `ingredients.${at}.qty` });

  const shortcutsOf = (at: number) => ({
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
      event.preventDefault();
      addAt(at + 1);
    },
    onPaste(event: ClipboardEvent) {
      const lines = event.clipboardData
        .getData('text')
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean);
      if (lines.length < 2) return;
      event.preventDefault();
      const rows = getValues('ingredients').toSpliced(at + 1, 0, ...lines.map(readIngredient));
      replace(rows.filter(({ qty, item }) => qty || item));
    },
  });

  return (
    <Card title="Ingredients" description="Paste a whole list into any row, one ingredient a line.">
      <ol className="space-y-2 empty:hidden">
        {fields.map(({ id }, at) => (
          <li key={id} className="flex items-start gap-1.5">
            <TextField
              name={`ingredients.${at}.qty`}
              label={`Amount ${at + 1}`}
              hideLabel
              placeholder="Amount"
              className="w-1/4 min-w-20 shrink-0"
              {...shortcutsOf(at)}
            />
            <TextField
              name={`ingredients.${at}.item`}
              label={`Ingredient ${at + 1}`}
              hideLabel
              placeholder="Ingredient"
              className="grow"
              {...shortcutsOf(at)}
            />
            <div className="-mr-2 flex">
              <IconButton
                label={`Move ingredient ${at + 1} up`}
                icon="arrowUp"
                isDisabled={at === 0}
                className="max-sm:hidden"
                onPress={() => move(at, at - 1)}
              />
              <IconButton
                label={`Remove ingredient ${at + 1}`}
                icon="close"
                onPress={() => remove(at)}
              />
            </div>
          </li>
        ))}
      </ol>
      <ListError name="ingredients" />
      <Button
        variant="tinted"
        icon="add"
        className="self-start"
        onPress={() => addAt(fields.length)}>
        Add ingredient
      </Button>
    </Card>
  );
}
