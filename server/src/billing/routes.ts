import { STORES } from '@fernhour/domain';
import { entitlementSchema, legalLinksSchema, receiptSchema } from '@fernhour/domain/schemas';
import * as z from 'zod';
import { readUser } from '../accounts/users';
import { noContent, type Routes } from '../http/routes';
import { askStore } from './askStore';
import { queueRefresh } from './jobs';
import { claimReceipt } from './refresh';

export const billingRoutes: Routes = async (api) => {
  const { context } = api;
  const { db, settings } = context;

  api.get(
    '/billing/legal',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The addresses of the terms and the privacy policy',
        response: { 200: legalLinksSchema },
      },
    },
    () => ({
      termsUrl: settings.legal?.TERMS_URL ?? null,
      privacyUrl: settings.legal?.PRIVACY_URL ?? null,
    }),
  );

  api.post(
    '/billing/receipts',
    {
      // Each one spends a call from the store's quota, which all members share.
      config: { rateLimit: { max: 60 } },
      schema: {
        summary: 'Claim a purchase or a restored subscription',
        body: receiptSchema,
        response: { 200: entitlementSchema },
      },
    },
    async ({ member, body }) => {
      await claimReceipt(context, member.id, body);
      return (await readUser(db, member.id)).entitlement;
    },
  );

  api.post(
    '/billing/notifications/:source',
    {
      // Every member's notifications arrive from the stores' few addresses.
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Where a store reports changes, under its own signature',
        params: z.object({ source: z.enum(STORES) }),
        response: noContent,
      },
    },
    async ({ params: { source }, body, headers: { authorization } }, reply) => {
      const storeId = await askStore(context, source, (store) =>
        store.storeIdOfNotification({ body, authorization }),
      );
      if (storeId) await queueRefresh(db, { source, storeId });
      return reply.code(204).send();
    },
  );
};
