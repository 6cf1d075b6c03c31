/** The one source of colour. theme.plugin.mts turns it into classes for the app and the console. */

/** The same in both themes. `night` surfaces are the players, the minimised bar and pictures. */
export const FIXED_COLORS = {
  accent: '#49C5B6',
  onAccent: '#12312C',
  night: '#1C1C1E',
  onNight: '#FFFFFF',
  onNightMuted: '#D3D5DA',
  black: '#000000',
  meditate: '#49C5B6',
  breathe: '#409CFF',
  sleep: '#A78BFA',
  move: '#FB558B',
  flame: '#FF9500',
} as const;

const light = {
  page: '#F4F4F7',
  card: '#FFFFFF',
  raised: '#EAEAEF',
  border: '#E0E0E6',
  outline: '#8A8B90',
  ink: '#262729',
  muted: '#626367',
  accentInk: '#126E63',
  accentTint: '#DFF3F1',
  warning: '#B93000',
  warningTint: '#FFEFD9',
  danger: '#C80014',
  dangerTint: '#FFE7E5',
};

const dark: typeof light = {
  page: '#242529',
  card: '#2E3037',
  raised: '#363840',
  border: '#3F4149',
  outline: '#83858C',
  ink: '#FAFAFA',
  muted: '#B0B1B7',
  accentInk: '#5AD0C2',
  accentTint: '#2A4243',
  warning: '#FFB340',
  warningTint: '#463823',
  danger: '#FF8078',
  dangerTint: '#482C2D',
};

export const THEME_COLORS = { light, dark };
export type Scheme = keyof typeof THEME_COLORS;

export const PALETTES = {
  light: { ...FIXED_COLORS, ...light },
  dark: { ...FIXED_COLORS, ...dark },
};
export type ColorName = keyof typeof PALETTES.light;

/** The hero landscape in its three lights. Sky runs top to horizon, ridges far to near. */
export const SCENE_COLORS = {
  golden: {
    sky: ['#262A5C', '#8A4C7A', '#FFB985'],
    orb: '#FFE9BF',
    ridges: ['#B9738A', '#7D5582', '#463E6B', '#25294B'],
    fern: '#12162E',
  },
  day: {
    sky: ['#0F4C63', '#217A86', '#CDEBD8'],
    orb: '#FFFBE3',
    ridges: ['#8CC7BF', '#55A39D', '#2C7873', '#185450'],
    fern: '#0B302D',
  },
  night: {
    sky: ['#080F26', '#152A52', '#2F6079'],
    orb: '#EEF3FF',
    ridges: ['#2A5170', '#1D3C5A', '#132A44', '#0B1B30'],
    fern: '#050D1A',
  },
} as const;
