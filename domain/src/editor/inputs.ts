import * as z from 'zod';
import { breathDurationSec } from '../breath/pattern';
import { formatClock } from '../labels';
import { LIMITS } from '../limits';
import {
  affirmationSchema,
  breathPatternSchema,
  ingredientSchema,
  segmentSchema,
  wholeNumber,
} from '../schemas/catalogue';
import { idSchema, textSchema } from '../schemas/common';
import { CATEGORY_OF, CONTENT_TYPES, MEAL_TYPES, WORKOUT_STYLES } from '../vocabulary';

// What an editor may store. The console's forms, the server and the importer all check with these.

const lineSchema = (max: number, whenEmpty: string) =>
  textSchema(max)
    .min(1, whenEmpty)
    .overwrite((text) => text.replace(/\s+/g, ' '));

// A sheet holds a whole list in one cell, so an entry cannot contain a separator.
const entrySchema = lineSchema(40, 'Remove the empty entry').regex(
  /^[^,;]*$/,
  'Leave out commas and semicolons',
);

const distinct = (entries: string[]) =>
  entries.filter(
    (entry, at) => entries.findIndex((other) => other.toLowerCase() === entry.toLowerCase()) === at,
  );

// Members filter on an empty list, which an entry that only says so would defeat.
const NO_EQUIPMENT =
  /^(no|none|nothing|no equipment|body[ -]?weight)( (needed|required|only))?\.?$/i;

const atMost = (count: number, what: string) =>
  z.maxLength(count, { error: `Use at most ${count} ${what}`, abort: true });

const listed = {
  title: lineSchema(120, 'Give it a title'),
  coverId: idSchema.nullable(),
  free: z.boolean(),
  published: z.boolean(),
};

export const WORKOUT_LENGTH_RULE = `A workout lasts from ${formatClock(LIMITS.workoutMinSec)} to ${formatClock(LIMITS.workoutMaxSec)} (${LIMITS.workoutMinSec}–${LIMITS.workoutMaxSec} s)`;

const LENGTH_HINT = `Use a length such as 20:00, up to ${LIMITS.sessionSec / 3600} hours`;

const START_HINT = 'Use a time such as 2:30';

const markerSchema = segmentSchema.extend({
  startSec: z.int(START_HINT).min(0, START_HINT).max(LIMITS.sessionSec, START_HINT),
});

/** An item's fields, each checked alone. `itemInputSchema` adds the rules between them. */
const itemFieldsSchema = z.object({
  ...listed,
  type: z.enum(CONTENT_TYPES, 'Choose a type'),
  description: textSchema(2000),
  trainerId: idSchema.nullable(),
  style: z.enum(WORKOUT_STYLES, 'Choose a style').nullable(),
  equipment: z
    .array(entrySchema)
    .check(atMost(20, 'pieces of equipment'))
    .overwrite((names) => distinct(names).filter((name) => !NO_EQUIPMENT.test(name))),
  tags: z.array(entrySchema.toLowerCase()).check(atMost(20, 'tags')).overwrite(distinct),
  /** A planned length. The file's or the breath pattern's replaces it. */
  durationSec: z
    .int(LENGTH_HINT)
    .min(1, { error: LENGTH_HINT, abort: true })
    .max(LIMITS.sessionSec, { error: LENGTH_HINT, abort: true })
    .nullable(),
  /** The newest upload, ready or not. */
  mediaId: idSchema.nullable(),
  segments: z.array(markerSchema).check(atMost(200, 'markers')),
  breathPattern: breathPatternSchema.nullable(),
});
export type ItemInput = z.infer<typeof itemFieldsSchema>;

export const BLANK_ITEM: ItemInput = {
  type: 'meditation',
  title: '',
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
};

export const breaksWorkoutRule = ({
  type,
  durationSec,
}: Pick<ItemInput, 'type' | 'durationSec'>): boolean =>
  type === 'workout' &&
  durationSec !== null &&
  (durationSec < LIMITS.workoutMinSec || durationSec > LIMITS.workoutMaxSec);

function checkItem(item: ItemInput, context: z.RefinementCtx): void {
  const refuse = (path: (string | number)[], message: string) =>
    context.addIssue({ code: 'custom', path, message });

  if (item.type === 'breathwork') {
    if (!item.breathPattern) refuse(['breathPattern'], 'Breathwork needs a breath pattern');
    if (item.mediaId) refuse(['mediaId'], 'Breathwork follows its pattern and takes no file');
  } else if (item.breathPattern) {
    refuse(['breathPattern'], 'Only breathwork has a breath pattern');
  }

  if (CATEGORY_OF[item.type] !== 'move') {
    const only = 'Only workouts, warm-ups and cool-downs have';
    if (item.style) refuse(['style'], `${only} a style`);
    if (item.segments.length) refuse(['segments'], `${only} markers`);
  }

  item.segments.forEach(({ startSec }, at) => {
    const path = ['segments', at, 'startSec'];
    if (item.durationSec !== null && startSec >= item.durationSec) {
      refuse(path, `Start the marker before the end, ${formatClock(item.durationSec)}`);
    } else if (item.segments.findIndex((other) => other.startSec === startSec) < at) {
      refuse(path, `Another marker starts at ${formatClock(startSec)}`);
    }
  });
}

const lengthFields = itemFieldsSchema.pick({ type: true, durationSec: true });

export const itemInputSchema = itemFieldsSchema
  .refine((item) => !breaksWorkoutRule(item), {
    path: ['durationSec'],
    error: WORKOUT_LENGTH_RULE,
    // It is checked even while other fields are unfinished.
    when: ({ value }) => lengthFields.safeParse(value).success,
  })
  .superRefine(checkItem)
  .overwrite((item) => ({
    ...item,
    durationSec: item.breathPattern ? breathDurationSec(item.breathPattern) : item.durationSec,
    segments: item.segments.toSorted((a, b) => a.startSec - b.startSec),
  }));

export const recipeInputSchema = z.object({
  ...listed,
  mealType: z.enum(MEAL_TYPES, 'Choose a meal'),
  prepMin: wholeNumber(0, 2880),
  servings: wholeNumber(1, 100),
  ingredients: z
    .array(ingredientSchema)
    .min(1, 'Add at least one ingredient')
    .check(atMost(100, 'ingredients')),
  stepsMd: textSchema(20_000).min(1, 'Write the steps'),
});
export type RecipeInput = z.infer<typeof recipeInputSchema>;

export const trainerInputSchema = z.object({
  name: lineSchema(80, 'Enter a name'),
  bio: textSchema(2000),
  photoId: idSchema.nullable(),
});
export type TrainerInput = z.infer<typeof trainerInputSchema>;

export const affirmationInputSchema = z.object({
  date: affirmationSchema.shape.date.regex(/^2/, 'Use a year from 2000 to 2999'),
  text: affirmationSchema.shape.text,
});
export type AffirmationInput = z.infer<typeof affirmationInputSchema>;
