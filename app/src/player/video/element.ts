import { createStore } from 'zustand';

/** The website's video element, while the player is on screen. */
export const onScreen = createStore<{ element: HTMLVideoElement | null }>(() => ({
  element: null,
}));
