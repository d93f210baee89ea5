import type { TFunction } from 'i18next';

import type { Report } from '../../engine/report';
import type { Run } from '../../storage/records/runRecords';

export function getRunTitle({ strategyNames }: Run): string {
  return strategyNames.join(' · ');
}

export function describeStop(
  t: TFunction,
  { stopReason, shoesPlayed }: Pick<Report, 'stopReason' | 'shoesPlayed'>,
): string {
  return stopReason === 'completed'
    ? t('reports.completed', { count: shoesPlayed })
    : t(`reports.stops.${stopReason}`, { shoe: shoesPlayed });
}
