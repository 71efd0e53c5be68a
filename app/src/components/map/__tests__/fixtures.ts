import { blockAround, cellOf, destination, regionTileOf } from '@cwm/core';

export const HOME = { lat: 37.7665, lng: -122.4475 };
export const SIZE = { width: 390, height: 844 };
export const FILES = 'file:///cache/streets/{z}-{x}-{y}.picture';
export const NIGHT_FILES = FILES.replace('picture', 'night');

export const areaAt = (id, place, level = 2) => ({
  id,
  cellId: cellOf(place),
  centerLat: place.lat,
  centerLng: place.lng,
  radiusM: { 1: 280, 2: 340, 3: 400 }[level],
  category: 'fight',
  level,
  reportCount: 1,
  updatedAt: 0,
  expiresAt: 1,
});

/** Spread evenly over a disc of 14 km, the first at its centre. */
export const crowd = (count, centre = HOME) =>
  Array.from({ length: count }, (_, index) =>
    areaAt(
      `crowd-${index}`,
      destination(centre, index * 137.5, 14_000 * Math.sqrt(index / count)),
      (index % 3) + 1,
    ),
  );

export const pinAt = (id, place, stale = false) => ({
  id,
  ...place,
  initials: 'MA',
  age: '2 min ago',
  stale,
  accessibilityLabel: `Contact ${id}`,
});

export const mapProps = (changes) => ({
  streetSource: { fileTemplate: FILES, nightTemplate: NIGHT_FILES },
  streetLayers: [{ zoom: 15, revision: 0 }],
  onScreen: true,
  focus: { ...HOME, zoom: 15 },
  insets: { top: 0, bottom: 0 },
  areas: [],
  loadedRegionIds: blockAround(regionTileOf(HOME)),
  walker: { ...HOME, accuracyM: 20 },
  contacts: [],
  outlinedCellId: null,
  describeAreas: ([area]) => `Area ${area.id}`,
  describeEventOf: (area) => `Event of ${area.id}`,
  onAreasPress: jest.fn(),
  onContactPress: jest.fn(),
  onUserMove: jest.fn(),
  onViewChange: jest.fn(),
  onViewPassing: jest.fn(),
  onCellPress: jest.fn(),
  ...changes,
});
