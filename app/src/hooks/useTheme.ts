import { PALETTES, type Scheme } from '@constants/tokens';
import { useAppearance } from '@store/appearance';
import { useDeviceScheme } from './useDeviceScheme';

/** Colours for what takes no class name: icons, SVG and other libraries' props. */
export function useTheme() {
  const system = useDeviceScheme();
  const mode = useAppearance((state) => state.mode);
  const scheme: Scheme = (mode === 'system' ? system : mode) === 'dark' ? 'dark' : 'light';
  return { scheme, colors: PALETTES[scheme] };
}
