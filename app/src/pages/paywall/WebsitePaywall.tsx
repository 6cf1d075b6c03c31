import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { PLAN_NAMES } from '@components/billing/wording';
import { RowGroup } from '@components/Rows';
import { Button } from '@components/ui/button';
import { Text } from '@components/ui/text';
import { returnHome } from '@navigation/navigate';
import { BILLED_EVERY } from './offerWording';
import { PaywallLayout } from './PaywallLayout';
import { useOffers } from './useOffers';

export function WebsitePaywall() {
  const { offers } = useOffers();
  const actions = (
    <>
      <Banner
        tone="accent"
        icon="phone-portrait-outline"
        message="See prices and subscribe in the Fernhour phone app. Sign in there with this account, and everything unlocks here too."
      />
      <Button variant="plain" size="sm" label="Not now" onPress={returnHome} />
    </>
  );
  return (
    <PaywallLayout actions={actions} seller="the App Store or Google Play">
      <RowGroup>
        {offers.map(({ plan }) => (
          <View key={plan} className="flex-row flex-wrap items-center justify-between py-4">
            <Text weight="bold">{PLAN_NAMES[plan]}</Text>
            <Text size="sm" tone="muted">
              Billed {BILLED_EVERY[plan]}
            </Text>
          </View>
        ))}
      </RowGroup>
    </PaywallLayout>
  );
}
