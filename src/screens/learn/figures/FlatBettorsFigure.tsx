import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartCanvas } from '../../../components/charts/ChartCanvas';
import { Legend } from '../../../components/charts/Legend';
import { SeriesPlot } from '../../../components/charts/SeriesPlot';
import { createSeriesScales, SERIES_CHART_HEIGHT } from '../../../components/charts/seriesScales';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ErrorNotice, Notice } from '../../../components/common/Notice';
import { Spinner } from '../../../components/common/Spinner';
import { Field } from '../../../components/forms/Field';
import { buildOptions } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { useServices } from '../../../context/AppContext';
import { SPACING } from '../../../styles/theme';
import { formatSignedNumber } from '../../../utils/formatNumbers';
import { generateSeed } from '../../../utils/identifiers';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { BETTOR_COUNT, type FlatBettors, simulateFlatBettors } from './simulateFlatBettors';

const SHOE_COUNTS = [1, 10, 100, 300];

function BettorsChart({ lines, expectedLine, aheadCount, expectedNet }: FlatBettors) {
  const { t } = useTranslation();
  const values = {
    aheadCount,
    bettorCount: BETTOR_COUNT,
    expected: formatSignedNumber(Math.round(expectedNet)),
  };
  return (
    <>
      <ChartCanvas
        height={SERIES_CHART_HEIGHT}
        summary={t('lessons.figures.bettorsChart', values)}
        renderChart={(width) => (
          <SeriesPlot
            lines={lines}
            expectedLine={expectedLine}
            {...createSeriesScales([expectedLine, ...lines].flat(), width)}
          />
        )}
      />
      <Legend
        axisTitle={t('charts.handsAxis')}
        entries={[
          { label: t('reports.net'), color: 'primaryText', swatch: 'line' },
          { label: t('charts.expected'), color: 'accent', swatch: 'dashed' },
        ]}
      />
      <Notice text={t('lessons.figures.bettorsResult', values)} />
    </>
  );
}

export function FlatBettorsFigure() {
  const { t } = useTranslation();
  const { simulation } = useServices();
  const [shoeCount, setShoeCount] = useState(SHOE_COUNTS[0]);
  const [seed, setSeed] = useState('variance');
  const bettors = useAsyncValue(
    useCallback(
      (signal) => simulateFlatBettors(simulation, { shoeCount, seed }, signal),
      [simulation, shoeCount, seed],
    ),
  );

  return (
    <Card>
      <Field label={t('lessons.figures.shoesPlayed')}>
        <SegmentedControl
          label={t('lessons.figures.shoesPlayed')}
          options={buildOptions(SHOE_COUNTS, String)}
          value={shoeCount}
          onChange={setShoeCount}
        />
      </Field>
      <View style={styles.result}>
        {bettors.status === 'loading' && <Spinner />}
        {bettors.status === 'failed' && <ErrorNotice text={t('errors.unexpected')} />}
        {bettors.status === 'ready' && <BettorsChart {...bettors.value} />}
      </View>
      <Button
        isSmall
        variant="outline"
        icon="shuffle"
        label={t('lessons.figures.reshuffle')}
        onPress={() => setSeed(generateSeed())}
      />
    </Card>
  );
}

// The height is that of the loaded chart, so that the page does not move while it loads.
const styles = StyleSheet.create({ result: { minHeight: 267, gap: SPACING.small } });
