import { formatClock, type ContentType } from '@fernhour/domain';
import { assetKindOf, mediaMisfit, type Asset } from '@fernhour/domain/ingest';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useField } from '../forms/fields';
import { ClockField } from '../forms/numberFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TextInput } from '../ui/TextInput';
import { MediaField } from '../uploads/MediaField';

interface Props {
  type: ContentType;
  file: Asset | null;
  /** The file that members would play if the form were saved now. */
  playingId: string | null;
}

function MeasuredLength({ seconds }: { seconds: number | null }) {
  const { ref, error } = useField('durationSec');
  return (
    <TextInput
      {...{ ref, error }}
      isReadOnly
      label="Length"
      hint="Measured from the recording."
      value={seconds ? formatClock(seconds) : 'Not known yet'}
    />
  );
}

export function RecordingCard({ type, file, playingId }: Props) {
  const { trigger } = useFormContext();
  const { value, onChange } = useField('mediaId');
  const seconds = file?.durationSec ?? null;
  const wrongKind = file && mediaMisfit(type, { kind: file.kind, durationSec: null });

  useEffect(() => {
    void trigger('durationSec');
  }, [trigger, type, seconds]);

  return (
    <Card title="Recording">
      <MediaField
        hideLabel
        label="Recording"
        kind={assetKindOf(type)}
        error={wrongKind ?? undefined}
        {...{ value, onChange }}
      />
      {file && !wrongKind && playingId && playingId !== value && (
        <Notice
          actions={
            <Button onPress={() => onChange(playingId)}>Go back to the earlier recording</Button>
          }>
          The earlier recording stays in use until a new one is ready.
        </Notice>
      )}
      {value ? (
        <MeasuredLength seconds={seconds} />
      ) : (
        <ClockField
          name="durationSec"
          label="Length"
          placeholder="20:00"
          hint="Optional. The recording’s own length replaces it."
        />
      )}
    </Card>
  );
}
