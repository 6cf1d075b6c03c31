import type { PlayerKind } from '@fernhour/domain';
import { createAudioEngine } from './audio/engine';
import type { Engine, EngineEvents } from './engine';

/** Audio is made within the member's tap, which Safari needs before it allows any sound. */
export async function createEngine(kind: PlayerKind, events: EngineEvents): Promise<Engine> {
  if (kind === 'audio') return createAudioEngine(events);
  throw new Error(`No engine plays ${kind}`);
}
