import { affirmationInputSchema, type AffirmationInput } from '../../editor/inputs';
import { readDate } from '../cells/dates';
import type { SheetFormat } from './format';

export const AFFIRMATION_SHEET: SheetFormat<AffirmationInput> = {
  columns: [
    {
      name: 'date',
      aliases: ['day'],
      path: 'date',
      isKey: true,
      example: '2027-01-31',
      write: ({ date }) => date,
      read: (cell, { dateOrder }) => ({ date: readDate(cell, dateOrder) }),
    },
    {
      name: 'text',
      aliases: ['affirmation', 'affirmation text'],
      path: 'text',
      isNeeded: true,
      example: 'I have time for what matters today.',
      write: ({ text }) => text,
      read: (text) => ({ text }),
    },
  ],
  hasIds: false,
  blank: { date: '', text: '' },
  titleOf: ({ date }) => date,
  check: (draft) => affirmationInputSchema.safeParse(draft),
};
