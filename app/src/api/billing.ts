import type { Entitlement, LegalLinks, Receipt } from '@fernhour/domain';
import { client } from './client';

export const sendReceipt = async (receipt: Receipt): Promise<Entitlement> =>
  (await client.post<Entitlement>('/billing/receipts', receipt)).data;

export const getLegalLinks = async (): Promise<LegalLinks> =>
  (await client.get<LegalLinks>('/billing/legal')).data;
