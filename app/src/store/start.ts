import { AppState } from 'react-native';
import { onForeground } from '@helper/foreground';
import { onOtherTabWrite } from '@helper/otherTabs';
import { ACCOUNT_KEY, revokeRetiredTokens } from '@sync/credentials';
import { refreshAccount, restoreAccount } from './account';
import { refreshCatalogue } from './catalogue';
import { currentReplica, refreshLibrary } from './library';
import { useNetwork, watchNetwork } from './network';

const REVALIDATE_MS = 3 * 60_000;

let started: Promise<void> | undefined;

function catchUp() {
  void refreshCatalogue();
  void refreshAccount();
  void revokeRetiredTokens();
}

function revalidate() {
  if (AppState.currentState !== 'active') return;
  void refreshCatalogue();
  // Not the time zone: two open devices in different zones would take turns to change it.
  void refreshLibrary();
}

function start() {
  watchNetwork();
  onForeground(catchUp);
  useNetwork.subscribe((now, before) => now.online && !before.online && catchUp());
  setInterval(revalidate, REVALIDATE_MS);
  onOtherTabWrite(async (changed) => {
    if (changed(ACCOUNT_KEY)) await restoreAccount();
    await currentReplica()?.load();
  });
  catchUp();
  return restoreAccount();
}

/** Resolves once the stored account has been read. It never waits for the network. */
export const startData = (): Promise<void> => (started ??= start());
