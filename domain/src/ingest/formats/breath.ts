import type { BreathPattern } from '../../schemas/catalogue';
import { readCount } from '../cells/amounts';
import { isNothing } from '../cells/text';
import type { Column } from './format';

const NO_PATTERN: BreathPattern = {
  inhaleSec: 0,
  hold1Sec: 0,
  exhaleSec: 0,
  hold2Sec: 0,
  cycles: 0,
};

const UNITS = /(seconds?|secs?|s|cycles?|rounds?)$/i;

const breathColumn = (
  name: string,
  key: keyof BreathPattern,
): Column<{ breathPattern: BreathPattern | null }> => ({
  name,
  aliases: [key],
  path: `breathPattern.${key}`,
  example: '',
  write: ({ breathPattern }) => String(breathPattern?.[key] ?? ''),
  read(cell, { draft }) {
    const count = isNothing(cell) ? 0 : readCount(cell, UNITS);
    const pattern = { ...(draft.breathPattern ?? NO_PATTERN), [key]: count };
    return { breathPattern: Object.values(pattern).some(Boolean) ? pattern : null };
  },
});

export const BREATH_COLUMNS = [
  breathColumn('inhale', 'inhaleSec'),
  breathColumn('hold1', 'hold1Sec'),
  breathColumn('exhale', 'exhaleSec'),
  breathColumn('hold2', 'hold2Sec'),
  breathColumn('cycles', 'cycles'),
];
