import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../button';
import { IconDisc, type IconName } from '../icon';
import { Overlay, type OverlayProps } from '../overlay';
import { Heading, Text } from '../text';

interface DialogProps extends Omit<OverlayProps, 'children'> {
  icon: IconName;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  children?: ReactNode;
}

/** Asks one question. */
export function Dialog({
  icon,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  children,
  ...overlay
}: DialogProps) {
  return (
    <Overlay align="center" {...overlay}>
      <View className="max-h-full w-full max-w-sm rounded-2xl bg-card">
        <ScrollView contentContainerClassName="gap-4 p-5">
          <View className="items-center gap-2">
            <IconDisc name={icon} size={52} tone={destructive ? 'danger' : 'accent'} />
            <Heading className="mt-1 max-w-full text-center">{overlay.title}</Heading>
            <Text tone="muted" className="max-w-full text-center">
              {message}
            </Text>
          </View>
          {children}
          <View className="flex-row flex-wrap gap-3">
            <Button
              size="sm"
              variant="secondary"
              className="min-w-28 grow"
              label={cancelLabel}
              onPress={overlay.onClose}
            />
            <Button
              size="sm"
              variant={destructive ? 'danger' : 'primary'}
              className="min-w-28 grow"
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
