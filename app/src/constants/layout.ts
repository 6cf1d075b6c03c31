/** From this width up the drawer stays open. */
export const WIDE_FROM = 900;
export const DRAWER_WIDTH = 256;

/** The widest that a page's content grows, by kind of page. */
export const MEASURES = { grid: 1120, reading: 720, form: 440 } as const;
export type Measure = keyof typeof MEASURES;
