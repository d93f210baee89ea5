import type { BillingService } from './billing/BillingService';
import type { Clock } from './Clock';
import type { CryptoBox } from './crypto/CryptoBox';
import type { FileService } from './files/FileService';
import type { SimulationRunner } from './simulation/SimulationRunner';

/** What an entry point hands to `App`. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  crypto: CryptoBox;
  files: FileService;
  simulation: SimulationRunner;
}
