import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { RowCard } from '../../components/common/RowCard';
import { TRIAL_DURATION_MS } from '../../config/durations';
import { useStores } from '../../context/AppContext';
import { useAccessStatus } from '../../context/useAccessStatus';
import { useCurrentTime } from '../../context/useCurrentTime';
import { isSubscriber } from '../../stores/access/entitlement';
import { useAccessDescription } from './useAccessDescription';

export function AccessCard({ onOpenPaywall }: { onOpenPaywall: () => void }) {
  const { t } = useTranslation();
  const status = useAccessStatus();
  const description = useAccessDescription();
  const now = useCurrentTime();
  const trialEndsAt = useStore(useStores().access.trial, (state) => state.value?.trialEndsAt) ?? now;

  const minutesLeft = Math.max(differenceInMinutes(trialEndsAt, now, { roundingMethod: 'ceil' }), 1);
  const timeLeft =
    minutesLeft < minutesInHour
      ? t('access.minutesLeft', { minutes: minutesLeft })
      : t('access.hoursLeft', { hours: Math.round(minutesLeft / minutesInHour) });

  return (
    <RowCard {...description} trailing={status === 'trial' && <Badge label={timeLeft} />}>
      {status === 'trial' && (
        <ProgressBar fraction={Math.max(trialEndsAt - now, 0) / TRIAL_DURATION_MS} label={timeLeft} />
      )}
      <Button
        variant="outline"
        label={t(isSubscriber(status) ? 'access.viewSubscription' : 'access.seePlans')}
        onPress={onOpenPaywall}
      />
    </RowCard>
  );
}
