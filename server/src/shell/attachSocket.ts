import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { Hub } from '../hub/hub';
import { SocketPeer } from './socketPeer';

// ws has already sent the right close code, and the error's text could hold what the client sent.
const ignore = (): void => undefined;

/** Joins an open WebSocket to the hub. No listener closes over `address`, so it is not kept. */
export function attachSocket(hub: Hub, webSocket: WebSocket, stream: Duplex, address: string): void {
  const peer = new SocketPeer(webSocket, stream, () => hub.drained(connection));
  const connection = hub.connect(peer, address);
  webSocket
    .on('message', (data, isBinary) => hub.receive(connection, isBinary ? null : data.toString()))
    .on('ping', () => hub.admitFrame(connection))
    .on('error', ignore)
    .on('close', () => {
      peer.release();
      hub.disconnect(connection);
    });
}
