import {
  cellIdSchema,
  createLocalPushGateway,
  regionTileOfCell,
  type Category,
  type RelayType,
} from '@cwm/core';
import type { Caps } from '../../caps';
import { secureRandomness } from '../../secureRandomness';
import { MemoryStore } from '../../store/memoryStore';
import type { Connection } from '../connection';
import type { Frame } from '../frames';
import { Hub, type HubOptions } from '../hub';
import type { Peer } from '../peer';

export const START = Date.UTC(2027, 0, 6, 22);
/** The first 1,600 lie in one region tile, the next 1,600 in the tile north of it, and so on. */
export const cell = (index: number) =>
  cellIdSchema.parse(`${40_000 + Math.floor(index / 40)}:${40_000 + (index % 40)}`);
/** No two of these touch. The first 400 lie in the first region tile. */
export const loneCell = (index: number) => cell(80 * Math.floor(index / 20) + 2 * (index % 20));
export const tile = (index: number) => regionTileOfCell(cell(1600 * index));
export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, at) => make(at));
export const hex = (index: number) => index.toString(16).padStart(64, 'a0');

let devices = 0;
export const newDevice = () => (++devices).toString(16).padStart(64, '0');

export function relayFrame(channelId: string, type: RelayType, sentAt: number, ciphertext = 'c2VhbGVk') {
  return { kind: 'relay', channelId, nonce: 'bm9uY2U=', ciphertext, type, sentAt };
}

/** A connection whose answers arrive synchronously. */
export class TestClient implements Peer {
  frames: Frame[] = [];
  closedWith: number | undefined;
  /** How many more frames it takes before it counts as congested. */
  room = Infinity;
  readonly connection: Connection;

  constructor(
    private readonly hub: Hub,
    address = '127.0.0.1',
  ) {
    this.connection = hub.connect(this, address);
  }

  get isCongested() {
    return this.room <= 0;
  }

  send(frame: Frame) {
    this.room -= 1;
    this.frames.push(frame);
  }

  sendAll(frames: readonly Frame[]) {
    frames.forEach((frame) => this.send(frame));
  }

  close(code: number) {
    this.closedWith = code;
  }

  /** What has arrived since the last call. */
  take(): any[] {
    return this.frames.splice(0).map(({ text }) => JSON.parse(text));
  }

  say(message: object | string): any[] {
    this.hub.receive(this.connection, typeof message === 'string' ? message : JSON.stringify(message));
    return this.take();
  }

  get isOpen() {
    return this.closedWith === undefined;
  }

  subscribe(...regionTileIds: string[]) {
    return this.say({ kind: 'subscribe', regionTileIds });
  }

  join(side: 0 | 1, channelIds: string[], pushToken?: string) {
    return this.say({
      kind: 'join',
      channels: channelIds.map((channelId) => ({ channelId, side })),
      pushToken,
    });
  }

  drain(room = Infinity) {
    this.room = room;
    this.hub.drained(this.connection);
    return this.take();
  }

  leave() {
    this.hub.disconnect(this.connection);
  }
}

export function createTestHub(caps: Partial<Caps> = {}, options: Partial<HubOptions> = {}) {
  const pushGateway = createLocalPushGateway();
  const now = () => Date.now();
  const store = new MemoryStore({ now, caps });
  const hub = new Hub({ store, randomness: secureRandomness, pushGateway, caps, ...options });
  const connect = (address?: string) => new TestClient(hub, address);
  const report = (
    cellId: string,
    { category = 'fight' as Category, deviceHash = newDevice(), address = '127.0.0.1' } = {},
  ) => {
    const client = connect(address);
    const [answer] = client.say({ kind: 'report', cellId, category, deviceHash });
    client.leave();
    return answer;
  };
  return { hub, store, pushGateway, connect, report };
}

export function withFixedClock() {
  beforeEach(() => jest.useFakeTimers({ now: START }));
  afterEach(() => jest.useRealTimers());
}

export const areasIn = (messages: any[]): any[] => messages.flatMap((message) => message.areas ?? []);
export const kindsOf = (messages: any[]): string[] => messages.map((message) => message.code ?? message.kind);

/** Every string and number that can be reached from `root`. */
export function reachableValues(root: unknown): (string | number)[] {
  const seen = new Set<unknown>([root]);
  for (const value of seen) {
    if (typeof value !== 'object' || value === null || value instanceof TestClient) continue;
    const children = value instanceof Map || value instanceof Set ? [...value] : Object.values(value);
    children.forEach((child) => seen.add(child));
  }
  return [...seen].filter((value) => typeof value === 'string' || typeof value === 'number');
}
