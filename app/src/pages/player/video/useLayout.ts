import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePicture } from '@player/video/picture';

const HEADER = 68;
/** The height that the countdown and the controls need under the picture. */
const PANEL = { small: 300, large: 450 };
const INLINE_FROM = 560;
const LARGE_OVERLAY_FROM = 700;
const LARGEST_DIGITS = 136;

/** The countdown and controls go under the picture where they fit, and over it elsewhere. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const aspect = usePicture((picture) => picture.aspect);
  const frame = { top: safe.top + HEADER, height: Math.round(width / aspect) };
  const room = height - frame.top - frame.height - safe.bottom;
  const over = room < PANEL.small;
  const digits = over ? Math.min(width * 0.2, height * 0.23) : Math.min(width * 0.34, room * 0.24);
  return {
    digits: Math.min(digits, LARGEST_DIGITS),
    over,
    frame: over ? { top: 0, bottom: 0 } : frame,
    pictureHeight: frame.height,
    large: over ? Math.min(width, height) >= LARGE_OVERLAY_FROM : room >= PANEL.large,
    inline: over && width - safe.left - safe.right >= INLINE_FROM,
  };
}
