import { useId } from 'react';

/** An id without the punctuation that would break a `url(#…)`. */
export const useSvgId = (): string => useId().replace(/\W/g, '');
