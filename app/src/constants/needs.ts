export const NEED_CHOICES = {
  calm: { label: 'Calm', icon: 'leaf-outline' },
  energy: { label: 'Energy', icon: 'sunny-outline' },
  strength: { label: 'Strength', icon: 'barbell-outline' },
  sleep: { label: 'Sleep', icon: 'moon-outline' },
} as const;
