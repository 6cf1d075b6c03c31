import { test as base, expect } from '@playwright/test';
import { startStage, type Stage } from './stage';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

interface Fixtures {
  /** Makes a member and signs the test's page in. */
  signIn: Stage['addMember'];
  cleanConsole: undefined;
}

export const test = base.extend<Fixtures, { stage: Stage }>({
  stage: [
    async ({}, provide) => {
      const stage = await startStage();
      await provide(stage);
      await stage.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ stage }, provide) => provide(stage.url),

  signIn: ({ stage, page }, provide) =>
    provide(async (options) => {
      const member = await stage.addMember(options);
      await member.signIn(page);
      return member;
    }),

  cleanConsole: [
    async ({ context }, provide) => {
      const complaints: string[] = [];
      context.on('weberror', (thrown) => complaints.push(String(thrown.error().stack)));
      context.on('console', (message) => {
        // Chromium itself logs each refused or cut request, and tests cause those on purpose.
        const ours = !message.text().startsWith('Failed to load resource');
        if (ours && ['error', 'warning'].includes(message.type())) complaints.push(message.text());
      });
      await provide(undefined);
      expect(complaints, 'the browser console').toEqual([]);
    },
    { auto: true },
  ],
});
