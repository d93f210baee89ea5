import { screen } from '@testing-library/react-native';

import { simulateStrategy } from '../../src/engine/simulate';
import { formatNumber, formatSignedMoney } from '../../src/utils/formatNumbers';
import { buildRules, buildSettings } from '../builders/engineBuilders';
import { buildStrategy, buildStrategyEntry, type StorageEntry } from '../builders/recordBuilders';
import { fillFields, launchApp, openTab, pressButtons } from './appDriver';

/** Its bankroll lasts through every run of the tests. */
export const STEADY_STRATEGY = buildStrategy('Steady', { rules: buildRules({ bankroll: 1_000_000 }) });

export async function openSetup(entries: StorageEntry[] = []) {
  const services = await launchApp([buildStrategyEntry(STEADY_STRATEGY), ...entries]);
  await openTab('Strategies');
  await pressButtons('Steady', 'Simulate');
  return services;
}

export async function runShoes(shoeCount: number): Promise<void> {
  await fillFields({ Shoes: String(shoeCount), 'Seed (optional)': 'abc' });
  await pressButtons('Run');
}

/** Starts a run of 500 shoes that waits after the first 200. */
export async function startPausedRun() {
  const services = await openSetup();
  services.simulation.pausingShoeIndex = 200;
  await runShoes(500);
  return services;
}

/** Returns the net result and the bet counts of the open report, as a screen reader gets them. */
export function readReportLabels(): string[] {
  return [/^Net result: /, /^Won: /].map(
    (label) => screen.getByLabelText(label).props['aria-label'] as string,
  );
}

/** Returns what `readReportLabels` should give after `runShoes(shoeCount)`. */
export function calculateReportLabels(shoeCount: number): string[] {
  const report = simulateStrategy(STEADY_STRATEGY.rules, { ...buildSettings(), shoeCount, seed: 'abc' });
  const [wins, losses, ties] = [report.wins, report.losses, report.ties].map(formatNumber);
  return [`Net result: ${formatSignedMoney(report.net)}`, `Won: ${wins}, Lost: ${losses}, Tied: ${ties}`];
}
