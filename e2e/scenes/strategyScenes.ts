import { buildRules } from '../../test/builders/engineBuilders';
import { encryptWithNode } from '../../test/builders/nodeLockedFile';
import { buildLibrary, buildShoes, LOCKED_NAME, LONGEST_NAME } from './sampleData';
import {
  chooseFile,
  fillField,
  openTab,
  patchPage,
  pressButton,
  pressRow,
  type Scene,
  selectOption,
  type Step,
  waitForText,
} from './Scene';

function buildScene(steps: Step[], options: Partial<Scene> = {}): Scene {
  return {
    buildEntries: (t) => [...buildLibrary(t), ...buildShoes(t)],
    steps: [openTab('strategies'), ...steps],
    ...options,
  };
}

const DENSE = { isDense: true };
const PASSPHRASE = 'testpass1';
const SAVE = pressButton('common.save');
const NEW = pressButton('common.new');
const OPEN_DETAIL: Step = (app) => app.pressRow(app.t('templates.martingale.name'));
const OPEN_SETUP = [OPEN_DETAIL, pressButton('simulation.title')];
const OPEN_EXPORT = [OPEN_DETAIL, pressButton('transfer.exportTitle')];
const OPEN_STEPS = pressButton('templates.oneThreeTwoSix.name');
const IMPORT = pressButton('transfer.import');
const CHOOSE_FILE = chooseFile(
  'third-card-Shared.json',
  encryptWithNode({ name: 'Shared', notes: '', ...buildRules() }, PASSPHRASE),
);
const TYPE_PASSPHRASE = fillField('transfer.passphrase', PASSPHRASE);

/** Lets the worker answer six chunks and no more, so that the progress bar stays. */
const STALL_RUN = patchPage(() => {
  const postMessage = Reflect.get(Worker.prototype, 'postMessage');
  let messageCount = 0;
  Worker.prototype.postMessage = function (...args: unknown[]) {
    if (messageCount++ < 6) Reflect.apply(postMessage, this, args);
  };
});

const FAIL_RUN = patchPage(() => Reflect.deleteProperty(Worker.prototype, 'postMessage'));

/** The key derivation yields through `scheduler.yield`, so it never resumes. */
const STALL_KEY_DERIVATION = patchPage(() =>
  Reflect.set(window, 'scheduler', { yield: () => new Promise(() => {}) }),
);

export const STRATEGY_SCENES: Record<string, Scene> = {
  'library-empty': { isDense: true, steps: [openTab('strategies')] },
  library: buildScene([], DENSE),
  'library-swiped': buildScene([(app) => app.swipeRowLeft(LOCKED_NAME)]),
  'library-no-match': buildScene([fillField('strategies.search', 'zzz')]),
  'library-not-entitled': buildScene([], { query: 'clockOffsetHours=25' }),
  detail: buildScene([OPEN_DETAIL]),
  'detail-locked': buildScene([pressRow(LOCKED_NAME)]),
  'detail-delete': buildScene([pressRow(LONGEST_NAME), pressButton('strategies.delete')]),
  editor: buildScene([OPEN_DETAIL, pressButton('strategies.edit')], DENSE),
  'editor-errors': buildScene([
    NEW,
    fillField('rules.baseUnit', '0'),
    fillField('rules.stopLoss', '1,200'),
    SAVE,
  ]),
  'editor-discard': buildScene([NEW, selectOption('rules.sides.pattern.name'), pressButton('common.close')]),
  'editor-tables': buildScene([OPEN_STEPS, selectOption('rules.sides.history_table.name')], DENSE),
  'editor-step': buildScene([OPEN_STEPS, pressButton('editor.steps.add')], DENSE),
  'editor-trigger': buildScene(
    [
      pressButton('templates.againstStreak.name'),
      (app) => app.pressRow(`${app.t('game.letters.banker')} `.repeat(3)),
    ],
    DENSE,
  ),
  setup: buildScene(OPEN_SETUP, DENSE),
  'setup-discard': buildScene([
    ...OPEN_SETUP,
    fillField('simulation.shoeCount', '50'),
    pressButton('common.back'),
  ]),
  'setup-errors': buildScene([
    ...OPEN_SETUP,
    fillField('simulation.shoeCount', '1,00'),
    fillField('simulation.commissionField', '2'),
    pressButton('simulation.run'),
  ]),
  'setup-running': buildScene([...OPEN_SETUP, STALL_RUN, pressButton('simulation.run')]),
  'setup-failed': buildScene([
    ...OPEN_SETUP,
    FAIL_RUN,
    pressButton('simulation.run'),
    waitForText('simulation.failed'),
  ]),
  'setup-backtest': buildScene([...OPEN_SETUP, selectOption('simulation.sources.recorded')]),
  'setup-backtest-empty': buildScene([...OPEN_SETUP, selectOption('simulation.sources.recorded')], {
    buildEntries: buildLibrary,
  }),
  'setup-comparison': buildScene([pressButton('strategies.compare')]),
  'setup-picker': buildScene(
    [pressButton('strategies.compare'), pressButton('simulation.chooseStrategies')],
    DENSE,
  ),
  'setup-no-strategy': { steps: [openTab('reports'), pressButton('reports.emptyAction')] },
  'reports-running': buildScene([
    ...OPEN_SETUP,
    STALL_RUN,
    pressButton('simulation.run'),
    pressButton('common.back'),
    openTab('reports'),
  ]),
  export: buildScene([...OPEN_EXPORT, TYPE_PASSPHRASE, SAVE]),
  'export-discard': buildScene([...OPEN_EXPORT, TYPE_PASSPHRASE, pressButton('common.close')]),
  'export-working': buildScene([
    ...OPEN_EXPORT,
    TYPE_PASSPHRASE,
    fillField('transfer.confirmation', PASSPHRASE),
    STALL_KEY_DERIVATION,
    SAVE,
  ]),
  'export-locked': buildScene([pressRow(LOCKED_NAME), pressButton('transfer.exportTitle')]),
  import: buildScene([IMPORT]),
  'import-discard': buildScene([IMPORT, CHOOSE_FILE, TYPE_PASSPHRASE, pressButton('common.close')]),
  'import-invalid': buildScene([
    IMPORT,
    chooseFile('notes.txt', 'text'),
    waitForText('transfer.importFailures.invalid_file'),
  ]),
  'import-wrong-passphrase': buildScene([
    IMPORT,
    CHOOSE_FILE,
    fillField('transfer.passphrase', 'wrongpass'),
    IMPORT,
    waitForText('transfer.incorrectPassphrase'),
  ]),
  'import-known-file': buildScene([
    IMPORT,
    CHOOSE_FILE,
    TYPE_PASSPHRASE,
    IMPORT,
    pressButton('common.back'),
    IMPORT,
    CHOOSE_FILE,
    waitForText('transfer.knownFileTitle'),
  ]),
};
