import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cellOf, serverMessageSchema, SOCKET_PATH, type Category, type LatLng } from '@cwm/core';
import WebSocket from 'ws';

export interface NeighbourReport {
  readonly place: LatLng;
  readonly category: Category;
}

/** What the demo's neighbours report. */
export interface Scene {
  /** These are on the map before the walker sets off. */
  readonly opening: readonly NeighbourReport[];
  readonly reportEveryMs: number;
  readonly nextReport: () => NeighbourReport;
  /** Tells the user what to try. */
  readonly hint: string;
}

/** One more neighbour reports, over the real protocol. Rejects when the server refuses. */
export async function reportAsNeighbour(serverUrl: string, place: LatLng, category: Category): Promise<void> {
  const socket = new WebSocket(new URL(SOCKET_PATH, serverUrl.replace(/^http/, 'ws')));
  await once(socket, 'open');
  socket.send(
    JSON.stringify({
      kind: 'report',
      cellId: cellOf(place),
      category,
      deviceHash: randomBytes(32).toString('hex'),
    }),
  );
  const [frame] = await once(socket, 'message');
  socket.close();
  if (serverMessageSchema.parse(JSON.parse(String(frame))).kind !== 'reported')
    throw new Error(`The report was refused: ${frame}`);
}

export async function stageScene(serverUrl: string, { opening }: Scene): Promise<void> {
  for (const { place, category } of opening) await reportAsNeighbour(serverUrl, place, category);
}
