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

/** The bankroll against its expected line. A finger on the chart shows the values at that hand. */
export function BankrollChart({ series, summary }: { series: SeriesPoint[]; summary: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();
  const [touchedPoint, setTouchedPoint] = useState<SeriesPoint | null>(null);
  const startingBalance = series[0].balance;

  const plot = useMemo(() => {
    const balanceLine = series.map(({ handIndex, balance }): ChartPoint => [
      handIndex,
      convertToUnits(balance),
    ]);
    const expectedLine = series.map(({ handIndex, expectedNet }): ChartPoint => [
      handIndex,
      convertToUnits(startingBalance + expectedNet),
    ]);
    return {
      lines: [balanceLine],
      expectedLine,
      ...createSeriesScales([...balanceLine, ...expectedLine], width),
    };
  }, [series, startingBalance, width]);

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    setTouchedPoint(findNearestPoint(series, plot.xScale.invert(nativeEvent.locationX)));
  }

  function renderCursor({ handIndex, balance }: SeriesPoint) {
    const x = plot.xScale(handIndex);
    const [bottom, top] = plot.yScale.range();
    return (
      <>
        <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.secondaryText} />
        <Circle
          cx={x}
          cy={plot.yScale(convertToUnits(balance))}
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
              <SeriesPlot {...plot} />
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
