import { expect } from '@playwright/test';

import { buildRules } from '../test/builders/engineBuilders';
import {
  buildRandomShoe,
  buildRunEntries,
  buildShoeEntry,
  buildStrategy,
  buildStrategyEntry,
} from '../test/builders/recordBuilders';
import { test } from './fixtures';
import type { PreviewApp } from './PreviewApp';

const STRATEGY = buildStrategy('Mine', { rules: buildRules({ bankroll: 10_000_000 }) });

async function openShoe(app: PreviewApp, ...shoe: Parameters<typeof buildShoeEntry>) {
  await app.launchApp({ entries: [buildShoeEntry(...shoe)] });
  await app.openTab('shoe');
  await app.pressRow('Saved shoe');
}

async function openReport(app: PreviewApp, shoeCount: number) {
  await app.launchApp({ entries: buildRunEntries([STRATEGY], { shoeCount }) });
  await app.openTab('reports');
  await app.pressRow('Mine');
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 320, height: 568 },
]) {
  test(`fits the hands, prompt, a road and the keys in ${viewport.width} × ${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);

    await openShoe(app, { ...buildRandomShoe('abc', 30), mode: 'manual' }, { status: 'in_progress' });

    const parts = [
      page.getByLabel(/^Banker: /),
      page.getByText(/Enter Player’s/),
      page.getByLabel(/^Bead road/),
      page.getByLabel('Undo'),
    ];
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
  });
}

test('deletes a strategy with a swipe', async ({ app }) => {
  await app.launchApp({ entries: [buildStrategyEntry(STRATEGY)] });
  await app.openTab('strategies');

  await app.swipeRowLeft('Mine');
  await app.pressRow('Delete Mine');
  await app.pressButton('common.delete');

  await expect(app.findText('No strategies yet')).toBeVisible();
});

test('shows the bankroll under the finger', async ({ app, page }) => {
  await openReport(app, 5);

  await page.getByLabel(/^Bankroll chart/).tap({ position: { x: 10, y: 50 }, force: true });

  await expect(app.findText('Hand 0: 10,000,000')).toBeVisible();
});

test('renders only part of a 10,000-row shoe table', async ({ app, page }) => {
  await openReport(app, 10_000);

  await app.selectOption('reports.views.shoes');
  await page.getByLabel(/^Shoe 20: /).waitFor();

  expect(await page.getByLabel(/^Shoe [\d,]+: /).count()).toBeLessThan(200);
});

test('enters no card from a double tap on Start', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('shoe');
  await app.pressButton('shoe.new');
  await app.findControl('button', 'shoe.start').hover();
  // With the timers paused, the two taps are close together however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await app.pressButton('shoe.start');
  await app.waitForText('shoe.end');
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await expect(app.findText('416 cards left')).toBeVisible();
});
