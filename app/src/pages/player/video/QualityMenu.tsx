import { capQuality, QUALITY_HINTS, QUALITY_LABELS, VIDEO_QUALITIES } from '@fernhour/domain';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Tick } from '@components/OptionCard';
import { Icon } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { haptics } from '@helper/haptics';
import { chooseQuality } from '@player/controls';
import { videoQuery } from '@player/source';
import { usePlayer } from '@player/state';
import { useAccount } from '@store/account';
import { useNetwork } from '@store/network';
import { Menu } from './Menu';

function subscribe(onChange: () => void) {
  const stops = [usePlayer, useAccount, useNetwork].map((store) => store.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

function useVideoQuery() {
  const quality = useSyncExternalStore(subscribe, () => videoQuery().quality);
  const max = useSyncExternalStore(subscribe, () => videoQuery().max);
  return { quality, max };
}

function Qualities({ onChosen }: { onChosen: () => void }) {
  const { quality, max } = useVideoQuery();
  const limit = QUALITY_LABELS[max];
  return (
    <>
      {max !== 'auto' && (
        <View className="m-1 flex-row items-center gap-3 rounded-lg bg-on-night/10 px-3 py-2">
          <Icon name="cellular" color="accent" />
          <Text size="sm" tone="onNight" className="flex-1">
            On cellular, video plays at up to {limit}. You can change this in Settings.
          </Text>
        </View>
      )}
      <View role="radiogroup" aria-label="Video quality">
        {VIDEO_QUALITIES.map((choice) => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === quality}
            className="flex-row items-center gap-3 rounded-lg px-3 py-2"
            onPress={() => {
              haptics.medium();
              if (choice !== quality) chooseQuality(choice);
              onChosen();
            }}>
            <View className="flex-1">
              <Text weight="bold" tone="onNight">
                {QUALITY_LABELS[choice]}
              </Text>
              <Text size="sm" tone="onNightMuted">
                {capQuality(choice, max) === choice
                  ? QUALITY_HINTS[choice]
                  : `${limit} until you are on Wi-Fi`}
              </Text>
            </View>
            <Tick on={choice === quality} />
          </Pressable>
        ))}
      </View>
    </>
  );
}

/** Its button names the quality that is really playing. */
export function QualityMenu() {
  const { quality, max } = useVideoQuery();
  const label = QUALITY_LABELS[capQuality(quality, max)];
  return (
    <Menu
      title="Video quality"
      icon={max === 'auto' ? 'options-outline' : 'cellular'}
      label={label}
      aria-label={`Video quality: ${label}`}
      Choices={Qualities}
    />
  );
}
