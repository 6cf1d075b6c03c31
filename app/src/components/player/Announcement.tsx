import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from '../ui/text';

/** Tells a screen reader of each new message, and shows nothing. */
export function Announcement({ message }: { message: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  // That call does nothing in a browser, which listens to live regions.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" className="absolute size-px overflow-hidden opacity-0">
      {message}
    </Text>
  );
}
