import type { Duplex } from 'node:stream';
import type { RawData, WebSocket } from 'ws';
import type { Connection } from '../hub/connection';
import type { Hub } from '../hub/hub';
import type { SocketPeer } from './socketPeer';

/** The two ends of one WebSocket inside the server. */
export interface Link {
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
  links: ReadonlyMap<Duplex | WebSocket, Link>,
  onClosed: (stream: Duplex) => void,
): Listeners {
  const admitControl = (link: Link, data: Buffer): boolean => {
    link.peer.noteControl(data);
    return hub.admitFrame(link.connection);
  };
  return {
    close() {
      onClosed(this);
    },
    data(chunk) {
      links.get(this)?.peer.noteChunk(chunk.length);
    },
    message(data, isBinary) {
      const link = links.get(this);
      link?.peer.noteMessage();
      if (link) hub.receive(link.connection, isBinary ? null : data.toString());
    },
    ping(data) {
      const link = links.get(this);
      if (link && admitControl(link, data)) link.peer.pong(data);
    },
    pong(data) {
      const link = links.get(this);
      if (link) admitControl(link, data);
    },
  };
}
