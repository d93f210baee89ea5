import { REPORTS_RECORD } from '../../src/storage/records/reportsRecord';
import { buildRuns, type RunName } from './sampleData';
import { openTab, type Scene, selectOption, type Step } from './Scene';

const openOnlyRun: Step = (app) => app.pressRow(' · ');
const touchChart: Step = ({ page }) => page.mouse.click(page.viewportSize()!.width / 2, 400);
const openFirstShoe: Step = (app) =>
  app.page
    .getByRole('button', { name: app.t('reports.columns.balance') })
    .first()
    .click();

function buildListScene(runNames: RunName[], query?: string): Scene {
  return { query, buildEntries: (t) => buildRuns(t, runNames), steps: [openTab('reports')] };
}

function buildReportScene(runName: RunName, steps: Step[] = [], isDense = false): Scene {
  return {
    isDense,
    buildEntries: (t) => buildRuns(t, [runName]),
    steps: [openTab('reports'), openOnlyRun, ...steps],
  };
}

const RISK = selectOption('reports.views.risk');
const SHOES = selectOption('reports.views.shoes');

export const REPORT_SCENES: Record<string, Scene> = {
  'reports-empty': buildListScene([]),
  reports: { ...buildListScene(['martingale', 'comparison', 'oneShoe', 'locked', 'extreme']), isDense: true },
  'reports-unfinished': buildListScene(['interrupted', 'failed', 'oneShoe']),
  'reports-not-entitled': buildListScene(['martingale', 'oneShoe'], 'clockOffsetHours=25'),
  report: buildReportScene('martingale', [], true),
  'report-touched': buildReportScene('long', [selectOption('reports.views.overview'), touchChart]),
  'report-risk': buildReportScene('martingale', [RISK], true),
  'report-shoes': buildReportScene('long', [SHOES]),
  'report-shoe': buildReportScene(
    'martingale',
    [SHOES, openFirstShoe, selectOption('roads.pages.derived')],
    true,
  ),
  'report-extreme': buildReportScene('extreme', [], true),
  'report-extreme-risk': buildReportScene('extreme', [RISK], true),
  'report-extreme-shoes': buildReportScene('extreme', [SHOES], true),
  'report-one-shoe': buildReportScene('oneShoe'),
  'report-one-shoe-risk': buildReportScene('oneShoe', [RISK]),
  'report-locked': buildReportScene('locked'),
  'report-unreadable': {
    ...buildReportScene('oneShoe'),
    buildEntries: (t) => [...buildRuns(t, ['oneShoe']), [`${REPORTS_RECORD.keyPrefix}oneShoe`, '{']],
  },
  comparison: buildReportScene('comparison', [], true),
  'comparison-of-four': buildReportScene('wideComparison', [], true),
  'comparison-short': buildReportScene('shortComparison'),
};
