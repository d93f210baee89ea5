import type { TFunction } from 'i18next';

import type { StorageEntry } from '../../test/builders/recordBuilders';
import type { LaunchOptions, PreviewApp } from '../PreviewApp';

/** One state of one screen, and how to reach it from launch. */
export interface Scene extends Omit<LaunchOptions, 'entries'> {
  /** A dense scene is also captured on a tablet. */
  isDense?: boolean;
  buildEntries?: (t: TFunction) => StorageEntry[];
  steps: Step[];
}

export type Step = (app: PreviewApp) => Promise<unknown>;

type Action =
  'openTab' | 'pressButton' | 'pressRow' | 'selectOption' | 'fillField' | 'waitForText' | 'chooseFile';

function defineStep<Name extends Action>(name: Name) {
  return (...args: Parameters<PreviewApp[Name]>): Step =>
    (app) =>
      Reflect.apply(app[name], app, args) as Promise<void>;
}

export const openTab = defineStep('openTab');
export const pressButton = defineStep('pressButton');
export const pressRow = defineStep('pressRow');
export const selectOption = defineStep('selectOption');
export const fillField = defineStep('fillField');
export const waitForText = defineStep('waitForText');
export const chooseFile = defineStep('chooseFile');

/** Runs `script` in the page, to make a browser API fail or stall. */
export function patchPage(script: () => unknown): Step {
  return ({ page }) => page.evaluate(script);
}

export async function openScene(app: PreviewApp, { buildEntries, steps, ...options }: Scene): Promise<void> {
  await app.launchApp({ ...options, entries: buildEntries?.(app.t) });
  for (const step of steps) await step(app);
  await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor({ state: 'hidden' });
}
