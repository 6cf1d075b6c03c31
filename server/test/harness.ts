import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mediaKindOf } from '@fernhour/domain';
import { eq } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { aRecipeInput } from '../../domain/test/inputs';
import { users } from '../src/accounts/tables';
import { issueToken } from '../src/accounts/tokens';
import { ensureUser } from '../src/accounts/users';
import { buildApp, type AppOptions } from '../src/app';
import { entitlements } from '../src/billing/tables';
import { contentItems, recipes } from '../src/catalogue/tables';
import { createContext, type Services } from '../src/context';
import { migrate } from '../src/db/migrate';
import { readSettings } from '../src/settings';
import { assets } from '../src/uploads/tables';
import { scratchDatabase } from './database';
import { startInbox } from './inbox';

type MemberFields = Partial<typeof users.$inferInsert> & {
  entitlement?: Partial<typeof entitlements.$inferInsert>;
};

/** The real app on a database and a media folder of its own. Jobs run only under `startWorker`. */
export async function startTestServer({
  env = {},
  services = {},
  ...appOptions
}: AppOptions & { env?: Record<string, string>; services?: Partial<Services> } = {}) {
  const database = await scratchDatabase();
  const inbox = await startInbox();
  const mediaDir = await mkdtemp(join(tmpdir(), 'fernhour-media-'));
  const fullEnv = {
    DATABASE_URL: database.url,
    PORT: '0',
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Fernhour <hello@fernhour.test>',
    MEDIA_DIR: mediaDir,
    SECRET: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'silent',
    ...env,
  };
  const context = createContext(readSettings(fullEnv), { verifiers: {}, ...services });
  const { db } = context;
  await migrate(db);
  const app = await buildApp(context, appOptions);

  const callAs =
    (token?: string) =>
    (
      method: InjectOptions['method'],
      path: string,
      payload?: InjectOptions['payload'],
      headers?: InjectOptions['headers'],
    ) =>
      app.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });

  return {
    app,
    context,
    db,
    database,
    env: fullEnv,
    inbox,
    callAs,
    /** Calls the API as a visitor. */
    call: callAs(),

    async addMember({ entitlement, ...fields }: MemberFields = {}) {
      const email = fields.email ?? `${randomUUID()}@fernhour.test`;
      const id = await ensureUser(db, email);
      await db
        .update(users)
        .set({ email, ...fields })
        .where(eq(users.id, id));
      if (entitlement)
        await db.update(entitlements).set(entitlement).where(eq(entitlements.userId, id));
      const token = await issueToken(db, id);
      return { id, email, token, call: callAs(token) };
    },

    /** A published item over a ready asset that has no files. */
    async addItem({
      type = 'meditation',
      ...fields
    }: Partial<typeof contentItems.$inferInsert> = {}) {
      const durationSec = fields.durationSec ?? (type === 'workout' ? 1200 : 600);
      const [asset] = await db
        .insert(assets)
        .values({ kind: mediaKindOf(type), status: 'ready', fileName: 'take-1', durationSec })
        .returning();
      const [item] = await db
        .insert(contentItems)
        .values({
          type,
          title: 'Quiet Morning',
          published: true,
          durationSec,
          mediaId: asset?.id,
          ...fields,
        })
        .returning();
      if (!item) throw new Error('The item was not stored');
      return item;
    },

    async addRecipe(fields: Partial<typeof recipes.$inferInsert> = {}) {
      const [recipe] = await db
        .insert(recipes)
        .values({ ...aRecipeInput({ published: true }), ...fields })
        .returning();
      if (!recipe) throw new Error('The recipe was not stored');
      return recipe;
    },

    async stop() {
      await app.close();
      await db.$client.end();
      await Promise.all([
        database.drop(),
        inbox.stop(),
        rm(mediaDir, { recursive: true, force: true }),
      ]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
