import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const usePreference = create(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => usePreference.setState(reduced));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) =>
  usePreference.setState(reduced),
);

/** Reanimated has the same hook, but importing it would put Reanimated in the website's first load. */
export const useReducedMotion = (): boolean => usePreference();
