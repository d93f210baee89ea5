'worklet';

import type { StrategyRules } from './types';

export const OPTIONAL_RULE_FIELDS = ['pattern', 'historyTable', 'sequence', 'stepTable'] as const;
type OptionalRuleField = (typeof OPTIONAL_RULE_FIELDS)[number];

/** Returns, for each optional field, whether `sideRule` or `stakingRule` reads it. */
export function getUsedRuleFields({
  sideRule,
  stakingRule,
}: Pick<StrategyRules, 'sideRule' | 'stakingRule'>): Record<OptionalRuleField, boolean> {
  return {
    pattern: sideRule === 'pattern',
    historyTable: sideRule === 'history_table',
    sequence: stakingRule === 'sequence' || stakingRule === 'labouchere',
    stepTable: stakingRule === 'step_table',
  };
}

export function requireRuleField<Field extends OptionalRuleField>(
  rules: StrategyRules,
  field: Field,
): NonNullable<StrategyRules[Field]> {
  const value = rules[field];
  if (!value?.length) {
    throw new TypeError(
      `${field} must not be empty for sideRule ${rules.sideRule} and stakingRule ${rules.stakingRule}`,
    );
  }
  return value;
}
