import { PLANS, savingOf, type Plan, type PlanOffer } from '@fernhour/domain';
import { View } from 'react-native';
import { PLAN_NAMES } from '@components/billing/wording';
import { OptionCard } from '@components/OptionCard';
import { Bone, Skeleton } from '@components/ui/skeleton';
import { Text } from '@components/ui/text';
import { useTightFit } from '@hooks/useTightFit';
import { BILLED_EVERY, savingText } from './offerWording';

function BestValue({ percent }: { percent: number }) {
  return (
    <View className="pointer-events-none absolute -top-2 left-4 rounded-full bg-accent px-2">
      <Text size="xs" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.2}>
        Best value · {percent}% less
      </Text>
    </View>
  );
}

interface PlanOptionsProps {
  offers: PlanOffer[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanOptions({ offers, chosen, onChoose }: PlanOptionsProps) {
  const percentOf = (offer: PlanOffer) => savingOf(offer, offers)?.percent ?? 0;
  const best = Math.max(...offers.map(percentOf));
  // The longest plan starts out chosen, so it must show where not all three can.
  const listed = useTightFit().narrow ? [...offers].reverse() : offers;
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-3">
      {listed.map((offer) => (
        <View key={offer.plan}>
          <OptionCard
            role="radio"
            label={PLAN_NAMES[offer.plan]}
            hint={savingText(offer, offers)}
            selected={offer.plan === chosen}
            onPress={() => onChoose(offer.plan)}>
            <View className="max-w-[45%] items-end">
              <Text size="lg" weight="bold" className="text-right">
                {offer.price?.label}
              </Text>
              <Text size="xs" tone="muted" className="text-right">
                {BILLED_EVERY[offer.plan]}
              </Text>
            </View>
          </OptionCard>
          {best > 0 && percentOf(offer) === best && <BestValue percent={best} />}
        </View>
      ))}
    </View>
  );
}

export function PlanOptionsSkeleton() {
  return (
    <Skeleton className="gap-3">
      {PLANS.map((plan) => (
        <Bone key={plan} className="h-17 rounded-lg" />
      ))}
    </Skeleton>
  );
}
