import { CHUNK_RECORD } from './records/chunkRecord';
import { DRILL_PROGRESS_RECORD, LESSON_PROGRESS_RECORD } from './records/learningRecords';
import { SIMULATION_OPTIONS_RECORD } from './records/preferenceRecords';
import { REPORTS_RECORD } from './records/reportsRecord';
import { RUN_INPUT_RECORD, RUN_RECORD } from './records/runRecords';
import { SHOE_RECORD } from './records/shoeRecord';
import { STRATEGY_RECORD } from './records/strategyRecord';
import { listRecordIds, removeRecords } from './recordStorage';

/** Runs come before their bodies, so that a failure part-way leaves no run without its body. */
const USER_DATA_TYPES = [
  RUN_RECORD,
  REPORTS_RECORD,
  RUN_INPUT_RECORD,
  CHUNK_RECORD,
  STRATEGY_RECORD,
  SHOE_RECORD,
  LESSON_PROGRESS_RECORD,
  DRILL_PROGRESS_RECORD,
  SIMULATION_OPTIONS_RECORD,
];

/** Removes every record except the trial, the entitlement and the language. */
export async function removeUserData(): Promise<void> {
  for (const type of USER_DATA_TYPES) await removeRecords(type, await listRecordIds(type));
}
