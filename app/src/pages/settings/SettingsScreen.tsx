import { LegalLinks } from '@components/billing/LegalLinks';
import { PlanRows } from '@components/billing/PlanRows';
import { Screen, ScrollBody } from '@components/Screen';
import { Section } from '@components/Section';
import { useAccount } from '@store/account';
import { AccountRows } from './AccountRows';
import { DisplayRows } from './DisplayRows';
import { PracticeRows } from './PracticeRows';

export function SettingsScreen() {
  const user = useAccount((state) => state.user);
  if (!user) return null;
  return (
    <Screen title="Settings" leading="menu" measure="reading">
      <ScrollBody measure="reading">
        <Section title="Your practice">
          <PracticeRows user={user} />
        </Section>
        <Section title="Video and display">
          <DisplayRows user={user} />
        </Section>
        <Section title="Subscription">
          <PlanRows />
        </Section>
        <Section title="Account">
          <AccountRows user={user} />
        </Section>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
