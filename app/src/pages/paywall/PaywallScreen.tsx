import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { haptics } from '@helper/haptics';
import { toast } from '@helper/toast';
import { useSubscribed } from '@hooks/useSubscribed';
import { returnHome } from '@navigation/navigate';
import { services } from '@services/index';
import { refreshAccount, useAccount } from '@store/account';
import { StorePaywall } from './StorePaywall';
import { WebsitePaywall } from './WebsitePaywall';

export function PaywallScreen() {
  const accountId = useAccount(({ user }) => user?.id);
  const subscribed = useSubscribed();
  const focused = useIsFocused();

  // The member may have renewed, or subscribed on another device, since the last sync.
  useEffect(() => void refreshAccount(), []);

  useEffect(() => {
    if (!subscribed || !focused) return;
    haptics.success();
    toast('Everything is unlocked.');
    returnHome();
  }, [subscribed, focused]);

  const { store } = services().billing;
  if (!accountId) return null;
  return store ? <StorePaywall store={store} accountId={accountId} /> : <WebsitePaywall />;
}
