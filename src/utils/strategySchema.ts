import { z } from 'zod';

import { LIMITS } from '../config/limits';
import { BALANCE_LIMIT } from '../engine/money';
import { getUsedRuleFields, OPTIONAL_RULE_FIELDS } from '../engine/ruleFields';
import { type HistoryTrigger, SIDE_RULES, SIDES, STAKING_RULES, type StrategyRules } from '../engine/types';
import { addInputError, createLengthCheck, nameSchema } from './inputSchemas';

export const multiplierSchema = z.int().min(1).max(LIMITS.multiplier);

const winnerLettersSchema = z
  .string()
  .regex(/^[PB]+$/)
  .max(LIMITS.patternLength);

export const stepSchema = z.object({
  multiplier: multiplierSchema,
  nextIndexOnWin: z.int().min(0),
  nextIndexOnLoss: z.int().min(0),
});

export const triggerSchema = z.object({ suffix: winnerLettersSchema, side: z.enum(SIDES).nullable() });

/** The limits of each rule field. The editor, storage and locked files all validate with these. */
export const ruleFieldSchemas = {
  sideRule: z.enum(SIDE_RULES),
  pattern: winnerLettersSchema.nullable(),
  historyTable: z.array(triggerSchema).min(1).max(LIMITS.triggerCount).nullable(),
  stakingRule: z.enum(STAKING_RULES),
  sequence: z.array(multiplierSchema).min(1).max(LIMITS.sequenceLength).nullable(),
  stepTable: z.array(stepSchema).min(1).max(LIMITS.stepCount).nullable(),
  baseUnit: z.int().min(1),
  bankroll: z.int().min(1).max(LIMITS.bankroll),
  stopLoss: z.int().min(1).nullable(),
  takeProfit: z.int().min(1).max(BALANCE_LIMIT).nullable(),
  betTie: z.boolean(),
};

export function checkUniqueSuffix(
  trigger: HistoryTrigger,
  others: HistoryTrigger[],
  context: z.RefinementCtx,
): void {
  if (others.some(({ suffix }) => suffix === trigger.suffix)) {
    addInputError(context, { code: 'duplicate_trigger' }, ['suffix']);
  }
}

/** Reports the faults that involve more than one rule field or table entry. */
export function checkRuleConsistency(rules: StrategyRules, context: z.RefinementCtx): void {
  const { baseUnit, bankroll, stopLoss, stepTable, historyTable } = rules;
  if (bankroll >= 1 && baseUnit > bankroll) {
    addInputError(context, { code: 'unit_above_bankroll', limit: bankroll }, ['baseUnit']);
  }
  if (bankroll >= 1 && stopLoss !== null && stopLoss >= bankroll) {
    addInputError(context, { code: 'stop_loss_not_below_bankroll', limit: bankroll }, ['stopLoss']);
  }
  const usedFields = getUsedRuleFields(rules);
  for (const field of OPTIONAL_RULE_FIELDS) {
    if (usedFields[field] && rules[field] === null) addInputError(context, { code: 'required' }, [field]);
  }
  stepTable?.forEach(({ nextIndexOnWin, nextIndexOnLoss }, index) => {
    if (Math.max(nextIndexOnWin, nextIndexOnLoss) >= stepTable.length) {
      addInputError(context, { code: 'missing_step' }, ['stepTable', index]);
    }
  });
  historyTable?.forEach((trigger, index) =>
    checkUniqueSuffix(trigger, historyTable.slice(0, index), context),
  );
}

export const rulesSchema = z.object(ruleFieldSchemas).superRefine(checkRuleConsistency);

export const strategyContentSchema = z.object({
  name: nameSchema,
  notes: z.string().superRefine(createLengthCheck(0, LIMITS.notesLength)),
  rules: rulesSchema,
});

/** The part of a strategy that its author writes, after validation. */
export type StrategyContent = z.output<typeof strategyContentSchema>;
