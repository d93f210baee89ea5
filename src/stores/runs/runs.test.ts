import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildRules, buildSettings } from '../../../test/builders/engineBuilders';
import {
  buildRunEntries,
  buildStrategy,
  buildStrategyEntry,
  SAMPLE_LOCK,
} from '../../../test/builders/recordBuilders';
import { createTestServices } from '../../../test/fakes/createTestServices';
import { readStoredEntries } from '../../../test/fakes/storageFaults';
import { simulateStrategy } from '../../engine/simulate';
import type { StrategyRecord } from '../../storage/records/strategyRecord';
import { createStores } from '../createStores';
import { readRunDetail } from './runDetail';

const LASTING_RULES = buildRules({ sideRule: 'always_banker', bankroll: 10_000_000 });

async function runStrategy(
  overrides: Partial<StrategyRecord>,
  shoeCount: number,
  settings = buildSettings(),
) {
  await AsyncStorage.multiSet([
    buildStrategyEntry(buildStrategy('strategy', { rules: LASTING_RULES, ...overrides })),
  ]);
  const source = { kind: 'random', seed: 'abc', shoeCount } as const;
  await createStores(createTestServices()).simulation.startRun({
    id: 'run',
    strategyIds: ['strategy'],
    settings,
    source,
  });
  return (await readRunDetail('run')).reports[0];
}

it('reads back the report that the engine computes', async () => {
  const { shoeResults: _shoeResults, ...expected } = simulateStrategy(LASTING_RULES, {
    ...buildSettings(),
    shoeCount: 250,
    seed: 'abc',
  });

  expect(await runStrategy({}, 250)).toMatchObject(expected);
});

it.each([
  ['flat stakes', LASTING_RULES, buildSettings()],
  [
    'large, uneven amounts',
    { ...LASTING_RULES, stakingRule: 'martingale', baseUnit: 1777 } as const,
    buildSettings({ commissionPct: 0.01, tableMaximum: 49_999 }),
  ],
])('stores a 10,000-shoe report with %s in at most 150 KB', async (_, rules, settings) => {
  const report = await runStrategy({ rules }, 10_000, settings);

  expect(report.shoesPlayed).toBe(10_000);
  expect(Object.values(await readStoredEntries('third-card/run')).join('').length).toBeLessThanOrEqual(
    150_000,
  );
});

it('removes the chunks of a finished run', async () => {
  await runStrategy({}, 250);

  expect(await readStoredEntries('third-card/run-chunk/')).toEqual({});
});

it('removes the bodies that a fault left without a run record', async () => {
  const [, ...bodyEntries] = buildRunEntries([buildStrategy('other')], { id: 'orphan' });
  await AsyncStorage.multiSet(bodyEntries);

  await runStrategy({}, 1);

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.endsWith('orphan'))).toEqual([]);
});

it('keeps the bodies of an unreadable run record', async () => {
  await AsyncStorage.multiSet([
    ...buildRunEntries([buildStrategy('other')], { id: 'newer' }),
    ['third-card/run/newer', '{"version":2}'],
  ]);

  await runStrategy({}, 1);

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.endsWith('newer'))).toHaveLength(3);
});

describe('the report of a locked strategy', () => {
  it('has no rule or stake field', async () => {
    expect(JSON.stringify(await runStrategy({ lock: SAMPLE_LOCK }, 250))).not.toMatch(
      /rule|unit|stake|wagered|progression/i,
    );
  });

  it('has only end-of-shoe points', async () => {
    const { bankrollSeries, shoeNets } = await runStrategy({ lock: SAMPLE_LOCK }, 20);

    expect(
      bankrollSeries.slice(1).map(({ balance }, index) => balance - bankrollSeries[index].balance),
    ).toEqual(shoeNets);
  });
});
