import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  CONTENT_TYPES,
  MEAL_TYPES,
  MEDIA_KINDS,
  VIDEO_QUALITIES,
  WORKOUT_STYLES,
} from '../vocabulary';
import { idSchema, instantSchema, localDateSchema, textSchema } from './common';

const listed = {
  id: idSchema,
  title: z.string(),
  /** The cover at detail size. */
  coverUrl: z.string().nullable(),
  /** The same cover at list size. */
  thumbUrl: z.string().nullable(),
  free: z.boolean(),
  published: z.boolean(),
};

export const wholeNumber = (min: number, max: number) => {
  const hint = `Use a whole number from ${min} to ${max}`;
  return z.int(hint).min(min, hint).max(max, hint);
};

export const segmentSchema = z.object({
  startSec: wholeNumber(0, LIMITS.sessionSec),
  label: textSchema(80).min(1, 'Name the exercise'),
});
export type Segment = z.infer<typeof segmentSchema>;

export const breathPatternSchema = z.object({
  inhaleSec: wholeNumber(1, 60),
  hold1Sec: wholeNumber(0, 120),
  exhaleSec: wholeNumber(1, 60),
  hold2Sec: wholeNumber(0, 120),
  cycles: wholeNumber(1, 120),
});
export type BreathPattern = z.infer<typeof breathPatternSchema>;

export const contentSummarySchema = z.object({
  ...listed,
  type: z.enum(CONTENT_TYPES),
  description: z.string(),
  mediaKind: z.enum(MEDIA_KINDS),
  durationSec: z.int(),
  trainerId: idSchema.nullable(),
  style: z.enum(WORKOUT_STYLES).nullable(),
  equipment: z.array(z.string()),
  tags: z.array(z.string()),
});
export type ContentSummary = z.infer<typeof contentSummarySchema>;

export const contentItemSchema = contentSummarySchema.extend({
  segments: z.array(segmentSchema),
  breathPattern: breathPatternSchema.nullable(),
});
export type ContentItem = z.infer<typeof contentItemSchema>;

export const ingredientSchema = z.object({
  qty: textSchema(LIMITS.ingredientQty),
  item: textSchema(LIMITS.ingredientItem).min(1, 'Name the ingredient'),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

export const recipeSummarySchema = z.object({
  ...listed,
  mealType: z.enum(MEAL_TYPES),
  prepMin: z.int(),
  servings: z.int(),
});
export type RecipeSummary = z.infer<typeof recipeSummarySchema>;

export const recipeSchema = recipeSummarySchema.extend({
  ingredients: z.array(ingredientSchema),
  stepsMd: z.string(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const trainerSchema = z.object({
  id: idSchema,
  name: z.string(),
  bio: z.string(),
  photoUrl: z.string().nullable(),
});
export type Trainer = z.infer<typeof trainerSchema>;

export const affirmationSchema = z.object({
  id: idSchema,
  text: textSchema(LIMITS.affirmationText).min(1, 'Write the affirmation'),
  date: localDateSchema,
});
export type Affirmation = z.infer<typeof affirmationSchema>;

export const catalogueSchema = z.object({
  content: z.array(contentSummarySchema),
  recipes: z.array(recipeSummarySchema),
  trainers: z.array(trainerSchema),
  affirmations: z.array(affirmationSchema),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export const mediaQuerySchema = z.object({
  quality: z.enum(VIDEO_QUALITIES).default('auto'),
  /** The highest quality that the stream may hold: the cellular limit. */
  max: z.enum(VIDEO_QUALITIES).default('auto'),
});
export type MediaQuery = z.input<typeof mediaQuerySchema>;

export const signedMediaSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type SignedMedia = z.infer<typeof signedMediaSchema>;
