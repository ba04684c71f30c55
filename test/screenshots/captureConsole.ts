import path from 'node:path';

import type { Browser } from 'playwright-core';

import { ConsolePage } from '../browser/ConsolePage';
import { startDevServer } from '../browser/devServer';
import {
  emptyCatalogScenes,
  sampleCatalogScenes,
  type ConsoleScene,
} from './scenes/console';

const viewports = {
  desktop: { width: 1280, height: 800 },
  narrow: { width: 390, height: 844 },
};
const colorSchemes = ['light', 'dark'] as const;
const maxPictureHeight = 2000;

/** Saves the current state at each width and in each colour scheme. */
async function captureVariants(
  { page }: ConsolePage,
  directory: string,
  fileName: string,
) {
  for (const [viewportName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    // A taller viewport, unlike a full-page capture, keeps sticky bars at its edges.
    const contentHeight = await page.evaluate(
      () => document.documentElement.scrollHeight,
    );
    await page.setViewportSize({
      ...viewport,
      height: Math.min(contentHeight, maxPictureHeight),
    });
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: path.join(directory, `${colorScheme}-${viewportName}`, fileName),
        animations: 'disabled',
      });
    }
  }
  await page.setViewportSize(viewports.desktop);
}

async function captureScenes(
  browser: Browser,
  directory: string,
  scenes: ConsoleScene[],
  serverOptions: { isEmpty: boolean },
) {
  const server = await startDevServer(serverOptions);
  try {
    for (const { name, run } of scenes) {
      const editor = await ConsolePage.open(browser, server);
      // Scenes leave forms with unsaved changes.
      editor.page.on('dialog', dialog => dialog.accept());
      const capture = (stateName: string) =>
        captureVariants(editor, directory, `${name}-${stateName}.png`);
      try {
        await run(editor, capture);
        console.log(`console ${name}`);
      } catch (error) {
        await capture('FAILED');
        console.error(`console ${name} failed: ${error}`);
        process.exitCode = 1;
      } finally {
        await editor.close();
      }
    }
  } finally {
    await server.stop();
  }
}

/** Captures the console's pages and states into `<outputDirectory>/console/`. */
export async function captureConsole(
  browser: Browser,
  outputDirectory: string,
) {
  const directory = path.join(outputDirectory, 'console');
  await captureScenes(browser, directory, emptyCatalogScenes, {
    isEmpty: true,
  });
  await captureScenes(browser, directory, sampleCatalogScenes, {
    isEmpty: false,
  });
}
