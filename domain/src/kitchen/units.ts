import { unitsOfMeasure, type UnitType } from 'parse-ingredient';

interface Unit {
  id: string;
  plural: string;
  type?: UnitType;
  metric: boolean;
}

const MORE_COUNTS = {
  tin: 'tins',
  jar: 'jars',
  packet: 'packets',
  bottle: 'bottles',
  slice: 'slices',
  handful: 'handfuls',
  stalk: 'stalks',
  sheet: 'sheets',
  leaf: 'leaves',
};

const BY_SPELLING = new Map<string, Unit>();
for (const [id, { short, plural, alternates = [], type }] of Object.entries(unitsOfMeasure)) {
  const unit = { id, plural, type, metric: /gram|liter|meter/.test(id) };
  for (const spelling of [id, short, plural, ...alternates]) BY_SPELLING.set(spelling, unit);
}
for (const [id, plural] of Object.entries(MORE_COUNTS)) {
  const unit = { id, plural, metric: false };
  BY_SPELLING.set(id, unit).set(plural, unit);
}

const americanise = (word: string) => word.replace(/tre(s?)$/, 'ter$1');

/** Case counts only where it tells units apart, as in T and t. */
export const unitNamed = (word: string): Unit | undefined =>
  BY_SPELLING.get(word) ?? BY_SPELLING.get(americanise(word.toLowerCase()));

const FIRST_WORD = /^(\s*)(fl oz|\p{L}+)/u;

export const unitAtStartOf = (text: string): Unit | undefined =>
  unitNamed(FIRST_WORD.exec(text)?.[2] ?? '');

/** The first word, looking past a size such as "(400 g)" or "x 400 g". */
const COUNTED_WORD = /^(\s*(?:\([^)]*\)\s*|[x×]\s*[\d.,]+\s*\p{L}+\s+)?)(\p{L}+)/u;

/** Makes the unit that follows an amount agree with it, if it is spelt out: 1 cup, 2 cups. */
export const agreeUnit = (text: string, amount: number): string =>
  text.replace(COUNTED_WORD, (unchanged, lead: string, word: string) => {
    const unit = unitNamed(word);
    if (!unit || ![unit.id, unit.plural].includes(americanise(word))) return unchanged;
    const agreed = amount > 1 ? unit.plural : unit.id;
    return lead + (word === americanise(word) ? agreed : agreed.replace('ter', 'tre'));
  });
