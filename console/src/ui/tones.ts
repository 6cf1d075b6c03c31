export const TONES = {
  neutral: 'bg-raised text-muted',
  success: 'bg-accent-tint text-accent-ink',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
};
export type Tone = keyof typeof TONES;
