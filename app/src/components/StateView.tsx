import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNetwork } from '@store/network';
import { Button } from './ui/button';
import { IconDisc, type Tint, type IconName } from './ui/icon';
import { Heading, Text } from './ui/text';

interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tint;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a page that has nothing else to show. */
export function StateView({ icon, title, message, tone, children }: StateViewProps) {
  return (
    <View className="grow items-center justify-center px-5 py-6">
      <View className="w-full max-w-sm items-center gap-2">
        <IconDisc name={icon} size={80} tone={tone} />
        <Heading className="mt-3 max-w-full text-center">{title}</Heading>
        <Text tone="muted" className="max-w-full text-center web:text-balance">
          {message}
        </Text>
        {children && <View className="mt-4 gap-1">{children}</View>}
      </View>
    </View>
  );
}

/** `what` completes "Couldn't load …". With no network it says so instead. */
export function LoadFailed({ what, onRetry }: { what: string; onRetry: () => void }) {
  const online = useNetwork((state) => state.online);
  return (
    <StateView
      tone="warning"
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={online ? `Couldn't load ${what}` : "You're offline"}
      message={
        online
          ? 'Something got in the way. Please try again.'
          : `Connect to the internet to load ${what}.`
      }>
      <Button label="Retry" icon="refresh" onPress={() => onRetry()} />
    </StateView>
  );
}
