import type { Asset } from '@fernhour/domain/ingest';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type RefObject } from 'react';
import { queryClient } from '../api/client';
import { Button } from '../ui/Button';
import { assetQuery } from '../uploads/useAsset';

interface Props {
  file: Asset;
  videoRef: RefObject<HTMLVideoElement | null>;
  onTime(seconds: number): void;
}

/** Feeds the element until the signal ends it. Rejects if the stream breaks. */
async function stream(
  video: HTMLVideoElement,
  url: string,
  startPosition: number,
  signal: AbortSignal,
) {
  const { default: Hls } = await import('hls.js');
  if (signal.aborted) return;
  if (!Hls.isSupported()) {
    video.src = `${url}#t=${startPosition}`;
    return;
  }
  const hls = new Hls({ startPosition, capLevelToPlayerSize: true });
  signal.addEventListener('abort', () => hls.destroy());
  hls.loadSource(url);
  hls.attachMedia(video);
  await new Promise((_, reject) =>
    hls.on(Hls.Events.ERROR, (_event, { fatal, response, error }) => {
      // An expired address only stalls; hls.js never calls it fatal.
      if (fatal || response?.code === 403) reject(error);
    }),
  );
}

export function VideoPreview({ file, videoRef, onTime }: Props) {
  // Every fetch of the file signs a new address, which must not restart the video.
  const [source, setSource] = useState({ url: file.previewUrl, from: 0 });
  const [failed, setFailed] = useState(false);
  const renewal = useMutation({
    mutationFn: () => queryClient.fetchQuery({ ...assetQuery(file.id), staleTime: 0 }),
    onSuccess({ previewUrl }) {
      setSource({ url: previewUrl, from: videoRef.current?.currentTime ?? 0 });
      setFailed(false);
    },
  });

  useEffect(() => {
    if (!videoRef.current || !source.url) return;
    const ending = new AbortController();
    stream(videoRef.current, source.url, source.from, ending.signal).catch(() => setFailed(true));
    return () => ending.abort();
  }, [videoRef, source]);

  return (
    <>
      <video
        ref={videoRef}
        aria-label="Video preview"
        controls
        playsInline
        className="size-full"
        onTimeUpdate={(event) => onTime(event.currentTarget.currentTime)}
        onSeeking={(event) => onTime(event.currentTarget.currentTime)}
        onError={() => setFailed(true)}
      />
      {failed && (
        <div
          role="alert"
          className="absolute inset-0 flex flex-col items-center justify-center gap-3 bg-night">
          The preview stopped.
          <Button
            variant="night"
            icon="refresh"
            isPending={renewal.isPending}
            onPress={() => renewal.mutate()}>
            Reload it
          </Button>
        </div>
      )}
    </>
  );
}
