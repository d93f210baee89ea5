import { RUN_RECORD } from '../../storage/records/runRecords';
import { removeRunBodies } from '../../storage/runStorage';
import { createCollectionStore } from '../collectionStore';

export type RunStore = ReturnType<typeof createRunStore>;

export function createRunStore() {
  const collection = createCollectionStore({
    type: RUN_RECORD,
    createItem: (run) => run,
    getSortTime: (run) => run.startedAt,
  });

  /** Removes the run record before its bodies, so that a failure leaves no run without a body. */
  async function deleteItem(runId: string): Promise<void> {
    await collection.deleteItem(runId);
    await removeRunBodies(runId);
  }

  return { ...collection, deleteItem };
}
