let announce: () => void;

/** Resolves once the first screen has been drawn. Work that the screen does not need waits for it. */
export const firstScreenDrawn = new Promise<void>((resolve) => (announce = resolve));

export const markFirstScreen = (): void => void requestAnimationFrame(() => setTimeout(announce));
