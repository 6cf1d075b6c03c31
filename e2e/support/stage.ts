import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Catalogue, User } from '@fernhour/domain';
import { users } from '@fernhour/server/accounts/tables';
import { issueToken } from '@fernhour/server/accounts/tokens';
import { ensureUser } from '@fernhour/server/accounts/users';
import { scratchDatabase } from '@fernhour/server/test/database';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { giveSubscription } from '../../dev/server/billing';
import { startDevServer } from '../../dev/server/start';
import { SITES } from './sites';

export type MemberOptions = Partial<typeof users.$inferInsert> & {
  subscription?: Parameters<typeof giveSubscription>[2] | 'none';
};

/** The dev server with the built sites, on a database and a media folder of its own. */
export async function startStage(sites: Partial<typeof SITES> = SITES) {
  const database = await scratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'fernhour-media-'));
  const server = await startDevServer({
    ...sites,
    env: { DATABASE_URL: database.url, MEDIA_DIR: mediaDir, PORT: '0', LOG_LEVEL: 'error' },
  });
  const { db } = server.context;

  const apiAs =
    (token?: string) =>
    async <Reply>(method: string, path: string, body?: object): Promise<Reply> => {
      const headers = {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const response = await fetch(`${server.url}/api${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return JSON.parse(text || 'null');
    };

  /** An onboarded member, subscribed unless told otherwise. */
  async function addMember({ subscription = 'active', ...profile }: MemberOptions = {}) {
    const email = profile.email ?? `${randomUUID().slice(0, 8)}@fernhour.test`;
    const id = await ensureUser(db, email);
    await db
      .update(users)
      .set({ onboarded: true, ...profile })
      .where(eq(users.id, id));
    if (subscription !== 'none') await giveSubscription(server.context, id, subscription);
    const token = await issueToken(db, id);
    const api = apiAs(token);

    /** Leaves the page's browser signed in, on a token of its own. */
    async function signIn(page: Page) {
      const account = JSON.stringify({
        token: await issueToken(db, id),
        user: await api<User>('GET', '/me'),
      });
      await page.goto(`${server.url}/logo.svg`);
      await page.evaluate((value) => localStorage.setItem('account', value), account);
    }
    return { id, email, token, api, signIn };
  }

  return {
    ...server,
    addMember,
    catalogue: () => apiAs()<Catalogue>('GET', '/catalogue'),
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;
export type Member = Awaited<ReturnType<Stage['addMember']>>;
