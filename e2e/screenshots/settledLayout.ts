import type { Page } from '@playwright/test';

/** Longer than a fade and than the delay between two sheets, neither of which moves anything. */
const MIN_STILL_TIME_MS = 300;
/** On a loaded machine that time can pass between two frames. */
const MIN_STILL_FRAME_COUNT = 5;
const TOLERANCE_PIXELS = 0.1;
const TIMEOUT_MS = 20_000;

/**
 * Waits until the visible images have loaded and no element moves or changes size. It compares
 * centres and layout sizes, which the looping animations (a skeleton's fade, a spinner's rotation,
 * a ring's scale) leave unchanged.
 */
export async function waitForSettledLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ({ minStillTimeMs, minStillFrameCount, tolerancePixels, timeoutMs }) => {
      // An image outside the viewport loads only once it is scrolled to.
      const isLoading = (image: HTMLImageElement): boolean => {
        const { top, bottom, left, right } = image.getBoundingClientRect();
        return !image.complete && bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
      };
      const startTime = performance.now();
      let lastChangeTime = startTime;
      let stillFrameCount = 0;
      let lastLayout: number[] = [];

      while (
        stillFrameCount < minStillFrameCount ||
        performance.now() - lastChangeTime < minStillTimeMs
      ) {
        if (lastChangeTime - startTime > timeoutMs) {
          throw new Error(`The layout still changes after ${timeoutMs} ms`);
        }
        await new Promise(requestAnimationFrame);
        const layout = [...document.querySelectorAll('div')].flatMap((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return [x + width / 2, y + height / 2, element.offsetWidth, element.offsetHeight];
        });
        const isStill =
          ![...document.images].some(isLoading) &&
          layout.length === lastLayout.length &&
          lastLayout.every(
            (value, index) => Math.abs(value - (layout[index] ?? 0)) < tolerancePixels,
          );
        if (isStill) {
          stillFrameCount += 1;
        } else {
          lastLayout = layout;
          lastChangeTime = performance.now();
          stillFrameCount = 0;
        }
      }
    },
    {
      minStillTimeMs: MIN_STILL_TIME_MS,
      minStillFrameCount: MIN_STILL_FRAME_COUNT,
      tolerancePixels: TOLERANCE_PIXELS,
      timeoutMs: TIMEOUT_MS,
    },
  );
}
