import { useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';

/** Where each screen's list was left, by route key. */
const places = new Map<string, { subject: string; index: number; viewOffset: number }>();

/** Returns a list to where it was when it mounts again, and to its top when its subject changes. */
export function useKeptPlace<Item>(subject: string) {
  const { key } = useRoute();
  const list = useRef<FlashListRef<Item>>(null);
  const [returningTo, setReturningTo] = useState(() => {
    const place = places.get(key);
    return place?.subject === subject ? place : null;
  });

  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [subject]);

  function onScroll() {
    if (!list.current || returningTo) return;
    const { getFirstVisibleIndex, getLayout, getAbsoluteLastScrollOffset, getFirstItemOffset } =
      list.current;
    const index = getFirstVisibleIndex();
    const top = getFirstItemOffset() + (getLayout(index)?.y ?? 0);
    places.set(key, { subject, index, viewOffset: getAbsoluteLastScrollOffset() - top });
  }

  function onLoad() {
    if (returningTo) void list.current?.scrollToIndex(returningTo);
    setReturningTo(null);
  }

  return { list, onScroll, onLoad, returning: returningTo !== null };
}
