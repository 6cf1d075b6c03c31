import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './axe';
import { DESKTOP, PHONE } from './fixtures';

/** The text and controls that reach past a side of the window, outside rows made to scroll. */
function overflowing() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  // The page clips whatever overflows, so its own scroll width would never tell.
  return [...document.querySelectorAll('[dir=auto], [role], input')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function expectFits(page: Page, size: typeof PHONE) {
  await page.setViewportSize(size);
  await page.evaluate(async () => {
    // One frame brings the resize event, and the next shows the layout that answers it.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  await expect.poll(() => page.evaluate(overflowing), `overflow at ${size.width}`).toEqual([]);
}

/** What is on screen fits four widths, and passes axe on a light desktop and a small dark phone. */
export async function expectSoundLayout(page: Page) {
  await page.emulateMedia({ colorScheme: 'light' });
  await expectFits(page, { width: 768, height: 1024 });
  await expectFits(page, DESKTOP);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectFits(page, { width: 320, height: 568 });
  await expectAccessible(page);
  await expectFits(page, PHONE);
}
