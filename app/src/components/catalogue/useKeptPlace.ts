import { useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

interface Place {
  subject: string;
  /** The first cell in view, and how much of it had scrolled away. */
  index: number;
  scrolledBy: number;
}

/** Where each screen's list was left, by route key. */
const places = new Map<string, Place>();

const topOf = <Item>(list: FlashListRef<Item>, index: number) =>
  list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);

/** FlashList props that return a list to its place when it mounts again, and to its top for a new subject. */
export function useKeptPlace<Item>(subject: string) {
  const { key } = useRoute();
  const ref = useRef<FlashListRef<Item>>(null);
  // Cells shift as those above them are measured, so the place is held until the member scrolls.
  const held = useRef<(Place & { offset: number }) | null>(null);

  useLayoutEffect(() => {
    const place = places.get(key);
    held.current = place?.subject === subject ? { ...place, offset: 0 } : null;
    ref.current?.scrollToTop({ animated: false });
  }, [key, subject]);

  function onCommitLayoutEffect() {
    if (!ref.current || !held.current) return;
    const offset = topOf(ref.current, held.current.index) + held.current.scrolledBy;
    if (offset === held.current.offset) return;
    held.current.offset = offset;
    ref.current.scrollToOffset({ offset, animated: false });
  }

  function onScroll() {
    if (!ref.current) return;
    const offset = ref.current.getAbsoluteLastScrollOffset();
    if (held.current && Math.abs(offset - held.current.offset) <= 1) return;
    held.current = null;
    const index = ref.current.getFirstVisibleIndex();
    places.set(key, { subject, index, scrolledBy: offset - topOf(ref.current, index) });
  }

  return { ref, onScroll, onCommitLayoutEffect };
}
