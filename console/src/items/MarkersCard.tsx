import { formatClock, type Segment } from '@fernhour/domain';
import type { ItemInput } from '@fernhour/domain/editor';
import type { Asset } from '@fernhour/domain/ingest';
import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { ListError } from '../forms/ListError';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MarkerRow } from './MarkerRow';
import { VideoPreview } from './VideoPreview';

const USUAL_GAP_SEC = 30;

function Timeline({
  markers,
  current,
  endSec,
}: {
  markers: Segment[];
  current?: Segment;
  endSec: number;
}) {
  const share = (seconds: number) => `${(100 * seconds) / endSec}%`;
  return (
    <div aria-hidden className="relative h-2 overflow-hidden rounded-full bg-raised">
      {markers.map((marker, at) => (
        <span
          key={at}
          className={clsx(
            'absolute inset-y-0 border-r-2 border-card',
            marker === current ? 'bg-accent' : 'bg-outline',
          )}
          style={{
            left: share(marker.startSec),
            width: share((markers[at + 1]?.startSec ?? endSec) - marker.startSec),
          }}
        />
      ))}
    </div>
  );
}

export function MarkersCard({ file }: { file: Asset | null }) {
  const { control } = useFormContext<ItemInput>();
  const { fields, insert, remove } = useFieldArray({ control, name: 'segments' });
  const typed = useWatch({ control, name: 'segments' });
  const videoRef = useRef<HTMLVideoElement>(null);
  const [second, setSecond] = useState(0);

  const video = file?.kind === 'video' && file.previewUrl ? file : null;
  const markers = typed
    .filter(({ startSec }) => Number.isFinite(startSec))
    .sort((a, b) => a.startSec - b.startSec);
  const current = video ? markers.findLast(({ startSec }) => startSec <= second) : undefined;
  const last = markers.at(-1);
  const nextSec = video ? second : last ? last.startSec + USUAL_GAP_SEC : 0;

  function add() {
    const at = typed.findLastIndex(({ startSec }) => startSec <= nextSec) + 1;
    videoRef.current?.pause();
    insert(at, { startSec: nextSec, label: '' }, { focusName: `segments.${at}.label` });
  }

  return (
    <Card
      title="Markers"
      description="Each one names the exercise that members see from that moment on.">
      <div className="grid grid-cols-1 items-start gap-5 @xl:grid-cols-2">
        <div className="flex flex-col gap-3 @xl:sticky @xl:top-18">
          <div className="relative aspect-video overflow-hidden rounded-lg bg-night text-on-night has-focus-visible:focus-ring">
            {video ? (
              <VideoPreview
                key={video.id}
                file={video}
                videoRef={videoRef}
                onTime={(time) => setSecond(Math.floor(time))}
              />
            ) : (
              <p className="flex h-full flex-col items-center justify-center gap-2 p-4 text-center text-on-night-muted">
                <Icon name="videocam" size={32} />
                The video shows here once it is ready.
              </p>
            )}
            {current?.label && (
              <p className="absolute top-3 left-3 max-w-4/5 truncate rounded-full bg-black/70 px-3 py-1 text-sm font-semibold">
                {current.label}
              </p>
            )}
          </div>
          {video?.durationSec && <Timeline {...{ markers, current }} endSec={video.durationSec} />}
          <Button variant="tinted" icon="flag" className="tabular-nums" onPress={add}>
            Add marker at {formatClock(nextSec)}
          </Button>
        </div>
        <div>
          {fields.length === 0 && (
            <p className="rounded-lg bg-page p-5 text-muted">
              No markers yet. Pause the video where an exercise begins, add a marker and name it.
            </p>
          )}
          <ol className="space-y-2">
            {fields.map(({ id }, at) => (
              <MarkerRow
                key={id}
                at={at}
                isCurrent={typed[at] === current}
                videoRef={video && videoRef}
                onRemove={remove}
              />
            ))}
          </ol>
          <ListError name="segments" />
        </div>
      </div>
    </Card>
  );
}
