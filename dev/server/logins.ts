import { users } from '@fernhour/server/accounts/tables';
import { ensureUser } from '@fernhour/server/accounts/users';
import type { Context } from '@fernhour/server/context';
import { eq } from 'drizzle-orm';
import { giveSubscription } from './billing';
import type { Stage } from './billingReceipt';

interface TestLogin {
  email: string;
  profile: Partial<typeof users.$inferInsert>;
  stage?: Stage;
}

/** Ordinary accounts: their codes arrive in the inbox like anyone's. */
export const TEST_LOGINS: TestLogin[] = [
  { email: 'new@fernhour.test', profile: { onboarded: false } },
  {
    email: 'subscribed@fernhour.test',
    profile: { onboarded: true, goals: ['stress', 'sleep', 'fitness', 'nutrition'] },
    stage: 'active',
  },
  {
    email: 'lapsed@fernhour.test',
    profile: { onboarded: true, goals: ['stress', 'sleep'] },
    stage: 'expired',
  },
  { email: 'editor@fernhour.test', profile: { onboarded: true, role: 'editor' }, stage: 'active' },
];

/** Makes the test logins that are missing, and leaves alone what was done with the others. */
export async function ensureTestLogins(context: Context): Promise<void> {
  const { db } = context;
  for (const { email, profile, stage } of TEST_LOGINS) {
    if (await db.$count(users, eq(users.email, email))) continue;
    const id = await ensureUser(db, email);
    await db.update(users).set(profile).where(eq(users.id, id));
    if (stage) await giveSubscription(context, id, stage);
  }
}
