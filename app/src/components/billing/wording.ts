import type { Entitlement, Plan, Store } from '@fernhour/domain';

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  quarterly: 'Three-monthly',
  annual: 'Annual',
};

export const STORE_NAMES: Record<Store, string> = {
  app_store: 'the App Store',
  play_store: 'Google Play',
};

export const endDateOf = ({ expiresAt, updatedAt }: Entitlement): string =>
  new Date(expiresAt ?? updatedAt).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
