import type { Cleanup } from '@/device/types';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface BoardSocketOptions {
  apiUrl: string;
  storeId: string;
  getAccessToken: () => string | undefined;
  /** Called on connection and after each change to the board. */
  onBoardChange: () => void;
  /** Called when the server refuses the access token. The socket reconnects after the promise resolves. */
  refreshAccessToken: () => Promise<void>;
}

/** Keeps one socket open to the store's change signals, and reconnects with exponential backoff. */
export function openBoardSocket(options: BoardSocketOptions): Cleanup {
  const { apiUrl, storeId, getAccessToken, onBoardChange, refreshAccessToken } = options;
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnect(): void {
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the reconnections after a server restart.
    reconnectTimeout = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/board/updates`);
    socket.onopen = () => {
      if (isClosed) {
        socket.close();
      } else {
        socket.send(JSON.stringify({ access_token: getAccessToken(), store_id: storeId }));
      }
    };
    socket.onmessage = () => {
      failureCount = 0;
      onBoardChange();
    };
    socket.onclose = async ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE && !isClosed) {
        await refreshAccessToken();
      }
      if (!isClosed) {
        scheduleReconnect();
      }
    };
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimeout);
    // A browser logs an error for a socket that is closed while connecting, so `onopen` closes that one.
    if (socket.readyState === WebSocket.OPEN) {
      socket.close();
    }
  };
}
