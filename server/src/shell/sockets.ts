import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { Caps } from '../caps';
import { UsageTree } from '../collections/usageTree';
import type { Hub } from '../hub/hub';
import { addressRangeOf, type AddressRange } from '../hub/addressRange';
import type { Totals } from '../totals';
import { listenersFor, type OpenSocket, type Listeners } from './listeners';
import { SocketPeer, type PeerEvents } from './socketPeer';

type SocketCap = 'otherSockets' | 'bufferedBytes';

/** With its headers and an open file, an HTTP socket can take the memory of this many WebSockets. */
const SEATS_PER_OTHER_SOCKET = 3;

// ws has already sent the right close code, and the error's text could hold what the client sent.
const ignore = (): void => undefined;

/** Joins sockets to the hub, and enforces the caps on what the hub cannot see: other sockets, and buffers. */
export class Sockets implements PeerEvents<SocketPeer> {
  private readonly usageByCap = {
    otherSockets: new UsageTree<Duplex>(),
    bufferedBytes: new UsageTree<Duplex>(),
  };
  /** Each is here twice, under its stream and under its WebSocket. */
  private readonly openSockets = new Map<Duplex | WebSocket, OpenSocket>();
  private readonly listeners: Listeners;

  constructor(
    private readonly hub: Hub,
    private readonly caps: Caps,
    private readonly totals: Totals,
  ) {
    this.listeners = listenersFor(hub, this.openSockets, (stream) => this.onClosed(stream));
  }

  get usage(): Pick<Caps, SocketCap> {
    return {
      otherSockets: Math.max(0, this.usageByCap.otherSockets.total - this.borrowedRoom),
      bufferedBytes: this.usageByCap.bufferedBytes.total,
    };
  }

  /** Other sockets may use the room of absent WebSockets, since after an outage thousands await their handshakes. */
  private get borrowedRoom(): number {
    // Each WebSocket is in `links` twice.
    return Math.floor(
      Math.max(0, this.caps.connections - this.openSockets.size / 2) / SEATS_PER_OTHER_SOCKET,
    );
  }

  /** A new TCP connection, which has yet to say what it wants. */
  accept(stream: Duplex, address: string): void {
    stream.on('close', this.listeners.close);
    this.setUsage('otherSockets', stream, addressRangeOf(address), 1);
  }

  /** Behind a proxy, only the request tells whose socket it is. */
  reassign(stream: Duplex, address: string): void {
    this.usageByCap.otherSockets.delete(stream);
    this.setUsage('otherSockets', stream, addressRangeOf(address), 1);
  }

  attach(webSocket: WebSocket, stream: Duplex, address: string): void {
    const peer = new SocketPeer(webSocket, stream, this);
    const openSocket = { peer, connection: this.hub.connect(peer, address) };
    this.openSockets.set(stream, openSocket).set(webSocket, openSocket);
    if (webSocket.readyState === webSocket.OPEN) this.usageByCap.otherSockets.delete(stream);
    const { data, message, ping, pong } = this.listeners;
    stream.on('data', data);
    webSocket.on('message', message).on('ping', ping).on('pong', pong).on('error', ignore);
  }

  onDrained({ stream }: SocketPeer): void {
    const openSocket = this.openSockets.get(stream);
    if (openSocket) this.hub.drained(openSocket.connection);
  }

  onBuffered({ stream }: SocketPeer, bytes: number): void {
    const openSocket = this.openSockets.get(stream);
    if (openSocket) this.setUsage('bufferedBytes', stream, openSocket.connection.addressRange, bytes);
  }

  onClosing({ stream }: SocketPeer): void {
    const openSocket = this.openSockets.get(stream);
    if (openSocket) this.setUsage('otherSockets', stream, openSocket.connection.addressRange, 1);
  }

  private onClosed(stream: Duplex): void {
    for (const usage of Object.values(this.usageByCap)) usage.delete(stream);
    const openSocket = this.openSockets.get(stream);
    if (!openSocket) return;
    this.openSockets.delete(stream);
    this.openSockets.delete(openSocket.peer.webSocket);
    openSocket.peer.release();
    this.hub.disconnect(openSocket.connection);
  }

  private setUsage(cap: SocketCap, stream: Duplex, addressRange: AddressRange, weight: number): void {
    const usage = this.usageByCap[cap];
    if (!stream.destroyed) usage.set(stream, addressRange, weight);
    const room = this.caps[cap] + (cap === 'otherSockets' ? this.borrowedRoom : 0);
    while (usage.total > room) {
      const heaviest = usage.heaviest() ?? stream;
      usage.delete(heaviest);
      heaviest.destroy();
      this.totals.evicted(cap);
    }
  }
}
