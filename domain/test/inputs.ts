import type { ItemInput, RecipeInput } from '../src/editor';

export const anItemInput = (fields: Partial<ItemInput> = {}): ItemInput => ({
  type: 'meditation',
  title: 'Quiet Morning',
  description: '',
  trainerId: null,
  style: null,
  equipment: [],
  tags: [],
  durationSec: null,
  mediaId: null,
  coverId: null,
  segments: [],
  breathPattern: null,
  free: false,
  published: false,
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
