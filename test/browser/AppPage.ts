import { createInstance, type TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import type { FakeDependencies } from '../../dev/createDevDependencies';
import { SETTINGS_STORAGE_KEY, type Settings } from '../../src/domain/settings';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import type { TabParamList } from '../../src/navigation/routes';

export interface AppPageOptions {
  /** The Go server to use. Without it the app runs on the fakes. */
  apiUrl?: string;
  width?: number;
  language?: 'en' | 'es';
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce';
  settings?: Partial<Settings>;
  permissions?: 'camera'[];
  /** Runs in the page before the app starts, so it can use no outer variable. */
  prepare?: (dependencies: FakeDependencies) => void;
}

type Name = string | RegExp;

/** Drives the browser preview by the names that a screen reader would read. */
export class AppPage {
  private constructor(
    readonly page: Page,
    /** Translates as the app does, so that one script serves both languages. */
    readonly t: TFunction,
  ) {}

  static async open(
    browser: Browser,
    previewUrl: string,
    options: AppPageOptions = {},
  ) {
    const {
      apiUrl,
      width = 390,
      language = 'en',
      colorScheme,
      reducedMotion,
      permissions,
    } = options;
    const isSmallPhone = width < 360;
    const context = await browser.newContext({
      viewport: { width, height: isSmallPhone ? 640 : 844 },
      deviceScaleFactor: 2,
      locale: `${language}-US`,
      colorScheme,
      reducedMotion,
      permissions,
    });
    context.setDefaultTimeout(30_000);
    await context.addInitScript(buildInitScript(options));
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 },
    });
    await page.goto(apiUrl ? `${previewUrl}?api=${apiUrl}` : previewUrl, {
      timeout: 180_000,
    });
    const t = await createInstance().init({
      lng: language,
      resources: { en: { translation: en }, es: { translation: es } },
      interpolation: { escapeValue: false },
    });
    return new AppPage(page, t);
  }

  openTab(name: keyof TabParamList) {
    return this.press(this.t(`common.tabs.${name}`), 'tab');
  }

  /** A string matches the whole name. */
  getControl(
    name: Name,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  press(name: Name, role?: Parameters<Page['getByRole']>[0]) {
    return this.getControl(name, role).click();
  }

  fill(label: Name, text: string) {
    return this.getControl(label, 'textbox')
      .or(this.getControl(label, 'searchbox'))
      .fill(text);
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  waitForText(text: Name) {
    return this.getText(text).waitFor();
  }

  /** A closing sheet or dialog still takes taps, and then restores the focus. */
  waitUntilOverlayCloses() {
    return this.page.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  close() {
    return this.page.context().close();
  }
}

function buildInitScript({ settings, prepare }: AppPageOptions): string {
  // tsx wraps the functions that it compiles in __name calls.
  const statements = ['globalThis.__name = value => value;'];
  if (settings) {
    const json = JSON.stringify(JSON.stringify(settings));
    statements.push(`localStorage['${SETTINGS_STORAGE_KEY}'] ??= ${json};`);
  }
  if (prepare) {
    statements.push(`globalThis.prepareRimwise = ${prepare};`);
  }
  return statements.join('\n');
}
