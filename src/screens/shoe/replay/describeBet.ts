import type { TFunction } from 'i18next';

import type { HandBet } from '../../../engine/replayBets';
import { formatMoney, formatSignedMoney } from '../../../utils/formatNumbers';

/** Describes the bet on the hand at `handIndex` and the bankroll, before or after the hand is settled. */
export function describeBet(
  t: TFunction,
  bets: HandBet[],
  handIndex: number,
  isSettled: boolean,
): { title: string; note: string } {
  const bet = bets.at(handIndex);
  if (!bet) {
    const balance = formatMoney(bets[bets.length - 1].balance);
    return { title: t('replay.stopped'), note: t('replay.balance', { balance }) };
  }

  const note = t('replay.balance', { balance: formatMoney(isSettled ? bet.balance : bet.balance - bet.net) });
  if (bet.side === null) return { title: t('rules.noBet'), note };
  const values = { stake: bet.stake, tieStake: bet.tieStake, side: t(`game.outcomes.${bet.side}`) };
  const stakes = bet.tieStake > 0 ? t('replay.betWithTie', values) : t('replay.bet', values);
  return {
    title: isSettled ? t('replay.settledBet', { stakes, net: formatSignedMoney(bet.net) }) : stakes,
    note,
  };
}
