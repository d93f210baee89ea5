import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { getTemplateRules, type TemplateId } from '../../src/data/templates';
import { listOutcomes } from '../../src/engine/shoe';
import { encodeOutcomes } from '../../src/utils/parseOutcomes';
import { buildRules } from '../../test/builders/engineBuilders';
import {
  buildRandomShoe,
  buildResultShoe,
  buildRunEntries,
  buildShoeEntry,
  buildStrategy,
  buildStrategyEntry,
  SAMPLE_LOCK,
} from '../../test/builders/recordBuilders';

export const LONGEST_NAME = 'Weekend WWW system with a very long name';
export const LOCKED_NAME = 'Club system';

function getTimeBefore(durationMs: number): number {
  return Date.now() - durationMs;
}

function buildStrategies(t: TFunction) {
  function buildFromTemplate(templateId: TemplateId, ageMs: number) {
    const { name, description: notes } = t(`templates.${templateId}`, { returnObjects: true });
    return buildStrategy(name, {
      notes,
      rules: getTemplateRules(templateId),
      updatedAt: getTimeBefore(ageMs),
    });
  }
  return {
    martingale: buildFromTemplate('martingale', 0),
    flat: buildFromTemplate('flatBanker', 1000),
    locked: buildStrategy(LOCKED_NAME, {
      rules: getTemplateRules('dalembert'),
      lock: SAMPLE_LOCK,
      updatedAt: getTimeBefore(millisecondsInDay),
    }),
    paroli: buildFromTemplate('paroli', 5 * millisecondsInDay),
    extreme: buildStrategy(LONGEST_NAME, {
      rules: buildRules({ baseUnit: 333_333, bankroll: 10_000_000, betTie: true }),
      updatedAt: getTimeBefore(400 * millisecondsInDay),
    }),
  };
}

export function buildLibrary(t: TFunction) {
  return Object.values(buildStrategies(t)).map(buildStrategyEntry);
}

export function getShoeName(t: TFunction, number: number): string {
  return t('shoe.defaultName', { number });
}

/**
 * Shoes 1 to 3 are in progress, in manual, random and results mode. Shoe 4 and one of 103 hands have ended.
 */
export function buildShoes(t: TFunction) {
  const letters = ['a', 'b']
    .map((seed) => encodeOutcomes(listOutcomes(buildRandomShoe(seed))))
    .join('BBBBBBBBTT');
  const contents = [
    { mode: 'manual' as const, deckCount: 8, cards: [...buildRandomShoe('table', 34).cards, 2, 6, 3, 13] },
    buildRandomShoe('k7m2xq9fha', 21),
    buildResultShoe(letters.slice(0, 41)),
    buildRandomShoe('replay'),
  ];
  return [
    ...contents.map((content, index) =>
      buildShoeEntry(content, {
        name: getShoeName(t, index + 1),
        status: index < 3 ? 'in_progress' : 'ended',
        createdAt: getTimeBefore(index * 9 * millisecondsInHour),
      }),
    ),
    buildShoeEntry(buildResultShoe(letters.slice(0, 103)), {
      name: LONGEST_NAME,
      createdAt: getTimeBefore(6 * millisecondsInDay),
    }),
  ];
}

const RUNS = {
  martingale: { strategyKeys: ['martingale'], shoeCount: 2000, seed: 'demo' },
  comparison: { strategyKeys: ['martingale', 'flat', 'paroli'], shoeCount: 2000 },
  wideComparison: { strategyKeys: ['extreme', 'locked', 'flat', 'paroli'], shoeCount: 300 },
  shortComparison: { strategyKeys: ['martingale', 'flat'], shoeCount: 10 },
  oneShoe: { strategyKeys: ['flat'], shoeCount: 1 },
  extreme: { strategyKeys: ['extreme'], shoeCount: 300 },
  locked: { strategyKeys: ['locked'], shoeCount: 300 },
  long: { strategyKeys: ['flat'], shoeCount: 1000 },
  interrupted: { strategyKeys: ['paroli'], shoeCount: 10_000, status: 'running' },
  failed: { strategyKeys: ['flat'], shoeCount: 10_000, status: 'failed' },
} as const;

export type RunName = keyof typeof RUNS;

/** Returns the library and the named runs, newest first. */
export function buildRuns(t: TFunction, runNames: RunName[]) {
  const strategies = buildStrategies(t);
  const runEntries = runNames.flatMap((id, index) => {
    const { strategyKeys, ...options } = RUNS[id];
    const startedAt = getTimeBefore(index * 11 * millisecondsInHour);
    return buildRunEntries(
      strategyKeys.map((key) => strategies[key]),
      { ...options, id, startedAt },
    );
  });
  return [...buildLibrary(t), ...runEntries];
}
