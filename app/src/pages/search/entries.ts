import {
  MEAL_LABELS,
  STYLE_LABELS,
  TYPE_LABELS,
  type Catalogue,
  type ContentType,
} from '@fernhour/domain';
import type { Listed } from '@components/catalogue/useListing';
import { PAGE_INDEX, type Page } from './pageIndex';

export const TABS = ['all', 'meditation', 'workout', 'sound', 'recipe', 'pages'] as const;
export type Tab = (typeof TABS)[number];

const TAB_OF: Record<ContentType, Tab> = {
  meditation: 'meditation',
  mindfulness: 'meditation',
  breathwork: 'meditation',
  sleep_meditation: 'meditation',
  sound: 'sound',
  workout: 'workout',
  warmup: 'workout',
  cooldown: 'workout',
};

/** One thing that can be found, and the words that find it. */
export interface Entry {
  id: string;
  tab: Tab;
  target: Listed | Page;
  title: string;
  keywords: string[];
  description?: string;
}

export type Library = Pick<Catalogue, 'content' | 'recipes' | 'trainers'>;

export function entriesOf({ content, recipes, trainers }: Library): Entry[] {
  const trainerNames = new Map(trainers.map(({ id, name }) => [id, name]));
  return [
    ...content.map((item) => ({
      id: item.id,
      tab: TAB_OF[item.type],
      target: item,
      title: item.title,
      keywords: [
        ...item.tags,
        ...item.equipment,
        TYPE_LABELS[item.type],
        item.style ? STYLE_LABELS[item.style] : '',
        trainerNames.get(item.trainerId ?? '') ?? '',
      ],
      description: item.description,
    })),
    ...recipes.map((recipe) => ({
      id: recipe.id,
      tab: 'recipe' as const,
      target: recipe,
      title: recipe.title,
      keywords: ['recipe', MEAL_LABELS[recipe.mealType]],
    })),
    ...PAGE_INDEX.map((page) => ({
      id: page.key,
      tab: 'pages' as const,
      target: page,
      title: page.title,
      keywords: page.keywords,
    })),
  ];
}
