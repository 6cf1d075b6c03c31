import {
  CATEGORY_OF,
  formatClock,
  STYLE_LABELS,
  TYPE_LABELS,
  type Category,
} from '@fernhour/domain';
import type { FileState, ItemRow } from '@fernhour/domain/editor';
import { useMemo } from 'react';
import { ListPage } from '../lists/ListPage';
import { SHARED_FILTERS, UPDATED_COLUMN, type ListLayout } from '../lists/view';
import { useTrainerOptions } from '../trainers/useTrainerOptions';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { optionsOf, type Option } from '../ui/Select';

const ICONS: Record<Category, IconName> = {
  meditate: 'leaf',
  breathe: 'pulse',
  sleep: 'moon',
  move: 'barbell',
};

const MEDIA_LABELS: Record<FileState['state'], string> = {
  ready: 'Ready to play',
  working: 'Being prepared',
  failed: 'Recording failed',
  none: 'No recording',
};
const MEDIA_TONES = { working: 'neutral', failed: 'danger', none: 'warning' } as const;

const mediaOf = (item: ItemRow) => (item.type === 'breathwork' ? 'ready' : item.media.state);

function badgeOf(item: ItemRow) {
  const state = mediaOf(item);
  return state !== 'ready' && <Badge tone={MEDIA_TONES[state]}>{MEDIA_LABELS[state]}</Badge>;
}

function layoutFor(trainers: Option<string>[]): ListLayout<ItemRow> {
  const names = new Map(trainers.map(({ value, label }) => [value, label]));
  const trainerOf = (item: ItemRow) => names.get(item.trainerId ?? '') ?? null;
  return {
    badgeOf,
    iconOf: (item) => ICONS[CATEGORY_OF[item.type]],
    summaryOf: ({ type, style }) => TYPE_LABELS[type] + (style ? ` · ${STYLE_LABELS[style]}` : ''),
    keywordsOf: (item) => [trainerOf(item) ?? '', ...item.tags, ...item.equipment],
    filters: [
      {
        key: 'type',
        label: 'Type',
        anyLabel: 'Any type',
        options: optionsOf(TYPE_LABELS),
        read: (item) => item.type,
      },
      {
        key: 'trainer',
        label: 'Trainer',
        anyLabel: 'Any trainer',
        options: trainers,
        read: (item) => item.trainerId,
      },
      ...SHARED_FILTERS,
      {
        key: 'media',
        label: 'Recording',
        anyLabel: 'Any recording',
        options: optionsOf(MEDIA_LABELS),
        read: mediaOf,
      },
    ],
    columns: [
      {
        key: 'trainer',
        label: 'Trainer',
        className: 'w-46 @max-xl:hidden',
        sortBy: trainerOf,
        cell: trainerOf,
      },
      {
        key: 'length',
        label: 'Length',
        className: 'w-22 @max-lg:hidden',
        sortBy: (item) => item.durationSec,
        cell: ({ durationSec }) => durationSec && formatClock(durationSec),
      },
      UPDATED_COLUMN,
    ],
  };
}

export function ItemsPage() {
  const trainers = useTrainerOptions();
  const layout = useMemo(() => layoutFor(trainers), [trainers]);
  return (
    <ListPage
      kind="item"
      title="Items"
      about="Meditations, breathwork, sounds and workouts."
      icon="albums"
      layout={layout}
    />
  );
}
