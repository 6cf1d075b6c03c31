import { Platform } from 'react-native';
import TrackPlayer, { Event, RepeatMode, State } from 'react-native-track-player';
import { takeTurns } from '@helper/turns';
import type { Engine, EngineEvents } from '../engine';
import { nowPlaying } from './nowPlaying';
import { PhoneLoop } from './phoneLoop';
import { offerControls, setUpTrackPlayer } from './trackPlayer';

/** iOS tells of an interruption and of the pause that it causes in either order. */
const SAME_MOMENT_MS = 1000;
/** On iOS a repeating track pauses for an instant at every turn. */
const TURN_MS = 300;

/** One native player serves every engine, so their commands must not interleave. */
const inTurn = takeTurns();
let newest: Engine | null = null;

export function createAudioEngine(events: EngineEvents): Engine {
  let loads = 0;
  /** Events carry no track, so those that come before our load has landed are someone else's. */
  let loaded = false;
  let playing = false;
  let volume = 1;
  let loop: PhoneLoop | null = null;
  let pausedBySystemAt = 0;
  let interrupted = false;
  let unsurePause: ReturnType<typeof setTimeout> | undefined;

  const command = (step: () => Promise<unknown>) =>
    void inTurn(async () => {
      if (newest === engine) await step();
    }).catch(events.failed);

  function setPlaying(wanted: boolean) {
    playing = wanted;
    interrupted &&= !wanted;
    loop?.setPlaying(wanted);
  }

  function order(wanted: boolean) {
    interrupted = false;
    setPlaying(wanted);
    command(() => TrackPlayer.setPlayWhenReady(playing));
  }

  function applyVolume() {
    loop?.setVolume(volume);
    command(() => TrackPlayer.setVolume(loop?.soundsElsewhere ? 0 : volume));
  }

  /** Asked in turn, since an event may only be the echo of an order that a later one undid. */
  const checkPlaying = () =>
    command(async () => {
      const before = playing;
      const actual = await TrackPlayer.getPlayWhenReady();
      if (actual === playing || playing !== before) return;
      if (!actual) pausedBySystemAt = Date.now();
      setPlaying(actual);
      events.playing(actual);
    });

  const subscriptions = [
    TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
      if (!loaded) return;
      if (state === State.Error) events.failed();
      else if (state === State.Ended) events.ended();
      else if (state === State.Buffering) events.waiting(true);
      else if (state === State.Ready || state === State.Playing) events.waiting(false);
    }),
    TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => {
      if (!loaded) return;
      loop?.reach(position);
      events.position(position);
    }),
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
      clearTimeout(unsurePause);
      if (playWhenReady === playing) return;
      if (loop && Platform.OS === 'ios') unsurePause = setTimeout(checkPlaying, TURN_MS);
      else checkPlaying();
    }),
    // Only iOS sends this. Android's player waits out an interruption by itself.
    TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
      if (paused) {
        interrupted = !permanent && (playing || Date.now() - pausedBySystemAt < SAME_MOMENT_MS);
      } else if (interrupted) {
        order(true);
        events.playing(true);
      }
    }),
  ];

  const engine: Engine = {
    load(source) {
      const load = ++loads;
      const track = {
        url: source.url,
        duration: source.item.durationSec,
        ...nowPlaying(source.item),
      };
      loaded = false;
      loop?.release();
      loop = source.loop ? new PhoneLoop(track, command, applyVolume) : null;
      command(async () => {
        await setUpTrackPlayer();
        await offerControls(source.loop);
        // ExoPlayer loses its place in the queue if a track is replaced while it repeats.
        await TrackPlayer.setRepeatMode(RepeatMode.Off);
        await TrackPlayer.load(track);
        loaded = load === loads;
        if (source.positionSec > 0) await TrackPlayer.seekTo(source.positionSec);
        await TrackPlayer.removeUpcomingTracks();
        if (source.loop) await TrackPlayer.setRepeatMode(RepeatMode.Track);
      });
      order(source.playing);
    },
    play: () => order(true),
    pause: () => order(false),
    seek: (seconds) => command(() => TrackPlayer.seekTo(seconds)),
    setVolume(level) {
      volume = level;
      applyVolume();
    },
    renew: (url) => loop?.renew(url),
    release() {
      for (const subscription of subscriptions) subscription.remove();
      clearTimeout(unsurePause);
      loop?.release();
      if (newest === engine) newest = null;
      // A reset gives up iOS's audio session, which a locked phone would not hand back for the next
      // item. Either call fails only if the player was never set up, and so is silent already.
      inTurn(() => (newest ? TrackPlayer.pause() : TrackPlayer.reset())).catch(() => undefined);
    },
  };
  newest = engine;
  return engine;
}
