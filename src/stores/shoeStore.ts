import {
  getTableState,
  isEmpty,
  isExhausted,
  listOutcomes,
  type ShoeContent,
  type ShoeMode,
} from '../engine/shoe';
import { applyShoeEdit, type ShoeEdit } from '../engine/shoeEdits';
import type { Services } from '../services/Services';
import { type Shoe, SHOE_RECORD } from '../storage/records/shoeRecord';
import { generateId, generateSeed } from '../utils/identifiers';
import { isNameTaken } from '../utils/names';
import { createCollectionStore } from './collectionStore';

interface ShoeOptions {
  deckCount: number;
  mode: ShoeMode;
  /** Used only in random mode, where null asks for a generated seed. */
  seed: string | null;
}

function createEmptyContent({ deckCount, mode, seed }: ShoeOptions): ShoeContent {
  if (mode === 'results') return { deckCount, mode, outcomes: [] };
  if (mode === 'manual') return { deckCount, mode, cards: [] };
  return { deckCount, mode, cards: [], seed: seed ?? generateSeed() };
}

export function createShoeStore({ clock }: Services) {
  const collection = createCollectionStore({
    type: SHOE_RECORD,
    createItem: (shoe) => shoe,
    getSortTime: (shoe) => shoe.createdAt,
  });

  function getShoe(id: string): Shoe {
    const shoe = collection.findItem(id);
    if (!shoe) throw new RangeError(`No shoe has id ${id}`);
    return shoe;
  }

  /** Returns the new shoe's id. `formatName` gives the name for a shoe number, in the user's language. */
  async function startShoe(
    options: ShoeOptions,
    formatName: (shoeNumber: number) => string,
  ): Promise<string> {
    const takenNames = (await collection.loadValue()).map(({ name }) => name);
    let shoeNumber = takenNames.length + 1;
    while (isNameTaken(formatName(shoeNumber), takenNames)) shoeNumber++;
    const id = generateId();
    await collection.saveRecord({
      ...createEmptyContent(options),
      id,
      name: formatName(shoeNumber),
      status: 'in_progress',
      createdAt: clock.getTime(),
    });
    return id;
  }

  /** Applies `edit` before the write starts, so that each of several rapid taps builds on the one before. */
  function editShoe(id: string, edit: ShoeEdit): Promise<void> {
    const shoe = applyShoeEdit(getShoe(id), edit);
    return collection.applyRecord({ ...shoe, status: isExhausted(shoe) ? 'ended' : 'in_progress' });
  }

  function hasPendingHand(id: string): boolean {
    const shoe = collection.findItem(id);
    return shoe !== undefined && shoe.mode !== 'results' && getTableState(shoe.cards).isMidHand;
  }

  /** Drops an unfinished hand. A shoe without a complete hand is discarded. */
  async function endShoe(id: string): Promise<'saved' | 'discarded'> {
    const shoe = applyShoeEdit(getShoe(id), { kind: 'drop_pending_hand' });
    if (listOutcomes(shoe).length === 0) {
      await collection.deleteItem(id);
      return 'discarded';
    }
    await collection.saveRecord({ ...shoe, status: 'ended' });
    return 'saved';
  }

  async function discardIfEmpty(id: string): Promise<void> {
    const shoe = collection.findItem(id);
    if (shoe && isEmpty(shoe)) await collection.deleteItem(id);
  }

  function renameShoe(id: string, name: string): Promise<void> {
    return collection.saveRecord({ ...getShoe(id), name });
  }

  return { ...collection, startShoe, editShoe, hasPendingHand, endShoe, discardIfEmpty, renameShoe };
}
