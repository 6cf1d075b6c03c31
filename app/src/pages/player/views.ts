import type { ContentSummary, PlayerKind } from '@fernhour/domain';
import type { ComponentType } from 'react';
import { AudioView } from './AudioView';

export const VIEWS: Record<PlayerKind, ComponentType<{ item: ContentSummary }>> = {
  audio: AudioView,
  video: AudioView,
  breath: AudioView,
};
