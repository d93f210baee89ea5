import type { Services } from '../src/services/Services';
import type { FakeBilling } from './billing/FakeBilling';
import type { OffsetClock } from './OffsetClock';

export interface DevServices extends Services {
  billing: FakeBilling;
  clock: OffsetClock;
}
