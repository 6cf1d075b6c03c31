/** The server's origin. The website leaves it empty, since the same server sends the page. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? '';

export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;
