import * as Sentry from '@sentry/react-native';
import { scrub } from './scrub';

// Passed on to the iOS SDK, which would record request addresses past the hooks below.
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false, enableCaptureFailedRequests: false };

export function startSentry(dsn: string): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    ...IOS_OPTIONS,
    beforeBreadcrumb: (crumb) => (crumb.category === 'console' ? null : scrub(crumb)),
    beforeSend: ({ user, sdkProcessingMetadata, ...event }) => ({
      ...scrub(event),
      sdkProcessingMetadata,
    }),
  });
}

export const capture = (error: unknown): void => void Sentry.captureException(error);
