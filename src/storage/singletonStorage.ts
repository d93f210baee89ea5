import type { RecordType } from './recordFormat';
import { readRecords, writeRecord } from './recordStorage';

/**
 * Storage for a record type that has one current value.
 * The value is written under the first id that holds no unreadable record, so that record is never replaced.
 */
export function createSingletonStorage<Value>(type: RecordType<Value>) {
  let currentId: string | undefined;

  async function readValue(): Promise<{ id: string; value: Value | null; unreadableCount: number }> {
    const { valuesById, unreadableIds } = await readRecords(type);
    let index = 0;
    while (unreadableIds.includes(String(index))) index++;
    currentId = String(index);
    return { id: currentId, value: valuesById.get(currentId) ?? null, unreadableCount: unreadableIds.length };
  }

  async function writeValue(value: Value): Promise<void> {
    await writeRecord(type, currentId ?? (await readValue()).id, value);
  }

  return { readValue, writeValue };
}
