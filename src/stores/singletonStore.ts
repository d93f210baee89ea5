import type { RecordType } from '../storage/recordFormat';
import { createSingletonStorage } from '../storage/singletonStorage';
import { createLoadableStore } from './loadableStore';

/** Creates the store of a record type that has one value. It holds `defaultValue` while none is stored. */
export function createSingletonStore<Value>(type: RecordType<Value>, defaultValue: NoInfer<Value>) {
  const storage = createSingletonStorage(type);
  const store = createLoadableStore<Value>(defaultValue, async () => {
    const { value, unreadableCount } = await storage.readValue();
    return { value: value ?? defaultValue, unreadableCount };
  });

  /** Changes the state only after the write has succeeded. */
  async function saveValue(value: Value): Promise<void> {
    await storage.writeValue(value);
    store.setState({ value });
  }

  /** Changes the state at once, and keeps the change in memory when the write fails. */
  function applyValue(value: Value): Promise<void> {
    store.setState({ value });
    return storage.writeValue(value);
  }

  return { ...store, saveValue, applyValue };
}
