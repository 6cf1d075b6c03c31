import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { haptics } from '@helper/haptics';
import { togglePlaying } from '@player/controls';
import { usePlayer } from '@player/state';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Spinner } from '../ui/spinner';

/** A shorter wait would only make the button flicker. */
const SPINNER_AFTER_MS = 400;

const LOOKS = {
  primary: { fill: 'bg-accent', ink: 'onAccent' },
  night: { fill: 'bg-on-night/15', ink: 'onNight' },
} as const;

function useLongWait(): boolean {
  const waiting = usePlayer((state) => state.playing && state.waiting);
  const [long, setLong] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLong(true), SPINNER_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setLong(false);
    };
  }, [waiting]);
  return long;
}

interface PlayButtonProps {
  size?: number;
  variant?: keyof typeof LOOKS;
  onPress?: () => void;
}

export function PlayButton({
  size = 72,
  variant = 'primary',
  onPress = togglePlaying,
}: PlayButtonProps) {
  const playing = usePlayer((state) => state.playing);
  const waiting = useLongWait();
  const { fill, ink } = LOOKS[variant];
  return (
    <Pressable
      aria-label={playing ? 'Pause' : 'Play'}
      className={`items-center justify-center rounded-full ${fill}`}
      style={{ width: size, height: size }}
      onPress={() => {
        haptics.light();
        onPress();
      }}>
      {waiting ? (
        <Spinner color={ink} />
      ) : (
        // A triangle looks centred only when it sits a little to the right.
        <View style={{ marginLeft: playing ? 0 : size / 18 }}>
          <Icon name={playing ? 'pause' : 'play'} size={Math.round(size * 0.45)} color={ink} />
        </View>
      )}
    </Pressable>
  );
}
