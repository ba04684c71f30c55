import { WebViewVideoPlayer } from './components/knowledge/WebViewVideoPlayer';
import { expoSqlDriver } from './database/expoSqlDriver';
import { createCatalogApi } from './services/catalogApi';
import type { AppDependencies } from './services/dependencies';
import { createDeviceFileSharer } from './services/fileSharer';
import { deviceLabelPrinter } from './services/labelPrinter';
import { createDeviceMailComposer } from './services/mailComposer';
import { createVehicleService } from './services/vehicleService';

type ServerDependencyName = 'catalogApi' | 'vehicleService';

export function createServerDependencies(
  apiUrl: string,
): Pick<AppDependencies, ServerDependencyName> {
  return {
    catalogApi: createCatalogApi(apiUrl),
    vehicleService: createVehicleService(apiUrl),
  };
}

export type DeviceDependencies = Omit<
  AppDependencies,
  ServerDependencyName | 'crashReporter'
>;

export function createDeviceDependencies(): DeviceDependencies {
  return {
    sqlDriver: expoSqlDriver,
    mailComposer: createDeviceMailComposer(),
    fileSharer: createDeviceFileSharer(),
    labelPrinter: deviceLabelPrinter,
    VideoPlayer: WebViewVideoPlayer,
  };
}
