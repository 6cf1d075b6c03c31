import { MEAL_LABELS } from '@fernhour/domain';
import { recipeInputSchema, type RecipeInput, type Stored } from '@fernhour/domain/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { SelectField, TextField } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { NumberField } from '../forms/numberFields';
import { RecordRoute } from '../forms/RecordRoute';
import { PictureCard, VisibilityCard } from '../forms/sideCards';
import { useRecordForm } from '../forms/useRecordForm';
import { Card } from '../ui/Card';
import { optionsOf } from '../ui/Select';
import { IngredientsCard, NO_INGREDIENT } from './IngredientsCard';
import { StepsCard } from './StepsCard';

const BLANK: RecipeInput = {
  title: '',
  mealType: 'breakfast',
  prepMin: 15,
  servings: 2,
  ingredients: [NO_INGREDIENT],
  stepsMd: '',
  coverId: null,
  free: false,
  published: false,
};

const resolver = zodResolver(recipeInputSchema);

function RecipeForm({ record }: { record: Stored<RecipeInput> }) {
  const editor = useRecordForm({ kind: 'recipe', record, resolver });
  return (
    <FormPage
      editor={editor}
      title={editor.base.values.title}
      aside={
        <>
          <VisibilityCard />
          <PictureCard name="coverId" label="Cover" />
        </>
      }
      below={<StepsCard />}>
      <Card title="Details">
        <TextField name="title" label="Title" />
        <div className="grid grid-cols-2 gap-4 sm:grid-cols-3">
          <SelectField
            name="mealType"
            label="Meal"
            options={optionsOf(MEAL_LABELS)}
            className="max-sm:col-span-2"
          />
          <NumberField name="prepMin" label="Prep minutes" />
          <NumberField name="servings" label="Servings" />
        </div>
      </Card>
      <IngredientsCard />
    </FormPage>
  );
}

export function RecipePage() {
  return <RecordRoute kind="recipe" blank={BLANK} Form={RecipeForm} />;
}
