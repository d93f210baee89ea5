import { FakeBilling } from '../../dev/billing/FakeBilling';
import { OffsetClock } from '../../dev/OffsetClock';
import { fakeCryptoBox } from './fakeCryptoBox';
import { FakeFileService } from './FakeFileService';
import { FakeRunner } from './FakeRunner';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices() {
  const clock = new OffsetClock();
  return {
    clock,
    billing: new FakeBilling(clock),
    crypto: { ...fakeCryptoBox },
    files: new FakeFileService(),
    simulation: new FakeRunner(),
  };
}
