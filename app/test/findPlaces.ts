import { cellIdSchema, regionTileIdSchema } from '@cwm/core';

/** Parses stored text, and the JSON that redux-persist nests inside it. */
export function readRecord(text) {
  return JSON.parse(text, (_, value) =>
    typeof value === 'string' && /^[[{]/.test(value) ? readRecord(value) : value,
  );
}

/**
 * Every value in the data that could name a place finer than a region tile: a cell, or a number with
 * decimals in the range of coordinates. An area exactly as the server sent it to everyone is passed over.
 */
export function findPlaces(data, publicAreas = []): string[] {
  const isPublic = new Set(publicAreas.map((area) => JSON.stringify(area)));
  const text = JSON.stringify(data, (_, value) => (isPublic.has(JSON.stringify(value)) ? undefined : value));
  const cells = (text.match(/\d+:\d+/g) ?? []).filter(
    (id) => cellIdSchema.safeParse(id).success && !regionTileIdSchema.safeParse(id).success,
  );
  const coordinates = (text.match(/\d+\.\d{2,}/g) ?? []).filter((number) => Number(number) <= 180);
  return [...new Set([...cells, ...coordinates])];
}
