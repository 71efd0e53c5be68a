import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { SECOND_MS } from '@cwm/core';
import type { Frame } from '../hub/frames';
import type { Peer } from '../hub/peer';

/** A reader past any of these would hear of trouble too late, so it is cut off and has to reconnect. */
export const SLOW_READER = { backlogBytes: 512 * 1024, backlogWrites: 256, stalledMs: 30 * SECOND_MS };
export const CLOSE_GRACE_MS = 2 * SECOND_MS;
const AS_TEXT = { binary: false };

/** Outside Node's shared pool, where one cached snapshot would keep 8 KB of other people's frames alive. */
function encode(text: string): Buffer {
  const bytes = Buffer.allocUnsafeSlow(Buffer.byteLength(text));
  bytes.write(text);
  return bytes;
}

/** One WebSocket as the hub sees it. */
export class SocketPeer implements Peer {
  private writesSinceCongested = 0;
  private cutOff: NodeJS.Timeout | undefined;

  constructor(
    private readonly webSocket: WebSocket,
    /** The stream under `webSocket`. Only ws writes to it. */
    private readonly stream: Duplex,
    private readonly onDrained: () => void,
  ) {}

  get isCongested(): boolean {
    return this.stream.writableLength >= this.stream.writableHighWaterMark;
  }

  send(frame: Frame): void {
    this.write(frame);
    if (this.isCongested) this.noteBacklog();
  }

  sendAll(frames: readonly Frame[]): void {
    this.stream.cork();
    for (const frame of frames) this.write(frame);
    this.stream.uncork();
    if (this.isCongested) this.noteBacklog();
  }

  close(code: number, reason: string): void {
    this.webSocket.close(code, reason);
    // A dead or hostile client never answers the closing handshake.
    this.cutOffAfter(CLOSE_GRACE_MS);
  }

  /** Call once the socket has closed, so that no timer keeps it in memory. */
  release(): void {
    clearTimeout(this.cutOff);
  }

  private write(frame: Frame): void {
    this.webSocket.send((frame.bytes ??= encode(frame.text)), AS_TEXT);
  }

  private noteBacklog(): void {
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    if (this.writesSinceCongested++ === 0) {
      this.cutOffAfter(SLOW_READER.stalledMs);
      this.stream.once('drain', () => this.recover());
    }
    const isTooFarBehind =
      this.writesSinceCongested > SLOW_READER.backlogWrites ||
      this.stream.writableLength > SLOW_READER.backlogBytes;
    if (isTooFarBehind) this.webSocket.terminate();
  }

  private recover(): void {
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    clearTimeout(this.cutOff);
    this.writesSinceCongested = 0;
    this.onDrained();
  }

  private cutOffAfter(delayMs: number): void {
    clearTimeout(this.cutOff);
    this.cutOff = setTimeout(() => this.webSocket.terminate(), delayMs).unref();
  }
}
