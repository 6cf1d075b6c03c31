import type { Plan, Store } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { useCheckout, type Outcome } from '@components/billing/useCheckout';
import { STORE_NAMES } from '@components/billing/wording';
import { Button } from '@components/ui/button';
import { Text } from '@components/ui/text';
import { returnHome } from '@navigation/navigate';
import { buy, restore } from '@store/billing';
import { commitmentText } from './offerWording';
import { PaywallLayout } from './PaywallLayout';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';
import { useOffers } from './useOffers';

export function StorePaywall({ store, accountId }: { store: Store; accountId: string }) {
  const { status, offers, trials, reload } = useOffers();
  const [picked, setPicked] = useState<Plan>('annual');
  const [problem, setProblem] = useState<Outcome>(null);
  const { run, running } = useCheckout(setProblem);

  const { plan = picked, price } = offers.find((offer) => offer.plan === picked) ?? offers[0] ?? {};
  const trial = trials[plan];

  function choose(next: Plan) {
    setPicked(next);
    // Its Retry would buy the plan that was chosen before.
    setProblem(null);
  }

  const actions = (
    <>
      {problem && !running && (
        <Banner
          message={problem.message}
          {...(problem.calm && { tone: 'accent', icon: 'information-circle' })}
          action={problem.action}
        />
      )}
      <Text size="sm" weight="semibold" className="min-h-5 text-center">
        {price && commitmentText(plan, price, trial)}
      </Text>
      <View>
        <Button
          label={trial ? 'Start free trial' : 'Buy subscription'}
          disabled={!price}
          busy={running !== undefined && running !== restore}
          onPress={() => run(() => buy(plan, accountId))}
        />
        <View className="mt-1 flex-row">
          <Button
            variant="plain"
            size="sm"
            label="Restore"
            className="flex-1"
            busy={running === restore}
            onPress={() => run(restore)}
          />
          <Button
            variant="plain"
            size="sm"
            label="Not now"
            className="flex-1"
            onPress={returnHome}
          />
        </View>
      </View>
    </>
  );

  return (
    <PaywallLayout actions={actions} seller={STORE_NAMES[store]}>
      {status === 'loading' && <PlanOptionsSkeleton />}
      {status === 'ready' && <PlanOptions offers={offers} chosen={plan} onChoose={choose} />}
      {status === 'failed' && (
        <Banner
          message="We couldn't load the plans from the store."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
    </PaywallLayout>
  );
}
