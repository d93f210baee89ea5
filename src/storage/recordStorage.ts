import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RecordType } from './recordFormat';

/** The device refused a storage call, for example because it is full, or a needed record is unreadable. */
export class StorageError extends Error {
  name = 'StorageError';
}

interface StoredRecords<Value> {
  valuesById: Map<string, Value>;
  /** Corrupt records and those of a newer version. They stay in storage. */
  unreadableIds: string[];
}

async function callStorage<Result>(description: string, call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw new StorageError(`Failed to ${description}`, { cause });
  }
}

export async function listRecordIds({ keyPrefix }: RecordType<unknown>): Promise<string[]> {
  const keys = await callStorage(`list keys under ${keyPrefix}`, () => AsyncStorage.getAllKeys());
  return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
}

/** Reads every record of `type` whose id starts with `idPrefix`. */
export async function readRecords<Value>(
  type: RecordType<Value>,
  idPrefix = '',
): Promise<StoredRecords<Value>> {
  const records: StoredRecords<Value> = { valuesById: new Map(), unreadableIds: [] };
  const keys = (await listRecordIds(type))
    .filter((id) => id.startsWith(idPrefix))
    .map((id) => type.keyPrefix + id);
  if (keys.length === 0) return records;

  const entries = await callStorage(`read keys under ${type.keyPrefix}`, () => AsyncStorage.multiGet(keys));
  for (const [key, text] of entries) {
    const id = key.slice(type.keyPrefix.length);
    const value = type.parseText(text ?? '');
    if (value === null) records.unreadableIds.push(id);
    else records.valuesById.set(id, value);
  }
  return records;
}

/** Reads a record that another record refers to. A missing or unreadable one is a `StorageError`. */
export async function readRecord<Value>(type: RecordType<Value>, id: string): Promise<Value> {
  const key = type.keyPrefix + id;
  const text = await callStorage(`read key ${key}`, () => AsyncStorage.getItem(key));
  const value = type.parseText(text ?? '');
  if (value === null) throw new StorageError(`Key ${key} is missing or unreadable`);
  return value;
}

export async function writeRecord<Value>(type: RecordType<Value>, id: string, value: Value): Promise<void> {
  const key = type.keyPrefix + id;
  const text = type.serializeValue(value);
  await callStorage(`write key ${key}`, () => AsyncStorage.setItem(key, text));
}

export async function removeRecords({ keyPrefix }: RecordType<unknown>, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const keys = ids.map((id) => keyPrefix + id);
  await callStorage(`remove keys under ${keyPrefix}`, () => AsyncStorage.multiRemove(keys));
}
