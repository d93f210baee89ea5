'worklet';

import { BALANCE_LIMIT } from './money';
import { requireRuleField } from './ruleFields';
import type { StakingStep, StrategyRules } from './types';

/** The state of a staking rule between bets. Each rule uses `multiplier` and at most one other field. */
export interface Progression {
  /** The next stake, in base units. */
  multiplier: number;
  stepIndex: number;
  cycleProfit: number;
  line: number[];
}

export interface Staking {
  initialState: Partial<Progression>;
  /** Updates `progression` in place after a main bet that won or lost. Flat staking has none. */
  advanceProgression?: (progression: Progression, isWin: boolean) => void;
}

/** No balance covers a larger multiplier, so this limit changes no stake. It keeps the state finite. */
function limitMultiplier(multiplier: number): number {
  return multiplier < BALANCE_LIMIT ? multiplier : BALANCE_LIMIT;
}

function createStepTableStaking(steps: StakingStep[]): Staking {
  return {
    initialState: { multiplier: steps[0].multiplier },
    advanceProgression: (progression, isWin) => {
      const step = steps[progression.stepIndex];
      progression.stepIndex = isWin ? step.nextIndexOnWin : step.nextIndexOnLoss;
      progression.multiplier = steps[progression.stepIndex].multiplier;
    },
  };
}

function createSequenceStaking(sequence: number[]): Staking {
  return createStepTableStaking(
    sequence.map((multiplier, index) => ({
      multiplier,
      nextIndexOnWin: 0,
      nextIndexOnLoss: (index + 1) % sequence.length,
    })),
  );
}

function createDoublingStaking(doublesAfter: 'win' | 'loss'): Staking {
  const doublesAfterWin = doublesAfter === 'win';
  return {
    initialState: {},
    advanceProgression: (progression, isWin) => {
      progression.multiplier = isWin === doublesAfterWin ? limitMultiplier(progression.multiplier * 2) : 1;
    },
  };
}

function createFibonacciStaking(): Staking {
  const multipliers = [1, 1];
  for (let index = 1; multipliers[index] < BALANCE_LIMIT; index++) {
    multipliers.push(multipliers[index] + multipliers[index - 1]);
  }
  return {
    initialState: {},
    advanceProgression: (progression, isWin) => {
      progression.stepIndex = isWin ? Math.max(progression.stepIndex - 2, 0) : progression.stepIndex + 1;
      progression.multiplier = multipliers[Math.min(progression.stepIndex, multipliers.length - 1)];
    },
  };
}

function createDalembertStaking(): Staking {
  return {
    initialState: {},
    advanceProgression: (progression, isWin) => {
      progression.multiplier = isWin ? Math.max(progression.multiplier - 1, 1) : progression.multiplier + 1;
    },
  };
}

function sumLineEnds(line: number[]): number {
  return line.length === 1 ? line[0] : limitMultiplier(line[0] + line[line.length - 1]);
}

function createLabouchereStaking(initialLine: number[]): Staking {
  return {
    initialState: { multiplier: sumLineEnds(initialLine), line: initialLine },
    advanceProgression: (progression, isWin) => {
      // `line` is replaced and never mutated, so copies of a progression can share it.
      const line = isWin ? progression.line.slice(1, -1) : progression.line.concat(progression.multiplier);
      progression.line = line.length === 0 ? initialLine : line;
      progression.multiplier = sumLineEnds(progression.line);
    },
  };
}

function createOscarsGrindStaking(): Staking {
  return {
    initialState: {},
    advanceProgression: (progression, isWin) => {
      progression.cycleProfit += isWin ? progression.multiplier : -progression.multiplier;
      if (progression.cycleProfit >= 1) {
        progression.cycleProfit = 0;
        progression.multiplier = 1;
      } else if (isWin) {
        progression.multiplier = Math.min(progression.multiplier + 1, 1 - progression.cycleProfit);
      }
    },
  };
}

export function createStaking(rules: StrategyRules): Staking {
  switch (rules.stakingRule) {
    case 'flat':
      return { initialState: {} };
    case 'martingale':
      return createDoublingStaking('loss');
    case 'reverse_martingale':
      return createDoublingStaking('win');
    case 'sequence':
      return createSequenceStaking(requireRuleField(rules, 'sequence'));
    case 'fibonacci':
      return createFibonacciStaking();
    case 'dalembert':
      return createDalembertStaking();
    case 'labouchere':
      return createLabouchereStaking(requireRuleField(rules, 'sequence'));
    case 'oscars_grind':
      return createOscarsGrindStaking();
    case 'step_table':
      return createStepTableStaking(requireRuleField(rules, 'stepTable'));
  }
}

export function createProgression(staking: Staking): Progression {
  const { multiplier = 1, stepIndex = 0, cycleProfit = 0, line = [] } = staking.initialState;
  return { multiplier, stepIndex, cycleProfit, line };
}
