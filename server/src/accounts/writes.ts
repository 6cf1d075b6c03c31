import { idSchema } from '@fernhour/domain/schemas';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Transaction } from '../db/connect';
import { HttpError, signedOut } from '../http/errors';
import { appliedWrites, users } from './tables';

/** Names a write, so that sending it again cannot undo what another device did in between. */
export function idempotencyKey({ headers }: FastifyRequest): string | null {
  const header = headers['idempotency-key'];
  if (header === undefined) return null;
  const key = idSchema.safeParse(header).data;
  if (!key) throw new HttpError(400, 'invalid', 'Idempotency-Key: Use a UUID');
  return key;
}

/** Whether the write is an edit, which must not bring back what another device has deleted. */
export const mustExist = ({ headers }: FastifyRequest): boolean => headers['if-match'] === '*';

/** Runs a member's write unless its key has been applied before. A member's writes take turns. */
export function writeOnce(
  request: FastifyRequest,
  write: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  const userId = request.member.id;
  const key = idempotencyKey(request);
  return request.server.context.db.transaction(async (tx) => {
    const [user] = await tx
      .select({ email: users.email })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user?.email) throw signedOut();
    if (key) {
      const { rowCount } = await tx
        .insert(appliedWrites)
        .values({ userId, key })
        .onConflictDoNothing();
      if (rowCount === 0) return;
    }
    await write(tx);
  });
}
