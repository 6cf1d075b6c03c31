import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

// A recycled list holds its cells in no useful order, and a browser's Tab key follows that order.

function onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
  const cell = document.activeElement?.closest<HTMLElement>('[data-cell]');
  if (event.key !== 'Tab' || !cell) return;
  const controlsIn = (cells: string) => [
    ...event.currentTarget.querySelectorAll<HTMLElement>(`${cells} [role=button]`),
  ];
  const [next] = controlsIn(
    `[data-cell="${Number(cell.dataset.cell) + (event.shiftKey ? -1 : 1)}"]`,
  );
  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // From the outermost control, the browser's own move leaves the list.
    controlsIn('[data-cell]')
      .at(event.shiftKey ? 0 : -1)
      ?.focus({ preventScroll: true });
  }
}

const onWeb = (props: object) => (Platform.OS === 'web' ? props : null);

/** Props for a list and for its cells, each of one control, so that Tab visits them as they appear. */
export const tabOrder = {
  list: onWeb({ onKeyDownCapture }),
  cell: (index: number) => onWeb({ dataSet: { cell: index } }),
};
