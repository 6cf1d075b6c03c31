import { loopsAt, SKIP_SEC } from '@fernhour/domain';
import { nextItem, pause, previousItem, resume, seekBy, seekTo } from '../controls';
import { usePlayer, type PlayerState } from '../state';
import { nowPlaying } from './nowPlaying';

function describe({ item, queue, index, ending }: PlayerState): void {
  const session = navigator.mediaSession;
  const live = item !== null && !ending;
  const seekable = live && !loopsAt(queue, index);
  const offer = (action: MediaSessionAction, on: boolean, handler: MediaSessionActionHandler) =>
    session.setActionHandler(action, on ? handler : null);

  offer('play', live, resume);
  offer('pause', live, pause);
  offer('seekbackward', seekable, () => seekBy(-SKIP_SEC));
  offer('seekforward', seekable, () => seekBy(SKIP_SEC));
  offer('seekto', seekable, ({ seekTime = 0 }) => seekTo(seekTime));
  offer('previoustrack', live && queue.length > 1, previousItem);
  offer('nexttrack', live && index < queue.length - 1, nextItem);

  if (!live) return void (session.metadata = null);
  const { artwork, ...words } = nowPlaying(item);
  session.metadata = new MediaMetadata({ ...words, artwork: artwork ? [{ src: artwork }] : [] });
}

/** The browser's media panel and keys. It reads the position and paused state from the element. */
export function followMediaSession(): void {
  usePlayer.subscribe((state, before) => {
    const keys = ['item', 'queue', 'index', 'ending'] as const;
    if (keys.some((key) => state[key] !== before[key])) describe(state);
  });
}
