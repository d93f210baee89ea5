import { buildSettings } from '../../test/builders/engineBuilders';
import { replayBets } from '../engine/replayBets';
import { decodeOutcomes, encodeOutcomes } from '../utils/parseOutcomes';
import { rulesSchema } from '../utils/strategySchema';
import { getTemplateRules, TEMPLATE_IDS, type TemplateId } from './templates';

function listBets(templateId: TemplateId, letters: string) {
  const source = { kind: 'recorded' as const, outcomesByShoe: [decodeOutcomes(letters)] };
  const rules = { ...getTemplateRules(templateId), baseUnit: 1 };
  return replayBets({ rules, source, settings: buildSettings(), checkpoints: [] }, 0);
}

it.each(TEMPLATE_IDS)('has valid rules for %s', (templateId) => {
  expect(rulesSchema.safeParse(getTemplateRules(templateId)).error).toBeUndefined();
});

// These templates bet on Banker, so B is a win.
it.each([
  ['grandMartingale', 'PPPBP', '1 3 7 15 1'],
  ['paroli', 'BBBBP', '1 2 4 1 2'],
  ['oneThreeTwoSix', 'BBBBB', '1 3 2 6 1'],
  ['oneThreeTwoFour', 'BBBBB', '1 3 2 4 1'],
  ['staircase', 'BPPBPPPPPP', '1 1 2 3 2 3 5 7 9 1'],
  ['twinParlay', 'PPPPPPP', '1 1 1 2 3 4 1'],
  ['twinParlay', 'PPPBPBBP', '1 1 1 2 4 3 6 1'],
] as const)('stakes %s over %s as %s', (templateId, letters, expected) => {
  expect(
    listBets(templateId, letters)
      .map(({ stake }) => stake)
      .join(' '),
  ).toBe(expected);
});

it.each([
  ['decisionBeforeLast', 'BPTPBB', '--BBPP'],
  ['againstStreak', 'BBBBBPPPPB', '----PP---B'],
] as const)('picks the sides of %s over %s as %s', (templateId, letters, expected) => {
  const sides = listBets(templateId, letters).map(({ side }) => (side ? encodeOutcomes([side]) : '-'));

  expect(sides.join('')).toBe(expected);
});
