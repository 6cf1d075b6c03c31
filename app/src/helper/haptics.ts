import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { Light, Medium, Heavy, Soft, Rigid } = Haptics.ImpactFeedbackStyle;

const quietly = (feedback: () => Promise<void>) => (): void => {
  // A browser refuses to vibrate before the first tap, and logs an error.
  if (Platform.OS === 'web' && !navigator.userActivation?.hasBeenActive) return;
  // A phone without a haptic motor rejects the call, which is nothing to report.
  feedback().catch(() => undefined);
};

export const haptics = {
  /** Ticks and likes. */
  light: quietly(() => Haptics.impactAsync(Light)),
  /** Choices. */
  medium: quietly(() => Haptics.impactAsync(Medium)),
  heavy: quietly(() => Haptics.impactAsync(Heavy)),
  rigid: quietly(() => Haptics.impactAsync(Rigid)),
  /** Between steps. */
  soft: quietly(() => Haptics.impactAsync(Soft)),
  /** On saving and finishing. */
  success: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
