import { randomUUID } from 'node:crypto';
import type { ReminderInput, SessionCheckpoint } from '@fernhour/domain';
import type { TestServer } from './harness';

export const aCheckpoint = (
  contentId: string,
  fields: Partial<SessionCheckpoint> = {},
): SessionCheckpoint => ({
  clientId: randomUUID(),
  contentId,
  startedAt: new Date().toISOString(),
  timezone: 'UTC',
  secondsPlayed: 600,
  positionSec: 600,
  ...fields,
});

export const A_REMINDER: ReminderInput = {
  time: '07:30',
  weekdays: [1, 3],
  kind: 'meditate',
  label: 'Sit for a while',
  enabled: true,
};

export const AN_INGREDIENT = { qty: '2', item: 'ripe pears', recipeId: null, checked: false };

/** A member who has saved one of everything. */
export async function addActiveMember(server: TestServer) {
  const member = await server.addMember();
  const item = await server.addItem({ free: true });
  const id = randomUUID();
  const once = { 'idempotency-key': randomUUID() };
  await member.call('PUT', `/playlists/${id}`, { name: 'Evening' }, once);
  await member.call('PUT', `/playlists/${id}/items/${item.id}`, {});
  await member.call('PUT', `/favorites/content/${item.id}`);
  await member.call('PUT', `/reminders/${id}`, A_REMINDER);
  await member.call('PUT', `/shopping-list/${id}`, AN_INGREDIENT);
  await member.call('POST', '/sessions', aCheckpoint(item.id));
  return { ...member, itemId: item.id, rowId: id };
}
