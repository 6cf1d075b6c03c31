import plugin from 'tailwindcss/plugin';
import { FIXED_COLORS, THEME_COLORS } from './src/constants/tokens';

type Colors = Record<string, string>;

const rename = (colors: Colors, entry: (name: string, value: string) => [string, string]) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, value]) =>
      entry(name.replace(/[A-Z]/g, '-$&').toLowerCase(), value),
    ),
  );

const variables = (colors: Colors) => rename(colors, (name, value) => [`--${name}`, value]);

const light = variables(THEME_COLORS.light);
const dark = variables(THEME_COLORS.dark);

export default plugin(
  ({ addBase }) => {
    addBase({ ':root': light, '@media (prefers-color-scheme: dark)': { ':root': dark } });
    // A browser's own scheme cannot be set, so the website's Appearance setting uses these.
    addBase({ 'html[data-scheme="light"]': light, 'html[data-scheme="dark"]': dark });
  },
  {
    theme: {
      extend: {
        colors: {
          ...rename(FIXED_COLORS, (name, value) => [name, value]),
          ...rename(THEME_COLORS.light, (name) => [name, `var(--${name})`]),
          // react-native-css compiles pure black with an opacity to "#NaNNaNNaN".
          black: '#010101',
        },
      },
    },
  },
);
