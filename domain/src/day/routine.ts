import { isPlayable } from '../access';
import { shiftDate, type LocalDate } from '../calendar';
import { bestFirst, totalSec } from '../lists';
import type { ContentSummary } from '../schemas/catalogue';
import type { Session } from '../schemas/session';
import { pickAny, pickOneEach, type Window } from './packing';
import { SHAPES, type Need } from './routineShapes';
import { luckOn } from './variety';

export const ROUTINE_MINUTES = { least: 5, most: 60, step: 5 } as const;

const FILL_PERCENT = 85;
const LATELY_DAYS = 7;

export interface RoutineRequest {
  minutes: number;
  need: Need;
  /** What the member has at hand. */
  equipment: readonly string[];
  subscribed: boolean;
  playedLately: ReadonlySet<string>;
  today: LocalDate;
}

/** What stands between a routine and a full one: the equipment, a subscription, the time, or the library. */
export type Shortfall = 'equipment' | 'locked' | 'time' | 'library';

type Items = readonly ContentSummary[];

/** The items played at least half-way in the last week. */
export function playedLately(sessions: readonly Session[], today: LocalDate): Set<string> {
  const since = shiftDate(today, -LATELY_DAYS);
  const played = sessions.filter(
    (session) => session.localDate > since && session.secondsPlayed * 2 >= session.durationSec,
  );
  return new Set(played.map(({ contentId }) => contentId));
}

const windowOf = ({ minutes }: RoutineRequest): Window => ({
  least: Math.ceil((minutes * 60 * FILL_PERCENT) / 100),
  most: minutes * 60,
});

function scorer({ need, today, playedLately }: RoutineRequest): (item: ContentSummary) => number {
  const { favours, shuns } = SHAPES[need];
  const luck = luckOn(today);
  return ({ id, tags, style }) =>
    luck(id) +
    favours.filter((trait) => trait === style || tags.includes(trait)).length * 0.75 -
    (tags.includes(shuns) ? 4 : 0) -
    (playedLately.has(id) ? 8 : 0);
}

/** What the member could do now, the most suitable first. */
function eligible(library: Items, request: RoutineRequest): ContentSummary[] {
  const types = new Set(SHAPES[request.need].stages.map(([type]) => type));
  const atHand = new Set(request.equipment.map((name) => name.toLowerCase()));
  const usable = library.filter(
    (item) =>
      types.has(item.type) &&
      item.durationSec <= request.minutes * 60 &&
      isPlayable(item, request.subscribed) &&
      item.equipment.every((name) => atHand.has(name.toLowerCase())),
  );
  return bestFirst(usable, scorer(request));
}

/** One item a stage. Each stage tries only its best item of each length, however large the library. */
function byStages(ranked: Items, request: RoutineRequest): ContentSummary[] {
  const scoreOf = scorer(request);
  const offered = new Set<ContentSummary>();
  const groups = SHAPES[request.need].stages.map(([type, weight]) => {
    const byMinutes = new Map<number, { item: ContentSummary; score: number }>();
    for (const item of ranked) {
      const minutes = Math.ceil(item.durationSec / 60);
      if (item.type !== type || byMinutes.has(minutes) || offered.has(item)) continue;
      offered.add(item);
      byMinutes.set(minutes, { item, score: weight + scoreOf(item) });
    }
    return [...byMinutes.values()];
  });
  return pickOneEach(groups, windowOf(request));
}

const isHeart = (item: ContentSummary, { need }: RoutineRequest) =>
  SHAPES[need].heart.includes(item.type);

function layOut(library: Items, request: RoutineRequest): ContentSummary[] {
  const window = windowOf(request);
  const stageOf = (item: ContentSummary) =>
    SHAPES[request.need].stages.findIndex(([type]) => type === item.type);
  const fill = (pool: Items) => {
    const staged = byStages(pool, request);
    if (staged.length > 0) return staged;
    const heartFirst = bestFirst(pool, (item) => Number(isHeart(item, request)));
    return pickAny(heartFirst, window).sort((a, b) => stageOf(a) - stageOf(b));
  };

  const all = eligible(library, request);
  const isFresh = (item: ContentSummary) => !request.playedLately.has(item.id);
  // Repeating a workout beats a strength routine that has none.
  const mustRepeatHeart = !all.some((item) => isHeart(item, request) && isFresh(item));
  const fresh = fill(
    all.filter((item) => isFresh(item) || (mustRepeatHeart && isHeart(item, request))),
  );
  return totalSec(fresh) >= window.least ? fresh : fill(all);
}

function shortfallOf(parts: Items, library: Items, request: RoutineRequest): Shortfall | null {
  const isFull = (routine: Items) =>
    totalSec(routine) >= windowOf(request).least && routine.some((item) => isHeart(item, request));
  if (isFull(parts)) return null;

  const equipment = [...new Set(library.flatMap((item) => item.equipment))];
  if (isFull(layOut(library, { ...request, equipment }))) return 'equipment';
  if (isFull(layOut(library, { ...request, subscribed: true }))) return 'locked';
  const hearts = library.filter((item) => isHeart(item, request));
  return hearts.length > 0 && hearts.every((item) => item.durationSec > request.minutes * 60)
    ? 'time'
    : 'library';
}

/**
 * Lays out items that never run over the time, and fill at least 85% of it whenever some set of the
 * need's playable items can. What was played lately comes back only when the rest cannot do that.
 */
export function planRoutine(
  library: Items,
  request: RoutineRequest,
): { parts: ContentSummary[]; shortfall: Shortfall | null } {
  const parts = layOut(library, request);
  return { parts, shortfall: shortfallOf(parts, library, request) };
}

/** What could take a part's place without running over. Those that keep the routine full come first. */
export function swapsFor(
  part: ContentSummary,
  parts: Items,
  library: Items,
  request: RoutineRequest,
): ContentSummary[] {
  const { least, most } = windowOf(request);
  const rest = totalSec(parts) - part.durationSec;
  const others = library.filter(
    (item) =>
      item.type === part.type &&
      rest + item.durationSec <= most &&
      !parts.some(({ id }) => id === item.id),
  );
  return bestFirst(eligible(others, request), (item) => Math.min(rest + item.durationSec, least));
}
