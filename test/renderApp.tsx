import {
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';

import { App } from '../src/App';
import { createDeviceDependencies } from '../src/createDependencies';
import { defaultSettings, type Settings } from '../src/domain/settings';
import { disabledCrashReporter } from '../src/services/crashReporter';
import type { AppDependencies } from '../src/services/dependencies';
import { saveSettings } from '../src/services/settingsStorage';
import { createFakeCatalogApi } from './fakes/fakeCatalogApi';
import { createFakeVehicleService } from './fakes/fakeVehicleService';
import { createNodeSqlDriver } from './fakes/nodeSqlDriver';

/** The phone's adapters over mocked native modules, real SQLite and a fake server. */
export function createTestDependencies() {
  return {
    ...createDeviceDependencies(),
    sqlDriver: createNodeSqlDriver(),
    catalogApi: createFakeCatalogApi(),
    vehicleService: createFakeVehicleService(),
    crashReporter: disabledCrashReporter,
  } satisfies AppDependencies;
}

type TestDependencies = ReturnType<typeof createTestDependencies>;

interface RenderAppOptions extends Partial<TestDependencies> {
  settings?: Partial<Settings>;
  /** The label of the tab to open. */
  tab?: string;
}

/** Launches the whole app and resolves when its tabs are on screen. */
export async function renderApp({
  settings,
  tab,
  ...overrides
}: RenderAppOptions = {}) {
  const dependencies = { ...createTestDependencies(), ...overrides };
  if (settings) {
    await saveSettings({ ...defaultSettings, ...settings });
  }
  await launchApp(dependencies, tab);
  return {
    ...dependencies,
    /** Ends the app and launches it again on the same storage. */
    async restartApp(nextTab?: string) {
      screen.unmount();
      await launchApp(dependencies, nextTab);
    },
  };
}

async function launchApp(dependencies: AppDependencies, tab?: string) {
  render(<App dependencies={dependencies} />);
  await findTabBar();
  if (tab) {
    await openTab(tab);
  }
}

/** Returns the queries of the tab bar. A tab's role differs between the platforms. */
export async function findTabBar() {
  return within(await screen.findByTestId('tab-bar'));
}

export async function openTab(name: string) {
  await userEvent.press(await (await findTabBar()).findByLabelText(name));
}

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
