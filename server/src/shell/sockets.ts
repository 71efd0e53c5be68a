import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { Caps } from '../caps';
import { Shares } from '../collections/shares';
import type { Connection } from '../hub/connection';
import type { Hub } from '../hub/hub';
import { networkOf, type Network } from '../hub/network';
import type { Totals } from '../totals';
import { SocketPeer, type PeerEvents } from './socketPeer';

type SocketCap = 'otherSockets' | 'bufferedBytes';

// ws has already sent the right close code, and the error's text could hold what the client sent.
const ignore = (): void => undefined;

/** Joins sockets to the hub, and shares out what the hub cannot see: other sockets, and buffers. */
export class Sockets implements PeerEvents<SocketPeer> {
  private readonly shares = { otherSockets: new Shares<Duplex>(), bufferedBytes: new Shares<Duplex>() };
  private readonly links = new Map<Duplex, { readonly peer: SocketPeer; readonly connection: Connection }>();
  private readonly listeners = listenersFor(this);

  constructor(
    private readonly hub: Hub,
    private readonly caps: Caps,
    private readonly totals: Totals,
  ) {}

  get usage(): Pick<Caps, SocketCap> {
    return { otherSockets: this.shares.otherSockets.total, bufferedBytes: this.shares.bufferedBytes.total };
  }

  /** A new TCP connection, which has yet to say what it wants. */
  accept(stream: Duplex, address: string): void {
    stream.on('close', this.listeners.close);
    this.weigh('otherSockets', stream, networkOf(address), 1);
  }

  /** Behind a proxy, only the request tells whose socket it is. */
  reassign(stream: Duplex, address: string): void {
    this.shares.otherSockets.delete(stream);
    this.weigh('otherSockets', stream, networkOf(address), 1);
  }

  /** No listener closes over `address`, so it is not kept. */
  attach(webSocket: WebSocket, stream: Duplex, address: string): void {
    const { hub } = this;
    const peer = new SocketPeer(webSocket, stream, this);
    const connection = hub.connect(peer, address);
    this.links.set(stream, { peer, connection });
    if (webSocket.readyState === webSocket.OPEN) this.shares.otherSockets.delete(stream);
    const admitControl = (data: Buffer): boolean => {
      peer.noteControl(data);
      return hub.admitFrame(connection);
    };
    stream.on('data', this.listeners.data);
    webSocket
      .on('message', (data, isBinary) => {
        peer.noteMessage();
        hub.receive(connection, isBinary ? null : data.toString());
      })
      .on('ping', (data) => admitControl(data) && peer.pong(data))
      .on('pong', admitControl)
      .on('error', ignore);
  }

  onDrained({ stream }: SocketPeer): void {
    const link = this.links.get(stream);
    if (link) this.hub.drained(link.connection);
  }

  onBuffered({ stream }: SocketPeer, bytes: number): void {
    const link = this.links.get(stream);
    if (link) this.weigh('bufferedBytes', stream, link.connection.network, bytes);
  }

  onClosing({ stream }: SocketPeer): void {
    const link = this.links.get(stream);
    if (link) this.weigh('otherSockets', stream, link.connection.network, 1);
  }

  onChunk(stream: Duplex, length: number): void {
    this.links.get(stream)?.peer.noteChunk(length);
  }

  onClosed(stream: Duplex): void {
    for (const shares of Object.values(this.shares)) shares.delete(stream);
    const link = this.links.get(stream);
    if (!link) return;
    this.links.delete(stream);
    link.peer.release();
    this.hub.disconnect(link.connection);
  }

  private weigh(cap: SocketCap, stream: Duplex, network: Network, weight: number): void {
    const shares = this.shares[cap];
    if (!stream.destroyed) shares.set(stream, network, weight);
    while (shares.total > this.caps[cap]) {
      const heaviest = shares.heaviest() ?? stream;
      shares.delete(heaviest);
      heaviest.destroy();
      this.totals.evicted(cap);
    }
  }
}

/** One pair of functions serves every socket, where closures would cost memory for each. */
function listenersFor(sockets: Sockets): {
  close(this: Duplex): void;
  data(this: Duplex, chunk: Buffer): void;
} {
  return {
    close() {
      sockets.onClosed(this);
    },
    data(chunk) {
      sockets.onChunk(this, chunk.length);
    },
  };
}
