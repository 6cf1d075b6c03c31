import type { ContentSummary, RecipeSummary, Session } from '../src';

let count = 0;

export const nextId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;

export const anItem = (fields: Partial<ContentSummary> = {}): ContentSummary => ({
  id: nextId(),
  type: 'meditation',
  title: 'Quiet Morning',
  description: 'A slow start.',
  coverUrl: null,
  thumbUrl: null,
  mediaKind: 'audio',
  durationSec: 600,
  trainerId: null,
  style: null,
  equipment: [],
  free: false,
  published: true,
  tags: [],
  ...fields,
});

export const aRecipe = (fields: Partial<RecipeSummary> = {}): RecipeSummary => ({
  id: nextId(),
  title: 'Overnight Oats',
  mealType: 'breakfast',
  prepMin: 10,
  servings: 2,
  coverUrl: null,
  thumbUrl: null,
  free: false,
  published: true,
  ...fields,
});

export const aSession = (fields: Partial<Session> = {}): Session => ({
  id: nextId(),
  clientId: nextId(),
  contentId: nextId(),
  startedAt: '2027-01-04T07:00:00.000Z',
  timezone: 'UTC',
  localDate: '2027-01-04',
  secondsPlayed: 600,
  positionSec: 600,
  completed: true,
  title: 'Quiet Morning',
  category: 'meditate',
  durationSec: 600,
  ...fields,
});
