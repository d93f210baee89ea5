import AsyncStorage from '@react-native-async-storage/async-storage';

type StorageCall = (...args: unknown[]) => Promise<unknown>;

/** The AsyncStorage mock implements its single-key calls with these. */
const METHOD_NAMES = ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'] as const;

const METHODS = METHOD_NAMES.map((name) => {
  const mock = jest.mocked(AsyncStorage[name] as StorageCall);
  return { name, mock, original: mock.getMockImplementation()! };
});

function injectFaults(shouldFail: (name: (typeof METHOD_NAMES)[number]) => boolean): { faultCount: number } {
  const counter = { faultCount: 0 };
  for (const { name, mock, original } of METHODS) {
    mock.mockImplementation((...args) => {
      if (!shouldFail(name)) return original(...args);
      counter.faultCount++;
      return Promise.reject(new Error(`Injected fault in ${name}`));
    });
  }
  return counter;
}

/** Fails the storage call at `callIndex`, counted from now and from 0. */
export function failOneCall(callIndex: number) {
  let callCount = 0;
  return injectFaults(() => callCount++ === callIndex);
}

/** Fails every storage call from `callIndex` on, which leaves storage as a kill at that point would. */
export function failCallsFrom(callIndex: number) {
  let callCount = 0;
  return injectFaults(() => callCount++ >= callIndex);
}

/** Fails every write from the one at `writeIndex` on. A full SQLite database can refuse a removal too. */
export function failWritesFrom(writeIndex: number) {
  let writeCount = 0;
  return injectFaults(
    (name) => (name === 'multiSet' || name === 'multiRemove') && writeCount++ >= writeIndex,
  );
}

export function clearStorageFaults(): void {
  injectFaults(() => false);
}

/** Returns the app's stored text by key. */
export async function readStoredEntries(keyPrefix = 'third-card/'): Promise<Record<string, string | null>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return Object.fromEntries(await AsyncStorage.multiGet(keys));
}
