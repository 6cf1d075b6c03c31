import type { SignedIn } from '@fernhour/domain';
import { http, queryClient } from './client';
import { closeSession, sessionToken, startSession } from './session';

// This browser forgets the token whether or not the server can be told.
const revoke = (token: string | null) =>
  http
    .post('/auth/signout', undefined, { headers: { Authorization: `Bearer ${token}` } })
    .catch(() => undefined);

export const requestCode = (email: string) => http.post('/auth/signin', { email });

/** False when the code was right but the account is not an editor's. */
export async function signIn(answer: { email: string; code: string }): Promise<boolean> {
  const { token, user } = (await http.post<SignedIn>('/auth/verify', answer)).data;
  if (user.role !== 'editor') {
    await revoke(token);
    return false;
  }
  startSession(user.email, token);
  void queryClient.invalidateQueries();
  return true;
}

export function signOut(): void {
  void revoke(sessionToken());
  closeSession();
  queryClient.clear();
}
