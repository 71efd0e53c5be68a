import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { SECOND_MS } from '@cwm/core';
import type { Frame } from '../hub/frames';
import type { Peer } from '../hub/peer';

/** A reader past any of these would hear of trouble too late, so it is cut off and has to reconnect. */
export const SLOW_READER = { backlogBytes: 512 * 1024, backlogWrites: 256, stalledMs: 30 * SECOND_MS };
export const CLOSE_GRACE_MS = 2 * SECOND_MS;
/** What a queued write and a kept chunk count for beyond their bytes: more than they take of the heap. */
export const WRITE_BYTES = 384;
const CHUNK_BYTES = 1024;
/** A connection may always have this much half received, which spares ordinary frames the bookkeeping. */
const FREE_INCOMING_BYTES = 3 * CHUNK_BYTES;
/** No frame takes more, even with the 64 KiB chunk that it began in. */
const MAX_INCOMING_BYTES = 192 * 1024;
const CONTROL_HEADER_BYTES = 6;
const FINAL_TEXT_FRAME = 0x81;
const NOTHING = Buffer.alloc(0);

/** A whole WebSocket frame. ws would build its header anew for each subscriber, and write it separately. */
function encode(text: string): Buffer {
  const length = Buffer.byteLength(text);
  const headerLength = length < 126 ? 2 : length < 2 ** 16 ? 4 : 10;
  // Outside Node's shared pool, where one cached snapshot would keep 8 KB of other people's frames alive.
  const bytes = Buffer.allocUnsafeSlow(headerLength + length);
  bytes[0] = FINAL_TEXT_FRAME;
  bytes[1] = headerLength === 2 ? length : headerLength === 4 ? 126 : 127;
  if (headerLength === 4) bytes.writeUInt16BE(length, 2);
  if (headerLength === 10) bytes.writeBigUInt64BE(BigInt(length), 2);
  bytes.write(text, headerLength);
  return bytes;
}

export interface PeerEvents<Self> {
  onDrained(peer: Self): void;
  /** How much memory the connection's buffers take now. */
  onBuffered(peer: Self, bytes: number): void;
  onClosing(peer: Self): void;
}

/** One WebSocket as the hub sees it. */
export class SocketPeer implements Peer {
  private queuedWrites = 0;
  /** The bytes of queued frames that were encoded for this connection. A frame for many counts only once. */
  private ownBytes = 0;
  private incomingBytes = 0;
  private hasEndedMessage = false;
  private controlBytes = 0;
  private bufferedBytes = 0;
  private cutOff: NodeJS.Timeout | undefined;

  constructor(
    readonly webSocket: WebSocket,
    /** The stream under `webSocket`. Without compression ws queues nothing, so frames stay in order. */
    readonly stream: Duplex,
    private readonly events: PeerEvents<SocketPeer>,
  ) {}

  /** The system's own buffer is full. */
  get isCongested(): boolean {
    return this.stream.writableLength > 0;
  }

  private get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  send(frame: Frame): void {
    if (!this.isOpen) return;
    const ownBytes = this.write(frame);
    if (this.isCongested) this.noteBacklog(1, ownBytes);
  }

  sendAll(frames: readonly Frame[]): void {
    if (!this.isOpen) return;
    this.stream.cork();
    const ownBytes = frames.reduce((sum, frame) => sum + this.write(frame), 0);
    this.stream.uncork();
    if (this.isCongested) this.noteBacklog(frames.length, ownBytes);
  }

  pong(data: Buffer): void {
    // A copy, because the ping's bytes would keep their whole chunk alive.
    this.webSocket.pong(Buffer.from(data));
    if (this.isOpen && this.isCongested) this.noteBacklog(1, data.length);
  }

  close(code: number, reason: string): void {
    if (this.stream.destroyed) return;
    this.webSocket.close(code, reason);
    // A dead or hostile client never answers the closing handshake.
    this.cutOffAfter(CLOSE_GRACE_MS);
    this.events.onClosing(this);
  }

  terminate(): void {
    this.webSocket.terminate();
  }

  noteMessage(): void {
    this.hasEndedMessage = true;
  }

  /** A ping or a pong, of which ws keeps nothing. */
  noteControl({ length }: Buffer): void {
    this.controlBytes += CONTROL_HEADER_BYTES + length;
  }

  /** Call after ws has seen the chunk. It keeps every chunk since the one in which its last message ended. */
  noteChunk(length: number): void {
    if (this.hasEndedMessage && this.isOpen) this.incomingBytes = 0;
    if (length > this.controlBytes || !this.isOpen) this.incomingBytes += length + CHUNK_BYTES;
    this.hasEndedMessage = false;
    this.controlBytes = 0;
    if (this.incomingBytes > MAX_INCOMING_BYTES) this.terminate();
    else this.reportBuffered();
  }

  /** Call once the socket has closed, so that no timer keeps it in memory. */
  release(): void {
    clearTimeout(this.cutOff);
  }

  /** Gives how many bytes it had to encode. */
  private write(frame: Frame): number {
    const isShared = frame.bytes !== undefined;
    this.stream.write((frame.bytes ??= encode(frame.text)));
    return isShared ? 0 : frame.bytes.length;
  }

  private noteBacklog(writes: number, ownBytes: number): void {
    if (this.queuedWrites === 0) {
      this.cutOffAfter(SLOW_READER.stalledMs);
      this.awaitFlush();
    }
    this.queuedWrites += writes;
    this.ownBytes += ownBytes;
    const isTooFarBehind =
      this.queuedWrites > SLOW_READER.backlogWrites || this.stream.writableLength > SLOW_READER.backlogBytes;
    if (isTooFarBehind) this.terminate();
    else this.reportBuffered();
  }

  /** A stream's own `drain` comes only after it has passed its high-water mark. */
  private awaitFlush(): void {
    this.stream.write(NOTHING, () => {
      if (!this.isOpen || !this.stream.writable) return;
      if (this.isCongested) return this.awaitFlush();
      clearTimeout(this.cutOff);
      this.queuedWrites = this.ownBytes = 0;
      this.reportBuffered();
      this.events.onDrained(this);
    });
  }

  private reportBuffered(): void {
    const outgoing = this.ownBytes + this.queuedWrites * WRITE_BYTES;
    const bytes = outgoing + Math.max(0, this.incomingBytes - FREE_INCOMING_BYTES);
    if (bytes !== this.bufferedBytes) this.events.onBuffered(this, (this.bufferedBytes = bytes));
  }

  private cutOffAfter(delayMs: number): void {
    clearTimeout(this.cutOff);
    this.cutOff = setTimeout(() => this.terminate(), delayMs).unref();
  }
}
