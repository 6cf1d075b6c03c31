import { MIDDLE, wash } from '../covers/canvas';
import { frond } from '../landscape/plants';
import { times } from '../random';
import {
  circle,
  darker,
  ellipse,
  glow,
  lighter,
  line,
  mix,
  place,
  shape,
  toward,
  type Art,
} from '../svg';
import type { Look } from './looks';

type Sitter = Omit<Look, 'leggings'> & { ground: string; beard?: boolean };

/** In the order of trainers.csv. */
export const SITTERS: Sitter[] = [
  { skin: '#f0c3a0', hair: '#b9b4b4', hairstyle: 'bob', top: '#2f7f78', ground: '#f3cdb4' },
  { skin: '#b9794f', hair: '#1d1820', hairstyle: 'ponytail', top: '#e5a23a', ground: '#a9cfd6' },
  { skin: '#eec39c', hair: '#241a1e', hairstyle: 'bob', top: '#c9566b', ground: '#c9dfbd' },
  { skin: '#8d5a3b', hair: '#241a1e', hairstyle: 'bun', top: '#3b3f86', ground: '#cdbde6' },
  {
    skin: '#f3cfb8',
    hair: '#9c5a2e',
    hairstyle: 'crop',
    top: '#31557f',
    ground: '#b5dcd2',
    beard: true,
  },
  {
    skin: '#6b432e',
    hair: '#1d1820',
    hairstyle: 'crop',
    top: '#1f8c80',
    ground: '#f5d48a',
    beard: true,
  },
  { skin: '#d9a074', hair: '#4a2c20', hairstyle: 'bun', top: '#5f8f62', ground: '#f5c3c0' },
  { skin: '#7d4d33', hair: '#241a1e', hairstyle: 'curls', top: '#ee6a4d', ground: '#b4d0ec' },
];

const mirrored = (art: Art): Art => [art, place([0, 0], art, [-1, 1])];

const PARTED = 'M-50,0C-64,-84 64,-84 50,0Q42,-32 8,-46Q-34,-34 -50,0Z';
const SHORT = 'M-49,-4C-62,-88 62,-88 49,-4Q44,-22 38,-38Q0,-48 -38,-38Q-44,-22 -49,-4Z';

const HAIR: Record<Look['hairstyle'], { behind: (fill: string) => Art; hairline: string }> = {
  bun: { behind: (fill) => circle([0, -72], 23, fill), hairline: PARTED },
  crop: { behind: () => '', hairline: SHORT },
  bob: {
    behind: (fill) => shape('M-58,58C-86,-108 86,-108 58,58Q0,72 -58,58Z', fill),
    hairline: PARTED,
  },
  ponytail: {
    behind: (fill) => shape('M-62,110C-84,-126 84,-126 62,110Z', fill),
    hairline: PARTED,
  },
  curls: {
    behind: (fill) =>
      times(13, (index) => circle(toward([0, -14], 140 + index * 21.6, 54), 25, fill)),
    hairline: SHORT,
  },
};

const features = ({ skin, hair }: Sitter): Art => [
  mirrored([
    glow([28, 20], [18, 14], '#e8604f', 0.4),
    shape('M11,-1Q20,-10 30,-1Q20,4 11,-1Z', '#fffaf3'),
    circle([20, -2.4], 4, '#2c1c18'),
    line('M10.5,-1Q20,-10.5 30.5,-1.5', '#2c1c18', 1.8),
    line('M11,-15Q21,-20 32,-14', darker(hair, 0.25), 3),
  ]),
  [-18.6, 21.4].map((x) => circle([x, -3.6], 1.1, '#ffffff')),
  line('M-7,18Q0,24 7,18', darker(skin, 0.28), 2),
  shape('M-18,31Q0,30 18,31Q12,46 0,46T-18,31Z', mix(skin, '#a82f3c', 0.55)),
  shape('M-14,33H14Q9,39.5 0,39.5T-14,33Z', '#fffaf3'),
];

export function portrait(sitter: Sitter): Art {
  const { skin, hair, hairstyle, top, ground, beard } = sitter;
  const bust = [
    HAIR[hairstyle].behind(darker(hair, 0.12)),
    shape('M-108,150C-104,92 -66,88 -26,76H26C66,88 104,92 108,150Z', top),
    shape('M-19,40V66Q-20,76 -31,78C-22,112 22,112 31,78Q20,76 19,66V40Z', darker(skin, 0.1)),
    line('M-32,79C-22,112 22,112 32,79', darker(top, 0.2), 4),
    mirrored([
      ellipse([48, 6], 7, 11, darker(skin, 0.06)),
      beard ? '' : circle([50, 20], 3.6, '#f2c45a'),
    ]),
    shape('M-47,-10C-47,-72 47,-72 47,-10C47,36 26,62 0,62S-47,36 -47,-10Z', skin),
    beard ? shape('M-47,2C-48,88 48,88 47,2Q40,30 22,27Q0,20 -22,27Q-40,30 -47,2Z', hair) : '',
    features(sitter),
    shape(HAIR[hairstyle].hairline, hair),
  ];
  return [
    wash(ground),
    circle([MIDDLE, 480], 410, lighter(ground, 0.4)),
    place([MIDDLE, 980], mirrored(frond([440, 0], 640, -86, 24, darker(ground, 0.14), 12))),
    place([MIDDLE, 450], bust, 3.8),
  ];
}
