import { BLANK_ITEM, itemInputSchema, type ItemInput } from '../../editor/inputs';
import { formatClock, STYLE_LABELS, TYPE_LABELS } from '../../labels';
import { CONTENT_TYPES, WORKOUT_STYLES } from '../../vocabulary';
import { assetKindOf, isPlayableAs, mediaMisfit } from '../assets';
import { readLength } from '../cells/amounts';
import { readSegment, writeSegment } from '../cells/lines';
import { isNothing, readChoice, readLines, readList } from '../cells/text';
import { BREATH_COLUMNS } from './breath';
import type { Checked, Column, Links, SheetFormat } from './format';
import { coverColumn, fileNameOf, freeColumn, readFile, titleColumn } from './shared';

export interface SheetItem extends ItemInput {
  /** The asset that members play now. It differs from `mediaId` while a newer one is being made. */
  playingId: string | null;
}

const COLUMNS: Column<SheetItem>[] = [
  titleColumn('Lunchtime Strength', ['item']),
  {
    name: 'type',
    aliases: ['content type', 'kind'],
    path: 'type',
    isKey: true,
    example: 'Workout',
    write: ({ type }) => TYPE_LABELS[type],
    read: (cell) => ({ type: readChoice(cell, CONTENT_TYPES, TYPE_LABELS) }),
  },
  {
    name: 'description',
    path: 'description',
    example: 'Three rounds for legs and back.',
    write: ({ description }) => description,
    read: (description) => ({ description }),
  },
  {
    name: 'duration',
    aliases: ['duration', 'length', '']
      .flatMap((word) =>
        ['min', 'mins', 'minutes', 'sec', 'secs', 'seconds'].map((unit) => word + unit),
      )
      .concat('length'),
    path: 'durationSec',
    example: '20 min',
    write: ({ durationSec }) => (durationSec === null ? '' : formatClock(durationSec)),
    read: (cell, { header }) => ({
      durationSec: isNothing(cell) ? null : readLength(cell, header),
    }),
  },
  {
    name: 'trainer',
    aliases: ['trainer name', 'teacher', 'instructor'],
    path: 'trainerId',
    example: 'Alex Rivera',
    write: ({ trainerId }, { trainers }) => trainers.nameOf(trainerId),
    read: (cell, { trainers }) => ({ trainerId: isNothing(cell) ? null : trainers.idOf(cell) }),
  },
  {
    name: 'style',
    path: 'style',
    example: 'Strength',
    write: ({ style }) => (style ? STYLE_LABELS[style] : ''),
    read: (cell) => ({
      style: isNothing(cell) ? null : readChoice(cell, WORKOUT_STYLES, STYLE_LABELS),
    }),
  },
  {
    name: 'equipment',
    aliases: ['equipment needed'],
    path: 'equipment',
    example: 'Dumbbells, Mat',
    write: ({ equipment }) => equipment.join(', '),
    read: (cell) => ({ equipment: readList(cell) }),
  },
  {
    name: 'tags',
    aliases: ['tag', 'topics'],
    path: 'tags',
    example: 'fitness, legs',
    write: ({ tags }) => tags.join(', '),
    read: (cell) => ({ tags: readList(cell) }),
  },
  freeColumn,
  {
    name: 'media',
    aliases: [
      'media url',
      'media file',
      'file',
      'file name',
      'recording',
      'audio',
      'audio file',
      'video',
      'video file',
    ],
    path: 'mediaId',
    assetOf: ({ mediaId }) => mediaId,
    example: 'lunchtime-strength.mp4',
    write: ({ mediaId }, links) => fileNameOf(mediaId, links),
    read(cell, reading) {
      const { draft, files, warn } = reading;
      const mediaId = readFile(cell, assetKindOf(draft.type), draft.mediaId, reading);
      const asset = files.asset(mediaId);
      const misfit = asset && mediaMisfit(draft.type, asset);
      if (misfit) warn(`${asset.fileName}: ${misfit}`);
      return { mediaId };
    },
  },
  coverColumn('lunchtime-strength.jpg'),
  {
    name: 'segments',
    aliases: ['markers', 'exercises'],
    path: 'segments',
    example: '0:00 Squats\n6:30 Rows\n13:00 Lunges',
    write: ({ segments }) => segments.map(writeSegment).join('\n'),
    read: (cell) => ({ segments: readLines(cell).map(readSegment) }),
  },
  ...BREATH_COLUMNS,
];

/** The length of the file that will play overrules the sheet's, and the type must suit that file. */
function checkItem(draft: SheetItem, { files }: Links): Checked<SheetItem> {
  const newest = files.asset(draft.mediaId);
  const playing =
    newest && isPlayableAs(draft.type, newest) ? newest : files.asset(draft.playingId);
  const typeFits = playing
    ? isPlayableAs(draft.type, playing)
    : !draft.published || draft.type === 'breathwork';
  if (!typeFits) {
    const message = 'This type needs other media. Change it in the item’s form';
    return { error: { issues: [{ path: ['type'], message }] } };
  }
  const { data, error } = itemInputSchema.safeParse({
    ...draft,
    durationSec: playing?.durationSec ?? draft.durationSec,
  });
  return { data: data && { ...data, playingId: playing?.id ?? null }, error };
}

export const ITEM_SHEET: SheetFormat<SheetItem> = {
  columns: COLUMNS,
  hasIds: true,
  blank: { ...BLANK_ITEM, playingId: null },
  titleOf: ({ title }) => title,
  check: checkItem,
};
