import * as z from 'zod';
import { STORES } from '../vocabulary';

export const receiptSchema = z.object({
  source: z.enum(STORES),
  receipt: z.string().min(1).max(32_000),
});
export type Receipt = z.infer<typeof receiptSchema>;
