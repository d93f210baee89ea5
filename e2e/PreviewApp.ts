import type { Locator, Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import { createTranslator } from '../src/i18n/createTranslator';
import type { Language } from '../src/i18n/languages';
import { buildTrialEntry, type StorageEntry } from '../test/builders/recordBuilders';

export interface LaunchOptions {
  /** Stored before launch, with a trial that has just started unless `isFirstLaunch` is set. */
  entries?: StorageEntry[];
  isFirstLaunch?: boolean;
  /** The dev controls, as URL parameters. */
  query?: string;
}

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview by role and by the label that a translation key gives, in either language. */
export class PreviewApp {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = createTranslator(language).t;
  }

  async launchApp({ entries = [], isFirstLaunch = false, query = '' }: LaunchOptions = {}): Promise<void> {
    const storedEntries = isFirstLaunch ? entries : [buildTrialEntry(), ...entries];
    // A file of the same origin gives access to localStorage without starting the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (list) => list.forEach(([key, text]) => localStorage.setItem(key, text)),
      storedEntries,
    );
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  getLabel(key: ParseKeys): string {
    return this.t(key);
  }

  findControl(role: Role, key: ParseKeys): Locator {
    // Rows also have a subtitle in their name. The last match is the one in an open dialog.
    const label = this.getLabel(key);
    const byName = this.page.getByRole(role, { name: label, exact: true });
    return byName
      .or(this.page.getByRole(role).filter({ has: this.page.getByText(label, { exact: true }) }))
      .last();
  }

  findText(text: string): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressButton(key: ParseKeys, pressCount = 1): Promise<void> {
    for (let index = 0; index < pressCount; index++) await this.findControl('button', key).click();
  }

  async pressRow(text: string): Promise<void> {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async selectOption(key: ParseKeys): Promise<void> {
    await this.findControl('radio', key).click();
  }

  async fillField(key: ParseKeys, text: string): Promise<void> {
    await this.findControl('textbox', key).fill(text);
  }

  async openTab(name: 'learn' | 'shoe' | 'strategies' | 'reports' | 'settings'): Promise<void> {
    await this.findControl('tab', `tabs.${name}`).click();
  }

  async waitForText(key: ParseKeys): Promise<void> {
    await this.findText(this.getLabel(key)).waitFor();
  }

  async chooseFile(name: string, content: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('transfer.chooseFile');
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async swipeRowLeft(text: string): Promise<void> {
    const row = this.page.getByRole('button', { name: text }).last();
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error(`Row ${text} is not visible`);
    // Playwright has no touch drag, and a mouse drag would end in a click on the row.
    const session = await this.page.context().newCDPSession(this.page);
    for (let distance = 0; distance <= 160; distance += 20) {
      const touchPoints = [{ x: box.x + box.width * 0.8 - distance, y: box.y + box.height / 2 }];
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
