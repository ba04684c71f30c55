import type { Browser, Locator, Page } from 'playwright-core';

import { testLogin, type DevServer } from './devServer';

export interface Spreadsheet {
  kind: 'Products' | 'Fitment rules';
  name: string;
  text: string;
}

type Name = string | RegExp;

/** Drives the editors' console by the names that a screen reader would read. */
export class ConsolePage {
  private constructor(
    readonly page: Page,
    private readonly server: DevServer,
    private readonly pageErrors: string[],
  ) {}

  /** Opens a browser profile that has no session. */
  static async open(browser: Browser, server: DevServer) {
    const context = await browser.newContext({
      viewport: { width: 1280, height: 800 },
      reducedMotion: 'reduce',
    });
    const pageErrors: string[] = [];
    context.on('weberror', event => pageErrors.push(String(event.error())));
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        pageErrors.push(message.text());
      }
    });
    return new ConsolePage(await context.newPage(), server, pageErrors);
  }

  /** `path` is relative to /console. */
  async openPath(path: string) {
    await this.page.goto(`${this.server.url}/console${path}`);
  }

  async signIn() {
    await this.openPath('/sign-in');
    await this.fill({ Email: testLogin.email, Password: testLogin.password });
    await this.navigateBy('Sign in');
    await this.waitForHeading('Overview');
  }

  /** A string matches the whole name of a button or link. */
  getControl(name: Name): Locator {
    return this.page
      .getByRole('button', { name, exact: true })
      .or(this.page.getByRole('link', { name, exact: true }))
      .first();
  }

  /** Matches the whole label, with or without its "Optional" mark. */
  getField(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .or(this.page.getByLabel(`${label} Optional`, { exact: true }));
  }

  async fill(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.getField(label).fill(text);
    }
  }

  /** Presses a control that loads a page, and waits until that page's scripts have run. */
  async navigateBy(name: Name) {
    await Promise.all([
      this.page.waitForEvent('load'),
      this.getControl(name).click(),
    ]);
  }

  waitForHeading(name: Name) {
    return this.page
      .getByRole('heading', { name, exact: true, level: 1 })
      .waitFor();
  }

  waitForText(text: Name) {
    return this.page.getByText(text).first().waitFor();
  }

  async uploadSpreadsheet({ kind, name, text }: Spreadsheet) {
    await this.openPath('/import');
    await this.getField(kind).check();
    await this.getField('File').setInputFiles({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
    await this.navigateBy('Preview import');
  }

  async confirmImport() {
    await this.getControl(/^Import [\d,]+ rows?$/).click();
    await this.waitForHeading('Import complete');
  }

  async importSpreadsheet(spreadsheet: Spreadsheet) {
    await this.uploadSpreadsheet(spreadsheet);
    await this.confirmImport();
  }

  /** Opens the link in the latest email that the dev server printed for `recipient`. */
  async openEmailedLink(recipient: string) {
    const findLink = () =>
      this.server
        .getOutput()
        .split(`To: ${recipient}\n`)
        .slice(1)
        .at(-1)
        ?.match(/^http\S+(?=\n)/m)?.[0];
    const deadline = Date.now() + 30_000;
    while (!findLink() && Date.now() < deadline) {
      await this.page.waitForTimeout(100);
    }
    const link = findLink();
    if (!link) {
      throw new Error(`The dev server printed no link for ${recipient}.`);
    }
    await this.page.goto(link, { waitUntil: 'commit' });
  }

  /** Rejects if a script threw or the content security policy was violated. */
  async close() {
    await this.page.context().close();
    if (this.pageErrors.length > 0) {
      throw new Error(`Page errors:\n${this.pageErrors.join('\n')}`);
    }
  }
}
