import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import type { Measure } from '@constants/layout';
import { useScreenInsets } from '@hooks/useScreenInsets';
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
  /** Pinned below the content, above the keyboard and the minimised bar. */
  footer?: ReactNode;
}

/** Centred, scrolling content for a page that is not a long list. */
export function ScrollBody({ children, measure, footer }: ScrollBodyProps) {
  const { side, bottom } = useScreenInsets(measure);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 24,
          paddingTop: 8,
          paddingHorizontal: side,
          paddingBottom: footer ? 16 : bottom,
        }}>
        {children}
      </ScrollView>
      {footer && (
        <View className="gap-2 pt-3" style={{ paddingHorizontal: side, paddingBottom: bottom }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
