import { PALETTES, SCENE_COLORS } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_ON = {
  page: ['ink', 'muted', 'accentInk', 'warning', 'danger'],
  card: ['ink', 'muted', 'accentInk', 'warning', 'danger'],
  raised: ['ink', 'muted', 'accentInk'],
  accentTint: ['ink', 'muted', 'accentInk'],
  warningTint: ['ink', 'warning'],
  dangerTint: ['ink', 'danger'],
  accent: ['onAccent'],
  night: ['onNight', 'onNightMuted', 'accent'],
};

test.each(Object.entries(PALETTES))(
  '%s text keeps a contrast of 4.5 on its grounds',
  (_scheme, colors) => {
    const faint = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
      inks
        .filter((ink) => contrast(colors[ink], colors[ground]) < 4.5)
        .map((ink) => `${ink} on ${ground}`),
    );
    expect(faint).toEqual([]);
  },
);

test.each(Object.entries(SCENE_COLORS))('white text reads on the %s sky', (_light, { sky }) => {
  expect(contrast(PALETTES.light.onNight, sky[1])).toBeGreaterThanOrEqual(4.5);
});
