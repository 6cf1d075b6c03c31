export const KINDS = {
  meditate: { label: 'Meditate', icon: 'leaf-outline' },
  move: { label: 'Move', icon: 'barbell-outline' },
  affirmation: { label: 'Affirmation', icon: 'sunny-outline' },
  custom: { label: 'Custom', icon: 'notifications-outline' },
} as const;
