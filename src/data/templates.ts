import { DEFAULT_RULES } from '../config/defaults';
import type { StakingStep, StrategyRules } from '../engine/types';

/** Goes forward after each win. A loss, or a win on the last multiplier, restarts. */
function buildWinProgression(multipliers: number[]): StakingStep[] {
  return multipliers.map((multiplier, index) => ({
    multiplier,
    nextIndexOnWin: (index + 1) % multipliers.length,
    nextIndexOnLoss: 0,
  }));
}

/** Goes forward after a loss and back after a win. A loss on the last multiplier restarts. */
function buildStaircase(multipliers: number[]): StakingStep[] {
  return multipliers.map((multiplier, index) => ({
    multiplier,
    nextIndexOnWin: Math.max(index - 1, 0),
    nextIndexOnLoss: (index + 1) % multipliers.length,
  }));
}

/**
 * Each level has two steps: its multiplier, then double that after a win. Any loss goes to the next level.
 */
function buildTwinParlay(levels: number[]): StakingStep[] {
  return levels.flatMap((multiplier, levelIndex) => {
    const nextIndexOnLoss = 2 * ((levelIndex + 1) % levels.length);
    return [
      { multiplier, nextIndexOnWin: 2 * levelIndex + 1, nextIndexOnLoss },
      { multiplier: 2 * multiplier, nextIndexOnWin: 0, nextIndexOnLoss },
    ];
  });
}

/** How each template differs from `DEFAULT_RULES`. Names and descriptions are in the translations. */
const TEMPLATE_OVERRIDES = {
  flatBanker: {},
  martingale: { stakingRule: 'martingale' },
  grandMartingale: {
    stakingRule: 'sequence',
    sequence: [1, 3, 7, 15, 31, 63, 127, 255, 511, 1023, 2047, 4095, 8191],
  },
  paroli: { stakingRule: 'step_table', stepTable: buildWinProgression([1, 2, 4]) },
  oneThreeTwoSix: { stakingRule: 'step_table', stepTable: buildWinProgression([1, 3, 2, 6]) },
  oneThreeTwoFour: { stakingRule: 'step_table', stepTable: buildWinProgression([1, 3, 2, 4]) },
  fibonacci: { stakingRule: 'fibonacci' },
  dalembert: { stakingRule: 'dalembert' },
  labouchere: { stakingRule: 'labouchere', sequence: [1, 2, 3] },
  oscarsGrind: { stakingRule: 'oscars_grind' },
  staircase: { stakingRule: 'step_table', stepTable: buildStaircase([1, 2, 3, 5, 7, 9]) },
  twinParlay: { stakingRule: 'step_table', stepTable: buildTwinParlay([1, 1, 1, 2, 3, 4]) },
  decisionBeforeLast: {
    sideRule: 'history_table',
    historyTable: [
      { suffix: 'PB', side: 'player' },
      { suffix: 'PP', side: 'player' },
      { suffix: 'BP', side: 'banker' },
      { suffix: 'BB', side: 'banker' },
    ],
  },
  againstStreak: {
    sideRule: 'history_table',
    historyTable: [
      { suffix: 'BBBB', side: 'player' },
      { suffix: 'PPPP', side: 'banker' },
    ],
  },
} satisfies Record<string, Partial<StrategyRules>>;

export type TemplateId = keyof typeof TEMPLATE_OVERRIDES;

export const TEMPLATE_IDS = Object.keys(TEMPLATE_OVERRIDES) as TemplateId[];

export function getTemplateRules(templateId: TemplateId): StrategyRules {
  return { ...DEFAULT_RULES, ...TEMPLATE_OVERRIDES[templateId] };
}
