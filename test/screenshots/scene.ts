import type { AppPage, AppPageOptions } from '../browser/AppPage';

/** One walk through the app, from a fresh install, that captures states on its way. */
export interface Scene extends Pick<
  AppPageOptions,
  'prepare' | 'settings' | 'permissions'
> {
  name: string;
  run(
    app: AppPage,
    capture: (stateName: string) => Promise<void>,
  ): Promise<void>;
}
