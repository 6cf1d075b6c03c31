export const GOALS = ['stress', 'sleep', 'fitness', 'nutrition'] as const;
export type Goal = (typeof GOALS)[number];

export const PREFERRED_MINUTES = [15, 20, 30] as const;
export type PreferredMinutes = (typeof PREFERRED_MINUTES)[number];

/** As a cellular limit, `auto` means no limit. */
export const VIDEO_QUALITIES = ['auto', '480', '720', '1080'] as const;
export type VideoQuality = (typeof VIDEO_QUALITIES)[number];

export const SLEEP_TIMER_MINUTES = [15, 30, 60] as const;
export type SleepTimerMinutes = (typeof SLEEP_TIMER_MINUTES)[number];

export const ROLES = ['member', 'editor'] as const;
export type Role = (typeof ROLES)[number];

export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export const PLANS = ['monthly', 'quarterly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const STORES = ['app_store', 'play_store'] as const;
export type Store = (typeof STORES)[number];

export const CONTENT_TYPES = [
  'meditation',
  'breathwork',
  'mindfulness',
  'sound',
  'sleep_meditation',
  'workout',
  'warmup',
  'cooldown',
] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const CATEGORIES = ['meditate', 'breathe', 'sleep', 'move'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MEDIA_KINDS = ['audio', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** What an uploaded file becomes. A `loop` is audio made to repeat without a seam. */
export const ASSET_KINDS = ['audio', 'loop', 'video', 'cover'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export const ASSET_STATUSES = ['uploading', 'queued', 'processing', 'ready', 'failed'] as const;

export const WORKOUT_STYLES = ['strength', 'pilates', 'booty', 'dumbbell', 'other'] as const;
export type WorkoutStyle = (typeof WORKOUT_STYLES)[number];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const ITEM_KINDS = ['content', 'recipe'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const REMINDER_KINDS = ['meditate', 'move', 'affirmation', 'custom'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const CATEGORY_OF: Record<ContentType, Category> = {
  meditation: 'meditate',
  mindfulness: 'meditate',
  breathwork: 'breathe',
  sleep_meditation: 'sleep',
  sound: 'sleep',
  workout: 'move',
  warmup: 'move',
  cooldown: 'move',
};

export const mediaKindOf = (type: ContentType): MediaKind =>
  CATEGORY_OF[type] === 'move' ? 'video' : 'audio';
