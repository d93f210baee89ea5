import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInHour } from 'date-fns/constants';

import {
  type BillingService,
  type EntitlementStatus,
  findPlan,
  type PastPurchase,
  PLANS,
  type Product,
  PRODUCT_IDS,
  type PurchaseResult,
  type StoreEntitlement,
  StoreUnavailable,
} from '../../src/services/billing/BillingService';
import type { Clock } from '../../src/services/Clock';

export const BILLING_CALLS = ['getProducts', 'purchase', 'restore', 'getEntitlement', 'openManage'] as const;
export const PURCHASE_RESULTS = ['purchased', 'cancelled', 'pending'] as const;

/** Outside the app's key prefix, so that the purchase outlives "Delete all data" as it would in a store. */
const STORAGE_KEY = 'fake-billing/purchase';

const PLAN_DETAILS = {
  monthly: { price: '$4.99', periodHours: 30 * 24 },
  yearly: { price: '$29.99', periodHours: 365 * 24 },
};

const NO_ENTITLEMENT: StoreEntitlement = {
  productId: '',
  status: 'none',
  expiresAt: null,
  purchaseToken: '',
};

export interface FakeBillingOptions {
  delayMs: number;
  failingCalls: readonly string[];
  purchaseResult: PurchaseResult['kind'];
}

/** A store that holds at most one purchase. */
export class FakeBilling implements BillingService {
  options: FakeBillingOptions = { delayMs: 0, failingCalls: [], purchaseResult: 'purchased' };

  constructor(private readonly clock: Clock) {}

  setOptions(changes: Partial<FakeBillingOptions>): void {
    this.options = { ...this.options, ...changes };
  }

  /**
   * Replaces the store's purchase with a monthly one made a month ago. Null `expiresInHours` gives no expiry.
   */
  async setStatus(
    status: EntitlementStatus,
    expiresInHours: number | null = PLAN_DETAILS.monthly.periodHours,
  ): Promise<void> {
    if (status === 'none') return AsyncStorage.removeItem(STORAGE_KEY);
    const expiryOffset = status === 'expired' ? 0 : expiresInHours;
    await this.savePurchase({
      productId: PRODUCT_IDS.monthly,
      status,
      purchasedAt: this.getTimeAfter(-PLAN_DETAILS.monthly.periodHours),
      expiresAt: expiryOffset === null ? null : this.getTimeAfter(expiryOffset),
    });
  }

  async getProducts(): Promise<Product[]> {
    await this.beginCall('getProducts');
    return PLANS.map((plan) => ({ productId: PRODUCT_IDS[plan], price: PLAN_DETAILS[plan].price }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.beginCall('purchase');
    const plan = findPlan(productId);
    if (!plan) throw new StoreUnavailable(`Unknown productId ${productId}`);
    const kind = this.options.purchaseResult;
    if (kind !== 'purchased') return { kind };
    const entitlement = await this.savePurchase({
      productId,
      status: 'active',
      purchasedAt: this.clock.getTime(),
      expiresAt: this.getTimeAfter(PLAN_DETAILS[plan].periodHours),
    });
    return { kind, entitlement };
  }

  async restore(): Promise<PastPurchase[]> {
    await this.beginCall('restore');
    const purchase = await this.readPurchase();
    return purchase ? [purchase] : [];
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.beginCall('getEntitlement');
    return (await this.readPurchase()) ?? NO_ENTITLEMENT;
  }

  openManage(): Promise<void> {
    return this.beginCall('openManage');
  }

  private async beginCall(call: (typeof BILLING_CALLS)[number]): Promise<void> {
    const { delayMs, failingCalls } = this.options;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failingCalls.includes(call)) throw new StoreUnavailable(`failingCalls includes ${call}`);
  }

  private getTimeAfter(hours: number): number {
    return this.clock.getTime() + hours * millisecondsInHour;
  }

  private async savePurchase(details: Omit<PastPurchase, 'purchaseToken'>): Promise<PastPurchase> {
    const purchase = { ...details, purchaseToken: `fake-${details.purchasedAt}` };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase));
    return purchase;
  }

  private async readPurchase(): Promise<PastPurchase | null> {
    const text = await AsyncStorage.getItem(STORAGE_KEY);
    if (text === null) return null;
    const purchase = JSON.parse(text) as PastPurchase;
    const hasExpired = purchase.expiresAt !== null && purchase.expiresAt <= this.clock.getTime();
    return hasExpired ? { ...purchase, status: 'expired' } : purchase;
  }
}
