export interface Palette {
  sky: [zenith: string, middle: string, horizon: string];
  land: [far: string, middle: string, near: string];
  /** The sun or moon, and whatever it catches. */
  light: string;
  night: boolean;
}

const day = (sky: Palette['sky'], land: Palette['land']): Palette => ({
  sky,
  land,
  light: '#fff6dc',
  night: false,
});
const night = (sky: Palette['sky'], land: Palette['land']): Palette => ({
  sky,
  land,
  light: '#f6f0d8',
  night: true,
});

const lagoon = day(['#4fa9b8', '#a5dcd3', '#fdf0cf'], ['#8fcbc4', '#2f8f8f', '#0c3b47']);
const fern = day(['#8cc7b5', '#d3e8c2', '#fcf4c9'], ['#a9cfa5', '#47946e', '#103d36']);
const peach = day(['#7fa9d1', '#f5c3b4', '#ffe6bd'], ['#dba9b0', '#7d7aa8', '#27305a']);
const gold = day(['#ef9f62', '#fbc97f', '#ffefbe'], ['#f0b274', '#c4683f', '#4d2430']);
const heather = day(['#7975c0', '#c9aad9', '#fde0d4'], ['#bba2d3', '#6f5ba6', '#27204f']);
const alpine = day(['#3f86cc', '#93c8ec', '#eef6ee'], ['#9cc0df', '#3f7aa8', '#112f4f']);
const ember = day(['#52407f', '#dd6f78', '#ffc98a'], ['#d07b83', '#7a3f6d', '#251838']);
const rose = day(['#df8497', '#f8b8ac', '#ffe9cf'], ['#eba6a0', '#ad587a', '#43214a']);
const mist = day(['#7f9db5', '#bfd0d6', '#f7ebdc'], ['#aebfc8', '#5f8294', '#1f3846']);
const harvest = day(['#62b0c4', '#cfe3c8', '#ffe9a8'], ['#d9cc86', '#8a9c4b', '#274a35']);
const coral = day(['#2f8c9e', '#f0bfa0', '#ffd9a0'], ['#d9a08f', '#3f7f88', '#12343f']);
const indigo = night(['#0d1440', '#27377d', '#6f7fc0'], ['#5261a5', '#27326f', '#0a0f2e']);
const plum = night(['#1b1242', '#54337f', '#d0809a'], ['#87589a', '#41296d', '#130c2d']);
const pine = night(['#06202f', '#12505f', '#5fa79c'], ['#3f8585', '#174d59', '#051a24']);
const twilight = night(['#10264f', '#3a5f96', '#eab694'], ['#6f7ba5', '#2d4472', '#0c1833']);

export const PALETTES = {
  lagoon,
  fern,
  peach,
  gold,
  heather,
  alpine,
  ember,
  rose,
  mist,
  harvest,
  coral,
  indigo,
  plum,
  pine,
  twilight,
};

/** The first of these tags that an item has gives its choice of palettes. */
export const PALETTES_BY_TAG: Record<string, Palette[]> = {
  sleep: [indigo, plum, pine, twilight],
  evening: [ember, twilight, plum, pine],
  morning: [peach, gold, coral, harvest],
  anxiety: [heather, lagoon, mist, peach, fern],
  focus: [alpine, coral, lagoon, heather],
  work: [coral, alpine, harvest, heather],
  relationships: [rose, peach, ember, lagoon],
  'self-care': [rose, fern, heather, coral],
  confidence: [gold, ember, alpine, coral],
  gratitude: [harvest, gold, rose, fern],
  grief: [mist, heather, twilight, peach],
  change: [coral, gold, heather, harvest],
  parenting: [peach, harvest, lagoon, rose],
  health: [fern, lagoon, harvest, coral],
  stress: [lagoon, fern, peach, alpine, coral],
  energy: [gold, coral, rose],
  calm: [lagoon, heather, fern],
};
