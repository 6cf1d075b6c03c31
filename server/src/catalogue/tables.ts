import {
  CONTENT_TYPES,
  LIMITS,
  MEAL_TYPES,
  WORKOUT_STYLES,
  type Ingredient,
  type Segment,
} from '@fernhour/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantNow } from '../db/columns';
import { assets } from '../uploads/tables';

export const contentType = pgEnum('content_type', CONTENT_TYPES);
export const workoutStyle = pgEnum('workout_style', WORKOUT_STYLES);
export const mealType = pgEnum('meal_type', MEAL_TYPES);

const assetId = () => uuid().references(() => assets.id);

const edited = () => ({
  id: uuid().primaryKey().defaultRandom(),
  /** Goes up with each change, so that a save from a stale form can be refused. */
  version: integer().notNull().default(1),
  createdAt: instantNow(),
  updatedAt: instantNow(),
});

const pictured = () => ({
  ...edited(),
  /** Shown while the cover or photo that replaced it is being made, or if that one fails. */
  earlierPictureId: assetId(),
});

const listed = () => ({
  ...pictured(),
  title: text().notNull(),
  coverId: assetId(),
  free: boolean().notNull().default(false),
  published: boolean().notNull().default(false),
});

export const trainers = pgTable(
  'trainers',
  {
    ...pictured(),
    name: text().notNull(),
    bio: text().notNull().default(''),
    photoId: assetId(),
  },
  (t) => [uniqueIndex('trainers_name').on(sql`lower(${t.name})`)],
);

export const contentItems = pgTable(
  'content_items',
  {
    ...listed(),
    type: contentType().notNull(),
    description: text().notNull().default(''),
    /** The ready asset that members play. */
    mediaId: assetId(),
    /** An asset still being made. It takes the place of mediaId once it is ready. */
    pendingMediaId: assetId(),
    /** Null until it is known, from the file or the breath pattern. */
    durationSec: integer(),
    trainerId: uuid().references(() => trainers.id),
    style: workoutStyle(),
    equipment: text().array().notNull().default([]),
    tags: text().array().notNull().default([]),
    segments: jsonb().$type<Segment[]>().notNull().default([]),
  },
  (t) => [
    check('content_items_title', sql`${t.title} <> ''`),
    check('content_items_duration', sql`${t.durationSec} > 0`),
    check(
      'content_items_workout_length',
      sql`${t.type} <> 'workout' or ${t.durationSec} between ${LIMITS.workoutMinSec} and ${LIMITS.workoutMaxSec}`.inlineParams(),
    ),
    check(
      'content_items_published_is_playable',
      sql`not ${t.published} or (${t.durationSec} is not null and (${t.mediaId} is not null or ${t.type} = 'breathwork'))`,
    ),
  ],
);

export const breathPatterns = pgTable(
  'breath_patterns',
  {
    contentId: uuid()
      .primaryKey()
      .references(() => contentItems.id, { onDelete: 'cascade' }),
    inhaleSec: smallint().notNull(),
    hold1Sec: smallint().notNull(),
    exhaleSec: smallint().notNull(),
    hold2Sec: smallint().notNull(),
    cycles: smallint().notNull(),
  },
  (t) => [
    check('breath_patterns_breaths', sql`least(${t.inhaleSec}, ${t.exhaleSec}, ${t.cycles}) > 0`),
    check('breath_patterns_holds', sql`least(${t.hold1Sec}, ${t.hold2Sec}) >= 0`),
  ],
);

export const recipes = pgTable(
  'recipes',
  {
    ...listed(),
    mealType: mealType().notNull(),
    prepMin: integer().notNull(),
    servings: integer().notNull(),
    ingredients: jsonb().$type<Ingredient[]>().notNull(),
    stepsMd: text().notNull(),
  },
  (t) => [
    check('recipes_title', sql`${t.title} <> ''`),
    check('recipes_amounts', sql`${t.prepMin} >= 0 and ${t.servings} > 0`),
  ],
);

export const affirmations = pgTable(
  'affirmations',
  { ...edited(), text: text().notNull(), date: date().notNull().unique() },
  (t) => [
    check(
      'affirmations_text',
      sql`char_length(${t.text}) between 1 and ${LIMITS.affirmationText}`.inlineParams(),
    ),
  ],
);

/** One row, which a trigger changes whenever a transaction changes what the catalogue shows. */
export const catalogueRevision = pgTable('catalogue_revision', {
  single: boolean().primaryKey().default(true),
  revision: text().notNull(),
});
