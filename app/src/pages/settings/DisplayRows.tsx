import { QUALITY_HINTS, QUALITY_LABELS, VIDEO_QUALITIES, type User } from '@fernhour/domain';
import { RowGroup } from '@components/Rows';
import { setAppearance, useAppearance } from '@store/appearance';
import { updateProfile } from '@store/writes';
import { SelectRow } from './SheetRow';

const QUALITIES = VIDEO_QUALITIES.map((value) => ({
  value,
  label: QUALITY_LABELS[value],
  hint: QUALITY_HINTS[value],
}));

const CELLULAR_LIMITS = QUALITIES.map((quality) =>
  quality.value === 'auto'
    ? { ...quality, label: 'No limit', hint: 'The same as on Wi-Fi' }
    : { ...quality, label: `Up to ${quality.label}` },
);

const APPEARANCES = [
  { value: 'system', label: 'Match the device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplayRows({ user }: { user: User }) {
  const mode = useAppearance((state) => state.mode);
  return (
    <RowGroup>
      <SelectRow
        title="Default video quality"
        icon="videocam-outline"
        options={QUALITIES}
        value={user.videoQuality}
        onChange={(videoQuality) => updateProfile({ videoQuality })}
      />
      <SelectRow
        title="Cellular streaming limit"
        icon="cellular-outline"
        options={CELLULAR_LIMITS}
        value={user.cellularMaxQuality}
        onChange={(cellularMaxQuality) => updateProfile({ cellularMaxQuality })}
      />
      <SelectRow
        title="Appearance"
        icon="contrast-outline"
        options={APPEARANCES}
        value={mode}
        onChange={setAppearance}
      />
    </RowGroup>
  );
}
