import { scaleLinear } from 'd3-scale';
import { Rect } from 'react-native-svg';

import type { Histogram } from '../../engine/histogram';
import { convertToUnits } from '../../engine/money';
import { useTheme } from '../../styles/useTheme';
import { formatPercent, formatSignedNumber } from '../../utils/formatNumbers';
import { HorizontalAxis, measureVerticalAxis, PLOT_MARGINS, roundVerticalScale, VerticalAxis } from './Axes';
import { ChartCanvas } from './ChartCanvas';

const HEIGHT = 140;
const BAR_GAP = 2;

/** Keeps a rare result visible. */
const MIN_BAR_HEIGHT = 1.5;

export function HistogramChart({ histogram, summary }: { histogram: Histogram; summary: string }) {
  const { colors } = useTheme();
  const start = convertToUnits(histogram.start);
  const binWidth = convertToUnits(histogram.binWidth);
  const totalCount = histogram.counts.reduce((sum, count) => sum + count, 0);
  const fractions = histogram.counts.map((count) => count / totalCount);
  const bottom = HEIGHT - PLOT_MARGINS.bottom;
  const yScale = roundVerticalScale(scaleLinear([0, Math.max(...fractions)], [bottom, PLOT_MARGINS.top]));
  const yAxis = { scale: yScale, formatTick: (fraction: number) => formatPercent(fraction) };

  function renderBins(width: number) {
    const left = measureVerticalAxis(yAxis) + BAR_GAP * 2;
    const xScale = scaleLinear([start, start + fractions.length * binWidth], [left, width]);
    return (
      <>
        <VerticalAxis {...yAxis} left={left} right={width} />
        <HorizontalAxis scale={xScale} formatTick={formatSignedNumber} width={width} height={HEIGHT} />
        {fractions.map((fraction, index) => {
          const binStart = start + index * binWidth;
          const barHeight = fraction === 0 ? 0 : Math.max(bottom - yScale(fraction), MIN_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={xScale(binStart) + BAR_GAP / 2}
              y={bottom - barHeight}
              width={(width - left) / fractions.length - BAR_GAP}
              height={barHeight}
              rx={2}
              fill={binStart < 0 ? colors.accent : colors.primaryText}
            />
          );
        })}
      </>
    );
  }

  return <ChartCanvas height={HEIGHT} summary={summary} renderChart={renderBins} />;
}
