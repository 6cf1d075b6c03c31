import { anItem, aRecipe, aSession, nextId } from '../../domain/test/builders';

export const ITEM = anItem({ free: true, tags: ['stress'] });
export const RECIPE = aRecipe({ free: true });
export const BREATHING = anItem({
  title: 'Box Breath',
  type: 'breathwork',
  mediaKind: null,
  free: true,
});
export const WORKOUT = anItem({
  title: 'Strong Core',
  type: 'workout',
  mediaKind: 'video',
  free: true,
});
const SOUND = anItem({ title: 'Soft Rain', type: 'sound' });

/** Just enough of the API, for one member. The browser tests use the real server. */
export function cannedServer(profile) {
  const now = new Date().toISOString();
  const inAWeek = new Date(Date.now() + 7 * 86_400_000).toISOString();
  const user = {
    id: nextId(),
    email: 'ada@example.com',
    goals: [],
    preferredMinutes: 20,
    timezone: 'UTC',
    videoQuality: 'auto',
    cellularMaxQuality: 'auto',
    onboarded: true,
    bedtime: null,
    entitlement: { status: 'none', expiresAt: null, updatedAt: now },
    ...profile,
  };
  const library = {
    user,
    playlists: [{ id: nextId(), name: 'Evening', items: [{ contentId: ITEM.id, position: 0 }] }],
    favorites: [{ itemKind: 'content', itemId: ITEM.id, createdAt: now }],
    reminders: [],
    shoppingList: [],
    sessions: { items: [aSession({ contentId: ITEM.id })], nextCursor: null },
    completedRuns: [],
  };
  const routes = {
    'get /catalogue': () => ({
      content: [ITEM, BREATHING, WORKOUT, SOUND],
      recipes: [RECIPE],
      trainers: [],
      affirmations: [],
    }),
    'get /content/:id': () => ({
      breathPattern: { inhaleSec: 4, hold1Sec: 0, exhaleSec: 6, hold2Sec: 0, cycles: 60 },
      segments: [{ startSec: 0, label: 'Plank' }],
    }),
    'get /content/:id/media': () => ({ url: 'https://fernhour.test/media', expiresAt: inAWeek }),
    'get /recipes/:id': () => ({
      ...RECIPE,
      ingredients: [{ qty: '80 g', item: 'oats' }],
      stepsMd: '1. Soak the oats.\n2. Serve.',
    }),
    'get /billing/legal': () => ({ termsUrl: null, privacyUrl: null }),
    'get /sync': () => library,
    'post /auth/verify': () => ({ token: 'token', user }),
    'patch /me': (patch) => Object.assign(user, patch),
    'put /reminders/:id': (reminder) => void library.reminders.push(reminder),
    'post /billing/receipts': () =>
      Object.assign(user.entitlement, { status: 'trial', plan: 'annual', expiresAt: inAWeek }),
  };
  const server = {
    user,
    reachable: true,
    /** An axios adapter. */
    async answer(config) {
      if (!server.reachable) throw { isAxiosError: true, config };
      const route = routes[`${config.method} ${config.url.replace(/[\da-f-]{36}/, ':id')}`];
      const data = JSON.stringify(route?.(JSON.parse(config.data ?? 'null'))) ?? '';
      return { status: data ? 200 : 204, headers: { etag: '"1"' }, data, config };
    },
  };
  return server;
}
