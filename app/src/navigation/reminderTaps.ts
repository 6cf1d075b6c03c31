import type { ReminderKind } from '@fernhour/domain';
import { openSection } from './navigate';

const SECTIONS = {
  meditate: 'Meditate',
  move: 'Move',
  affirmation: 'Home',
  custom: 'Home',
} as const;

export const openReminder = (kind: ReminderKind): void => openSection(SECTIONS[kind]);
