import type { ItemInput } from '@fernhour/domain/editor';
import { memo, type RefObject } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../forms/fields';
import { ClockField } from '../forms/numberFields';
import { IconButton } from '../ui/Button';

interface Props {
  at: number;
  isCurrent: boolean;
  /** Null while there is no video to move. */
  videoRef: RefObject<HTMLVideoElement | null> | null;
  onRemove(at: number): void;
}

// A workout has dozens of these, and their card renders on every key and every second of play.
export const MarkerRow = memo(function MarkerRow({ at, isCurrent, videoRef, onRemove }: Props) {
  const { getValues } = useFormContext<ItemInput>();
  const start = `segments.${at}.startSec` as const;

  function seek() {
    if (videoRef?.current) videoRef.current.currentTime = getValues(start) || 0;
  }

  return (
    <li className="flex items-start gap-1.5">
      {videoRef && (
        <IconButton
          label={`Go to marker ${at + 1}`}
          icon="play"
          variant={isCurrent ? 'tinted' : 'plain'}
          className="max-sm:hidden"
          onPress={seek}
        />
      )}
      <ClockField
        name={start}
        label={`Marker ${at + 1} start`}
        hideLabel
        className="w-20 shrink-0 data-invalid:w-32"
      />
      <TextField
        name={`segments.${at}.label`}
        label={`Marker ${at + 1} exercise`}
        hideLabel
        placeholder="Exercise"
        className="grow"
      />
      <IconButton
        label={`Remove marker ${at + 1}`}
        icon="close"
        className="-mr-2"
        onPress={() => onRemove(at)}
      />
    </li>
  );
});
