import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import { convertToUnits } from '../../engine/money';
import type { SeriesPoint } from '../../engine/report';
import { useTheme } from '../../styles/useTheme';
import { formatMoney } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { ChartCanvas } from './ChartCanvas';
import { Legend } from './Legend';
import { SeriesPlot } from './SeriesPlot';
import { type ChartPoint, createSeriesScales, SERIES_CHART_HEIGHT } from './seriesScales';

function findNearestPoint(series: SeriesPoint[], handIndex: number): SeriesPoint {
  return series.reduce((nearest, point) =>
    Math.abs(point.handIndex - handIndex) < Math.abs(nearest.handIndex - handIndex) ? point : nearest,
  );
}

function buildLines(series: SeriesPoint[]): Record<'balanceLine' | 'expectedLine', ChartPoint[]> {
  const startingBalance = series[0].balance;
  return {
    balanceLine: series.map(({ handIndex, balance }) => [handIndex, convertToUnits(balance)]),
    expectedLine: series.map(({ handIndex, expectedNet }) => [
      handIndex,
      convertToUnits(startingBalance + expectedNet),
    ]),
  };
}

/** The bankroll against its expected line. A finger on the chart shows the values at that hand. */
export function BankrollChart({ series, summary }: { series: SeriesPoint[]; summary: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();
  const [touchedPoint, setTouchedPoint] = useState<SeriesPoint | null>(null);
  const { balanceLine, expectedLine } = useMemo(() => buildLines(series), [series]);
  const scales = useMemo(
    () => createSeriesScales([...balanceLine, ...expectedLine], width),
    [balanceLine, expectedLine, width],
  );
  const plot = <SeriesPlot lines={[balanceLine]} expectedLine={expectedLine} {...scales} />;

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    setTouchedPoint(findNearestPoint(series, scales.xScale.invert(nativeEvent.locationX)));
  }

  function renderCursor({ handIndex, balance }: SeriesPoint) {
    const x = scales.xScale(handIndex);
    const [bottom, top] = scales.yScale.range();
    return (
      <>
        <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.secondaryText} />
        <Circle
          cx={x}
          cy={scales.yScale(convertToUnits(balance))}
          r={5}
          fill={colors.primaryText}
          stroke={colors.card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <View>
      <AppText
        variant={touchedPoint ? 'label' : 'caption'}
        color={touchedPoint ? 'primaryText' : 'secondaryText'}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {touchedPoint
          ? t('charts.touchedPoint', {
              hand: touchedPoint.handIndex,
              balance: formatMoney(touchedPoint.balance),
            })
          : t('charts.touchHint')}
      </AppText>
      <View onLayout={onLayout}>
        <ChartCanvas
          height={SERIES_CHART_HEIGHT}
          summary={summary}
          renderChart={() => (
            <>
              {plot}
              {touchedPoint && renderCursor(touchedPoint)}
            </>
          )}
        />
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onResponderTerminate={() => setTouchedPoint(null)}
        />
      </View>
      <Legend
        axisTitle={t('charts.handsAxis')}
        entries={[
          { label: t('charts.bankroll'), color: 'primaryText', swatch: 'line' },
          { label: t('charts.expected'), color: 'accent', swatch: 'dashed' },
        ]}
      />
    </View>
  );
}
