import axios, { type AxiosAdapter, type AxiosError, type AxiosInstance } from 'axios';

import { setServerTime } from '@/utils/serverClock';

import { isTimeout, isUnreachable, SERVER_TIME_HEADER } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;
const HEALTH_PATH = '/health';

interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** Creates a client whose responses keep the server clock and the server's reachability current. */
export function createHttpClient({ apiUrl, adapter, onReachabilityChange }: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
    // FastAPI reads a list parameter as `id=1&id=2`.
    paramsSerializer: { indexes: null },
  });

  client.interceptors.response.use(
    (response) => {
      const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
      if (typeof serverTime === 'string') {
        setServerTime(serverTime);
      }
      onReachabilityChange(true);
      return response;
    },
    (error: AxiosError) => {
      if (isUnreachable(error)) {
        onReachabilityChange(false);
      } else if (error.response) {
        onReachabilityChange(true);
      } else if (isTimeout(error) && error.config?.url !== HEALTH_PATH) {
        // One slow route is no outage: the health route decides.
        client.get(HEALTH_PATH).catch(() => onReachabilityChange(false));
      }
      throw error;
    },
  );

  return client;
}
