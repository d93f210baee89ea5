import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Rect } from 'react-native-svg';

import { convertToUnits } from '../../engine/money';
import type { Risk } from '../../engine/risk';
import type { Money } from '../../engine/types';
import type { ColorName } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { formatSignedNumber } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { HorizontalAxis, PLOT_MARGINS } from './Axes';
import { ChartCanvas } from './ChartCanvas';

const ROW_HEIGHT = 48;
const BOX_HEIGHT = 16;
const MIN_BOX_WIDTH = 12;
const TICK_COUNT = 4;

interface Range {
  label: string;
  color: ColorName;
  risk: Pick<Risk, 'percentile5' | 'percentile25' | 'median' | 'percentile75' | 'percentile95'>;
}

/** A box plot for each strategy on one scale: the 5th to 95th percentile, the middle half and the median. */
export function RangeChart({ ranges, summary }: { ranges: Range[]; summary: string }) {
  const { colors } = useTheme();
  const plotHeight = ranges.length * ROW_HEIGHT;
  const height = plotHeight + PLOT_MARGINS.bottom;
  const extremes = ranges.flatMap(({ risk }) => [risk.percentile5, risk.percentile95]).map(convertToUnits);

  function renderRanges(width: number) {
    const domain = [Math.min(-1, ...extremes), Math.max(1, ...extremes)];
    const scale = scaleLinear(domain, [MIN_BOX_WIDTH / 2, width - MIN_BOX_WIDTH / 2]).nice(TICK_COUNT);

    function getX(amount: Money): number {
      return scale(convertToUnits(amount));
    }

    return (
      <>
        <Line
          x1={scale(0)}
          x2={scale(0)}
          y1={0}
          y2={plotHeight}
          stroke={colors.strongBorder}
          strokeDasharray="3 3"
        />
        <HorizontalAxis scale={scale} formatTick={formatSignedNumber} width={width} height={height} />
        {ranges.map(({ color, risk }, index) => {
          const y = index * ROW_HEIGHT + 30;
          const boxWidth = Math.max(getX(risk.percentile75) - getX(risk.percentile25), MIN_BOX_WIDTH);
          const boxCenter = getX((risk.percentile25 + risk.percentile75) / 2);
          return (
            <Fragment key={index}>
              <Line
                x1={getX(risk.percentile5)}
                x2={getX(risk.percentile95)}
                y1={y}
                y2={y}
                stroke={colors[color]}
                strokeOpacity={0.5}
                strokeWidth={3}
                strokeLinecap="round"
              />
              <Rect
                x={boxCenter - boxWidth / 2}
                y={y - BOX_HEIGHT / 2}
                width={boxWidth}
                height={BOX_HEIGHT}
                rx={4}
                fill={colors[color]}
              />
              <Circle cx={getX(risk.median)} cy={y} r={4.5} fill={colors.card} stroke={colors[color]} />
            </Fragment>
          );
        })}
      </>
    );
  }

  return (
    <View>
      <ChartCanvas height={height} summary={summary} renderChart={renderRanges} />
      {ranges.map(({ label, color }, index) => (
        <AppText
          key={index}
          variant="label"
          color={color}
          numberOfLines={1}
          isFixed
          aria-hidden
          style={[styles.label, { top: index * ROW_HEIGHT }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

// Labels are drawn over the chart, because SVG text cannot shorten a long name with an ellipsis.
const styles = StyleSheet.create({ label: { position: 'absolute', maxWidth: '100%' } });
