import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import TrackPlayer, { Event, RepeatMode, type Track } from 'react-native-track-player';
import { newId } from '@helper/ids';

/** A longer sound turns so seldom that it is left to stream. */
const LONGEST_COPY_SEC = 3600;
/** The share of the first turn after which a sound is being listened to, not just tried. */
const COPY_AFTER = 0.25;

const copies = () => new Directory(Paths.cache, 'loop');

function deleteCopies(): void {
  const folder = copies();
  if (folder.exists) folder.delete();
}

/**
 * Keeps a sound going all night. It moves from the stream to a temporary copy, which the players
 * would otherwise download again at every turn. On iOS, where track-player repeats with a gap,
 * expo-audio then plays the copy, and track-player runs on muted for the lock screen and the clock.
 */
export class PhoneLoop {
  soundsElsewhere = false;
  private copy: 'none' | 'coming' | 'failed' | 'made' = 'none';
  private gapless: AudioPlayer | null = null;
  private playing = false;
  private volume = 1;
  private positionSec = 0;
  private released = false;

  private readonly turned = TrackPlayer.addEventListener(
    Event.PlaybackActiveTrackChanged,
    ({ index = 0, track }) => {
      if (index === 0 || track?.url !== this.track.url) return;
      this.command(() => TrackPlayer.setRepeatMode(RepeatMode.Track));
    },
  );

  constructor(
    private track: Track & { duration: number },
    private readonly command: (step: () => Promise<unknown>) => void,
    private readonly onSoundsElsewhere: () => void,
  ) {}

  reach(positionSec: number): void {
    this.positionSec = positionSec;
    const { duration } = this.track;
    if (this.copy !== 'none' || duration > LONGEST_COPY_SEC) return;
    if (positionSec < duration * COPY_AFTER) return;
    this.copy = 'coming';
    // The stream plays on, and the next address brings another try.
    this.moveToCopy().catch(() => (this.copy = 'failed'));
  }

  renew(url: string): void {
    if (this.copy === 'made') return;
    if (this.copy === 'failed') this.copy = 'none';
    this.playNext(url);
  }

  setPlaying(playing: boolean): void {
    this.playing = playing;
    if (playing) this.gapless?.play();
    else this.gapless?.pause();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    if (this.gapless) this.gapless.volume = volume;
  }

  release(): void {
    this.released = true;
    this.turned.remove();
    this.gapless?.pause();
    this.gapless?.release();
    this.gapless = null;
    deleteCopies();
  }

  /** The queue changes source at the end of a turn, where ExoPlayer leaves no gap. */
  private playNext(url: string): void {
    const track = (this.track = { ...this.track, url });
    this.command(async () => {
      await TrackPlayer.removeUpcomingTracks();
      await TrackPlayer.add(track);
      await TrackPlayer.setRepeatMode(RepeatMode.Off);
    });
  }

  private async moveToCopy(): Promise<void> {
    const folder = copies();
    folder.create({ idempotent: true });
    const { uri } = await File.downloadFileAsync(
      this.track.url,
      new File(folder, `${newId()}.m4a`),
    );
    if (this.released) return;
    this.copy = 'made';
    this.playNext(uri);
    if (Platform.OS === 'ios') await this.playGapless(uri);
  }

  private async playGapless(uri: string): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    if (this.released) return;
    const player = (this.gapless = createAudioPlayer(uri, { keepAudioSessionActive: true }));
    const started = player.addListener('playbackStatusUpdate', ({ playing }) => {
      if (!playing) return;
      started.remove();
      this.soundsElsewhere = true;
      this.onSoundsElsewhere();
    });
    player.loop = true;
    player.volume = this.volume;
    await player.seekTo(this.positionSec);
    this.setPlaying(this.playing);
  }
}
