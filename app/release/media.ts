import { signMedia } from '@api/content';
import type { MediaSource } from '@services/media';

export const media: MediaSource = { sign: signMedia };
