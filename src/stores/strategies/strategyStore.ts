import type { Services } from '../../services/Services';
import { STRATEGY_RECORD, type StrategyRecord } from '../../storage/records/strategyRecord';
import { readRecord } from '../../storage/recordStorage';
import { generateId } from '../../utils/identifiers';
import { createUniqueName } from '../../utils/names';
import type { StrategyContent } from '../../utils/strategySchema';
import { createCollectionStore } from '../collectionStore';
import { type EditableStrategy, redactStrategy } from './strategy';

export type StrategyStore = ReturnType<typeof createStrategyStore>;

/** Returns a strategy with its rules even when it is locked. Only stores may call this. */
export function readStrategyRecord(id: string): Promise<StrategyRecord> {
  return readRecord(STRATEGY_RECORD, id);
}

export function createStrategyStore({ clock }: Services) {
  const collection = createCollectionStore({
    type: STRATEGY_RECORD,
    createItem: redactStrategy,
    getSortTime: (strategy) => strategy.updatedAt,
  });

  /** Adds a strategy under a new id, which it returns. A taken name gets a number. */
  async function addStrategy(
    { name, notes, rules }: StrategyContent,
    lock: StrategyRecord['lock'] = null,
  ): Promise<string> {
    const takenNames = (await collection.loadValue()).map((strategy) => strategy.name);
    const id = generateId();
    const now = clock.getTime();
    const uniqueName = createUniqueName(name, takenNames);
    await collection.saveRecord({ id, name: uniqueName, notes, rules, lock, createdAt: now, updatedAt: now });
    return id;
  }

  /** Replaces the content of a strategy, and returns its id. */
  async function updateStrategy(
    { id, createdAt }: EditableStrategy,
    content: StrategyContent,
  ): Promise<string> {
    await collection.saveRecord({ ...content, id, lock: null, createdAt, updatedAt: clock.getTime() });
    return id;
  }

  return { ...collection, addStrategy, updateStrategy };
}
