import {
  toVehicleKey,
  type RecentVehicle,
  type Vehicle,
} from '../../domain/vehicle';
import type { Database } from '../Database';

const MAX_RECENT_VEHICLE_COUNT = 10;

/** Insertion order, which a change of the device's clock cannot disturb. */
const NEWEST_FIRST = 'ORDER BY rowid DESC';

interface RecentVehicleRow {
  id: string;
  vin: string | null;
  year: number;
  make: string;
  model: string;
  trim: string | null;
  lookedUpAt: string;
}

/** A VIN identifies one vehicle; without one, equal choices are one vehicle. */
function getRecentVehicleKey({ vin, year, make, model, trim }: Vehicle) {
  const names = [make, model, trim ?? ''].map(toVehicleKey);
  return vin ?? JSON.stringify([year, ...names]);
}

export async function listRecentVehicles(
  database: Database,
): Promise<RecentVehicle[]> {
  const rows = await database.read(executor =>
    executor.getAll<RecentVehicleRow>(
      `SELECT id, vin, year, make, model, trim, looked_up_at AS lookedUpAt
       FROM recent_vehicles ${NEWEST_FIRST}`,
    ),
  );
  return rows.map(({ id, lookedUpAt, vin, trim, ...names }) => ({
    id,
    lookedUpAt,
    vehicle: { ...names, vin: vin ?? undefined, trim: trim ?? undefined },
  }));
}

/**
 * Puts a vehicle first and drops the oldest beyond the limit. The entry of
 * `replacedVehicle`, the same vehicle before its trim changed, is removed.
 */
export function saveRecentVehicle(
  database: Database,
  { id, vehicle, lookedUpAt }: RecentVehicle,
  replacedVehicle: Vehicle = vehicle,
): Promise<void> {
  const key = getRecentVehicleKey(vehicle);
  return database.write(async executor => {
    await executor.run(
      'DELETE FROM recent_vehicles WHERE vehicle_key IN (?, ?)',
      [key, getRecentVehicleKey(replacedVehicle)],
    );
    await executor.run(
      `INSERT INTO recent_vehicles
         (id, vehicle_key, vin, year, make, model, trim, source, looked_up_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        key,
        vehicle.vin ?? null,
        vehicle.year,
        vehicle.make,
        vehicle.model,
        vehicle.trim ?? null,
        vehicle.vin ? 'vin' : 'mmy',
        lookedUpAt,
      ],
    );
    await executor.run(
      `DELETE FROM recent_vehicles WHERE id NOT IN
         (SELECT id FROM recent_vehicles ${NEWEST_FIRST} LIMIT ?)`,
      [MAX_RECENT_VEHICLE_COUNT],
    );
  });
}
