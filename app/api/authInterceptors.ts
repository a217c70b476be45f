import { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';

import type { SessionRead } from './generated';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session whose access token the request carried. */
    session?: SessionRead;
    /** Sent in place of the current session's token, and never refreshed. */
    accessToken?: string;
    isRetry?: boolean;
  }
}

const REFRESH_PATH = '/auth/refresh';
const PUBLIC_PATHS = ['/health', '/auth/login', '/auth/logout', REFRESH_PATH];

interface SessionHandlers {
  getSession: () => SessionRead | null;
  onSessionRefresh: (session: SessionRead) => void;
  onSessionExpiry: () => void;
}

/** Sends the access token and, on 401, refreshes it and retries once. Concurrent 401s share one refresh. */
export function addAuthInterceptors(client: AxiosInstance, handlers: SessionHandlers): void {
  const { getSession, onSessionRefresh, onSessionExpiry } = handlers;
  const pendingRefreshes = new Map<string, Promise<void>>();

  // A sign-out or a password change can replace the session while a request is in flight.
  const isCurrentSession = (session: SessionRead) => getSession()?.refresh_token === session.refresh_token;

  async function requestRefresh(session: SessionRead): Promise<void> {
    try {
      const response = await client.post<SessionRead>(REFRESH_PATH, { refresh_token: session.refresh_token });
      if (isCurrentSession(session)) {
        onSessionRefresh(response.data);
      }
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      if (isCurrentSession(session)) {
        onSessionExpiry();
      }
    } finally {
      pendingRefreshes.delete(session.refresh_token);
    }
  }

  function refreshSession(session: SessionRead): Promise<void> {
    const refresh = pendingRefreshes.get(session.refresh_token) ?? requestRefresh(session);
    pendingRefreshes.set(session.refresh_token, refresh);
    return refresh;
  }

  client.interceptors.request.use(
    (config) => {
      const session = getSession();
      if (config.accessToken) {
        config.headers.setAuthorization(`Bearer ${config.accessToken}`);
      } else if (session && !PUBLIC_PATHS.includes(config.url ?? '')) {
        config.session = session;
        config.headers.setAuthorization(`Bearer ${session.access_token}`);
      }
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(null, async (error: AxiosError) => {
    const { config, response } = error;
    if (response?.status !== 401 || !config?.session || config.isRetry) {
      throw error;
    }
    if (isCurrentSession(config.session)) {
      await refreshSession(config.session);
    }
    // A request is never retried as another user.
    if (getSession()?.user.id !== config.session.user.id) {
      throw error;
    }
    return client.request({ ...config, isRetry: true });
  });
}
