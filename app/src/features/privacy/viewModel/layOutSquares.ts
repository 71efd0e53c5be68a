import { centreOf, wrapLng, type Bounds, type LatLng } from '@cwm/core';

/** In shares of the picture's width and height, from its top left corner. */
interface Spot {
  readonly left: number;
  readonly top: number;
}

export interface Square extends Spot {
  readonly width: number;
  readonly height: number;
  readonly isSent: boolean;
}

export interface SquaresLayout {
  readonly squares: readonly Square[];
  /** The picture's width over its height, at which the squares come out square. */
  readonly aspectRatio: number;
  /** Null when the walker's place is unknown or outside the picture. */
  readonly walker: Spot | null;
}

/** Fits squares of the grid into a picture with north at the top. Rows do not always line up, on the ground either. */
export function layOutSquares(
  sent: readonly [Bounds, ...Bounds[]],
  beside: readonly Bounds[],
  walker: LatLng | null,
): SquaresLayout {
  // Counted from the first square, so that a picture can span the 180th meridian.
  const eastOf = (lng: number): number => wrapLng(lng - centreOf(sent[0]).lng);
  const all = [...sent, ...beside].map((bounds) => {
    const west = eastOf(centreOf(bounds).lng) - (bounds.east - bounds.west) / 2;
    return { ...bounds, west, east: west + bounds.east - bounds.west };
  });
  const west = Math.min(...all.map((square) => square.west));
  const north = Math.max(...all.map((square) => square.north));
  const across = Math.max(...all.map((square) => square.east)) - west;
  const down = north - Math.min(...all.map((square) => square.south));
  const spotOf = (lat: number, east: number): Spot => ({
    left: (east - west) / across,
    top: (north - lat) / down,
  });

  const spot = walker && spotOf(walker.lat, eastOf(walker.lng));
  return {
    squares: all.map((square, index) => ({
      ...spotOf(square.north, square.west),
      width: (square.east - square.west) / across,
      height: (square.north - square.south) / down,
      isSent: index < sent.length,
    })),
    aspectRatio: across / (sent[0].east - sent[0].west) / (down / (sent[0].north - sent[0].south)),
    walker: spot && [spot.left, spot.top].every((share) => share >= 0 && share <= 1) ? spot : null,
  };
}
