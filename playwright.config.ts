import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/findChromium';

const PORT = 8137;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `expo serve dev/dist --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'captureScreenshots.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 300_000 },
  ],
});
