// Usage: npm run screenshots -- [--scene <regex>] [--variant <regex>]
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { repositoryDirectory } from '../../dev/tools/paths';

import { AppPage } from '../browser/AppPage';
import { launchChromium } from '../browser/chromium';
import { buildPreview, servePreview } from '../browser/preview';
import { captureConsole } from './captureConsole';
import { captureState } from './captureState';
import type { Capture, Scene } from './scene';
import { catalogScenes } from './scenes/catalog';
import { fitmentScenes } from './scenes/fitment';
import { knowledgeScenes } from './scenes/knowledge';
import { orderScenes } from './scenes/order';
import { scannerScenes } from './scenes/scanner';
import { settingsScenes } from './scenes/settings';
import { storageScenes } from './scenes/storage';

const scenes = [
  ...fitmentScenes,
  ...catalogScenes,
  ...scannerScenes,
  ...orderScenes,
  ...knowledgeScenes,
  ...settingsScenes,
  ...storageScenes,
];

/** Every pair of colour scheme, width and language occurs in one variant. */
const variants = [
  { name: 'light-390-en', colorScheme: 'light', width: 390, language: 'en' },
  { name: 'dark-390-es', colorScheme: 'dark', width: 390, language: 'es' },
  { name: 'dark-320-en', colorScheme: 'dark', width: 320, language: 'en' },
  { name: 'light-320-es', colorScheme: 'light', width: 320, language: 'es' },
] as const;

const outputDirectory = path.join(repositoryDirectory, 'screenshots');

const { values: filters } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
  },
});

async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  variant: (typeof variants)[number],
) {
  const app = await AppPage.open(browser, previewUrl, {
    ...scene,
    ...variant,
    reducedMotion: 'reduce',
  });
  app.page.on('pageerror', error =>
    console.error(`${scene.name}: ${error.stack}`),
  );
  const getFilePath = (stateName: string) =>
    path.join(outputDirectory, variant.name, `${scene.name}-${stateName}.png`);
  function reportFailure(message: string) {
    console.error(`${variant.name} ${scene.name} failed: ${message}`);
    process.exitCode = 1;
  }
  const capture: Capture = async (stateName, marker) => {
    const isText = typeof marker === 'string' || marker instanceof RegExp;
    const problems = await captureState(
      app.page,
      isText ? app.getText(marker) : marker,
      getFilePath(stateName),
    );
    problems.forEach(problem => reportFailure(`${stateName}: ${problem}`));
  };
  try {
    await scene.run(app, capture);
    console.log(`${variant.name} ${scene.name}`);
  } catch (error) {
    await app.page.screenshot({ path: getFilePath('FAILED') });
    reportFailure(String(error));
  } finally {
    await app.close();
  }
}

async function main() {
  if (!process.env.PREVIEW_URL) {
    await buildPreview();
  }
  const preview = await servePreview();
  const browser = await launchChromium(['--use-fake-device-for-media-stream']);
  try {
    for (const scene of scenes.filter(({ name }) =>
      name.match(filters.scene),
    )) {
      await Promise.all(
        variants
          .filter(({ name }) => name.match(filters.variant))
          .map(variant => captureScene(browser, preview.url, scene, variant)),
      );
    }
    if ('console'.match(filters.scene)) {
      await captureConsole(browser, outputDirectory);
    }
  } finally {
    await browser.close();
    preview.stop();
  }
}

void main();
