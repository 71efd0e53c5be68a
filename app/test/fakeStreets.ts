import { streetTileName, type KeptStreetTile, type StreetTile, type StreetTileAnswer } from '@cwm/core';

type Answer = 'picture' | 'refused' | 'fails' | 'hangs';

/** A tile host and the phone's copy of its tiles. Tests set its fields, and read what the app did to it. */
export function fakeStreets() {
  const streets = {
    kept: new Map<string, KeptStreetTile>(),
    /** The name of every tile that the host was asked for. */
    asked: [] as string[],
    answer: (_: StreetTile): Answer => 'picture',
    tileBytes: 20_000,
    hasNightTwins: false,
    sentBytes: 0,
    delayMs: 0,
    /** A tile that is being written can no longer be cancelled. */
    writeMs: 0,
    isMetered: false,
    underWay: 0,
    mostUnderWay: 0,
    failReads: false,

    source: {
      fileTemplate: 'file:///streets/{z}-{x}-{y}.picture',
      nightTemplate: 'file:///streets/{z}-{x}-{y}.night',
    },
    async list() {
      if (streets.failReads) throw new Error('read failed');
      return new Map(streets.kept);
    },
    async fetch(tile: StreetTile, signal: AbortSignal): Promise<StreetTileAnswer> {
      streets.asked.push(streetTileName(tile));
      streets.mostUnderWay = Math.max(streets.mostUnderWay, ++streets.underWay);
      const answer = streets.answer(tile);
      await new Promise<void>((resolve) => {
        signal.addEventListener('abort', () => resolve());
        if (answer === 'hangs') return;
        if (streets.delayMs > 0) setTimeout(resolve, streets.delayMs);
        else resolve();
      });
      streets.underWay--;
      if (answer === 'fails' || answer === 'hangs' || signal.aborted) throw new Error('no answer');
      if (answer === 'refused') return { is: 'refused', receivedBytes: 0 };
      const { tileBytes, hasNightTwins: hasNightTwin } = streets;
      streets.sentBytes += tileBytes;
      if (streets.writeMs > 0) await new Promise((resolve) => setTimeout(resolve, streets.writeMs));
      const kept = {
        bytes: tileBytes * (hasNightTwin ? 2 : 1),
        width: 256,
        hasNightTwin,
        savedAt: Date.now(),
      };
      streets.kept.set(streetTileName(tile), kept);
      return { is: 'kept', tile: kept, receivedBytes: tileBytes };
    },
    forget: async (names: readonly string[]) => names.forEach((name) => streets.kept.delete(name)),
    erase: async () => streets.kept.clear(),
  };
  return streets;
}
