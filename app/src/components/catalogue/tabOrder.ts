import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

// A recycled list holds its cells in no useful order, and a browser's Tab key follows that order.

const cellOf = (control: HTMLElement) =>
  Number(control.closest<HTMLElement>('[data-cell]')?.dataset.cell);

function onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== 'Tab') return;
  const mounted = [
    ...event.currentTarget.querySelectorAll<HTMLElement>('[data-cell] [tabindex="0"]'),
  ];
  const asSeen = [...mounted].sort((a, b) => cellOf(a) - cellOf(b));
  const at = asSeen.findIndex((control) => control === event.target);
  if (at < 0) return;
  const next = asSeen[at + (event.shiftKey ? -1 : 1)];
  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // From the outermost control, the browser's own move leaves the list.
    mounted.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  }
}

const onWeb = (props: object) => (Platform.OS === 'web' ? props : null);

/** Props for a list and for its cells, so that Tab visits them as they appear. */
export const tabOrder = {
  list: onWeb({ onKeyDownCapture }),
  cell: (index: number) => onWeb({ dataSet: { cell: index } }),
};
