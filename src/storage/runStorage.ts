import type { ChunkResult } from '../engine/chunk';
import { CHUNK_RECORD } from './records/chunkRecord';
import { REPORTS_RECORD } from './records/reportsRecord';
import { type Run, RUN_INPUT_RECORD, RUN_RECORD } from './records/runRecords';
import { listRecordIds, readRecords, removeRecords, writeRecord } from './recordStorage';

function getChunkId(runId: string, chunkIndex: number): string {
  return `${runId}/${chunkIndex}`;
}

export function writeChunk(runId: string, chunkIndex: number, chunk: ChunkResult): Promise<void> {
  return writeRecord(CHUNK_RECORD, getChunkId(runId, chunkIndex), chunk);
}

/** Returns the chunks of a run up to the first missing or unreadable one. The run computes the rest again. */
export async function readChunks(runId: string): Promise<ChunkResult[]> {
  const { valuesById } = await readRecords(CHUNK_RECORD, `${runId}/`);
  const chunks: ChunkResult[] = [];
  let chunk = valuesById.get(getChunkId(runId, 0));
  while (chunk) {
    chunks.push(chunk);
    chunk = valuesById.get(getChunkId(runId, chunks.length));
  }
  return chunks;
}

/**
 * Removes the bodies of runs that have no run record, and the chunks of the finished ones among `runs`.
 * A fault between two writes leaves such records. It must not overlap the start of a run, which writes
 * its input before its run record.
 */
export async function removeUnusedRunBodies(runs: readonly Run[]): Promise<void> {
  const listedIds = new Set(await listRecordIds(RUN_RECORD));
  const finishedIds = new Set(runs.filter(({ results }) => results.length > 0).map(({ id }) => id));
  for (const type of [RUN_INPUT_RECORD, REPORTS_RECORD, CHUNK_RECORD]) {
    const unusedIds = (await listRecordIds(type)).filter((id) => {
      const [runId] = id.split('/');
      return !listedIds.has(runId) || (type === CHUNK_RECORD && finishedIds.has(runId));
    });
    await removeRecords(type, unusedIds);
  }
}

export async function removeChunks(runId: string): Promise<void> {
  const chunkIds = (await listRecordIds(CHUNK_RECORD)).filter((id) => id.startsWith(`${runId}/`));
  await removeRecords(CHUNK_RECORD, chunkIds);
}

export async function removeRunBodies(runId: string): Promise<void> {
  await removeRecords(REPORTS_RECORD, [runId]);
  await removeRecords(RUN_INPUT_RECORD, [runId]);
  await removeChunks(runId);
}
