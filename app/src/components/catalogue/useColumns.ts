import { useWindowDimensions } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';

/** How many cells of at least `width` fit across the page. Larger text needs wider cells. */
export function useColumns(width: number): number {
  const { contentWidth } = useScreenInsets();
  const { fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(contentWidth / (width * Math.max(1, fontScale))));
}

/** Cards are roomy, except that a phone squeezes two in. */
export const useCardColumns = (): number => Math.max(useColumns(220), Math.min(2, useColumns(136)));

export const useTwoColumns = (): boolean => useColumns(350) > 1;
