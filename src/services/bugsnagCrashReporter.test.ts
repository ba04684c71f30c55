import { startCrashReporter } from './bugsnagCrashReporter';

const MOCK_DEVICE_ID = 'cjld2cjxh0000qzrmn831i7rn';
const API_KEY = '0123456789abcdef0123456789abcdef';
const VIN = '1HGCV1F37JA000001';

jest.mock('expo-secure-store', () => ({
  getItem: () => MOCK_DEVICE_ID,
  setItem: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
  digestStringAsync: async () => 'digest',
}));
jest.mock('@bugsnag/delivery-expo/network-status', () =>
  jest.fn(() => ({ isConnected: true, watch: jest.fn() })),
);

const fetchMock = jest.fn(async (_url: string, _request: { body: string }) => ({
  ok: true,
  text: async () => '',
}));

beforeAll(() => {
  Object.assign(globalThis, { fetch: fetchMock });
});

async function listRequestBodies(): Promise<string[]> {
  await new Promise(resolve => setImmediate(resolve));
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

async function reportError(error: unknown): Promise<string> {
  startCrashReporter(API_KEY).reportRenderError(error);
  const bodies = await listRequestBodies();
  expect(bodies).toHaveLength(1);
  return String(bodies[0]);
}

test('a report holds the error class and the stack', async () => {
  const [event] = JSON.parse(await reportError(new TypeError('broken'))).events;

  expect(event).toMatchObject({
    unhandled: true,
    exceptions: [{ errorClass: 'TypeError' }],
  });
  expect(event.exceptions[0].stacktrace[0].file).toContain(
    'bugsnagCrashReporter.test.ts',
  );
});

test.each([
  ['its message', new Error(`Cannot decode ${VIN}`)],
  [
    'a later line of its message',
    new Error(`Cannot decode\n  at ${VIN} (bay:3:1)\n${VIN}`),
  ],
  [
    'a cause that is an error',
    new Error('Lookup failed', { cause: new Error(VIN) }),
  ],
  [
    'a cause that is an object',
    new Error('Lookup failed', { cause: { vin: VIN } }),
  ],
  ['a thrown string', VIN],
])('a VIN in %s is not sent', async (_description, error) => {
  expect(await reportError(error)).not.toContain(VIN);
});

test('order content is not sent', async () => {
  const order = {
    shopName: 'Northside Tire',
    lines: [{ partNumber: 'AZ-MC125' }],
  };

  const actual = await reportError(
    new Error(JSON.stringify(order), { cause: order }),
  );

  expect(actual).not.toMatch(/Northside|AZ-MC125/);
});

test('the device id is not sent', async () => {
  expect(await reportError(new Error('broken'))).not.toContain(MOCK_DEVICE_ID);
});

test('a launch without an error sends nothing', async () => {
  startCrashReporter(API_KEY);

  expect(await listRequestBodies()).toEqual([]);
});

test('without a key nothing is sent', async () => {
  startCrashReporter(undefined).reportRenderError(new Error('broken'));

  expect(await listRequestBodies()).toEqual([]);
});
