import type { Category, ContentType, MealType, VideoQuality, WorkoutStyle } from './vocabulary';

export const TYPE_LABELS: Record<ContentType, string> = {
  meditation: 'Meditation',
  breathwork: 'Breathwork',
  mindfulness: 'Mindfulness',
  sound: 'Sound',
  sleep_meditation: 'Sleep meditation',
  workout: 'Workout',
  warmup: 'Warm-up',
  cooldown: 'Cool-down',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  meditate: 'Meditate',
  breathe: 'Breathe',
  sleep: 'Sleep',
  move: 'Move',
};

export const STYLE_LABELS: Record<WorkoutStyle, string> = {
  strength: 'Strength',
  pilates: 'Pilates',
  booty: 'Booty',
  dumbbell: 'Dumbbell',
  other: 'Other',
};

export const MEAL_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const QUALITY_LABELS: Record<VideoQuality, string> = {
  auto: 'Auto',
  480: '480p',
  720: '720p',
  1080: '1080p',
};

export const QUALITY_HINTS: Record<VideoQuality, string> = {
  auto: 'Follows your connection',
  480: 'Uses the least data',
  720: 'Sharp on a phone',
  1080: 'Best on a large screen',
};

/** "7:05", or "1:07:05" from an hour up. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const pad = (part: number) => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

/** An item's length for a card: "45 sec", "12 min", "1 h 5 min". */
export function formatLength(seconds: number): string {
  if (seconds < 60) return `${Math.floor(seconds)} sec`;
  const minutes = Math.round(seconds / 60);
  if (minutes <= 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

export const countOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

export const capitalise = (text: string): string =>
  text.replace(/^./u, (first) => first.toUpperCase());
