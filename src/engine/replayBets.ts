import { copyAccount, createAccount, createBettingTerms, playShoe } from './betting';
import type { ShoeSource } from './chunk';
import { dealRunShoe } from './dealOutcomes';
import type { Checkpoint } from './report';
import { calculateRunEdges } from './runPlan';
import { createSideSelector } from './sideRules';
import type { Money, Outcome, RunSettings, Side, StrategyRules } from './types';

export interface HandBet {
  /** Null is no bet. */
  side: Side | null;
  /** In whole units. */
  stake: number;
  /** In whole units. 0 is no Tie bet. */
  tieStake: number;
  /** The result of the main and Tie bets together. */
  net: Money;
  /** After settlement. */
  balance: Money;
}

interface ReplayInput {
  rules: StrategyRules;
  settings: RunSettings;
  source: ShoeSource;
  checkpoints: readonly Checkpoint[];
}

/**
 * Returns the bet on each hand of shoe `shoeIndex`. The list is shorter than the shoe when a stop applied.
 */
export function replayBets(
  { rules, settings, source, checkpoints }: ReplayInput,
  shoeIndex: number,
): HandBet[] {
  const terms = createBettingTerms(rules, settings, calculateRunEdges(settings));
  const selectSides = createSideSelector(rules);
  const checkpoint = checkpoints.filter((candidate) => candidate.shoeIndex <= shoeIndex).pop();
  const account = copyAccount({ ...createAccount(terms), ...checkpoint });

  function getOutcomes(index: number): Outcome[] {
    return source.kind === 'random'
      ? dealRunShoe(settings.deckCount, source.seed, index)
      : source.outcomesByShoe[index];
  }

  for (let index = checkpoint?.shoeIndex ?? 0; index < shoeIndex; index++) {
    const earlierOutcomes = getOutcomes(index);
    playShoe(terms, account, earlierOutcomes, selectSides(earlierOutcomes), null);
  }

  const outcomes = getOutcomes(shoeIndex);
  const sides = selectSides(outcomes);
  const bets: HandBet[] = [];
  let previousBalance = account.balance;
  playShoe(terms, account, outcomes, sides, (_outcome, side, stake, tieStake) => {
    const { balance } = account;
    bets.push({ side, stake, tieStake, net: balance - previousBalance, balance });
    previousBalance = balance;
  });
  return bets;
}
