import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { useServices } from './AppContext';
import { usePolledValue } from './usePolledValue';

/** Returns formatters for times in milliseconds, in the current language and relative to today. */
export function useDateFormatter() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = usePolledValue(() => startOfDay(clock.getTime()).getTime(), millisecondsInMinute);

  function formatDate(time: number): string {
    const dayOffset = differenceInCalendarDays(time, today);
    if (dayOffset === -1) return t('dates.yesterday');
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    return format(time, t(isSameYear(time, today) ? 'dates.dayPattern' : 'dates.dayAndYearPattern'));
  }

  function formatDateTime(time: number): string {
    return t('dates.dateAndTime', { date: formatDate(time), time: format(time, 'HH:mm') });
  }

  return { formatDate, formatDateTime };
}
