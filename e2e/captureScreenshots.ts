import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { DARK_CHINESE, LIGHT_ENGLISH, SCENES } from './scenes';
import { openScene } from './scenes/Scene';

const OUTPUT_DIRECTORY = 'screenshots';

/** Covers the toast and dialog transitions, which do not follow reduced motion. */
const TRANSITION_MS = 500;

const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light-en', options: LIGHT_ENGLISH, isDenseOnly: false },
  { name: 'dark-zh', options: DARK_CHINESE, isDenseOnly: false },
  { name: 'small-light-en', options: { ...LIGHT_ENGLISH, viewport: SMALL_VIEWPORT }, isDenseOnly: false },
  { name: 'small-dark-zh', options: { ...DARK_CHINESE, viewport: SMALL_VIEWPORT }, isDenseOnly: false },
  {
    name: 'tablet',
    options: { ...LIGHT_ENGLISH, viewport: { width: 820, height: 1180 } },
    isDenseOnly: true,
  },
];

/** Returns the height of the content that the screen's scroll view hides. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (view) => getComputedStyle(view).overflowY === 'auto' && !view.closest('[aria-hidden="true"]'),
    );
    return document.querySelector('[role="dialog"]')
      ? 0
      : Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ ...variant.options, deviceScaleFactor: 2 });

    for (const [sceneName, scene] of SCENES.filter(([, { isDense }]) => !variant.isDenseOnly || isDense)) {
      test(sceneName, async ({ app, page, viewport }) => {
        const basePath = `${OUTPUT_DIRECTORY}/${variant.name}/${sceneName}`;
        await openScene(app, scene);
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({ path: `${basePath}.png` });

        const hiddenHeight = await measureHiddenHeight(page);
        if (hiddenHeight === 0 || !viewport) return;
        await page.setViewportSize({ width: viewport.width, height: viewport.height + hiddenHeight });
        await page.screenshot({ path: `${basePath}.full.png` });
      });
    }
  });
}
