import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface Tones {
  play(tone: number): Promise<void>;
  release(): void;
}

/** Loads the tones ahead, so that each sounds on its beat. The member's own music plays on. */
export function loadTones(tones: number[]): Tones {
  // Giving up the session after a tone would silence whatever the queue plays next.
  const options = { keepAudioSessionActive: true };
  const players = new Map(tones.map((tone) => [tone, createAudioPlayer(tone, options)]));
  return {
    async play(tone) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      await players.get(tone)?.seekTo(0);
      players.get(tone)?.play();
    },
    release() {
      for (const player of players.values()) player.release();
      players.clear();
    },
  };
}
