import { runInNewContext } from 'node:vm';

import { buildRules, buildSettings, LARGEST_RULE_FIELDS } from '../../test/builders/engineBuilders';
import { runOnHermes } from '../../test/runOnHermes';
import { serializeWorklet } from '../../test/serializeWorklet';
import { runChunks } from '../services/simulation/runChunks';
import { type ChunkRequest, type ChunkResult, simulateChunk } from './chunk';
import { buildReports } from './report';
import { createNextRequest, type RunPlan } from './runPlan';
import { executePlan } from './simulate';
import { SIDE_RULES, STAKING_RULES, type StakingRule } from './types';

const RUNTIMES = {
  'an empty node:vm context': (expression: string) => runInNewContext(expression) as string,
  Hermes: (expression: string) => runOnHermes(`print(${expression})`).stdout,
};

function buildPlan(stakingRule: StakingRule): RunPlan {
  return {
    strategies: SIDE_RULES.map((sideRule) => ({
      rules: buildRules({ ...LARGEST_RULE_FIELDS, sideRule, stakingRule, bankroll: 500_000, betTie: true }),
      seriesResolution: 'hand',
    })),
    settings: buildSettings({ tableMaximum: 5000, shoesPerSession: 3 }),
    source: { kind: 'random', seed: '种子 abc', shoeCount: 130 },
  };
}

describe.each(Object.entries(RUNTIMES))('the serialized worklet in %s', (_, evaluateExpression) => {
  function runChunk(request: ChunkRequest) {
    const call = `${serializeWorklet(simulateChunk)}(${JSON.stringify(request)})`;
    return Promise.resolve(JSON.parse(evaluateExpression(`JSON.stringify(${call})`)) as ChunkResult);
  }

  it.each(STAKING_RULES)('gives the same %s reports as Node', async (stakingRule) => {
    const plan = buildPlan(stakingRule);

    const chunks = await runChunks({ runChunk }, plan, { signal: new AbortController().signal });

    expect(buildReports(plan, chunks)).toEqual(executePlan(plan));
  });
});

it('does not modify its request, which the worklet runtime caches by identity', () => {
  const plan = buildPlan('labouchere');
  const request = createNextRequest(plan, [simulateChunk(createNextRequest(plan, [])!)])!;
  const expected = JSON.stringify(request);

  simulateChunk(request);

  expect(JSON.stringify(request)).toBe(expected);
});
