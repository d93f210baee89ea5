import { useEffect, useState } from 'react';

import { BILLING_TIMEOUT_MS } from '../../../config/durations';
import { useServices } from '../../../context/AppContext';
import type { Product } from '../../../services/billing/BillingService';

/** Returns the store's products: null while loading, and empty after a failure or the timeout. */
export function useProducts(): Product[] | null {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setProducts((loaded) => loaded ?? []), BILLING_TIMEOUT_MS);
    billing.getProducts().then(setProducts, () => setProducts([]));
    return () => clearTimeout(timeoutId);
  }, [billing]);

  return products;
}
