import { buildRules } from '../../../../test/builders/engineBuilders';
import { getTemplateRules, TEMPLATE_IDS } from '../../../data/templates';
import { convertIssue } from '../../../utils/inputSchemas';
import { createDraft, createDraftSchema, type StrategyDraft } from './strategyDraft';

function parseDraft(overrides: Partial<StrategyDraft>) {
  const draft = { ...createDraft({ name: 'Name', notes: '', rules: buildRules() }), ...overrides };
  return createDraftSchema([]).safeParse(draft, { error: (issue) => convertIssue(issue).code });
}

it.each(TEMPLATE_IDS)('returns the rules of %s unchanged', (templateId) => {
  const content = { name: 'Name', notes: 'Notes', rules: getTemplateRules(templateId) };

  expect(parseDraft(createDraft(content)).data).toEqual(content);
});

it.each<[string, Partial<StrategyDraft>]>([
  ['name required', { name: '  ' }],
  ['name too_long', { name: 'x'.repeat(41) }],
  ['notes too_long', { notes: 'x'.repeat(501) }],
  ['baseUnit unit_above_bankroll', { baseUnit: '1001' }],
  ['baseUnit not_whole', { baseUnit: '10.5' }],
  ['bankroll too_small', { bankroll: '0' }],
  ['bankroll too_large', { bankroll: '10,000,001' }],
  ['bankroll bad_grouping', { bankroll: '1,00' }],
  ['stopLoss stop_loss_not_below_bankroll', { stopLoss: '1000' }],
  ['takeProfit too_small', { takeProfit: '0' }],
  ['takeProfit too_large', { takeProfit: '9'.repeat(400) }],
  ['pattern required', { sideRule: 'pattern' }],
  ['pattern too_many_entries', { sideRule: 'pattern', pattern: 'B'.repeat(21) }],
  ['sequence required', { stakingRule: 'labouchere' }],
  ['sequence too_small', { stakingRule: 'sequence', sequence: '1 0 2' }],
  ['sequence too_large', { stakingRule: 'sequence', sequence: '1 10001' }],
  ['sequence too_many_entries', { stakingRule: 'sequence', sequence: '1 '.repeat(21) }],
])('reports only the error %s', (expected, overrides) => {
  expect(
    parseDraft(overrides).error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`),
  ).toEqual([expected]);
});

it('ignores invalid text in the field of a rule that is not chosen', () => {
  expect(parseDraft({ pattern: 'invalid' }).data?.rules.pattern).toBeNull();
});

it('counts a name in code points', () => {
  expect(parseDraft({ name: '🂡'.repeat(40) }).success).toBe(true);
});
