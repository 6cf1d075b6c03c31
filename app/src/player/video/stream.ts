interface Stream {
  url: string;
  /** Asked when the stream is ready to seek, since the member may have moved on by then. */
  startSec(): number;
  /** Empties the element. */
  signal: AbortSignal;
  onFailed(): void;
}

async function openWithHlsJs(video: HTMLVideoElement, { url, startSec, signal, onFailed }: Stream) {
  const { default: Hls } = await import('hls.js/light');
  if (signal.aborted) return;
  const hls = new Hls({ startPosition: startSec(), backBufferLength: 60 });
  signal.addEventListener('abort', () => hls.destroy());
  // A refused segment would be asked for again and again, when only a fresh address can help.
  hls.on(Hls.Events.ERROR, (_, { fatal, response }) => {
    if (fatal || response?.code === 403) onFailed();
  });
  hls.loadSource(url);
  hls.attachMedia(video);
}

/** Gives the element an HLS stream, through hls.js where the browser has no HLS of its own. */
export function openStream(video: HTMLVideoElement, stream: Stream): void {
  const { url, startSec, signal, onFailed } = stream;
  const seek = () => startSec() > 0 && (video.currentTime = startSec());
  video.addEventListener('loadedmetadata', seek, { signal });
  video.addEventListener('error', onFailed, { signal });
  signal.addEventListener('abort', () => {
    video.removeAttribute('src');
    video.load();
  });

  if (video.canPlayType('application/vnd.apple.mpegurl')) video.src = url;
  else openWithHlsJs(video, stream).catch(() => signal.aborted || onFailed());
}
