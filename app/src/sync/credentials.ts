import type { SignedIn } from '@fernhour/domain';
import { revokeToken } from '@api/account';
import { toApiError } from '@api/errors';
import { parseStored } from '@helper/json';
import { withLock } from '@helper/lock';
import { readSecret, writeSecret } from '@helper/secrets';
import { makingRoom } from './deviceStorage';

export const ACCOUNT_KEY = 'account';
const RETIRED_KEY = 'retiredTokens';

const read = async <Value>(key: string) =>
  parseStored<Value>(await readSecret(key).catch(() => null));

/** A device that stores nothing can still sign in, for as long as the app runs. */
const write = (key: string, value: object | null) =>
  makingRoom(() => writeSecret(key, value && JSON.stringify(value))).catch(() => undefined);

export const readCredentials = () => read<SignedIn>(ACCOUNT_KEY);

export const storeCredentials = (signedIn: SignedIn) => write(ACCOUNT_KEY, signedIn);

/** Leaves them alone if another tab has signed in afresh. */
export async function clearCredentials(token: string): Promise<void> {
  const stored = await readCredentials();
  if (!stored || stored.token === token) await write(ACCOUNT_KEY, null);
}

const retiredTokens = async () => (await read<string[]>(RETIRED_KEY)) ?? [];

const changeRetired = (change: (tokens: string[]) => string[]) =>
  withLock(RETIRED_KEY, async () => {
    const tokens = change(await retiredTokens());
    await write(RETIRED_KEY, tokens.length > 0 ? tokens : null);
  });

/** Notes a token to be revoked, so that a sign-out with no network still ends it later. */
export const retireToken = (token: string) => changeRetired((tokens) => [...tokens, token]);

export async function revoke(token: string): Promise<void> {
  try {
    await revokeToken(token);
  } catch (error) {
    if (toApiError(error).status !== 401) return;
  }
  await changeRetired((tokens) => tokens.filter((other) => other !== token));
}

export async function revokeRetiredTokens(): Promise<void> {
  for (const token of await retiredTokens()) await revoke(token);
}
