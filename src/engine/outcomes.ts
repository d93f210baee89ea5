import type { Outcome } from './types';

export const MIN_CARDS_PER_HAND = 4;

/** A hand takes at most this many cards, so a shoe ends when fewer remain between hands. */
export const MAX_CARDS_PER_HAND = 6;

export function getOutcome(playerTotal: number, bankerTotal: number): Outcome {
  if (playerTotal === bankerTotal) return 'tie';
  return playerTotal > bankerTotal ? 'player' : 'banker';
}
