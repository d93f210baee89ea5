import { expect, test as base } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

/** Requests for the preview's own page, bundles and fonts. */
const STATIC_RESOURCE_TYPES = ['document', 'script', 'font', 'other'];

/**
 * Provides `app`. Every test that uses it fails on an uncaught error or on any network request by the app.
 */
export const test = base.extend<{ app: PreviewApp }>({
  app: async ({ page, context, baseURL, locale }, provideFixture) => {
    const networkRequests: string[] = [];
    const uncaughtErrors: Error[] = [];
    context.on('request', (request) => {
      const isOwnFile =
        new URL(request.url()).origin === baseURL && STATIC_RESOURCE_TYPES.includes(request.resourceType());
      if (!isOwnFile) networkRequests.push(request.url());
    });
    page.on('websocket', (socket) => networkRequests.push(socket.url()));
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await provideFixture(new PreviewApp(page, locale?.startsWith('zh') ? 'zh' : 'en'));

    expect(networkRequests).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});
