import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useServices } from './AppContext';

/** Returns formatters for times in milliseconds, in the current language and relative to today. */
export function useDateFormatter() {
  const { t } = useTranslation();
  const { clock } = useServices();

  function formatDate(time: number): string {
    const now = clock.getTime();
    const dayOffset = differenceInCalendarDays(time, now);
    if (dayOffset === -1) return t('dates.yesterday');
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    return format(time, t(isSameYear(time, now) ? 'dates.dayPattern' : 'dates.dayAndYearPattern'));
  }

  function formatDateTime(time: number): string {
    return t('dates.dateAndTime', { date: formatDate(time), time: format(time, 'HH:mm') });
  }

  return { formatDate, formatDateTime };
}
