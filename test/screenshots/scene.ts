import type { Locator } from 'playwright-core';

import type { AppPage, AppPageOptions } from '../browser/AppPage';

/** Saves a picture once `marker`, a text or an element of the state, is visible. */
export type Capture = (
  stateName: string,
  marker: string | RegExp | Locator,
) => Promise<void>;

/** One walk through the app, from a fresh install, that captures states on its way. */
export interface Scene extends Pick<
  AppPageOptions,
  'prepare' | 'settings' | 'permissions'
> {
  name: string;
  run(app: AppPage, capture: Capture): Promise<void>;
}
