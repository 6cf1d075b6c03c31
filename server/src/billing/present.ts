import { statusAt, type Entitlement } from '@fernhour/domain';
import type { entitlements } from './tables';

export function presentEntitlement(row: typeof entitlements.$inferSelect): Entitlement {
  const { plan, willRenew, trialUsed, source } = row;
  const expiresAt = row.expiresAt?.toISOString() ?? null;
  const status = statusAt({ status: row.status, expiresAt }, Date.now());
  return {
    status,
    plan,
    expiresAt,
    willRenew,
    trialUsed,
    source,
    updatedAt: row.updatedAt.toISOString(),
  };
}
