import { BLANK_ITEM, type ItemInput, type RecipeInput } from '../src/editor';

export const anItemInput = (fields: Partial<ItemInput> = {}): ItemInput => ({
  ...BLANK_ITEM,
  title: 'Quiet Morning',
  ...fields,
});

export const aRecipeInput = (fields: Partial<RecipeInput> = {}): RecipeInput => ({
  title: 'Overnight Oats',
  mealType: 'breakfast',
  prepMin: 10,
  servings: 2,
  ingredients: [{ qty: '1 cup', item: 'rolled oats' }],
  stepsMd: '1. Stir and chill.',
  coverId: null,
  free: false,
  published: false,
  ...fields,
});
