import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const SAMPLES_DIR = fileURLToPath(new URL('.', import.meta.url));
export const READY_MADE_DIR = join(SAMPLES_DIR, 'media');
export const AUDIO_DIR = join(READY_MADE_DIR, 'audio');
export const CLIPS_DIR = join(READY_MADE_DIR, 'clips');
export const COVERS_DIR = join(READY_MADE_DIR, 'covers');
