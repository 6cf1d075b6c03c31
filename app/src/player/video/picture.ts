import { create } from 'zustand';

interface Picture {
  /** Width over height. */
  aspect: number;
  /** Until this item's size is known, `aspect` is a guess. */
  known: boolean;
}

export const usePicture = create<Picture>(() => ({ aspect: 16 / 9, known: false }));

export function measurePicture({ width, height }: { width: number; height: number }): void {
  if (width > 0 && height > 0) usePicture.setState({ aspect: width / height, known: true });
}

export const forgetPicture = (): void => usePicture.setState({ known: false });
