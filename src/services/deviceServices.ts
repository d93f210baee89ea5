import { StoreBilling } from './billing/StoreBilling';
import { deviceCryptoBox } from './crypto/deviceCryptoBox';
import { deviceFileService } from './files/deviceFileService';
import type { Services } from './Services';
import { createWorkletRunner } from './simulation/workletRunner';

export function createDeviceServices(): Services {
  return {
    billing: new StoreBilling(),
    clock: { getTime: Date.now },
    crypto: deviceCryptoBox,
    files: deviceFileService,
    simulation: createWorkletRunner(),
  };
}
