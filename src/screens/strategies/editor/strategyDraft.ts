import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getUsedRuleFields, OPTIONAL_RULE_FIELDS } from '../../../engine/ruleFields';
import type {
  HistoryTrigger,
  SideRule,
  StakingRule,
  StakingStep,
  StrategyRules,
} from '../../../engine/types';
import { formatNumber, formatOptionalNumber } from '../../../utils/formatNumbers';
import {
  addInputError,
  createTextSchema,
  optionalWholeNumberTextSchema,
  wholeNumberTextSchema,
} from '../../../utils/inputSchemas';
import { isNameTaken } from '../../../utils/names';
import { parseSequence } from '../../../utils/parseNumbers';
import { parsePattern } from '../../../utils/parseOutcomes';
import {
  checkRuleConsistency,
  ruleFieldSchemas,
  type StrategyContent,
  strategyContentSchema,
} from '../../../utils/strategySchema';

/**
 * The editor's fields as typed. It keeps the fields of rules that are not chosen, in case the user returns.
 */
export interface StrategyDraft {
  name: string;
  notes: string;
  sideRule: SideRule;
  pattern: string;
  historyTable: HistoryTrigger[];
  stakingRule: StakingRule;
  sequence: string;
  stepTable: StakingStep[];
  baseUnit: string;
  bankroll: string;
  stopLoss: string;
  takeProfit: string;
  betTie: boolean;
}

export type StrategyForm = UseFormReturn<StrategyDraft, unknown, StrategyContent>;

const INITIAL_TRIGGERS: HistoryTrigger[] = [{ suffix: 'BBBB', side: 'player' }];

const INITIAL_STEPS: StakingStep[] = [
  { multiplier: 1, nextIndexOnWin: 1, nextIndexOnLoss: 0 },
  { multiplier: 2, nextIndexOnWin: 0, nextIndexOnLoss: 0 },
];

const draftRuleSchemas = {
  ...ruleFieldSchemas,
  pattern: createTextSchema(parsePattern).nullable().pipe(ruleFieldSchemas.pattern),
  sequence: createTextSchema(parseSequence).nullable().pipe(ruleFieldSchemas.sequence),
  baseUnit: wholeNumberTextSchema.pipe(ruleFieldSchemas.baseUnit),
  bankroll: wholeNumberTextSchema.pipe(ruleFieldSchemas.bankroll),
  stopLoss: optionalWholeNumberTextSchema.pipe(ruleFieldSchemas.stopLoss),
  takeProfit: optionalWholeNumberTextSchema.pipe(ruleFieldSchemas.takeProfit),
};

const draftRulesSchema = z.object(draftRuleSchemas).superRefine(checkRuleConsistency);

function clearUnusedFields(draft: StrategyDraft): unknown {
  const usedFields = getUsedRuleFields(draft);
  const unusedFields = OPTIONAL_RULE_FIELDS.filter((field) => !usedFields[field]);
  return { ...draft, ...Object.fromEntries(unusedFields.map((field) => [field, null])) };
}

export function createDraft({ name, notes, rules }: StrategyContent): StrategyDraft {
  return {
    ...rules,
    name,
    notes,
    pattern: rules.pattern ?? '',
    historyTable: rules.historyTable ?? INITIAL_TRIGGERS,
    sequence: rules.sequence?.join(', ') ?? '',
    stepTable: rules.stepTable ?? INITIAL_STEPS,
    baseUnit: formatNumber(rules.baseUnit),
    bankroll: formatNumber(rules.bankroll),
    stopLoss: formatOptionalNumber(rules.stopLoss),
    takeProfit: formatOptionalNumber(rules.takeProfit),
  };
}

export function createDraftSchema(takenNames: readonly string[]): z.ZodType<StrategyContent, StrategyDraft> {
  const { name: nameSchema, notes: notesSchema } = strategyContentSchema.shape;
  const uniqueNameSchema = nameSchema.superRefine((name, context) => {
    if (isNameTaken(name, takenNames)) addInputError(context, { code: 'name_taken' });
  });
  const fieldsSchema = z.object({ name: uniqueNameSchema, notes: notesSchema, ...draftRuleSchemas });
  return z
    .custom<StrategyDraft>()
    .transform(clearUnusedFields)
    .pipe(fieldsSchema.superRefine(checkRuleConsistency))
    .transform(({ name, notes, ...rules }) => ({ name, notes, rules }));
}

/** Returns the rules that decide the stakes of `draft`, or null while one of those fields is invalid. */
export function parseStakingRules(draft: StrategyDraft): StrategyRules | null {
  return draftRulesSchema.safeParse(clearUnusedFields({ ...draft, sideRule: 'always_player' })).data ?? null;
}
