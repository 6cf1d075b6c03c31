import { isSubscribed, type Entitlement, type SignedIn, type User } from '@fernhour/domain';
import { create } from 'zustand';
import { deleteMe, exchangeCode } from '@api/account';
import { adoptToken, dropToken } from '@api/client';
import { deviceTimeZone } from '@helper/timeZone';
import { toast } from '@helper/toast';
import { takeTurns } from '@helper/turns';
import {
  clearCredentials,
  readCredentials,
  retireToken,
  revoke,
  storeCredentials,
} from '@sync/credentials';
import { closeLibrary, currentReplica, openLibrary, refreshLibrary, useLibrary } from './library';

export { requestCode } from '@api/account';

interface AccountState {
  status: 'starting' | 'visitor' | 'member';
  /** With unsent profile edits applied. */
  user: User | null;
  /** Goes up whenever an account leaves: by signing out, deletion or a 401, in this tab or another. */
  signOuts: number;
}

export const useAccount = create<AccountState>(() => ({
  status: 'starting',
  user: null,
  signOuts: 0,
}));

export const useIsMember = (): boolean => useAccount(({ status }) => status === 'member');

let token: string | null = null;
const farewells = new Set<() => unknown>();
/** Accounts come and go strictly one after another. */
const inTurn = takeTurns();

/** `farewell` runs while the leaving account can still be written to. Returns the way to withdraw it. */
export function beforeSignOut(farewell: () => unknown): () => void {
  farewells.add(farewell);
  return () => void farewells.delete(farewell);
}

/** Syncs, then moves the profile to this device's time zone if it is elsewhere. */
export async function refreshAccount(): Promise<void> {
  await refreshLibrary();
  const { user } = useAccount.getState();
  if (!user || useLibrary.getState().stalled) return;
  const timezone = deviceTimeZone();
  if (user.timezone === timezone) return;
  currentReplica()?.write([{ kind: 'profile.save', patch: { timezone } }]);
}

async function enter(signedIn: SignedIn) {
  token = signedIn.token;
  adoptToken(token, () => void inTurn(() => expire(signedIn.token)));
  await openLibrary(signedIn, (user) => {
    if (user !== useAccount.getState().user) useAccount.setState({ status: 'member', user });
  });
  void refreshAccount();
}

async function leave() {
  if (!token) return;
  await Promise.allSettled([
    clearCredentials(token),
    ...[...farewells].map(async (farewell) => farewell()),
  ]);
  token = null;
  dropToken();
  const closing = closeLibrary();
  useAccount.setState(({ signOuts }) => ({
    status: 'visitor',
    user: null,
    signOuts: signOuts + 1,
  }));
  await closing;
}

async function expire(refused: string) {
  if (refused !== token) return;
  await leave();
  toast("You've been signed out. Sign in again to carry on.");
}

/** Follows the stored sign-in: at launch, and when another tab has changed it. */
export const restoreAccount = (): Promise<void> =>
  inTurn(async () => {
    const stored = await readCredentials();
    if (stored?.token === token) return;
    await leave();
    if (stored) await enter(stored);
    else useAccount.setState({ status: 'visitor' });
  });

export async function verifyCode(email: string, code: string): Promise<void> {
  const signedIn = await exchangeCode(email, code);
  await signOut();
  await inTurn(async () => {
    await storeCredentials(signedIn);
    await enter(signedIn);
  });
}

/** Never waits for the network: the last writes are sent and the token revoked afterwards. */
export const signOut = (): Promise<void> =>
  inTurn(async () => {
    const [leaving, replica] = [token, currentReplica()];
    if (!leaving || !replica) return;
    await retireToken(leaving);
    await leave();
    void replica.sendRest().then(() => revoke(leaving));
  });

export const deleteAccount = (): Promise<void> =>
  inTurn(async () => {
    const replica = currentReplica();
    if (!token || !replica) return;
    await deleteMe(token);
    await leave();
    await replica.erase();
  });

export const setEntitlement = (entitlement: Entitlement): void =>
  currentReplica()?.setEntitlement(entitlement);

export const subscribedNow = (): boolean =>
  isSubscribed(useAccount.getState().user?.entitlement ?? null, Date.now());

/** Milliseconds until the paid period ends, or `longest` if that is sooner or no period is running. */
export function waitForExpiry(longest: number): number {
  const left = Date.parse(useAccount.getState().user?.entitlement.expiresAt ?? '') - Date.now();
  return left > 0 ? Math.min(left, longest) : longest;
}
