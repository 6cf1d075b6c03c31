import type { ContentSummary, PlayerKind } from '@fernhour/domain';
import type { ComponentType } from 'react';
import { lazyScreen } from '@navigation/lazyScreen';
import { AudioView } from './AudioView';

export const VIEWS: Record<PlayerKind, ComponentType<{ item: ContentSummary }>> = {
  audio: AudioView,
  video: lazyScreen(() => import('./video/WorkoutView')),
  breath: lazyScreen(() => import('./breath/BreathView')),
};
