import { useMutation, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  getFitment,
  listRuleMakes,
  listRuleModels,
  listRuleYears,
} from '../database/catalog/fitmentRepository';
import type { Database } from '../database/Database';
import { toVehicleKey, type Vehicle } from '../domain/vehicle';
import type { VehicleLists } from '../services/vehicleService';
import { catalogQueryKey } from './useCatalogStatus';

export type PickerSource = 'service' | 'savedGuide';

/** Each field is set only when those before it are: year, make, model, trim. */
export type VehicleSelection = Partial<Omit<Vehicle, 'vin'>>;

export function useDecodeVin() {
  const { vehicleService } = useDependencies();
  return useMutation({
    mutationFn: (vin: string) => vehicleService.decodeVin(vin),
    meta: { isErrorHandled: true },
  });
}

/** Lists the choices for the first field that `selection` lacks, or the trims. */
export function usePickerOptions(
  source: PickerSource,
  { year, make, model }: VehicleSelection,
) {
  const { catalogDatabase, vehicleService } = useDependencies();
  const isSavedGuide = source === 'savedGuide';
  const keyPrefix = isSavedGuide ? catalogQueryKey : [];
  return useQuery({
    queryKey: [...keyPrefix, 'pickerOptions', { year, make, model }],
    async queryFn() {
      const lists = isSavedGuide
        ? createSavedGuideLists(catalogDatabase)
        : vehicleService;
      if (year === undefined) {
        return (await lists.listYears()).map(String);
      }
      if (make === undefined) {
        return lists.listMakes(year);
      }
      return model === undefined
        ? lists.listModels(year, make)
        : lists.listTrims(year, make, model);
    },
  });
}

function createSavedGuideLists(database: Database): VehicleLists {
  return {
    listYears: () => listRuleYears(database),
    listMakes: year => listRuleMakes(database, year),
    listModels: (year, make) => listRuleModels(database, year, make),
    listTrims: async (year, make, model) =>
      (await getFitment(database, { year, make, model })).trims,
  };
}

/** The keys of the makes that have a fitment rule for `year`. */
export function useRuleMakeKeys(year: number) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'ruleMakeKeys', year],
    queryFn: async () =>
      (await listRuleMakes(catalogDatabase, year)).map(toVehicleKey),
  });
}
