import { useSyncExternalStore } from 'react';
import { sharedTimer } from '@helper/sharedTimer';
import { subscribedNow, useAccount, waitForExpiry } from '@store/account';

/** A long timer would overflow, and runs late after a laptop has slept. */
const LONGEST_WAIT_MS = 60_000;

const expiry = sharedTimer(() => waitForExpiry(LONGEST_WAIT_MS));
useAccount.subscribe(expiry.fire);

/** Whether paid items are unlocked. It turns false at the moment the period ends. */
export const useSubscribed = (): boolean => useSyncExternalStore(expiry.subscribe, subscribedNow);
