import NetInfo from '@react-native-community/netinfo';
import { isAxiosError, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import type { Vehicle } from '../domain/vehicle';
import type { components } from './api.generated';
import { createHttpClient } from './httpClient';

type Schemas = components['schemas'];

/** `unreachable` covers a timeout, a server error and a malformed response. */
export type LookupFailure = 'offline' | 'unreachable' | 'quota' | 'unknownVin';

/** Has no `cause`: the request that failed can hold a VIN. */
export class VehicleLookupError extends Error {
  constructor(readonly failure: LookupFailure) {
    super(`vehicle lookup failed: ${failure}`);
    this.name = 'VehicleLookupError';
  }
}

/** The lists behind the vehicle picker. */
export interface VehicleLists {
  listYears(): Promise<number[]>;
  listMakes(year: number): Promise<string[]>;
  listModels(year: number, make: string): Promise<string[]>;
  listTrims(year: number, make: string, model: string): Promise<string[]>;
}

/** Every method rejects with a VehicleLookupError. */
export interface VehicleService extends VehicleLists {
  decodeVin(vin: string): Promise<Vehicle>;
}

const nameSchema = v.pipe(v.string(), v.nonEmpty());
const yearListSchema: v.GenericSchema<Schemas['YearList']> = v.object({
  years: v.array(v.number()),
});
const makeListSchema: v.GenericSchema<Schemas['MakeList']> = v.object({
  makes: v.array(v.string()),
});
const modelListSchema: v.GenericSchema<Schemas['ModelList']> = v.object({
  models: v.array(v.string()),
});
const trimListSchema: v.GenericSchema<Schemas['TrimList']> = v.object({
  trims: v.array(v.string()),
});
const vehicleSchema: v.GenericSchema<Schemas['DecodedVehicle']> = v.object({
  year: v.number(),
  make: nameSchema,
  model: nameSchema,
  trim: v.optional(v.string()),
});

export function createVehicleService(baseUrl: string): VehicleService {
  const httpClient = createHttpClient(baseUrl);

  async function sendRequest<Body>(
    schema: v.GenericSchema<Body>,
    request: AxiosRequestConfig,
  ): Promise<Body> {
    try {
      return v.parse(schema, (await httpClient.request(request)).data);
    } catch (error) {
      throw new VehicleLookupError(await classifyFailure(error));
    }
  }

  return {
    async listYears() {
      const request = { url: '/vehicles/years' };
      return (await sendRequest(yearListSchema, request)).years;
    },
    async listMakes(year) {
      const request = { url: '/vehicles/makes', params: { year } };
      return (await sendRequest(makeListSchema, request)).makes;
    },
    async listModels(year, make) {
      const request = { url: '/vehicles/models', params: { year, make } };
      return (await sendRequest(modelListSchema, request)).models;
    },
    async listTrims(year, make, model) {
      const request = { url: '/vehicles/trims', params: { year, make, model } };
      return (await sendRequest(trimListSchema, request)).trims;
    },
    async decodeVin(vin) {
      const request = {
        method: 'post',
        url: '/vehicles/decode',
        data: { vin },
      };
      return { ...(await sendRequest(vehicleSchema, request)), vin };
    },
  };
}

async function classifyFailure(error: unknown): Promise<LookupFailure> {
  const response = isAxiosError<Partial<Schemas['Error']> | null>(error)
    ? error.response
    : undefined;
  if (response?.status === 429) {
    return 'quota';
  }
  // A 404 from a proxy or a captive portal says nothing about the VIN.
  if (response?.data?.code === 'vin_not_recognised') {
    return 'unknownVin';
  }
  const { isConnected } = await NetInfo.fetch();
  return isConnected === false ? 'offline' : 'unreachable';
}
