import type { Entitlement } from '@fernhour/domain';
import { toast } from '@helper/toast';
import { useSubscribed } from '@hooks/useSubscribed';
import { openPaywall } from '@navigation/gates';
import { services } from '@services/index';
import { useAccount } from '@store/account';
import { manageSubscription, restore } from '@store/billing';
import { Row, RowGroup } from '../Rows';
import { Spinner } from '../ui/spinner';
import { useCheckout } from './useCheckout';
import { endDateOf, PLAN_NAMES, STORE_NAMES } from './wording';

function describe(entitlement: Entitlement, subscribed: boolean) {
  const { status, plan, willRenew, expiresAt } = entitlement;
  const end = endDateOf(entitlement);
  if (status === 'none') return { title: 'Free plan', subtitle: 'Free sessions and recipes only' };
  if (!subscribed) return { title: 'Free plan', subtitle: `Your subscription ended on ${end}` };

  const title = plan ? `${PLAN_NAMES[plan]} plan` : 'Full access';
  if (!expiresAt) return { title };
  if (status === 'grace') return { title, subtitle: `Payment problem. Access ends on ${end}` };
  if (status === 'trial') {
    return { title, subtitle: `Free trial until ${end}, then it ${willRenew ? 'renews' : 'ends'}` };
  }
  return { title, subtitle: `${willRenew ? 'Renews' : 'Ends'} on ${end}` };
}

function RestoreRow() {
  const { run, running } = useCheckout((problem) => {
    if (!problem) return toast('Your subscription is up to date.');
    const { message, calm, action } = problem;
    toast(message, { tone: calm ? 'plain' : 'problem', action });
  });
  return (
    <Row
      icon="refresh-outline"
      title="Restore purchase"
      trailing={running ? <Spinner /> : null}
      onPress={() => run(restore)}
    />
  );
}

/** The member's plan and what can be done about it, as one card. */
export function PlanRows() {
  const entitlement = useAccount(({ user }) => user?.entitlement);
  const subscribed = useSubscribed();
  if (!entitlement) return null;
  const { source } = entitlement;
  return (
    <RowGroup>
      <Row icon="leaf-outline" {...describe(entitlement, subscribed)} />
      {!subscribed && (
        <Row
          icon="lock-open-outline"
          title={entitlement.status === 'none' ? 'Subscribe' : 'Resubscribe'}
          subtitle="Unlock every session and recipe"
          onPress={openPaywall}
        />
      )}
      {source && (
        <Row
          icon="card-outline"
          title="Manage subscription"
          subtitle={`Change or cancel in ${STORE_NAMES[source]}`}
          onPress={() => manageSubscription(source)}
        />
      )}
      {services().billing.store && <RestoreRow />}
    </RowGroup>
  );
}
