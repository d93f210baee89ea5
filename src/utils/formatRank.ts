import type { Rank } from '../engine/types';

const RANK_LETTERS: Partial<Record<Rank, string>> = { 1: 'A', 11: 'J', 12: 'Q', 13: 'K' };

export function formatRank(rank: Rank): string {
  return RANK_LETTERS[rank] ?? String(rank);
}
