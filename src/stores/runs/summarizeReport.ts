import type { Report } from '../../engine/report';
import type { Run } from '../../storage/records/runRecords';

const SPARKLINE_POINT_COUNT = 40;

/** Returns what the Reports list shows of `report`. */
export function summarizeReport({
  net,
  stopReason,
  shoesPlayed,
  bankrollSeries,
}: Report): Run['results'][number] {
  const stride = Math.ceil(bankrollSeries.length / SPARKLINE_POINT_COUNT);
  const sparkline = bankrollSeries
    .filter((_, index) => index % stride === 0 || index === bankrollSeries.length - 1)
    .map(({ balance }) => balance);
  return { net, stopReason, shoesPlayed, sparkline };
}
