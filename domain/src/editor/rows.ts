import * as z from 'zod';
import {
  affirmationSchema,
  contentSummarySchema,
  recipeSummarySchema,
  trainerSchema,
} from '../schemas/catalogue';
import { idSchema, instantSchema } from '../schemas/common';
import { fileStateSchema } from './files';
import { versionSchema } from './records';

const pictured = { thumbUrl: z.string().nullable(), cover: fileStateSchema };

export const itemRowSchema = contentSummarySchema
  .omit({ description: true, coverUrl: true, mediaKind: true })
  .extend({
    ...pictured,
    updatedAt: instantSchema,
    durationSec: z.int().nullable(),
    media: fileStateSchema,
    /** The file that members hear or see, which stays until its replacement is ready. */
    playingId: idSchema.nullable(),
    lastMarkerSec: z.int().nullable(),
  });
export type ItemRow = z.infer<typeof itemRowSchema>;

export const recipeRowSchema = recipeSummarySchema
  .omit({ coverUrl: true })
  .extend({ ...pictured, updatedAt: instantSchema });
export type RecipeRow = z.infer<typeof recipeRowSchema>;

export const trainerRowSchema = trainerSchema
  .omit({ photoUrl: true })
  .extend({ ...pictured, itemCount: z.int() });
export type TrainerRow = z.infer<typeof trainerRowSchema>;

export const affirmationRowSchema = affirmationSchema.extend({ version: versionSchema });
export type AffirmationRow = z.infer<typeof affirmationRowSchema>;
