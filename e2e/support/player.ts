import type { SessionPage } from '@fernhour/domain';
import { expect, type Page } from '@playwright/test';
import { addPlaylist, itemTitled } from './library';
import { sounding } from './media';
import type { Member, Stage } from './stage';
import { button } from './steps';

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

/** Opens an item's page and presses Play. */
export async function playItem(page: Page, stage: Stage, title: string) {
  await page.goto(`/item/${(await itemTitled(stage, title)).id}`);
  await press(page, 'Play');
}

/** Makes the playlist "Evening" and presses Play all. */
export async function playAll(page: Page, stage: Stage, member: Member, titles: string[]) {
  const items = await Promise.all(titles.map((title) => itemTitled(stage, title)));
  await page.goto(await addPlaylist(member, 'Evening', items));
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
