import { randomUUID } from 'node:crypto';
import type { ContentSummary, Playlist } from '@fernhour/domain';
import type { Page } from '@playwright/test';
import type { Member, Stage } from './stage';
import { button } from './steps';

export async function itemTitled(stage: Stage, title: string): Promise<ContentSummary> {
  const item = (await stage.catalogue()).content.find((item) => item.title === title);
  if (!item) throw new Error(`The sample library has no "${title}"`);
  return item;
}

/** Makes a playlist on the server and gives its page's path. */
export async function addPlaylist(
  { api }: Member,
  name: string,
  items: readonly ContentSummary[] = [],
): Promise<string> {
  const path = `/playlists/${randomUUID()}`;
  await api('PUT', path, { name });
  for (const { id } of items) await api('PUT', `${path}/items/${id}`, {});
  return path;
}

export const playlistNames = async ({ api }: Member) =>
  (await api<Playlist[]>('GET', '/playlists')).map(({ name }) => name);

/** From the Playlists page, as far as pressing Create. */
export async function createPlaylist(page: Page, name: string): Promise<void> {
  await button(page, 'New playlist').click();
  await page.getByRole('textbox', { name: 'Playlist name' }).fill(name);
  await button(page, 'Create').click();
}

export const addSession = (
  { api }: Member,
  item: ContentSummary,
  startedAt: Date,
  secondsPlayed = item.durationSec,
) =>
  api('POST', '/sessions', {
    clientId: randomUUID(),
    contentId: item.id,
    startedAt,
    timezone: 'UTC',
    secondsPlayed,
    positionSec: 0,
  });
