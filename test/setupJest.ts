import 'react-native-gesture-handler/jestSetup';

import mockCrypto from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureGlobal } from 'fast-check';

import { clearStorageFaults } from './fakes/storageFaults';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

// jest-expo's stub of this native module returns no random bytes and no digest.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => mockCrypto.getRandomValues(bytes),
  digest: (algorithm: string, bytes: Uint8Array) =>
    Promise.resolve(mockCrypto.createHash(algorithm).update(bytes).digest()),
}));

configureGlobal({ seed: 1 });

afterEach(async () => {
  clearStorageFaults();
  await AsyncStorage.clear();
});
