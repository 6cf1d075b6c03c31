import type { SignedIn } from '@fernhour/domain';
import { client } from './client';
import { bearer } from './http';

export async function requestCode(mode: 'signup' | 'signin', email: string): Promise<void> {
  await client.post(`/auth/${mode}`, { email });
}

export const exchangeCode = async (email: string, code: string): Promise<SignedIn> =>
  (await client.post<SignedIn>('/auth/verify', { email, code })).data;

export async function revokeToken(token: string): Promise<void> {
  await client.post('/auth/signout', {}, { headers: bearer(token) });
}

export async function deleteMe(token: string): Promise<void> {
  await client.delete('/me', { headers: bearer(token) });
}
