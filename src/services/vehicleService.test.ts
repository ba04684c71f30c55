/** @jest-environment node */
import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { startLoopbackServer } from '../../test/startLoopbackServer';
import { createVehicleService } from './vehicleService';

const VIN = '1HGCV1F37JA000001';
const accord = { year: 2018, make: 'Honda', model: 'Accord' };

let server: Awaited<ReturnType<typeof startLoopbackServer>>;

afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

async function startService(handleRequest: RequestListener) {
  server = await startLoopbackServer(handleRequest);
  return createVehicleService(server.baseUrl);
}

function respondWith(status: number, body: unknown): RequestListener {
  return (_request, response) =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

const resetConnection: RequestListener = request => request.socket.destroy();

test('decodeVin sends the VIN in the body and returns the vehicle', async () => {
  const requests: unknown[] = [];
  const service = await startService(async (request, response) => {
    requests.push([request.method, request.url, await json(request)]);
    response.end(JSON.stringify(accord));
  });
  expect(await service.decodeVin(VIN)).toEqual({ ...accord, vin: VIN });
  expect(requests).toEqual([['POST', '/vehicles/decode', { vin: VIN }]]);
});

test('each list is read from its endpoint with encoded parameters', async () => {
  const service = await startService((request, response) => {
    const url = new URL(request.url ?? '', server.baseUrl);
    const name = url.pathname.replace('/vehicles/', '');
    const values = name === 'years' ? [2018] : [...url.searchParams.values()];
    response.end(JSON.stringify({ [name]: values }));
  });
  const actual = [
    await service.listYears(),
    await service.listMakes(2018),
    await service.listModels(2018, 'A&B/C'),
    await service.listTrims(2018, 'Chrysler', 'Town & Country+'),
  ];
  expect(actual).toEqual([
    [2018],
    ['2018'],
    ['2018', 'A&B/C'],
    ['2018', 'Chrysler', 'Town & Country+'],
  ]);
});

test.each([
  [404, { code: 'vin_not_recognised' }, 'unknownVin'],
  [429, { code: 'quota_exceeded' }, 'quota'],
  [429, '<html>Too many requests</html>', 'quota'],
  [502, { code: 'provider_failure' }, 'unreachable'],
  [504, { code: 'provider_timeout' }, 'unreachable'],
  [404, '<html>Not found</html>', 'unreachable'],
  [200, '<html>Sign in to Wi-Fi</html>', 'unreachable'],
  [200, { year: 2018, make: 'Honda', model: '' }, 'unreachable'],
])('status %d with %j fails as %s', async (status, body, failure) => {
  const service = await startService(respondWith(status, body));
  await expect(service.decodeVin(VIN)).rejects.toMatchObject({ failure });
});

test('a request fails as unreachable after 10 s without a response', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const service = await startService(() => jest.advanceTimersByTime(10_000));
  await expect(service.listYears()).rejects.toMatchObject({
    failure: 'unreachable',
  });
});

test.each([
  [true, 'unreachable'],
  [false, 'offline'],
])(
  'a lost connection with isConnected %s fails as %s',
  async (isConnected, failure) => {
    jest
      .mocked(NetInfo.fetch)
      .mockResolvedValueOnce({ isConnected } as NetInfoState);
    const service = await startService(resetConnection);
    await expect(service.decodeVin(VIN)).rejects.toMatchObject({ failure });
  },
);
