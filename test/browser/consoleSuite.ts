import { after, before, type TestContext } from 'node:test';

import type { Browser } from 'playwright-core';

import { AppPage } from './AppPage';
import { launchChromium } from './chromium';
import { ConsolePage } from './ConsolePage';
import { startDevServer, type DevServer } from './devServer';
import { servePreview } from './preview';

/** Starts one browser and one dev server for the calling test file. Each page closes with its test. */
export function setUpConsoleSuite(serverOptions?: { isEmpty: boolean }) {
  let browser: Browser;
  let preview: Awaited<ReturnType<typeof servePreview>>;
  let server: DevServer;

  before(async () => {
    preview = await servePreview();
    browser = await launchChromium();
    server = await startDevServer(serverOptions);
  });

  after(async () => {
    preview.stop();
    await browser?.close();
    await server?.stop();
  });

  async function openSignedOutConsole(context: TestContext) {
    const editor = await ConsolePage.open(browser, server);
    context.after(() => editor.close());
    return editor;
  }

  async function openConsole(context: TestContext, path: string) {
    const editor = await openSignedOutConsole(context);
    await editor.signIn();
    await editor.openPath(path);
    return editor;
  }

  async function openApp(context: TestContext) {
    const app = await AppPage.open(browser, preview.url, {
      apiUrl: server.url,
    });
    context.after(() => app.close());
    return app;
  }

  return { openSignedOutConsole, openConsole, openApp };
}
