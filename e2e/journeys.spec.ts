import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getTemplateRules } from '../src/data/templates';
import { simulateStrategy } from '../src/engine/simulate';
import { formatSignedMoney } from '../src/utils/formatNumbers';
import { buildSettings } from '../test/builders/engineBuilders';
import { buildStrategy, buildStrategyEntry } from '../test/builders/recordBuilders';
import { test } from './fixtures';

const STRATEGY_ENTRY = buildStrategyEntry(buildStrategy('Mine'));

for (const locale of ['en-US', 'zh-TW']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('takes a new user to a saved 10,000-shoe report', async ({ app, page }) => {
      const { risk } = simulateStrategy(getTemplateRules('martingale'), {
        ...buildSettings(),
        shoeCount: 10_000,
        seed: 'abc',
      });
      await app.launchApp({ isFirstLaunch: true });
      await app.findControl('checkbox', 'welcome.adult').click();
      await app.pressButton('welcome.continue');

      await app.openTab('strategies');
      await app.pressButton('templates.martingale.name');
      await app.pressButton('common.save');
      await app.pressButton('simulation.title');
      await app.fillField('simulation.shoeCount', '10000');
      await app.fillField('game.optionalSeed', 'abc');
      await app.pressButton('simulation.run');
      await app.waitForText('reports.net');
      await page.reload();
      await app.openTab('reports');
      await app.pressButton('templates.martingale.name');
      await app.selectOption('reports.views.risk');

      await expect(page.getByLabel(`${app.t('risk.mean')}: ${formatSignedMoney(risk!.mean)} `)).toBeVisible();
    });
  });
}

test('tests a strategy on a pasted scoreboard', async ({ app, page }) => {
  await app.launchApp({ entries: [STRATEGY_ENTRY] });
  await app.openTab('shoe');
  await app.pressButton('shoe.new');
  await app.selectOption('shoe.modes.results.name');
  await app.pressButton('shoe.start');

  await app.pressButton('shoe.results.paste');
  await app.fillField('shoe.results.pasteField', 'P P B T P');
  await app.pressButton('shoe.results.add');
  await app.pressButton('shoe.end');
  await app.pressRow('Options for Shoe 1');
  await app.pressButton('shoe.backtest');
  await app.pressButton('simulation.run');

  await expect(page.getByLabel('Net result: +20')).toBeVisible();
});

test('imports a downloaded export as a locked strategy', async ({ app, page }) => {
  await app.launchApp({ entries: [STRATEGY_ENTRY] });
  await app.openTab('strategies');
  await app.pressRow('Mine');
  await app.pressButton('transfer.exportTitle');
  await app.fillField('transfer.passphrase', 'testpass1');
  await app.fillField('transfer.confirmation', 'testpass1');
  const download = page.waitForEvent('download');
  await app.pressButton('common.save');
  const bytes = readFileSync(await (await download).path());

  await app.pressButton('common.back');
  await app.pressButton('transfer.import');
  await app.chooseFile('renamed.txt', bytes);
  await app.fillField('transfer.passphrase', 'testpass1');
  await app.pressButton('transfer.import');

  await expect(page.getByLabel('Rules: Hidden')).toBeVisible();
});

test('ends the trial from the dev controls', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('settings');

  await page.keyboard.press('F2');
  await page.getByRole('radio', { name: '25', exact: true }).click();
  await app.pressRow('Close dev controls');

  await expect(app.findText('Your free day has ended')).toBeVisible();
});
