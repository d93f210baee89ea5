import { scaleLinear } from 'd3-scale';

import { formatNumber } from '../../utils/formatNumbers';
import { measureVerticalAxis, PLOT_MARGINS, roundVerticalScale, type Scale } from './Axes';

/** A hand index and an amount in units. */
export type ChartPoint = [number, number];

export interface SeriesScales {
  xScale: Scale;
  yScale: Scale;
}

export const SERIES_CHART_HEIGHT = 170;

/** Returns scales that fit all of `points` into a chart of `width`, beside its axis labels. */
export function createSeriesScales(points: readonly ChartPoint[], width: number): SeriesScales {
  const lastHandIndex = points.reduce((maximum, [handIndex]) => Math.max(maximum, handIndex), 1);
  const minimum = points.reduce((lowest, [, amount]) => Math.min(lowest, amount), Infinity);
  const maximum = points.reduce((highest, [, amount]) => Math.max(highest, amount), minimum + 1);
  const yScale = roundVerticalScale(
    scaleLinear([minimum, maximum], [SERIES_CHART_HEIGHT - PLOT_MARGINS.bottom, PLOT_MARGINS.top]),
  );
  const left = measureVerticalAxis({ scale: yScale, formatTick: formatNumber });
  return { xScale: scaleLinear([0, lastHandIndex], [left, width - 2]), yScale };
}
