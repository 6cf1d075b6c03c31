// Draws the icon, splash, favicon and logo files: npx tsx dev/brand/makeIcons.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { FIXED_COLORS } from '../../app/src/constants/tokens';
import { LOGO } from '../../app/src/helper/fern';

const { accent, onAccent, onNight } = FIXED_COLORS;
const app = join(import.meta.dirname, '../../app');

const ground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${onAccent}"/>`;
const mark = (fill: string, scale = 1) =>
  `<path transform="translate(50 50) scale(${scale}) translate(-50 -50) ${LOGO.transform}" fill="${fill}" d="${LOGO.d}"/>`;
const svg = (body: string, size = 100) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${body}</svg>\n`;

const pictures = {
  'icon.png': svg(ground(0) + mark(accent), 1024),
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-icon.png': svg(mark(accent, 0.66), 1024),
  'notification-icon.png': svg(mark(onNight, 1.25), 96),
  'favicon.png': svg(ground(24) + mark(accent, 1.15), 96),
};

writeFileSync(join(app, 'public/logo.svg'), svg(ground(28) + mark(accent)));
for (const [name, picture] of Object.entries(pictures)) {
  void sharp(Buffer.from(picture)).toFile(join(app, 'assets', name));
}
