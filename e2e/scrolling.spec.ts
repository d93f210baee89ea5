import { expect } from '@playwright/test';

import { COLORS_BY_SCHEME } from '../src/styles/theme';
import { buildResultShoe, buildShoeEntry } from '../test/builders/recordBuilders';
import { test } from './fixtures';

test.describe('a shoe of 100 results that starts with its only tie', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      entries: [buildShoeEntry(buildResultShoe(`T${'PB'.repeat(49)}P`), { status: 'in_progress' })],
    });
    await app.openTab('shoe');
    await app.pressRow('Saved shoe');
  });

  test('scrolls back to its first result', async ({ page }) => {
    await page.getByRole('button', { name: 'Hand 100: Player' }).hover();

    await page.mouse.wheel(-5000, 0);

    await expect(page.getByRole('button', { name: 'Hand 1: Tie' })).toBeInViewport({ ratio: 1 });
  });

  test('scrolls its bead road back to the first column', async ({ page }) => {
    const road = page.getByLabel(/^Bead road/);
    await road.hover();

    await page.mouse.wheel(-5000, 0);

    await expect(road.locator(`path[fill="${COLORS_BY_SCHEME.light.tie}"]`)).toBeInViewport();
  });

  test('keeps the newest result in view', async ({ app, page }) => {
    await app.pressButton('game.outcomes.tie', 3);

    await expect(page.getByRole('button', { name: 'Hand 103: Tie' })).toBeInViewport({ ratio: 1 });
  });

  test('keeps the newest mark of the big road in view', async ({ app, page }) => {
    await app.pressButton('game.outcomes.tie', 3);

    await expect(page.getByRole('group', { name: /^Big road/ }).getByText('3')).toBeInViewport();
  });
});

test('shows the answer buttons again for the next drill question', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp();
  await app.pressButton('drill.start');
  await app.pressRow('Draws');
  await page.getByRole('img', { name: /missed$/ }).scrollIntoViewIfNeeded();

  await app.pressButton('drill.next');

  await expect(page.getByRole('button', { name: 'Draws' })).toBeInViewport({ ratio: 1 });
});
