import { buildReports } from '../../engine/report';
import type { Services } from '../../services/Services';
import { runChunks } from '../../services/simulation/runChunks';
import { REPORTS_RECORD } from '../../storage/records/reportsRecord';
import type { Run, RunInput } from '../../storage/records/runRecords';
import { writeRecord } from '../../storage/recordStorage';
import { readChunks, writeChunk } from '../../storage/runStorage';
import { createRunPlan } from './runInput';
import { summarizeReport } from './summarizeReport';

interface ExecutionOptions {
  signal: AbortSignal;
  onProgress: (dealtShoeCount: number) => void;
}

/** Continues `run` from its saved chunks, stores its reports, and returns the run record to store next. */
export async function executeRun(
  { simulation, clock }: Services,
  run: Run,
  input: RunInput,
  { signal, onProgress }: ExecutionOptions,
): Promise<Run> {
  const plan = createRunPlan(input);
  const chunks = await runChunks(simulation, plan, {
    signal,
    completedChunks: await readChunks(run.id),
    onChunk: async (chunk, chunkIndex) => {
      await writeChunk(run.id, chunkIndex, chunk);
      onProgress(chunk.endShoeIndex);
    },
  });
  const dealtShoeCount = chunks[chunks.length - 1].endShoeIndex;
  const reports = buildReports(plan, chunks);
  await writeRecord(REPORTS_RECORD, run.id, { dealtShoeCount, reports });
  return {
    ...run,
    status: dealtShoeCount < run.shoeCount ? 'cancelled' : 'completed',
    finishedAt: clock.getTime(),
    results: reports.map(summarizeReport),
  };
}
