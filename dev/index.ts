import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/deviceServices';
import { FakeBilling } from './billing/FakeBilling';
import { DevApp } from './DevApp';
import { OffsetClock } from './OffsetClock';
import { applyUrlParameters } from './preview/applyUrlParameters';
import { browserFileService } from './preview/browserFileService';
import { createWorkerRunner } from './preview/workerRunner';

const clock = new OffsetClock();
const services = { ...createDeviceServices(), clock, billing: new FakeBilling(clock) };

if (Platform.OS === 'web') {
  services.files = browserFileService;
  services.simulation = createWorkerRunner();
  applyUrlParameters(services);
}

registerRootComponent(() => createElement(DevApp, { services }));
