import type { Frame } from './frames';

/** The transport's end of one connection. It never calls back into the hub from inside these methods. */
export interface Peer {
  send(frame: Frame): void;
  /** Like `send` for each, in as few writes as possible. */
  sendAll(frames: readonly Frame[]): void;
  close(code: number, reason: string): void;
  /** While true, frames queue up in memory. The transport calls `Hub.drained` when that ends. */
  readonly isCongested: boolean;
}
