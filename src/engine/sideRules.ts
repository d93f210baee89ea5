'worklet';

import { requireRuleField } from './ruleFields';
import type { HistoryTrigger, Outcome, Side, StrategyRules } from './types';

/** The side of the main bet on each hand of a shoe. Null is no bet. It can be longer than the shoe. */
export type BetSides = (Side | null)[];

/** A trigger's suffix as bits, with the newest winner in bit 0 and Banker as 1. */
interface EncodedTrigger {
  length: number;
  mask: number;
  bits: number;
  side: Side | null;
}

const FOLLOW_LAST_TRIGGERS: HistoryTrigger[] = [
  { suffix: 'P', side: 'player' },
  { suffix: 'B', side: 'banker' },
];

const OPPOSITE_LAST_TRIGGERS: HistoryTrigger[] = [
  { suffix: 'P', side: 'banker' },
  { suffix: 'B', side: 'player' },
];

function encodeTrigger({ suffix, side }: HistoryTrigger): EncodedTrigger {
  let bits = 0;
  for (const letter of suffix) bits = (bits << 1) | (letter === 'B' ? 1 : 0);
  return { length: suffix.length, mask: (1 << suffix.length) - 1, bits, side };
}

function findTriggeredSide(triggers: EncodedTrigger[], winnerBits: number, winnerCount: number): Side | null {
  for (let index = 0; index < triggers.length; index++) {
    const trigger = triggers[index];
    if ((winnerBits & trigger.mask) === trigger.bits && trigger.length <= winnerCount) return trigger.side;
  }
  return null;
}

/** Returns the bet side for each of a shoe's `outcomes`, using only the outcomes before that hand. */
type SideSelector = (outcomes: readonly Outcome[]) => BetSides;

function createFixedSelector(side: Side): SideSelector {
  const sides: BetSides = [];
  return (outcomes) => {
    while (sides.length < outcomes.length) sides.push(side);
    return sides;
  };
}

function createPatternSelector(pattern: string): SideSelector {
  const patternSides = Array.from(pattern, (letter): Side => (letter === 'B' ? 'banker' : 'player'));
  return (outcomes) => {
    let winnerCount = 0;
    return outcomes.map((outcome) => {
      const side = patternSides[winnerCount % patternSides.length];
      if (outcome !== 'tie') winnerCount++;
      return side;
    });
  };
}

function createHistorySelector(historyTable: HistoryTrigger[]): SideSelector {
  const longestFirst = historyTable.map(encodeTrigger).sort((first, second) => second.length - first.length);
  return (outcomes) => {
    let winnerBits = 0;
    let winnerCount = 0;
    return outcomes.map((outcome) => {
      const side = findTriggeredSide(longestFirst, winnerBits, winnerCount);
      if (outcome !== 'tie') {
        winnerBits = (winnerBits << 1) | (outcome === 'banker' ? 1 : 0);
        winnerCount++;
      }
      return side;
    });
  };
}

export function createSideSelector(rules: StrategyRules): SideSelector {
  switch (rules.sideRule) {
    case 'always_banker':
      return createFixedSelector('banker');
    case 'always_player':
      return createFixedSelector('player');
    case 'follow_last':
      return createHistorySelector(FOLLOW_LAST_TRIGGERS);
    case 'opposite_last':
      return createHistorySelector(OPPOSITE_LAST_TRIGGERS);
    case 'pattern':
      return createPatternSelector(requireRuleField(rules, 'pattern'));
    case 'history_table':
      return createHistorySelector(requireRuleField(rules, 'historyTable'));
  }
}
