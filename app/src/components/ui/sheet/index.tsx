import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@hooks/useWide';
import { IconButton } from '../button';
import { Overlay, type OverlayProps } from '../overlay';
import { Heading } from '../text';

/** Rises from the bottom of a phone and floats in the middle of a wide screen. */
export function Sheet({ children, footer, ...overlay }: OverlayProps & { footer?: ReactNode }) {
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay align={wide ? 'center' : 'bottom'} {...overlay}>
      <View
        className={`max-h-[88%] w-full max-w-lg bg-page ${wide ? 'rounded-2xl' : 'rounded-t-2xl'}`}
        style={{ paddingBottom: wide ? 0 : bottom }}>
        <View className="flex-row items-center gap-2 pt-3 pr-3 pl-5">
          <Heading className="flex-1" numberOfLines={2}>
            {overlay.title}
          </Heading>
          <IconButton icon="close" label="Close" onPress={overlay.onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pt-2 pb-5">
          {children}
        </ScrollView>
        {footer && <View className="gap-2 border-t border-border px-5 pt-3 pb-5">{footer}</View>}
      </View>
    </Overlay>
  );
}
