import type { Locator, Page } from 'playwright-core';

import { sizes } from '../../src/theme/metrics';
import { findLayoutProblems } from './findLayoutProblems';

const QUIET_PERIOD_MS = 200;

/** Saves the state that shows `marker`, and returns its layout problems. */
export async function captureState(
  page: Page,
  marker: Locator,
  filePath: string,
): Promise<string[]> {
  await marker.waitFor();
  await marker.evaluate(dismissEarlierToast);
  await page.evaluate(waitUntilSettled, QUIET_PERIOD_MS);
  await page.screenshot({ path: filePath });
  return page.evaluate(findLayoutProblems, sizes.touchTarget);
}

/** Runs in the page. A toast stays only when it holds `marker`. */
function dismissEarlierToast(marker: Element) {
  const toast = document.querySelector<HTMLElement>('[role=alert]');
  if (toast && !toast.contains(marker)) {
    toast.click();
  }
}

/** Runs in the page. Resolves when the images have loaded and nothing changes or scrolls. */
async function waitUntilSettled(quietPeriodMs: number) {
  let hasChanged = true;
  const recordChange = () => (hasChanged = true);
  const observer = new MutationObserver(recordChange);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  addEventListener('scroll', recordChange, { capture: true });
  while (
    hasChanged ||
    Array.from(document.images).some(image => !image.complete)
  ) {
    hasChanged = false;
    await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  removeEventListener('scroll', recordChange, { capture: true });
}
