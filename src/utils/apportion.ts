/** Scales `counts` to whole numbers that sum to `total`, by the largest remainder method. */
export function apportionCounts(counts: readonly number[], total: number): number[] {
  const countSum = counts.reduce((sum, count) => sum + count, 0);
  const quotas = counts.map((count) => (count * total) / countSum);
  const shares = quotas.map(Math.floor);
  const unassignedCount = total - shares.reduce((sum, share) => sum + share, 0);
  const indexesByRemainder = [...quotas.keys()].sort(
    (first, second) => (quotas[second] % 1) - (quotas[first] % 1),
  );
  for (const index of indexesByRemainder.slice(0, unassignedCount)) shares[index]++;
  return shares;
}
