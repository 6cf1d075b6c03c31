import { appStoreVerifier } from './appStore';
import { playStoreVerifier } from './playStore';
import type { BillingSettings } from './settings';
import type { ReceiptVerifiers } from './verifier';

/** The real stores. One that has no settings is off. */
export const storeVerifiers = ({
  appStore,
  playStore,
  PUBLIC_URL,
}: BillingSettings & { PUBLIC_URL: string }): ReceiptVerifiers => ({
  app_store: appStore && appStoreVerifier(appStore),
  play_store: playStore && playStoreVerifier(playStore, PUBLIC_URL),
});
