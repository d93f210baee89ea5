import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../context/AppContext';
import { useAccessStatus } from '../../context/useAccessStatus';
import { useDateFormatter } from '../../context/useDateFormatter';
import { findPlan } from '../../services/billing/BillingService';
import { isSubscriber } from '../../stores/access/entitlement';

const APPEARANCES = {
  trial: { icon: 'time', tone: 'accent' },
  trial_ended: { icon: 'time', tone: 'accent' },
  subscribed: { icon: 'checkmark-circle', tone: 'success' },
  grace: { icon: 'warning', tone: 'danger' },
  expired: { icon: 'calendar', tone: 'accent' },
} as const;

/** Returns the trial or subscription status in words, for Settings and the Paywall. */
export function useAccessDescription() {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormatter();
  const { access } = useStores();
  const trial = useStore(access.trial, (state) => state.value);
  const entitlement = useStore(access.entitlement, (state) => state.value);
  const status = useAccessStatus();

  function getSubtitle(): string {
    if (status === 'trial' && trial)
      return t('access.trialEnds', { date: formatDateTime(trial.trialEndsAt) });
    if (!isSubscriber(status) || !entitlement) return t('access.staysFree');
    const plan = findPlan(entitlement.productId);
    const details = [
      plan && t(`paywall.plans.${plan}.name`),
      entitlement.expiresAt !== null && t('access.until', { date: formatDate(entitlement.expiresAt) }),
      status === 'grace' && t('access.updatePayment'),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return { ...APPEARANCES[status], title: t(`access.titles.${status}`), subtitle: getSubtitle() };
}
