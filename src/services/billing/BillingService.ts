export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'third_card_monthly',
  yearly: 'third_card_yearly',
};

export const ENTITLEMENT_STATUSES = ['none', 'active', 'grace', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export interface Product {
  productId: string;
  /** Formatted by the store, with its currency. */
  price: string;
}

/** Times are in milliseconds since the Unix epoch. */
export interface StoreEntitlement {
  /** Empty when `status` is none. */
  productId: string;
  status: EntitlementStatus;
  /** For status grace, the end of the grace period. Null when the store gives no date. */
  expiresAt: number | null;
  purchaseToken: string;
}

export interface PastPurchase extends StoreEntitlement {
  purchasedAt: number;
}

export type PurchaseResult =
  { kind: 'purchased'; entitlement: StoreEntitlement } | { kind: 'cancelled' } | { kind: 'pending' };

export class StoreUnavailable extends Error {
  name = 'StoreUnavailable';
}

/** Every call rejects with `StoreUnavailable` when the store is unreachable or refuses. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<PastPurchase[]>;
  getEntitlement(): Promise<StoreEntitlement>;
  openManage(): Promise<void>;
}

export function findPlan(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
