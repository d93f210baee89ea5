import { calculateTotal, getCardValue, shouldPlayerDraw } from './drawingRules';
import { createRandomState, generateWords, type RandomState, WORD_RANGE } from './random';
import {
  getCaseId,
  isDrawCase,
  NON_NATURAL_TOTALS,
  RULE_CASES,
  type RuleCase,
  SHARED_ROW_TOTAL,
} from './ruleCases';
import { RANKS } from './shuffle';
import type { HandCards, Rank, Side } from './types';

/** The result of the latest answer to each case, by case id. A case that was never asked is absent. */
export type DrillProgress = Partial<Record<string, 'correct' | 'missed'>>;

export interface DrillQuestion {
  ruleCase: RuleCase;
  hand: HandCards;
  /** The side that draws or stands. */
  side: Side;
}

const QUESTIONS_PER_ROUND = 10;
const PROGRESS_WEIGHTS = { correct: 1, unseen: 4, missed: 20 };
const BORDERLINE_WEIGHT = 3;

/** Banker's table has three quarters of the cases; this weight keeps the other kinds in most rounds. */
const SMALL_KIND_WEIGHT = 2;

const DRAWING_TOTALS = NON_NATURAL_TOTALS.filter(shouldPlayerDraw);
const STANDING_TOTALS = NON_NATURAL_TOTALS.filter((total) => !shouldPlayerDraw(total));

function generateFraction(state: RandomState): number {
  return generateWords(state, 1)[0] / WORD_RANGE;
}

function pickItem<Item>(state: RandomState, items: readonly Item[]): Item {
  return items[Math.floor(generateFraction(state) * items.length)];
}

function generatePair(state: RandomState, totals: readonly number[]): Rank[] {
  const total = pickItem(state, totals);
  const first = pickItem(state, RANKS);
  const secondRanks = RANKS.filter((rank) => calculateTotal([first, rank]) === total);
  return [first, pickItem(state, secondRanks)];
}

function generateQuestion(state: RandomState, ruleCase: RuleCase): DrillQuestion {
  function buildQuestion(side: Side, playerTotals: number[], bankerTotals: number[]): DrillQuestion {
    const playerCards = generatePair(state, playerTotals);
    return { ruleCase, side, hand: { playerCards, bankerCards: generatePair(state, bankerTotals) } };
  }

  const { total } = ruleCase;
  switch (ruleCase.kind) {
    case 'natural':
      // The question is about the other side, on a total that would draw without the natural.
      return ruleCase.side === 'player'
        ? buildQuestion('banker', [total], DRAWING_TOTALS)
        : buildQuestion('player', DRAWING_TOTALS, [total]);
    case 'player':
      return buildQuestion('player', [total], NON_NATURAL_TOTALS);
    case 'banker_after_stand':
      return buildQuestion('banker', STANDING_TOTALS, [total]);
    case 'banker_table': {
      const rowTotals = total === SHARED_ROW_TOTAL ? NON_NATURAL_TOTALS.slice(0, total + 1) : [total];
      const question = buildQuestion('banker', DRAWING_TOTALS, rowTotals);
      const thirdRanks = RANKS.filter((rank) => getCardValue(rank) === ruleCase.thirdCardValue);
      question.hand.playerCards.push(pickItem(state, thirdRanks));
      return question;
    }
  }
}

/** A case is borderline when a total one higher or one lower has the opposite answer. */
function isBorderline(ruleCase: RuleCase): boolean {
  return [ruleCase.total - 1, ruleCase.total + 1].some(
    (total) => isDrawCase({ ...ruleCase, total }) !== isDrawCase(ruleCase),
  );
}

function calculateWeight(ruleCase: RuleCase, progress: DrillProgress): number {
  const progressWeight = PROGRESS_WEIGHTS[progress[getCaseId(ruleCase)] ?? 'unseen'];
  const kindWeight = ruleCase.kind === 'banker_table' ? 1 : SMALL_KIND_WEIGHT;
  return progressWeight * kindWeight * (isBorderline(ruleCase) ? BORDERLINE_WEIGHT : 1);
}

/** Returns questions on distinct cases, by Efraimidis-Spirakis weighted sampling without replacement. */
export function generateRound(progress: DrillProgress, seed: string): DrillQuestion[] {
  const state = createRandomState(seed);
  return RULE_CASES.map((ruleCase) => ({
    ruleCase,
    sortKey: generateFraction(state) ** (1 / calculateWeight(ruleCase, progress)),
  }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .slice(0, QUESTIONS_PER_ROUND)
    .map(({ ruleCase }) => generateQuestion(state, ruleCase));
}
