import { BILLING_TIMEOUT_MS } from '../../src/config/durations';
import { DOCUMENT_IDS } from '../../src/data/documents';
import { STRATEGY_RECORD } from '../../src/storage/records/strategyRecord';
import { buildLibrary } from './sampleData';
import { openTab, patchPage, pressButton, type Scene, type Step, waitForText } from './Scene';

const SETTINGS = openTab('settings');
const buyMonthlyPlan: Step = (app) => app.pressRow(app.t('paywall.plans.monthly.name'));

function buildPaywallScene(query: string, steps: Step[] = []): Scene {
  return {
    query: `clockOffsetHours=25&${query}`,
    steps: [SETTINGS, pressButton('access.seePlans'), ...steps],
  };
}

function buildSubscriberScene(query: string): Scene {
  return { query, steps: [SETTINGS, pressButton('access.viewSubscription')] };
}

export const SETTINGS_SCENES: Record<string, Scene> = {
  settings: { isDense: true, steps: [SETTINGS] },
  'settings-subscribed': { query: 'billingStatus=active', steps: [SETTINGS] },
  'settings-delete': { query: 'clockOffsetHours=25', steps: [SETTINGS, pressButton('settings.deleteAll')] },
  ...Object.fromEntries(
    DOCUMENT_IDS.map((id) => [
      `document-${id}`,
      { steps: [SETTINGS, pressButton(`documents.list.${id}.title`)] },
    ]),
  ),
  paywall: { ...buildPaywallScene(''), isDense: true },
  'paywall-trial': { steps: [SETTINGS, pressButton('access.seePlans')] },
  'paywall-loading': buildPaywallScene('delayMs=60000'),
  'paywall-waiting': buildPaywallScene('delayMs=60000', [buyMonthlyPlan]),
  'paywall-timed-out': buildPaywallScene('delayMs=60000', [
    ({ page }) => page.clock.install(),
    buyMonthlyPlan,
    ({ page }) => page.clock.fastForward(BILLING_TIMEOUT_MS),
    waitForText('paywall.messages.timed_out'),
  ]),
  'paywall-unavailable': buildPaywallScene('failingCalls=all', [buyMonthlyPlan]),
  'paywall-pending': buildPaywallScene('purchaseResult=pending', [buyMonthlyPlan]),
  'paywall-nothing-to-restore': buildPaywallScene('', [pressButton('paywall.restore')]),
  'paywall-expired': buildPaywallScene('billingStatus=expired'),
  'paywall-subscribed': buildSubscriberScene('billingStatus=active'),
  'paywall-grace': buildSubscriberScene('billingStatus=grace&expiresInHours=100'),
  'fault-unreadable': {
    buildEntries: (t) => [...buildLibrary(t), [`${STRATEGY_RECORD.keyPrefix}corrupt`, '{']],
    steps: [openTab('strategies')],
  },
  'fault-load': {
    steps: [
      patchPage(() => Reflect.deleteProperty(Storage.prototype, 'key')),
      openTab('shoe'),
      waitForText('errors.loadFailedTitle'),
    ],
  },
  'fault-render': {
    buildEntries: buildLibrary,
    steps: [
      patchPage(() => Reflect.deleteProperty(String.prototype, 'normalize')),
      openTab('strategies'),
      waitForText('errors.crashTitle'),
    ],
  },
};
