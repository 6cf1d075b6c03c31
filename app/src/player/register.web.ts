/** A browser has no playback service. Its media keys are set up in system.web.ts. */
export function registerPlayback(): void {}
