import type { Store } from '@fernhour/domain';
import { Linking } from 'react-native';

const SUBSCRIPTION_PAGES: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

export async function openSubscriptionPage(store: Store): Promise<void> {
  await Linking.openURL(SUBSCRIPTION_PAGES[store]);
}
