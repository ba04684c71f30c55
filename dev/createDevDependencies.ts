import Constants from 'expo-constants';
import { Platform } from 'react-native';

import {
  createDeviceDependencies,
  createServerDependencies,
  type DeviceDependencies,
} from '../src/createDependencies';
import { disabledCrashReporter } from '../src/services/crashReporter';
import type { AppDependencies } from '../src/services/dependencies';
import {
  createFakeCatalogApi,
  type FakeCatalogApi,
} from '../test/fakes/fakeCatalogApi';
import {
  createFakeVehicleService,
  type FakeVehicleService,
} from '../test/fakes/fakeVehicleService';
import { prepareBarcodeDecoder } from './standIns/barcodeDecoder';
import { createBrowserSqlDriver } from './standIns/browserSqlDriver';
import { IframeVideoPlayer } from './standIns/IframeVideoPlayer';
import { previewFileSharer } from './standIns/previewFileSharer';
import { previewLabelPrinter } from './standIns/previewLabelPrinter';
import { previewMailComposer } from './standIns/PreviewMailComposer';

export interface FakeDependencies extends AppDependencies {
  catalogApi: FakeCatalogApi;
  vehicleService: FakeVehicleService;
}

declare global {
  /** The dependencies of a run without a server, for the debugger's console. */
  var rimwise: FakeDependencies;
  /** A browser test defines this to change `rimwise` before the app starts. */
  var prepareRimwise: ((dependencies: FakeDependencies) => void) | undefined;
}

const isBrowser = Platform.OS === 'web';

export function createDevDependencies(): AppDependencies {
  const platformDependencies = {
    crashReporter: disabledCrashReporter,
    ...(isBrowser ? createBrowserDependencies() : createDeviceDependencies()),
  };
  const apiUrl = getApiUrl();
  if (apiUrl) {
    return { ...platformDependencies, ...createServerDependencies(apiUrl) };
  }
  globalThis.rimwise = {
    ...platformDependencies,
    catalogApi: createFakeCatalogApi({
      version: Number(process.env.EXPO_PUBLIC_CATALOG_VERSION ?? 1),
      imageBaseUrl: isBrowser
        ? location.origin
        : `http://${Constants.expoConfig?.hostUri}`,
    }),
    vehicleService: createFakeVehicleService(),
  };
  globalThis.prepareRimwise?.(globalThis.rimwise);
  return globalThis.rimwise;
}

/** In a browser, `?api=<url>` points the preview at any server. */
function getApiUrl(): string | undefined {
  const queryUrl = isBrowser && new URLSearchParams(location.search).get('api');
  return queryUrl || process.env.EXPO_PUBLIC_API_URL;
}

function createBrowserDependencies(): DeviceDependencies {
  prepareBarcodeDecoder();
  return {
    sqlDriver: createBrowserSqlDriver(),
    mailComposer: previewMailComposer,
    fileSharer: previewFileSharer,
    labelPrinter: previewLabelPrinter,
    VideoPlayer: IframeVideoPlayer,
  };
}
