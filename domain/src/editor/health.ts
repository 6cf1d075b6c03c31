import { emptyChips } from '../browse';
import { shiftDate, type LocalDate } from '../calendar';
import { formatClock } from '../labels';
import type { SubjectKind } from './changes';
import type { FileState } from './files';
import type { AffirmationRow, ItemRow, RecipeRow, TrainerRow } from './rows';

export const AFFIRMATION_DAYS_AHEAD = 30;

interface Library {
  items: ItemRow[];
  recipes: RecipeRow[];
  trainers: TrainerRow[];
  affirmations: AffirmationRow[];
}

export interface Finding {
  kind: SubjectKind;
  id: string;
  title: string;
  detail: string;
}

const find = <Row extends { id: string; title: string }>(
  kind: SubjectKind,
  rows: Row[],
  check: (row: Row) => string | false,
): Finding[] =>
  rows.flatMap((row) => {
    const detail = check(row);
    return detail ? [{ kind, id: row.id, title: row.title, detail }] : [];
  });

const failure = (what: string, file: FileState) =>
  file.state === 'failed' && `${what}: ${file.problem ?? 'It could not be used.'}`;

const lacksCover = ({ published, cover }: ItemRow | RecipeRow) =>
  published && cover.state === 'none' && 'Published with no cover.';

const hasStrayMarker = ({ lastMarkerSec: last, durationSec: end }: ItemRow) =>
  last !== null &&
  end !== null &&
  last >= end &&
  `A marker starts at ${formatClock(last)}, but the video ends at ${formatClock(end)}.`;

const isLive = (item: ItemRow): item is ItemRow & { durationSec: number } =>
  item.published && item.durationSec !== null;

/** What members would trip over. */
export function libraryHealth(
  { items, recipes, trainers, affirmations }: Library,
  today: LocalDate,
) {
  const people = trainers.map((trainer) => ({ ...trainer, title: trainer.name }));
  const written = new Set(affirmations.map(({ date }) => date));
  const days = Array.from({ length: AFFIRMATION_DAYS_AHEAD }, (_, day) => shiftDate(today, day));
  return {
    failedFiles: [
      ...find('item', items, (item) => failure('Recording', item.media)),
      ...find('item', items, (item) => failure('Cover', item.cover)),
      ...find('recipe', recipes, (recipe) => failure('Cover', recipe.cover)),
      ...find('trainer', people, (trainer) => failure('Photo', trainer.cover)),
    ],
    missingCovers: [...find('item', items, lacksCover), ...find('recipe', recipes, lacksCover)],
    strayMarkers: find('item', items, hasStrayMarker),
    emptyDays: days.filter((date) => !written.has(date)),
    emptyChips: emptyChips({
      content: items.filter(isLive),
      recipes: recipes.filter((recipe) => recipe.published),
    }),
  };
}
