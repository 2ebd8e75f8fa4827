/** Replaces the global `WebSocket`. A socket does nothing until a test calls one of its `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();
  readonly url: string;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}

export function getLatestSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('No WebSocket was created');
  return socket;
}
