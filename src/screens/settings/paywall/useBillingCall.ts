import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/common/ToastHost';
import { BILLING_TIMEOUT_MS } from '../../../config/durations';
import { StoreUnavailable } from '../../../services/billing/BillingService';
import type { BillingOutcome } from '../../../stores/access/accessStore';
import { showFailure } from '../../hooks/useAction';

export type BillingMessage = 'timed_out' | 'unavailable' | 'pending' | 'nothing_to_restore' | 'only_expired';
type CallState = 'idle' | 'waiting' | BillingMessage;

/**
 * Tracks the Paywall's wait for one store call at a time. The timeout and `cancelWait` end only the wait:
 * the call continues, and the access store applies its result whenever it arrives.
 */
export function useBillingCall() {
  const { t } = useTranslation();
  const [state, setState] = useState<CallState>('idle');
  // A ref, because the second tap of a double tap can arrive before the next render.
  const awaitedCallRef = useRef<object | null>(null);

  function endWait(nextState: CallState) {
    awaitedCallRef.current = null;
    setState(nextState);
  }

  useEffect(() => {
    if (state !== 'waiting') return undefined;
    const timeoutId = setTimeout(() => endWait('timed_out'), BILLING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [state]);

  async function resolveState(call: Promise<BillingOutcome | void>): Promise<CallState> {
    try {
      const outcome = await call;
      if (!outcome || outcome === 'cancelled') return 'idle';
      if (outcome !== 'purchased' && outcome !== 'restored') return outcome;
      showToast('success', t(`paywall.${outcome}`));
    } catch (error) {
      if (error instanceof StoreUnavailable) return 'unavailable';
      showFailure(t, error);
    }
    return 'idle';
  }

  function startCall(callStore: () => Promise<BillingOutcome | void>) {
    if (awaitedCallRef.current) return;
    const call = callStore();
    awaitedCallRef.current = call;
    setState('waiting');
    void resolveState(call).then((nextState) => {
      if (awaitedCallRef.current === call) endWait(nextState);
    });
  }

  return { state, startCall, cancelWait: () => endWait('idle') };
}
