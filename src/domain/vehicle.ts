export interface Vehicle {
  year: number;
  make: string;
  model: string;
  trim?: string;
  vin?: string;
}

export interface RecentVehicle {
  id: string;
  vehicle: Vehicle;
  lookedUpAt: string;
}

/** The form in which makes, models and trims compare: `F150` equals `F-150`. */
export function toVehicleKey(name: string): string {
  return name.toLowerCase().replace(/[\s\-\u2010-\u2015]/g, '');
}

/** Keeps the first spelling of each name and sorts `Q5` before `Q50`. */
export function listDistinctNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    if (!namesByKey.has(toVehicleKey(name))) {
      namesByKey.set(toVehicleKey(name), name);
    }
  }
  const collator = new Intl.Collator('en', { numeric: true });
  return [...namesByKey.values()].sort(collator.compare);
}

export function formatVehicleName({ year, make, model }: Vehicle): string {
  return `${year} ${make} ${model}`;
}
