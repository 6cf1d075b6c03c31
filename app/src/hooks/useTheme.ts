import { useColorScheme } from 'react-native';
import { PALETTES, type Scheme } from '@constants/tokens';
import { useAppearance } from '@store/appearance';

/** Colours for what takes no class name: icons, SVG and other libraries' props. */
export function useTheme() {
  const system = useColorScheme();
  const mode = useAppearance((state) => state.mode);
  const scheme: Scheme = (mode === 'system' ? system : mode) === 'dark' ? 'dark' : 'light';
  return { scheme, colors: PALETTES[scheme] };
}
