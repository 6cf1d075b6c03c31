import { Asset } from 'expo-asset';
import type { Tones } from './tones';

/** Web Audio, because Safari would want a tap for each audio element. */
export function loadTones(tones: number[]): Tones {
  const context = new AudioContext();
  const decode = async (tone: number) =>
    context.decodeAudioData(await (await fetch(Asset.fromModule(tone).uri)).arrayBuffer());
  const buffers = new Map(tones.map((tone) => [tone, decode(tone).catch(() => null)]));
  const unlock = () => void context.resume();
  addEventListener('click', unlock, true);
  return {
    async play(tone) {
      const buffer = await buffers.get(tone);
      // A suspended context would save its tones up and sound them all at once.
      if (context.state !== 'running') return;
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    },
    release() {
      removeEventListener('click', unlock, true);
      void context.close();
    },
  };
}
