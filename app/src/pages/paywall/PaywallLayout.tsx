import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '@components/billing/LegalLinks';
import { LightStatusBar } from '@components/LightStatusBar';
import { Text } from '@components/ui/text';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useTightFit } from '@hooks/useTightFit';
import { useWide } from '@hooks/useWide';
import { Benefits } from './Benefits';
import { Showcase } from './Showcase';

interface PaywallLayoutProps {
  children: ReactNode;
  /** Pinned to the bottom of a phone. */
  actions: ReactNode;
  /** Who takes the payment, as in "the App Store". */
  seller: string;
}

export function PaywallLayout({ children, actions, seller }: PaywallLayoutProps) {
  const wide = useWide();
  const { side } = useScreenInsets('form');
  const { bottom } = useSafeAreaInsets();
  // On a short screen the prices come before the pitch, so that they show without scrolling.
  const short = useTightFit().short && !wide;

  const body = (
    <>
      {!short && <Benefits />}
      {children}
      {short && <Benefits />}
      {wide && <View className="gap-2">{actions}</View>}
      <View>
        <Text size="xs" tone="muted" className="text-center">
          You pay through {seller}. Your plan renews automatically unless you cancel there at least
          24 hours before the period ends. Free sessions need no subscription.
        </Text>
        <LegalLinks />
      </View>
    </>
  );

  return wide ? (
    <View className="flex-1 flex-row">
      <Showcase fit="wide" />
      <View className="w-[45%] max-w-150">
        <ScrollView contentContainerClassName="grow items-center justify-center p-6">
          <View className="w-full max-w-110 gap-6">{body}</View>
        </ScrollView>
      </View>
    </View>
  ) : (
    <View className="flex-1">
      <LightStatusBar />
      <ScrollView bounces={false}>
        <Showcase fit={short ? 'short' : 'tall'} />
        <View className="gap-4 pt-4 pb-2" style={{ paddingHorizontal: side }}>
          {body}
        </View>
      </ScrollView>
      <View
        className="gap-2 border-t border-border pt-3"
        style={{ paddingHorizontal: side, paddingBottom: Math.max(bottom, 4) }}>
        {actions}
      </View>
    </View>
  );
}
