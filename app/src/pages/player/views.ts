import type { ContentSummary, PlayerKind } from '@fernhour/domain';
import type { ComponentType } from 'react';
import { motion } from '@navigation/chunks';
import { lazyScreen } from '@navigation/lazyScreen';
import { AudioView } from './AudioView';
import { WorkoutView } from './video/WorkoutView';

export const VIEWS: Record<PlayerKind, ComponentType<{ item: ContentSummary }>> = {
  audio: AudioView,
  video: WorkoutView,
  breath: lazyScreen(motion, (code) => code.BreathView),
};
