import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DRAWER_WIDTH, MEASURES, type Measure } from '@constants/layout';
import { useWide, useWidth } from './useWide';

/** The measured height of the minimised bar, from the bottom edge. Zero when nothing plays. */
export const BarHeightContext = createContext(0);

/** Whether the screen covers the drawer and the minimised bar. */
export const FullScreenContext = createContext(false);

/** Padding that centres a page's content and keeps its end clear of the minimised bar. */
export function useScreenInsets(measure: Measure = 'grid') {
  const width = useWidth();
  const safe = useSafeAreaInsets();
  const wide = useWide();
  const fullScreen = use(FullScreenContext);
  const barHeight = use(BarHeightContext);

  const pane = wide && !fullScreen ? width - DRAWER_WIDTH : width;
  const gutter = (wide ? 40 : 20) + Math.max(safe.left, safe.right);
  const side = Math.max(gutter, Math.floor((pane - MEASURES[measure]) / 2));
  return {
    side,
    bottom: Math.max(fullScreen ? 0 : barHeight, safe.bottom) + 20,
    contentWidth: pane - 2 * side,
  };
}
