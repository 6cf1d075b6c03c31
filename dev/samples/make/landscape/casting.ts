import { listOf, type ItemRow } from '../../sheets';
import { pick, randomFor } from '../random';
import * as high from './highlands';
import * as low from './lowlands';
import { PALETTES, PALETTES_BY_TAG, type Palette } from './palettes';
import type { Scene } from './stage';
import * as wet from './waters';

type Cue = [words: RegExp, scene: Scene, palette?: Palette];

/** Scenes kept for the titles that call for them. */
const RESERVED: Cue[] = [
  [/steady rain/, wet.rain, PALETTES.pine],
  [/ocean/, wet.waves, PALETTES.twilight],
  [/stream/, high.waterfall, PALETTES.lagoon],
  [/campfire/, low.campfire, PALETTES.plum],
  [/birdsong/, low.birdsong, PALETTES.peach],
  [/crickets/, low.meadow, PALETTES.pine],
  [/pines/, low.forest, PALETTES.indigo],
  [/bowls/, low.bowl, PALETTES.ember],
  [/northern|counting down/, high.aurora],
  [/night shift/, high.aurora, PALETTES.twilight],
  [/night feed/, high.aurora, PALETTES.plum],
  [/candle|vigil|lights out/, low.candle],
  [/embers|flame/, low.campfire],
  [/weather|tears/, wet.rain],
  [/\btea\b|kettle|windowsill/, low.tea],
  [/your voice|listening|nest\b|far sounds/, low.birdsong],
];

/** Scenes that suit any title, and some titles best. */
const GENERAL: Cue[] = [
  [/mountain|snow|solid|triangle/, high.mountain],
  [/cloud|fog|storm/, high.aboveClouds],
  [/take-off/, high.balloons],
  [/oasis|on empty/, high.dunes],
  [/lion|tall|space/, high.mesas],
  [/refill|thaw/, high.waterfall],
  [/miles|wide|exhale/, high.ridges],
  [/lake|deep water/, wet.lake],
  [/ferry|the bay/, wet.sailing],
  [/count to|box breathing/, wet.stones],
  [/waiting|standing|quiet minute/, wet.marsh],
  [/alone|your own$/, wet.island],
  [/boathouse|threshold|put down/, wet.jetty],
  [/harbour|from home/, wet.coast],
  [/wave|tide|surfing/, wet.waves],
  [/river/, wet.river],
  [/silt|heart$|bath/, wet.lilies],
  [/breaths$/, low.forest],
  [/forest|first light/, low.glade],
  [/one leaf|room to breathe|progress/, low.ferns],
  [/bee$|butterflies|colours/, low.meadow],
  [/roots|leaves/, low.loneTree],
  [/walk|crossroads|street/, low.path],
  [/harvest|plenty|meal/, low.fields],
  [/house|keys|door|lamps|you live/, low.cabin],
  [/strange bed|tucked/, low.camp],
];

interface Casting {
  row: ItemRow;
  scene?: Scene;
  palette?: Palette;
}

/** How many places apart two covers must be before they may look alike. */
const REACH = 6;

/** Of `options`, one that the covers nearest in any of the lists use least. */
function leastAlike<T>(
  options: T[],
  casting: Casting,
  lists: Casting[][],
  used: (other: Casting) => T | undefined,
): T {
  const likeness = (option: T) =>
    lists
      .flatMap((list) => {
        const at = list.indexOf(casting);
        return list.map((other, index) =>
          used(other) === option ? 1 + 4 ** (REACH + 1 - Math.abs(index - at)) : 0,
        );
      })
      .reduce((sum, weight) => sum + Math.floor(weight));
  const least = Math.min(...options.map(likeness));
  return pick(
    randomFor(casting.row.cover),
    options.filter((option) => likeness(option) === least),
  );
}

/** Narrows the options, unless that would leave no choice. */
function preferring<T>(options: T[], isBetter: (option: T) => boolean): T[] {
  const better = options.filter(isBetter);
  return better.length > 1 ? better : options;
}

/** Gives each row a scene and palette unlike its neighbours', in the sheet, by title or in a topic. */
export function castLandscapes(rows: ItemRow[]): Required<Casting>[] {
  const castings = rows.map((row): Casting => {
    const cue = [...RESERVED, ...GENERAL].find(([words]) => words.test(row.title.toLowerCase()));
    return { row, scene: cue?.[1], palette: cue?.[2] };
  });
  const byTitle = castings.toSorted((a, b) => a.row.title.localeCompare(b.row.title, 'en'));
  const scenes = GENERAL.map(([, scene]) => scene);
  const isNew = (scene?: Scene, palette?: Palette) =>
    !castings.some((other) => other.scene === scene && other.palette === palette);

  return castings.map((casting) => {
    const tags = listOf(casting.row.tags);
    const [, palettes = Object.values(PALETTES)] =
      Object.entries(PALETTES_BY_TAG).find(([tag]) => tags.includes(tag)) ?? [];
    const lists = [
      castings,
      byTitle,
      castings.filter(({ row }) => listOf(row.tags)[0] === tags[0]),
    ];
    const newPalettes = preferring(palettes, (palette) => isNew(casting.scene, palette));
    casting.palette ??= leastAlike(newPalettes, casting, lists, ({ palette }) => palette);
    const newScenes = preferring(scenes, (scene) => isNew(scene, casting.palette));
    casting.scene ??= leastAlike(newScenes, casting, lists, ({ scene }) => scene);
    return { row: casting.row, scene: casting.scene, palette: casting.palette };
  });
}
