import { streetTileName, type KeptTile, type StreetTile } from '@cwm/core';

type Answer = KeptTile['kind'] | 'fails' | 'hangs';

/** A tile host and the phone's copy of its tiles. Tests set its fields, and read what the app did to it. */
export function fakeStreets() {
  const streets = {
    kept: new Map<string, KeptTile>(),
    /** The name of every tile that the host was asked for. */
    asked: [] as string[],
    answer: (_: StreetTile): Answer => 'picture',
    tileBytes: 20_000,
    delayMs: 0,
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
    async fetch(tile: StreetTile, signal: AbortSignal) {
      streets.asked.push(streetTileName(tile));
      streets.mostUnderWay = Math.max(streets.mostUnderWay, ++streets.underWay);
      const kind = streets.answer(tile);
      await new Promise<void>((resolve) => {
        signal.addEventListener('abort', () => resolve());
        if (kind === 'hangs') return;
        if (streets.delayMs > 0) setTimeout(resolve, streets.delayMs);
        else resolve();
      });
      streets.underWay--;
      if (kind === 'fails' || kind === 'hangs' || signal.aborted) throw new Error('no answer');
      const kept = { kind, bytes: kind === 'picture' ? streets.tileBytes : 0, savedAt: Date.now() };
      streets.kept.set(streetTileName(tile), kept);
      return kept;
    },
    forget: async (names: readonly string[]) => names.forEach((name) => streets.kept.delete(name)),
    erase: async () => streets.kept.clear(),
  };
  return streets;
}
