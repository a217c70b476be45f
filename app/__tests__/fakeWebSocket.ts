import { act } from '@testing-library/react-native';

/** Stands in for the global WebSocket. It stays connecting until a test acts as the server. */
export class FakeWebSocket {
  static readonly OPEN = 1;
  static instances: FakeWebSocket[] = [];

  readyState = 0;
  readonly sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('the app has opened no WebSocket');
    }
    return socket;
  }

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(code = 1000): void {
    this.readyState = 3;
    this.onclose?.({ code });
  }

  async acceptConnection(): Promise<void> {
    this.readyState = FakeWebSocket.OPEN;
    await act(async () => this.onopen?.());
  }

  async signalBoardChange(): Promise<void> {
    await act(async () => this.onmessage?.());
  }

  async closeFromServer(code: number): Promise<void> {
    await act(async () => this.close(code));
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}
