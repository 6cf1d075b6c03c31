import { planNoticeOf } from '@fernhour/domain';
import { useSyncExternalStore } from 'react';
import { eachMinute } from '@helper/sharedTimer';
import { openPaywall } from '@navigation/gates';
import { useAccount } from '@store/account';
import { manageSubscription } from '@store/billing';
import { Banner } from '../Banner';
import { endDateOf } from './wording';

/** Speaks up in a trial's last two days, during grace and after a lapse. Otherwise draws nothing. */
export function PlanNotice() {
  const entitlement = useAccount(({ user }) => user?.entitlement);
  const notice = useSyncExternalStore(
    eachMinute.subscribe,
    () => entitlement && planNoticeOf(entitlement, Date.now()),
  );
  if (!notice || !entitlement) return null;
  const { source, willRenew } = entitlement;
  const end = endDateOf(entitlement);
  const manage = (label: string) =>
    source ? { label, onPress: () => manageSubscription(source) } : undefined;

  switch (notice) {
    case 'trial_ending':
      return (
        <Banner
          tone="accent"
          icon="hourglass-outline"
          message={`Your free trial ends on ${end}. ${willRenew ? 'Your paid plan starts then.' : 'You will not be charged.'}`}
          action={manage('Manage')}
        />
      );
    case 'grace':
      return (
        <Banner
          icon="card-outline"
          message={`Your last payment didn't go through. Update it by ${end} to keep your access.`}
          action={manage('Update payment')}
        />
      );
    case 'expired':
      return (
        <Banner
          tone="accent"
          icon="leaf-outline"
          message="Your subscription has ended. Your playlists and progress are still here."
          action={{ label: 'Resubscribe', onPress: openPaywall }}
        />
      );
  }
}
