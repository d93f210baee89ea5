import { buildShoes, getShoeName, LONGEST_NAME } from './sampleData';
import { fillField, openTab, pressButton, pressRow, type Scene, selectOption, type Step } from './Scene';

function buildScene(steps: Step[], options: Partial<Scene> = {}): Scene {
  return { buildEntries: buildShoes, steps: [openTab('shoe'), ...steps], ...options };
}

function openShoe(number: number): Step {
  return (app) => app.pressRow(getShoeName(app.t, number));
}

const openMenu: Step = (app) => app.pressRow(app.t('shoe.menu', { name: getShoeName(app.t, 4) }));
const pressBead: Step = (app) => app.pressRow(app.t('shoe.results.bead', { number: 39, outcome: '' }));

const DENSE = { isDense: true };
const NEW_SHOE = pressButton('shoe.new');

export const SHOE_SCENES: Record<string, Scene> = {
  'shoes-empty': { steps: [openTab('shoe')] },
  shoes: buildScene([], DENSE),
  'shoes-limit': buildScene([NEW_SHOE], { query: 'clockOffsetHours=25' }),
  'shoe-menu': buildScene([openMenu]),
  'shoe-rename': buildScene([openMenu, pressButton('shoe.rename')]),
  'shoe-delete': buildScene([openMenu, pressButton('shoe.delete')]),
  'shoe-setup': buildScene([NEW_SHOE, selectOption('shoe.modes.random.name')]),
  'shoe-setup-discard': buildScene([
    NEW_SHOE,
    selectOption('shoe.modes.random.name'),
    pressButton('common.back'),
  ]),
  'table-empty': buildScene([NEW_SHOE, pressButton('shoe.start')]),
  'table-manual': buildScene([openShoe(1)], DENSE),
  'table-finished-hand': buildScene([openShoe(1), pressRow('8'), selectOption('roads.pages.derived')], DENSE),
  'table-end-mid-hand': buildScene([openShoe(1), pressButton('shoe.end')]),
  'table-random': buildScene([openShoe(2)]),
  'table-results': buildScene([openShoe(3)], DENSE),
  'table-results-edit': buildScene([openShoe(3), pressBead]),
  'table-results-paste': buildScene([
    openShoe(3),
    pressButton('shoe.results.paste'),
    fillField('shoe.results.pasteField', 'B B P X T'),
    pressButton('shoe.results.add'),
  ]),
  replay: buildScene([openShoe(4), pressButton('replay.stepBack', 3)], DENSE),
  'replay-seed': buildScene([openShoe(4), pressButton('game.seed')]),
  'replay-103-hands': buildScene([pressRow(LONGEST_NAME)], DENSE),
};
