import type { Page } from '@playwright/test';

declare global {
  interface Window {
    media: { elements: Set<HTMLMediaElement>; speed: number };
  }
}

/** Keeps hold of every media element that the page plays. Call it before the page loads. */
export const watchMedia = (page: Page) =>
  page.addInitScript(() => {
    window.media = { elements: new Set(), speed: 1 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.media.elements.add(this);
      this.playbackRate = window.media.speed;
      return play.call(this);
    };
  });

/** Browsers play at up to 16 times the speed. */
export const setSpeed = (page: Page, speed: number) =>
  page.evaluate((wanted) => {
    window.media.speed = wanted;
    for (const element of window.media.elements) element.playbackRate = wanted;
  }, speed);

/** The elements that are playing now. */
export const sounding = (page: Page) =>
  page.evaluate(() =>
    [...window.media.elements]
      .filter(
        ({ paused, readyState }) => !paused && readyState >= HTMLMediaElement.HAVE_FUTURE_DATA,
      )
      .map(({ src, currentTime, volume }) => ({ src, currentTime, volume })),
  );
