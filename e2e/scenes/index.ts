import { LEARN_SCENES } from './learnScenes';
import { REPORT_SCENES } from './reportScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SHOE_SCENES } from './shoeScenes';
import { STRATEGY_SCENES } from './strategyScenes';

/** Every screen and state. The screenshots and the accessibility tests both go through this list. */
export const SCENES = Object.entries({
  ...LEARN_SCENES,
  ...SHOE_SCENES,
  ...STRATEGY_SCENES,
  ...REPORT_SCENES,
  ...SETTINGS_SCENES,
});

export const LIGHT_ENGLISH = {
  colorScheme: 'light',
  locale: 'en-US',
  contextOptions: { reducedMotion: 'reduce' },
} as const;
export const DARK_CHINESE = { ...LIGHT_ENGLISH, colorScheme: 'dark', locale: 'zh-CN' } as const;
