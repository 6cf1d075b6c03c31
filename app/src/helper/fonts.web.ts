import { FONT_FILES } from './fontFiles';

/** A browser swaps each font in as it arrives, so there is nothing to wait for. */
export async function loadFonts(): Promise<void> {
  for (const [family, address] of Object.entries(FONT_FILES)) {
    document.fonts.add(new FontFace(family, `url("${address}")`, { display: 'swap' }));
  }
}
