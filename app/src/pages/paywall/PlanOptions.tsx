import { PLANS, type Plan, type PlanOffer } from '@fernhour/domain';
import { View } from 'react-native';
import { PLAN_NAMES } from '@components/billing/wording';
import { OptionCard } from '@components/OptionCard';
import { Bone, Skeleton } from '@components/ui/skeleton';
import { Text } from '@components/ui/text';
import { BILLED_EVERY, savingText } from './offerWording';

interface PlanOptionsProps {
  offers: PlanOffer[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanOptions({ offers, chosen, onChoose }: PlanOptionsProps) {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2">
      {offers.map((offer) => (
        <OptionCard
          key={offer.plan}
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
      ))}
    </View>
  );
}

export function PlanOptionsSkeleton() {
  return (
    <Skeleton className="gap-2">
      {PLANS.map((plan) => (
        <Bone key={plan} className="h-17 rounded-lg" />
      ))}
    </Skeleton>
  );
}
