import sampleCatalog from '../../dev/catalog.json';
import sampleVehicles from '../../dev/vehicles.json';
import { listDistinctNames, type Vehicle } from '../../src/domain/vehicle';
import {
  VehicleLookupError,
  type LookupFailure,
  type VehicleService,
} from '../../src/services/vehicleService';

const NEWEST_YEAR = 2027;
const OLDEST_YEAR = 1995;

const modelsByMake: Record<string, string[]> = sampleVehicles.models;
const vehiclesByVin: Record<string, Vehicle> = sampleVehicles.vins;
const failuresByVin: Record<string, LookupFailure> = {
  [sampleVehicles.failures.quota]: 'quota',
  [sampleVehicles.failures.timeout]: 'unreachable',
};

export interface FakeVehicleService extends VehicleService {
  /** Makes every later call fail with `failure`; `null` restores the service. */
  setFailure(failure: LookupFailure | null): void;
}

/** Serves the lists and VINs of dev/vehicles.json. */
export function createFakeVehicleService(): FakeVehicleService {
  let currentFailure: LookupFailure | null = null;

  async function respondWith<Result>(result: Result): Promise<Result> {
    if (currentFailure) {
      throw new VehicleLookupError(currentFailure);
    }
    return result;
  }

  return {
    setFailure(failure) {
      currentFailure = failure;
    },
    listYears: () =>
      respondWith(
        Array.from(
          { length: NEWEST_YEAR - OLDEST_YEAR + 1 },
          (_, index) => NEWEST_YEAR - index,
        ),
      ),
    listMakes: () => respondWith(Object.keys(modelsByMake)),
    listModels: (_year, make) => respondWith(modelsByMake[make] ?? []),
    listTrims: (year, make, model) =>
      respondWith(
        listDistinctNames(
          sampleCatalog.fitmentRules
            .filter(rule => rule.make === make && rule.model === model)
            .filter(rule => rule.yearFrom <= year && year <= rule.yearTo)
            .flatMap(rule => rule.trim ?? []),
        ),
      ),
    async decodeVin(vin) {
      const vehicle = await respondWith(vehiclesByVin[vin]);
      if (!vehicle) {
        throw new VehicleLookupError(failuresByVin[vin] ?? 'unknownVin');
      }
      return { ...vehicle, vin };
    },
  };
}
