import type { Report } from '../../engine/report';
import type { Risk } from '../../engine/risk';
import type { RunSettings, StrategyRules } from '../../engine/types';
import { REPORTS_RECORD } from '../../storage/records/reportsRecord';
import { RUN_INPUT_RECORD, type RunInput } from '../../storage/records/runRecords';
import { readRecord } from '../../storage/recordStorage';

interface ReportSubject {
  strategyId: string;
  name: string;
  /** In whole units. */
  bankroll: number;
}

interface UnlockedReport extends ReportSubject, Report {
  locked: false;
  rules: StrategyRules;
}

export type VisibleRisk = Omit<Risk, 'largestStake' | 'meanWagered'>;

/** Has no rules and no figure that states a stake, so that no screen can show them. */
interface LockedReport extends ReportSubject, Omit<Report, 'totalWagered' | 'checkpoints' | 'risk'> {
  locked: true;
  risk: VisibleRisk | null;
}

export type StrategyReport = UnlockedReport | LockedReport;

export interface RunDetail {
  runId: string;
  settings: RunSettings;
  source: RunInput['source'];
  dealtShoeCount: number;
  reports: StrategyReport[];
}

function redactRisk({ largestStake: _largestStake, meanWagered: _meanWagered, ...risk }: Risk): VisibleRisk {
  return risk;
}

function redactReport(
  { id, name, locked, rules }: RunInput['strategies'][number],
  report: Report,
): StrategyReport {
  const subject = { strategyId: id, name, bankroll: rules.bankroll };
  if (!locked) return { ...subject, ...report, locked, rules };
  const { totalWagered: _totalWagered, checkpoints: _checkpoints, risk, ...figures } = report;
  return { ...subject, ...figures, locked, risk: risk && redactRisk(risk) };
}

export async function readRunDetail(runId: string): Promise<RunDetail> {
  const [input, output] = await Promise.all([
    readRecord(RUN_INPUT_RECORD, runId),
    readRecord(REPORTS_RECORD, runId),
  ]);
  return {
    runId,
    settings: input.settings,
    source: input.source,
    dealtShoeCount: output.dealtShoeCount,
    reports: input.strategies.map((strategy, index) => redactReport(strategy, output.reports[index])),
  };
}
