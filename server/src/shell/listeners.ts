import type { Duplex } from 'node:stream';
import type { RawData, WebSocket } from 'ws';
import type { Connection } from '../hub/connection';
import type { Hub } from '../hub/hub';
import type { SocketPeer } from './socketPeer';

/** One open WebSocket: the transport's side of it, and the hub's. */
export interface OpenSocket {
  readonly peer: SocketPeer;
  readonly connection: Connection;
}

export interface Listeners {
  close(this: Duplex): void;
  data(this: Duplex, chunk: Buffer): void;
  message(this: WebSocket, data: RawData, isBinary: boolean): void;
  ping(this: WebSocket, data: Buffer): void;
  pong(this: WebSocket, data: Buffer): void;
}

/** One set of functions serves every socket, where closures would cost memory for each. */
export function listenersFor(
  hub: Hub,
  openSockets: ReadonlyMap<Duplex | WebSocket, OpenSocket>,
  onClosed: (stream: Duplex) => void,
): Listeners {
  const admitControl = (openSocket: OpenSocket, data: Buffer): boolean => {
    openSocket.peer.noteControl(data);
    return hub.admitFrame(openSocket.connection);
  };
  return {
    close() {
      onClosed(this);
    },
    data(chunk) {
      openSockets.get(this)?.peer.noteChunk(chunk.length);
    },
    message(data, isBinary) {
      const openSocket = openSockets.get(this);
      openSocket?.peer.noteMessage();
      if (openSocket) hub.receive(openSocket.connection, isBinary ? null : data.toString());
    },
    ping(data) {
      const openSocket = openSockets.get(this);
      if (openSocket && admitControl(openSocket, data)) openSocket.peer.pong(data);
    },
    pong(data) {
      const openSocket = openSockets.get(this);
      if (openSocket) admitControl(openSocket, data);
    },
  };
}
