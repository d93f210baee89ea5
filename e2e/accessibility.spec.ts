import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { DARK_CHINESE, LIGHT_ENGLISH, SCENES } from './scenes';
import { openScene } from './scenes/Scene';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const options of [LIGHT_ENGLISH, DARK_CHINESE]) {
  test.describe(`${options.colorScheme} ${options.locale}`, () => {
    test.use(options);

    for (const [sceneName, scene] of SCENES) {
      test(`${sceneName} has no WCAG AA violation`, async ({ app, page }) => {
        await openScene(app, scene);
        // A dialog that is still fading in would fail the contrast check.
        await page.evaluate(() =>
          Promise.allSettled(
            document
              .getAnimations()
              .filter(({ effect }) => effect?.getTiming().iterations === 1)
              .map(({ finished }) => finished),
          ),
        );

        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_AA_TAGS)
          .setLegacyMode()
          .analyze();

        expect(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
          ),
        ).toEqual([]);
      });
    }
  });
}
