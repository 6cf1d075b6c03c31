import type {
  AffirmationInput,
  ItemInput,
  RecipeInput,
  TrainerInput,
} from '@fernhour/domain/editor';

const FIELD_NAMES: Record<string, string> = {
  bio: 'bio',
  breathPattern: 'breath pattern',
  coverId: 'cover',
  date: 'date',
  description: 'description',
  durationSec: 'length',
  equipment: 'equipment',
  free: 'free access',
  ingredients: 'ingredients',
  mealType: 'meal',
  mediaId: 'recording',
  name: 'name',
  photoId: 'photo',
  prepMin: 'prep time',
  published: 'visibility',
  segments: 'markers',
  servings: 'servings',
  stepsMd: 'steps',
  style: 'style',
  tags: 'tags',
  text: 'text',
  title: 'title',
  trainerId: 'trainer',
  type: 'type',
} satisfies Record<keyof (ItemInput & RecipeInput & TrainerInput & AffirmationInput), string>;

const list = new Intl.ListFormat('en-GB');

/** "title, cover and markers" */
export const nameFields = (fields: string[]) =>
  list.format(fields.map((field) => FIELD_NAMES[field] ?? field));
