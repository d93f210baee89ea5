import { useTranslation } from 'react-i18next';

import { calculateBreakEvenCommission, calculateOdds } from '../../engine/odds';
import { formatNumber } from '../../utils/formatNumbers';
import { Notice } from './Notice';

/** Warns when `commissionPct` is low enough to make Banker profitable, and otherwise shows nothing. */
export function CommissionNotice({ commissionPct, deckCount }: { commissionPct: number; deckCount: number }) {
  const { t } = useTranslation();
  const breakEvenPct = calculateBreakEvenCommission(calculateOdds(deckCount));
  if (commissionPct >= breakEvenPct) return null;
  return (
    <Notice
      tone="accent"
      icon="warning"
      text={t('game.lowCommission', { breakEven: formatNumber(breakEvenPct) })}
    />
  );
}
