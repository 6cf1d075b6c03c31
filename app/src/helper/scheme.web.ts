import type { Scheme } from '@constants/tokens';

export function forceScheme(scheme: Scheme | null): void {
  document.documentElement.dataset.scheme = scheme ?? 'system';
}
