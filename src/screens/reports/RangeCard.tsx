import { useTranslation } from 'react-i18next';

import { Legend } from '../../components/charts/Legend';
import { RangeChart } from '../../components/charts/RangeChart';
import { Card } from '../../components/common/Card';
import { SERIES_COLORS } from '../../styles/theme';
import { formatSignedMoney } from '../../utils/formatNumbers';
import type { RiskReport } from './sessionShares';

export function RangeCard({ reports, shoeCount }: { reports: RiskReport[]; shoeCount: number }) {
  const { t } = useTranslation();
  const ranges = reports.map(({ name, risk }, index) => ({ label: name, color: SERIES_COLORS[index], risk }));
  const summaries = reports.map(({ name, risk }) => {
    const [low, median, high] = [risk.percentile5, risk.median, risk.percentile95].map(formatSignedMoney);
    return `${name}: ${t('risk.rangeSummary', { low, median, high })}`;
  });

  return (
    <Card title={t('comparison.rangeTitle')} subtitle={t('comparison.rangeSubtitle', { shoeCount })}>
      <RangeChart ranges={ranges} summary={summaries.join(' ')} />
      <Legend
        entries={[
          { label: t('risk.median'), color: 'secondaryText', swatch: 'dot' },
          { label: t('comparison.middleHalf'), color: 'secondaryText', swatch: 'bar' },
          { label: t('comparison.nineInTen'), color: 'secondaryText', swatch: 'line' },
        ]}
      />
    </Card>
  );
}
