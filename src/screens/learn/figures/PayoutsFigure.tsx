import { useTranslation } from 'react-i18next';

import { StatTiles } from '../../../components/common/StatTiles';
import { DEFAULT_RUN_SETTINGS } from '../../../config/defaults';
import { calculatePayouts } from '../../../engine/money';
import { OUTCOMES } from '../../../engine/types';
import { formatSignedMoney } from '../../../utils/formatNumbers';
import { EXAMPLE_STAKE } from '../lessonValues';

export function PayoutsFigure() {
  const { t } = useTranslation();
  const payouts = calculatePayouts(DEFAULT_RUN_SETTINGS.commissionPct);
  return (
    <StatTiles
      figures={OUTCOMES.map((outcome) => ({
        label: t(`game.outcomes.${outcome}`),
        value: formatSignedMoney(EXAMPLE_STAKE * payouts[outcome]),
      }))}
    />
  );
}
