import { line } from 'd3-shape';
import { Path } from 'react-native-svg';

import { useTheme } from '../../styles/useTheme';
import { formatNumber } from '../../utils/formatNumbers';
import { HorizontalAxis, VerticalAxis } from './Axes';
import { type ChartPoint, SERIES_CHART_HEIGHT, type SeriesScales } from './seriesScales';

interface SeriesPlotProps extends SeriesScales {
  lines: ChartPoint[][];
  expectedLine: ChartPoint[];
}

/** The SVG elements of one or more bankroll lines, with their axes and the dashed expected line. */
export function SeriesPlot({ lines, expectedLine, xScale, yScale }: SeriesPlotProps) {
  const { colors } = useTheme();
  const [left, right] = xScale.range();
  const baseline = yScale(Math.max(yScale.domain()[0], 0));
  const buildLine = line<ChartPoint>(
    ([handIndex]) => xScale(handIndex),
    ([, amount]) => yScale(amount),
  ).digits(1);
  const linePaths = lines.map((points) => buildLine(points) ?? '');
  const isSingleLine = lines.length === 1;

  return (
    <>
      <VerticalAxis scale={yScale} formatTick={formatNumber} left={left} right={right} />
      <HorizontalAxis scale={xScale} formatTick={formatNumber} width={right} height={SERIES_CHART_HEIGHT} />
      {isSingleLine && (
        <Path d={`${linePaths[0]}V${baseline}H${left}Z`} fill={colors.primary} opacity={0.14} />
      )}
      {linePaths.map((linePath, index) => (
        <Path
          key={index}
          d={linePath}
          fill="none"
          stroke={colors.primaryText}
          strokeWidth={isSingleLine ? 1.8 : 1.1}
          strokeOpacity={isSingleLine ? 1 : 0.45}
          strokeLinejoin="round"
        />
      ))}
      <Path
        d={buildLine(expectedLine) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.2}
        strokeDasharray="6 4"
      />
    </>
  );
}
