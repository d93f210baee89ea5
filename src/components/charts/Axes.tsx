import type { ScaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { Line } from 'react-native-svg';

import { useTheme } from '../../styles/useTheme';
import { SvgLabel } from '../art/SvgLabel';

export type Scale = ScaleLinear<number, number>;

/** The space that a chart leaves above its plot, and below it for the horizontal axis. */
export const PLOT_MARGINS = { top: 8, bottom: 22 };

const VERTICAL_TICK_COUNT = 4;
const LABEL_GAP = 6;

/** SVG text cannot be measured before it is drawn. This is the width of a digit in a tick label. */
const CHARACTER_WIDTH = 6.6;

interface AxisProps {
  scale: Scale;
  formatTick: (value: number) => string;
}

function measureLabels(labels: string[]): number {
  return Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH;
}

/**
 * Extends the domain of `scale` slightly, so that a round value just outside the data still gets its tick.
 */
export function roundVerticalScale(scale: Scale): Scale {
  return scale.nice(4 * VERTICAL_TICK_COUNT);
}

/** Returns the width that the labels of a `VerticalAxis` need. */
export function measureVerticalAxis({ scale, formatTick }: AxisProps): number {
  return measureLabels(scale.ticks(VERTICAL_TICK_COUNT).map(formatTick)) + LABEL_GAP;
}

export function VerticalAxis({
  scale,
  formatTick,
  left,
  right,
}: AxisProps & { left: number; right: number }) {
  const { colors } = useTheme();
  return scale.ticks(VERTICAL_TICK_COUNT).map((tick) => (
    <Fragment key={tick}>
      <Line x1={left} x2={right} y1={scale(tick)} y2={scale(tick)} stroke={colors.border} />
      <SvgLabel x={left - LABEL_GAP} y={scale(tick)} anchor="end">
        {formatTick(tick)}
      </SvgLabel>
    </Fragment>
  ));
}

/** Labels as many whole-number ticks as fit, along the bottom of a chart of `width` and `height`. */
export function HorizontalAxis({
  scale,
  formatTick,
  width,
  height,
}: AxisProps & { width: number; height: number }) {
  const [left, right] = scale.range();
  const labelWidth = measureLabels(scale.domain().map((value) => formatTick(Math.round(value))));
  const tickCount = Math.min(Math.max((right - left) / (1.6 * labelWidth + 2 * LABEL_GAP), 1), 5);
  return scale
    .ticks(tickCount)
    .filter(Number.isInteger)
    .map((tick) => {
      const halfWidth = measureLabels([formatTick(tick)]) / 2;
      const x = Math.min(Math.max(scale(tick), halfWidth), width - halfWidth);
      return (
        <SvgLabel key={tick} x={x} y={height - PLOT_MARGINS.bottom / 2 + 2}>
          {formatTick(tick)}
        </SvgLabel>
      );
    });
}
