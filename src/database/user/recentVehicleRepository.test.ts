import { randomUUID } from 'node:crypto';

import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import type { Vehicle } from '../../domain/vehicle';
import { openUserDatabase } from './openUserDatabase';
import {
  listRecentVehicles,
  saveRecentVehicle,
} from './recentVehicleRepository';

const truck = { year: 2021, make: 'Ford', model: 'F-150' };
const sedan = { year: 2018, make: 'Toyota', model: 'Camry' };

/** Saves each vehicle in turn and returns the list that results. */
async function saveVehicles(vehicles: Vehicle[], replacedVehicle?: Vehicle) {
  const database = await openUserDatabase(createNodeSqlDriver());
  for (const vehicle of vehicles) {
    const lookedUpAt = '2026-01-01T00:00:00.000Z';
    const entry = { id: randomUUID(), vehicle, lookedUpAt };
    await saveRecentVehicle(database, entry, replacedVehicle);
  }
  return (await listRecentVehicles(database)).map(entry => entry.vehicle);
}

test('keeps the ten newest vehicles, newest first', async () => {
  const vehicles = Array.from({ length: 12 }, (_, index) => ({
    ...truck,
    year: 2000 + index,
  }));
  expect(await saveVehicles(vehicles)).toEqual(vehicles.slice(2).reverse());
});

test('a repeated vehicle moves to the top, however it is spelled', async () => {
  const respelled = { ...truck, model: 'F150' };
  const actual = await saveVehicles([truck, sedan, respelled]);
  expect(actual).toEqual([respelled, sedan]);
});

test('two VINs of one model are two vehicles', async () => {
  const actual = await saveVehicles([
    { ...truck, vin: '1FTFW1E88MF000003' },
    { ...truck, vin: '1FTFW1E8XMF000004' },
  ]);
  expect(actual).toHaveLength(2);
});

test('choosing a trim replaces the entry without one', async () => {
  const withTrim = { ...sedan, trim: 'XSE' };
  expect(await saveVehicles([sedan, withTrim], sedan)).toEqual([withTrim]);
});
