import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastOptions } from '@helper/toast';
import { Icon } from '../icon';
import { Pressable } from '../pressable';
import { Text } from '../text';

function Message({ text1, isVisible, hide, props }: ToastConfigParams<ToastOptions>) {
  const { tone, action } = props;
  return (
    // Phones speak a toast through announceForAccessibility, which browsers lack.
    <View role={Platform.OS === 'web' ? 'status' : undefined} className="w-full max-w-md px-3">
      {isVisible && (
        <View className="min-h-13 flex-row items-center gap-3 rounded-lg border border-on-night/10 bg-night px-4 shadow-lg">
          <Icon
            name={tone === 'problem' ? 'alert-circle' : 'checkmark-circle'}
            color={tone === 'problem' ? 'flame' : 'accent'}
          />
          <Text size="sm" weight="semibold" tone="onNight" className="flex-1 py-3">
            {text1}
          </Text>
          {action && (
            <Pressable
              className="min-h-11 min-w-11 items-center justify-center"
              onPress={() => {
                hide();
                action.onPress();
              }}>
              <Text weight="bold" tone="accent">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}

const KINDS = { message: (params: ToastConfigParams<ToastOptions>) => <Message {...params} /> };

export function Toasts() {
  return <Toast type="message" config={KINDS} topOffset={useSafeAreaInsets().top + 64} />;
}
