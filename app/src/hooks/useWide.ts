import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@constants/layout';

/** The width of a panel whose content is laid out as if it had a window of that size. */
export const PanelWidthContext = createContext<number | null>(null);

export function useWidth(): number {
  const { width } = useWindowDimensions();
  return use(PanelWidthContext) ?? width;
}

export const useWide = (): boolean => useWidth() >= WIDE_FROM;
