import { TRIAL_DURATION_MS } from '../../config/durations';
import { type Plan, PRODUCT_IDS, type StoreEntitlement } from '../../services/billing/BillingService';
import type { Services } from '../../services/Services';
import {
  type Entitlement,
  ENTITLEMENT_RECORD,
  type Trial,
  TRIAL_RECORD,
} from '../../storage/records/accessRecords';
import { createSingletonStore } from '../singletonStore';
import { type AccessStatus, getAccessStatus, hasPurchased, isSubscriptionCurrent } from './entitlement';

export type BillingOutcome =
  'purchased' | 'cancelled' | 'pending' | 'restored' | 'nothing_to_restore' | 'only_expired';

export function createAccessStore({ billing, clock }: Services) {
  const trial = createSingletonStore<Trial | null>(TRIAL_RECORD, null);
  const entitlement = createSingletonStore<Entitlement | null>(ENTITLEMENT_RECORD, null);
  let latestSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function getStatus(): AccessStatus {
    return getAccessStatus(trial.getState().value, entitlement.getState().value, clock.getTime());
  }

  function grantsAccess(response: StoreEntitlement): boolean {
    return isSubscriptionCurrent({ ...response, lastCheckedAt: clock.getTime() }, clock.getTime());
  }

  /**
   * Stores `response` unless one with a higher `sequenceNumber` is stored. A query is numbered when it is
   * sent. A successful purchase or restore is numbered when it arrives, so it applies however late it is.
   */
  async function applyResponse(response: StoreEntitlement, sequenceNumber: number): Promise<void> {
    await entitlement.loadValue();
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    const { productId, status, expiresAt, purchaseToken } = response;
    await entitlement.applyValue({
      productId,
      status,
      expiresAt,
      purchaseToken,
      lastCheckedAt: clock.getTime(),
    });
  }

  /** Records acceptance of the notice. It gives no trial when the store has already shown a past purchase. */
  async function acceptNotice(): Promise<void> {
    const hasPastPurchase = hasPurchased(await entitlement.loadValue());
    const now = clock.getTime();
    const trialEndsAt = hasPastPurchase ? now : now + TRIAL_DURATION_MS;
    await trial.saveValue({ firstLaunchAt: now, noticeAcceptedAt: now, trialEndsAt });
  }

  async function endTrial(): Promise<void> {
    const currentTrial = await trial.loadValue();
    if (currentTrial === null) return;
    await trial.applyValue({
      ...currentTrial,
      trialEndsAt: Math.min(currentTrial.trialEndsAt, clock.getTime()),
    });
  }

  async function refreshEntitlement(): Promise<void> {
    const sequenceNumber = ++latestSequenceNumber;
    const response = await billing.getEntitlement();
    // A purchase that is already expired when the app first learns of it was made before this installation.
    const revealsPastPurchase = response.status === 'expired' && !hasPurchased(await entitlement.loadValue());
    await applyResponse(response, sequenceNumber);
    if (revealsPastPurchase) await endTrial();
  }

  function refreshInBackground(): void {
    // After a failure the last known entitlement holds, and no user action is waiting for a result.
    refreshEntitlement().catch(() => {});
  }

  async function purchasePlan(plan: Plan): Promise<BillingOutcome> {
    const result = await billing.purchase(PRODUCT_IDS[plan]);
    if (result.kind === 'purchased') await applyResponse(result.entitlement, ++latestSequenceNumber);
    return result.kind;
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    const sequenceNumber = ++latestSequenceNumber;
    const oldestFirst = (await billing.restore()).sort(
      (first, second) => first.purchasedAt - second.purchasedAt,
    );
    if (oldestFirst.length === 0) return 'nothing_to_restore';

    const currentPurchase = oldestFirst.filter(grantsAccess).pop();
    if (currentPurchase) await applyResponse(currentPurchase, ++latestSequenceNumber);
    else await applyResponse(oldestFirst[oldestFirst.length - 1], sequenceNumber);
    const currentTrial = await trial.loadValue();
    if (currentTrial && oldestFirst[0].purchasedAt < currentTrial.firstLaunchAt) await endTrial();
    return currentPurchase ? 'restored' : 'only_expired';
  }

  return { trial, entitlement, getStatus, acceptNotice, refreshInBackground, purchasePlan, restorePurchases };
}
