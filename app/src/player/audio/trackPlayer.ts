import { SKIP_SEC } from '@fernhour/domain';
import { Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategoryMode,
} from 'react-native-track-player';
import { usePlayer } from '../state';

let ready = false;

/** Done at the first play, since Android refuses it while the app is in the background. */
export async function setUpTrackPlayer(): Promise<void> {
  if (ready) return;
  // As speech, a meditation pauses for a spoken notification instead of going on beneath it.
  await TrackPlayer.setupPlayer({
    androidAudioContentType: AndroidAudioContentType.Speech,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
    // On iOS this would also resume what the member had paused before the call.
    autoHandleInterruptions: Platform.OS === 'android',
  }).catch((error: { code?: string }) => {
    // The native player outlives a reload of the JavaScript.
    if (error.code !== 'player_already_initialized') throw error;
  });
  ready = true;
}

export function offerControls(loop: boolean): Promise<void> {
  const { Play, Pause, SeekTo, JumpBackward, JumpForward, SkipToPrevious, SkipToNext } = Capability;
  const { queue, index } = usePlayer.getState();
  const jumps = loop ? [] : [JumpBackward, JumpForward];
  // Every option is given each time: the native side resets those that are left out.
  return TrackPlayer.updateOptions({
    capabilities: [
      ...[Play, Pause, ...jumps],
      ...(loop ? [] : [SeekTo]),
      ...(queue.length > 1 ? [SkipToPrevious] : []),
      ...(index < queue.length - 1 ? [SkipToNext] : []),
    ],
    compactCapabilities: [Play, Pause, ...jumps],
    forwardJumpInterval: SKIP_SEC,
    backwardJumpInterval: SKIP_SEC,
    progressUpdateEventInterval: 0.5,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback,
      // Time to load the next item: from the background the service could not be promoted again.
      stopForegroundGracePeriod: 60,
    },
  });
}
