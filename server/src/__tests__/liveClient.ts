import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import { SOCKET_PATH, type Category } from '@cwm/core';
import { startServer, type RunningServer, type ServerOptions } from '../index';
import { DEFAULT_SETTINGS } from '../settings';

export const TILE_URL = 'http://127.0.0.1:9/{z}/{x}/{y}.png';
export const from = (address: string) => ({ headers: { 'X-Forwarded-For': address } });
export const newHash = () => randomBytes(32).toString('hex');

export function startOnLoopback(options: Partial<ServerOptions> = {}): Promise<RunningServer> {
  return startServer({ ...DEFAULT_SETTINGS, port: 0, tileUrl: TILE_URL, ...options });
}

/** Waits for a state, however long a busy machine takes; the test's own timeout ends it. */
export async function until(isReached: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isReached())) await new Promise((resolve) => setTimeout(resolve, 5));
}

/** A real WebSocket client that keeps what it receives. */
export class LiveClient {
  readonly received: any[] = [];
  readonly closed: Promise<number>;
  private read = 0;
  private onMessage: (() => void) | undefined;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => {
      this.received.push(JSON.parse(data.toString()));
      this.onMessage?.();
    });
    socket.on('error', () => undefined);
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  static async connect(serverUrl: string, options?: ClientOptions): Promise<LiveClient> {
    const client = new LiveClient(new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH, options));
    await once(client.socket, 'open');
    return client;
  }

  send(message: object): void {
    this.socket.send(JSON.stringify(message));
  }

  /** The next unread message of one of these kinds, or of any kind. */
  async next(...kinds: string[]): Promise<any> {
    for (;;) {
      while (this.read < this.received.length) {
        const message = this.received[this.read++];
        if (kinds.length === 0 || kinds.includes(message.kind)) return message;
      }
      await new Promise<void>((resolve) => (this.onMessage = resolve));
    }
  }

  subscribe(...regionTileIds: string[]): Promise<any> {
    this.send({ kind: 'subscribe', regionTileIds });
    return this.next('subscribed', 'error');
  }

  /** Resolves to the held messages that the join hands over. */
  async join(side: 0 | 1, channelIds: string[], pushToken?: string): Promise<any[]> {
    const before = this.received.length;
    this.send({
      kind: 'join',
      channels: channelIds.map((channelId) => ({ channelId, side })),
      pushToken,
      id: 1,
    });
    expect(await this.next('ack', 'error')).toEqual({ kind: 'ack', id: 1 });
    return this.received.slice(before, this.read - 1);
  }

  async relay(heldMessage: object): Promise<void> {
    this.send({ ...heldMessage, id: 2 });
    expect(await this.next('ack', 'error')).toEqual({ kind: 'ack', id: 2 });
  }

  report(cellId: string, category: Category = 'fight', deviceHash = newHash()): Promise<any> {
    this.send({ kind: 'report', cellId, category, deviceHash });
    return this.next('reported', 'rateLimited', 'error');
  }
}
