import type { ComponentType } from 'react';

import type { SqlDriver } from '../database/sqlDriver';
import type { CatalogApi } from './catalogApi';
import type { CrashReporter } from './crashReporter';
import type { FileSharer } from './fileSharer';
import type { LabelPrinter } from './labelPrinter';
import type { MailComposer } from './mailComposer';
import type { VehicleService } from './vehicleService';

/** The outside systems that an entry point hands to the app. */
export interface AppDependencies {
  sqlDriver: SqlDriver;
  catalogApi: CatalogApi;
  vehicleService: VehicleService;
  mailComposer: MailComposer;
  fileSharer: FileSharer;
  labelPrinter: LabelPrinter;
  crashReporter: CrashReporter;
  VideoPlayer: ComponentType<{ url: string }>;
}
