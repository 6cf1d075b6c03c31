import { useWindowDimensions } from 'react-native';

/** Where room for text is scarce: on a small phone, or on any phone with large text. */
export function useTightFit(): { narrow: boolean; short: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  return { narrow: width / scale < 360, short: height / scale < 740 };
}
