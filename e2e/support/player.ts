import { randomUUID } from 'node:crypto';
import type { ContentSummary, SessionPage } from '@fernhour/domain';
import { expect, type Page } from '@playwright/test';
import { sounding } from './media';
import type { Stage } from './stage';
import { button } from './steps';

export type Member = Awaited<ReturnType<Stage['addMember']>>;

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

export async function itemCalled(stage: Stage, title: string): Promise<ContentSummary> {
  const item = (await stage.catalogue()).content.find((listed) => listed.title === title);
  if (!item) throw new Error(`The sample library has no "${title}"`);
  return item;
}

/** Opens an item's page and presses Play. */
export async function playItem(page: Page, stage: Stage, title: string) {
  await page.goto(`/item/${(await itemCalled(stage, title)).id}`);
  await press(page, 'Play');
}

/** Makes the playlist "Evening" and presses Play all. */
export async function playAll(page: Page, stage: Stage, member: Member, titles: string[]) {
  const path = `/playlists/${randomUUID()}`;
  await member.api('PUT', path, { name: 'Evening' });
  for (const title of titles) {
    await member.api('PUT', `${path}/items/${(await itemCalled(stage, title)).id}`, {});
  }
  await page.goto(path);
  await press(page, 'Play all');
}

export const playheadPasses = (page: Page, seconds: number) =>
  expect
    .poll(async () => (await sounding(page))[0]?.currentTime ?? 0, { intervals: [100] })
    .toBeGreaterThan(seconds);

export const expectSilence = (page: Page) => expect.poll(() => sounding(page)).toEqual([]);

/** What the server holds, newest first. */
export const sessionsOf = async (member: Member) =>
  (await member.api<SessionPage>('GET', '/sessions')).items;
