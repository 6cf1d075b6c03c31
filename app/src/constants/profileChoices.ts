export const GOAL_CHOICES = {
  stress: { label: 'Ease stress', hint: 'Meditation and breathwork', icon: 'leaf-outline' },
  sleep: { label: 'Sleep better', hint: 'Wind-downs and night sounds', icon: 'moon-outline' },
  fitness: { label: 'Build fitness', hint: 'Strength, Pilates and more', icon: 'barbell-outline' },
  nutrition: {
    label: 'Improve nutrition',
    hint: 'Simple, nourishing recipes',
    icon: 'restaurant-outline',
  },
} as const;

export const LENGTH_CHOICES = {
  15: { hint: 'Fits into any day', icon: 'flash-outline' },
  20: { hint: 'A steady middle', icon: 'time-outline' },
  30: { hint: 'Room to go further', icon: 'flame-outline' },
} as const;
