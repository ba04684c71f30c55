import { type AxiosInstance, create } from 'axios';

export const RESPONSE_TIMEOUT_MS = 10_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return create({ baseURL: baseUrl, timeout: RESPONSE_TIMEOUT_MS });
}
