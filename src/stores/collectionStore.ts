import type { RecordType } from '../storage/recordFormat';
import { readRecords, removeRecords, writeRecord } from '../storage/recordStorage';
import { createLoadableStore } from './loadableStore';

interface CollectionOptions<Stored, Item> {
  type: RecordType<Stored>;
  /** Returns what screens may see of a record. */
  createItem: (record: Stored) => Item;
  /** Items are listed by this time, newest first. */
  getSortTime: (item: Item) => number;
}

export function createCollectionStore<Stored extends { id: string }, Item extends { id: string }>({
  type,
  createItem,
  getSortTime,
}: CollectionOptions<Stored, Item>) {
  function sortItems(items: Item[]): Item[] {
    return items.sort((first, second) => getSortTime(second) - getSortTime(first));
  }

  const store = createLoadableStore<Item[]>([], async () => {
    const { valuesById, unreadableIds } = await readRecords(type);
    return {
      value: sortItems(Array.from(valuesById.values(), createItem)),
      unreadableCount: unreadableIds.length,
    };
  });

  function listOtherItems(id: string): Item[] {
    return store.getState().value.filter((item) => item.id !== id);
  }

  function findItem(id: string): Item | undefined {
    return store.getState().value.find((item) => item.id === id);
  }

  function putItem(record: Stored): void {
    store.setState({ value: sortItems([createItem(record), ...listOtherItems(record.id)]) });
  }

  /** Changes the state only after the write has succeeded. */
  async function saveRecord(record: Stored): Promise<void> {
    await store.loadValue();
    await writeRecord(type, record.id, record);
    putItem(record);
  }

  /** Changes the state at once, and keeps the change in memory when the write fails. */
  function applyRecord(record: Stored): Promise<void> {
    putItem(record);
    return writeRecord(type, record.id, record);
  }

  async function deleteItem(id: string): Promise<void> {
    await removeRecords(type, [id]);
    store.setState({ value: listOtherItems(id) });
  }

  return { ...store, findItem, saveRecord, applyRecord, deleteItem };
}
