import { loadAsync } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** Resolves when text can be drawn. The system's font stands in for one that fails to load. */
export const loadFonts = (): Promise<void> => loadAsync(FONT_FILES).catch(() => undefined);
