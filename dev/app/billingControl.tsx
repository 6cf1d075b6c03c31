import type { Receipt, User } from '@fernhour/domain';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { client } from '@api/client';
import { toApiError } from '@api/errors';
import { Button, IconButton } from '@components/ui/button';
import { Chip } from '@components/ui/chip';
import { Sheet } from '@components/ui/sheet';
import { Heading, Text } from '@components/ui/text';
import { toast } from '@helper/toast';
import { useCurrentScreen } from '@navigation/navigate';
import type { BillingFailure } from '@services/billing';
import { refreshAccount, useAccount } from '@store/account';
import { devReceipt, STAGES, type Stage } from '../server/billingReceipt';
import { recordSale, useDevControl } from './billing';

const OUTCOMES: [BillingFailure | null, string][] = [
  [null, 'Succeeds'],
  ['cancelled', 'Is cancelled'],
  ['refused', 'Is refused'],
  ['pending', 'Stays pending'],
  ['timed_out', 'Times out'],
];

const STAGE_LABELS: Record<Stage, string> = {
  trial: 'Trial',
  trial_ending: 'Last day of trial',
  active: 'Active',
  cancelled: 'Not renewing',
  grace: 'Grace',
  expired: 'Expired',
};

// The app's stylesheet holds no class that only dev/ uses.
const WRAP = { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: -6 } as const;

const close = () => useDevControl.setState({ open: false });

async function moveTo({ id, entitlement }: User, stage: Stage) {
  try {
    const plan = entitlement.plan ?? undefined;
    recordSale(id, (await client.put<Receipt>('/dev/subscription', { stage, plan })).data);
    await refreshAccount();
  } catch (error) {
    toast(toApiError(error).message, { tone: 'problem' });
  }
  close();
}

function buyElsewhere({ id }: User) {
  recordSale(id, devReceipt(id, 'annual', 'active'));
  close();
}

/** Steers the dev store. Its button takes the empty top corner of the Paywall and Settings. */
export function BillingControl() {
  const { open, nextFailure } = useDevControl();
  const user = useAccount((state) => state.user);
  const screen = useCurrentScreen();
  const { top } = useSafeAreaInsets();
  if (!user) return null;

  return (
    <>
      {(screen === 'Paywall' || screen === 'Settings') && (
        <View role="complementary" style={{ position: 'absolute', top: top + 8, right: 12 }}>
          <IconButton
            icon="flask-outline"
            label="Dev store"
            variant="secondary"
            onPress={() => useDevControl.setState({ open: true })}
          />
        </View>
      )}
      <Sheet open={open} title="Dev store" onClose={close}>
        <Text tone="muted">Stands in for the App Store and Google Play. No money moves.</Text>
        <Heading level={3} size="md">
          The next purchase or restore
        </Heading>
        <View role="radiogroup" aria-label="Next outcome" style={WRAP}>
          {OUTCOMES.map(([failure, label]) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={failure === nextFailure}
              onPress={() => useDevControl.setState({ nextFailure: failure, open: false })}
            />
          ))}
        </View>
        <Heading level={3} size="md">
          Move this account to
        </Heading>
        <View style={WRAP}>
          {STAGES.map((stage) => (
            <Button
              key={stage}
              variant="secondary"
              size="sm"
              label={STAGE_LABELS[stage]}
              onPress={() => moveTo(user, stage)}
            />
          ))}
        </View>
        <Button
          variant="tinted"
          size="sm"
          label="Leave a purchase for Restore to find"
          onPress={() => buyElsewhere(user)}
        />
      </Sheet>
    </>
  );
}
