import { SENTRY_DSN } from '@constants/settings';

let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Sentry is the website's largest library, so it loads apart, and only when there is a DSN. */
export function startCrashReports(): void {
  const dsn = SENTRY_DSN;
  if (!dsn) return;
  reporter = import('./sentry')
    .then(({ startSentry, capture }) => {
      startSentry(dsn);
      return capture;
    })
    .catch(() => undefined);
}

export const reportCrash = (error: unknown): void =>
  void reporter?.then((capture) => capture?.(error));
