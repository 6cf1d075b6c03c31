import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import type { Measure } from '@constants/layout';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { Header, type HeaderProps } from './Header';

/** A header over the rest of the page. A list inside takes its padding from useScreenInsets. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }) {
  return (
    <View className="flex-1">
      <Header {...header} />
      {children}
    </View>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  measure?: Measure;
  /** Pinned above the keyboard and the minimised bar. On a wide screen it follows the content. */
  footer?: ReactNode;
}

/** Centred, scrolling content for a page that is not a long list. */
export function ScrollBody({ children, measure, footer }: ScrollBodyProps) {
  const { side, bottom } = useScreenInsets(measure);
  const wide = useWide();
  const pinned = footer && !wide;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        contentContainerStyle={{
          flexGrow: footer && wide ? 0 : 1,
          gap: 24,
          paddingTop: 8,
          paddingHorizontal: side,
          paddingBottom: pinned ? 16 : bottom,
        }}>
        {children}
        {footer && wide && <View className="w-full max-w-sm gap-2 self-center">{footer}</View>}
      </ScrollView>
      {pinned && (
        <View className="gap-2 pt-3" style={{ paddingHorizontal: side, paddingBottom: bottom }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
