import { z } from 'zod';

import type { DrillProgress } from '../../engine/drill';
import { defineRecordType, timeSchema } from '../recordFormat';

/** `readAt` by lesson id. An unread lesson is absent. */
type LessonProgress = Partial<Record<string, number>>;

export const LESSON_PROGRESS_RECORD = defineRecordType<LessonProgress>(
  'lesson-progress',
  z.record(z.string(), timeSchema),
);

export const DRILL_PROGRESS_RECORD = defineRecordType<DrillProgress>(
  'drill-progress',
  z.record(z.string(), z.enum(['correct', 'missed'])),
);
