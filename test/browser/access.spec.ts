import { AxeBuilder } from '@axe-core/playwright';

import { DEV_URL } from '../../playwright.config';
import { expect, test } from './support/test';
import { walk, WALK_NAMES } from './support/tour';

/** Text and controls that reach past the side of the window, unless they are on a canvas or in a strip that scrolls. */
function clippedInPage() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], [aria-label]')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [role="status"]'),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const name of WALK_NAMES) {
  for (const [theme, width, height] of [
    ['light', 390, 844],
    ['dark', 820, 1180],
  ]) {
    test(`axe finds nothing on the ${name} screens, ${theme}`, async ({ gardener, page }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      await walk(name, gardener, { theme }, async (stop) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            stop,
          )
          .toEqual([]);
      });
    });
  }

  test.describe(() => {
    test.use({ baseURL: DEV_URL, viewport: { width: 320, height: 568 } });

    for (const scale of [2, 3.5]) {
      test(`the ${name} screens reflow in German at text scale ${scale}`, async ({ gardener, page }) => {
        await walk(name, gardener, { language: 'de', query: `?textScale=${scale}` }, async (stop) => {
          expect.soft(await page.evaluate(clippedInPage), stop).toEqual([]);
        });
      });
    }
  });
}
