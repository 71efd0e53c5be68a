import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { Caps } from '../caps';
import { Shares } from '../collections/shares';
import type { Hub } from '../hub/hub';
import { networkOf, type Network } from '../hub/network';
import type { Totals } from '../totals';
import { listenersFor, type Link, type Listeners } from './listeners';
import { SocketPeer, type PeerEvents } from './socketPeer';

type SocketCap = 'otherSockets' | 'bufferedBytes';

/** With its headers and an open file, one can take as much as this many connections. */
const SEATS_PER_OTHER_SOCKET = 3;

// ws has already sent the right close code, and the error's text could hold what the client sent.
const ignore = (): void => undefined;

/** Joins sockets to the hub, and shares out what the hub cannot see: other sockets, and buffers. */
export class Sockets implements PeerEvents<SocketPeer> {
  private readonly shares = { otherSockets: new Shares<Duplex>(), bufferedBytes: new Shares<Duplex>() };
  /** Each is here twice, under its stream and under its WebSocket. */
  private readonly links = new Map<Duplex | WebSocket, Link>();
  private readonly listeners: Listeners;

  constructor(
    private readonly hub: Hub,
    private readonly caps: Caps,
    private readonly totals: Totals,
  ) {
    this.listeners = listenersFor(hub, this.links, (stream) => this.onClosed(stream));
  }

  get usage(): Pick<Caps, SocketCap> {
    return {
      otherSockets: Math.max(0, this.shares.otherSockets.total - this.borrowedRoom),
      bufferedBytes: this.shares.bufferedBytes.total,
    };
  }

  /** After an outage, thousands of phones have connected and not yet sent their handshakes. */
  private get borrowedRoom(): number {
    // Each WebSocket is in `links` twice.
    return Math.floor(Math.max(0, this.caps.connections - this.links.size / 2) / SEATS_PER_OTHER_SOCKET);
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

  attach(webSocket: WebSocket, stream: Duplex, address: string): void {
    const peer = new SocketPeer(webSocket, stream, this);
    const link = { peer, connection: this.hub.connect(peer, address) };
    this.links.set(stream, link).set(webSocket, link);
    if (webSocket.readyState === webSocket.OPEN) this.shares.otherSockets.delete(stream);
    const { data, message, ping, pong } = this.listeners;
    stream.on('data', data);
    webSocket.on('message', message).on('ping', ping).on('pong', pong).on('error', ignore);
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

  private onClosed(stream: Duplex): void {
    for (const shares of Object.values(this.shares)) shares.delete(stream);
    const link = this.links.get(stream);
    if (!link) return;
    this.links.delete(stream);
    this.links.delete(link.peer.webSocket);
    link.peer.release();
    this.hub.disconnect(link.connection);
  }

  private weigh(cap: SocketCap, stream: Duplex, network: Network, weight: number): void {
    const shares = this.shares[cap];
    if (!stream.destroyed) shares.set(stream, network, weight);
    const room = this.caps[cap] + (cap === 'otherSockets' ? this.borrowedRoom : 0);
    while (shares.total > room) {
      const heaviest = shares.heaviest() ?? stream;
      shares.delete(heaviest);
      heaviest.destroy();
      this.totals.evicted(cap);
    }
  }
}
