import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  tone?: 'plain' | 'problem';
  action?: { label: string; onPress: () => void };
}

export function toast(message: string, options: ToastOptions = {}): void {
  const lingers = options.action !== undefined || options.tone === 'problem';
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: lingers ? 7000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
