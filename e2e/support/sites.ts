import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Production bundles of the dev entry and the console, as bundle.ts leaves them. */
export const SITES = { websiteDir: `${ROOT}dev/dist`, consoleDir: `${ROOT}console/dist` };
