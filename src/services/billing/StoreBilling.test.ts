import { requireOptionalNativeModule } from 'expo';

import { BILLING_CALLS } from '../../../dev/billing/FakeBilling';
import { StoreUnavailable } from './BillingService';
import { StoreBilling } from './StoreBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function linkNativeModule(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
}

it.each(BILLING_CALLS)('rejects %s while no native module is linked', async (call) => {
  linkNativeModule(null);

  await expect(new StoreBilling()[call]('product')).rejects.toThrow(StoreUnavailable);
});

it('passes the product id to the native module', async () => {
  const purchaseMock = jest.fn();
  linkNativeModule({ purchase: purchaseMock });

  await new StoreBilling().purchase('product');

  expect(purchaseMock).toHaveBeenCalledWith('product');
});

it('turns a native rejection into StoreUnavailable', async () => {
  linkNativeModule({ restore: () => Promise.reject(new Error('Refused')) });

  await expect(new StoreBilling().restore()).rejects.toThrow(StoreUnavailable);
});
