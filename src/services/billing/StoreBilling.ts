import { requireOptionalNativeModule } from 'expo';

import { type BillingService, StoreUnavailable } from './BillingService';

const NATIVE_MODULE_NAME = 'ThirdCardBilling';

async function callNativeModule<Result>(call: (module: BillingService) => Promise<Result>): Promise<Result> {
  const nativeModule = requireOptionalNativeModule<BillingService>(NATIVE_MODULE_NAME);
  if (!nativeModule) throw new StoreUnavailable(`Native module ${NATIVE_MODULE_NAME} is not linked`);
  try {
    return await call(nativeModule);
  } catch (cause) {
    throw new StoreUnavailable(`Native module ${NATIVE_MODULE_NAME} rejected the call`, { cause });
  }
}

/** Forwards each call to the native module that docs/release.md specifies. It grants nothing itself. */
export class StoreBilling implements BillingService {
  getProducts() {
    return callNativeModule((module) => module.getProducts());
  }

  purchase(productId: string) {
    return callNativeModule((module) => module.purchase(productId));
  }

  restore() {
    return callNativeModule((module) => module.restore());
  }

  getEntitlement() {
    return callNativeModule((module) => module.getEntitlement());
  }

  openManage() {
    return callNativeModule((module) => module.openManage());
  }
}
