import * as z from 'zod';
import { STORES } from '../vocabulary';

export const receiptSchema = z.object({
  source: z.enum(STORES),
  receipt: z.string().min(1).max(32_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Null only on a server that has no store set up. */
export const legalLinksSchema = z.object({
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type LegalLinks = z.infer<typeof legalLinksSchema>;
