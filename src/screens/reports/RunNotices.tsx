import { useTranslation } from 'react-i18next';

import { CommissionNotice } from '../../components/common/CommissionNotice';
import { Notice } from '../../components/common/Notice';
import { RowCard } from '../../components/common/RowCard';
import { LIMITS } from '../../config/limits';
import type { RunDetail } from '../../stores/runs/runDetail';
import { countSourceShoes } from '../../stores/runs/runInput';

/** Says when a run was cancelled, or used a commission that no real table offers. */
export function RunNotices({ detail: { settings, source, dealtShoeCount } }: { detail: RunDetail }) {
  const { t } = useTranslation();
  const shoeCount = countSourceShoes(source);
  return (
    <>
      {dealtShoeCount < shoeCount && (
        <Notice tone="accent" icon="stop-circle" text={t('reports.partial', { dealtShoeCount, shoeCount })} />
      )}
      <CommissionNotice commissionPct={settings.commissionPct} deckCount={settings.deckCount} />
    </>
  );
}

export function TooFewSessionsCard({ detail: { settings, reports } }: { detail: RunDetail }) {
  const { t } = useTranslation();
  const subtitle = t('risk.tooFewMessage', {
    minSessionCount: LIMITS.minRiskSessionCount,
    sessionCount: reports[0].risk?.sessionCount ?? 0,
    minShoeCount: LIMITS.minRiskSessionCount * settings.shoesPerSession,
  });
  return <RowCard icon="layers" tone="accent" title={t('risk.tooFewTitle')} subtitle={subtitle} />;
}
