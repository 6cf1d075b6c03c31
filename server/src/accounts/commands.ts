import { emailSchema } from '@fernhour/domain/schemas';
import { and, eq, isNull } from 'drizzle-orm';
import type { Command, Context } from '../context';
import { users } from './tables';
import { ensureUser } from './users';

const withAddress =
  (run: (context: Context, email: string) => ReturnType<Command>): Command =>
  async (context, args) => {
    const email = args.length === 1 && emailSchema.safeParse(args[0]).data;
    return email ? run(context, email) : { text: 'Give one e-mail address.', ok: false };
  };

const isEditor = and(eq(users.role, 'editor'), isNull(users.deletedAt));

export const grantEditor = withAddress(async ({ db, settings }, email) => {
  const id = await ensureUser(db, email);
  await db.update(users).set({ role: 'editor' }).where(eq(users.id, id));
  return { text: `${email} can now sign in at ${settings.PUBLIC_URL}/console.`, ok: true };
});

export const revokeEditor = withAddress(async ({ db }, email) => {
  const { rowCount } = await db
    .update(users)
    .set({ role: 'member' })
    .where(and(eq(users.email, email), isEditor));
  const ok = rowCount === 1;
  return { text: `${email} is ${ok ? 'no longer' : 'not'} an editor.`, ok };
});

export const listEditors: Command = async ({ db }) => {
  const rows = await db.select().from(users).where(isEditor).orderBy(users.email);
  return { text: rows.map(({ email }) => email).join('\n') || 'There are no editors.', ok: true };
};
