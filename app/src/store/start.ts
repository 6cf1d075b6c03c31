import { AppState } from 'react-native';
import { firstScreenDrawn } from '@helper/firstScreen';
import { onForeground } from '@helper/foreground';
import { onOtherTabWrite } from '@helper/otherTabs';
import { ACCOUNT_KEY, revokeRetiredTokens } from '@sync/credentials';
import { evictRecipes } from '@sync/recipeCache';
import {
  beforeSignOut,
  refreshAccount,
  restoreAccount,
  useAccount,
  waitForExpiry,
} from './account';
import { refreshCatalogue } from './catalogue';
import { currentReplica, refreshLibrary } from './library';
import { useNetwork, watchNetwork } from './network';

const REVALIDATE_MS = 3 * 60_000;

let started: Promise<void> | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function catchUp() {
  void refreshCatalogue();
  void refreshAccount();
  void revokeRetiredTokens();
}

/** Also comes round as the paid period ends, to hear of its renewal at once. */
function revalidateLater() {
  clearTimeout(timer);
  timer = setTimeout(revalidate, waitForExpiry(REVALIDATE_MS));
}

function revalidate() {
  revalidateLater();
  if (AppState.currentState !== 'active') return;
  void refreshCatalogue();
  // Not the time zone: two open devices in different zones would take turns to change it.
  void refreshLibrary();
}

async function start() {
  watchNetwork();
  beforeSignOut(evictRecipes);
  onForeground(catchUp);
  useNetwork.subscribe((now, before) => now.online && !before.online && catchUp());
  useAccount.subscribe(revalidateLater);
  onOtherTabWrite(async (changed) => {
    if (changed(ACCOUNT_KEY)) await restoreAccount();
    await currentReplica()?.load();
  });
  await restoreAccount();
  // Home needs the catalogue, but Welcome should not wait behind it.
  if (useAccount.getState().user) void refreshCatalogue();
  else void firstScreenDrawn.then(refreshCatalogue);
  void revokeRetiredTokens();
}

/** Resolves once the stored account has been read. It never waits for the network. */
export const startData = (): Promise<void> => (started ??= start());
