import type { PlayerKind } from '@fernhour/domain';
import { createAudioEngine } from './audio/engine';
import { createBreathEngine } from './breath/engine';
import type { Engine, EngineEvents } from './engine';
import { createVideoEngine } from './video/engine';

const MAKERS = { audio: createAudioEngine, video: createVideoEngine, breath: createBreathEngine };

/** Audio is made within the member's tap, which Safari needs before it allows any sound. */
export const createEngine = (kind: PlayerKind, events: EngineEvents): Engine =>
  MAKERS[kind](events);
