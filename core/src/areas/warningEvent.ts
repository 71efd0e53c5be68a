import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng, type LatLng } from '../geo/distance';
import { CATEGORIES, categoriesOf, type Category, type Level, type WarningArea } from './warningArea';

/** Areas that overlap, directly or through others. One march is dozens of cells. */
export interface WarningEvent {
  readonly areas: readonly WarningArea[];
  /** The highest. */
  readonly level: Level;
  /** All that were reported: the most reported first, then the heaviest, so that a fight is first or second. */
  readonly categories: readonly [Category, ...Category[]];
  readonly reportCount: number;
  readonly updatedAt: number;
}

/** Reads these areas as one, whether or not they overlap. */
export function asOneEvent(areas: readonly WarningArea[]): WarningEvent {
  const reportsOf = new Map<Category, number>();
  let level: Level = 1;
  let reportCount = 0;
  let updatedAt = 0;
  for (const area of areas) {
    // An area does not say how its reports divide, so they all count for the category that it shows.
    for (const category of categoriesOf(area))
      reportsOf.set(
        category,
        (reportsOf.get(category) ?? 0) + (category === area.category ? area.reportCount : 0),
      );
    if (area.level > level) level = area.level;
    reportCount += area.reportCount;
    updatedAt = Math.max(updatedAt, area.updatedAt);
  }
  const count = (category: Category): number => reportsOf.get(category) ?? 0;
  const main = CATEGORIES.reduce((most, category) => (count(category) > count(most) ? category : most));
  const others = CATEGORIES.filter((category) => category !== main && reportsOf.has(category));
  return { areas, level, categories: [main, ...others], reportCount, updatedAt };
}

interface Member {
  readonly area: WarningArea;
  /** In metres from the Earth's centre, where longitude 180 and the poles are like any other place. */
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Another member of its event. Following these ends at the same member for all of them. */
  joined: Member | null;
}

const EARTH_RADIUS_M = METRES_PER_DEGREE / RADIANS_PER_DEGREE;

/** At `nearLng`, `y` runs east. */
function memberOf(area: WarningArea, nearLng: number): Member {
  const lat = area.centerLat * RADIANS_PER_DEGREE;
  const lng = (area.centerLng - nearLng) * RADIANS_PER_DEGREE;
  const fromAxis = EARTH_RADIUS_M * Math.cos(lat);
  const z = EARTH_RADIUS_M * Math.sin(lat);
  return { area, x: fromAxis * Math.cos(lng), y: fromAxis * Math.sin(lng), z, joined: null };
}

function headOf(member: Member): Member {
  let head = member;
  while (head.joined) head = head.joined;
  if (head !== member) member.joined = head;
  return head;
}

/** `others` lie to its west, the nearest last. */
function joinOverlapping(member: Member, maxApartM: number, others: readonly Member[] = []): void {
  const { x, y, z, area } = member;
  for (let index = others.length - 1; index >= 0; index--) {
    const other = others[index];
    if (!other || y - other.y > maxApartM) return;
    const reachM = area.radiusM + other.area.radiusM;
    const dx = x - other.x;
    const dy = y - other.y;
    const dz = z - other.z;
    if (dx * dx + dy * dy + dz * dz >= reachM * reachM) continue;
    const head = headOf(member);
    const otherHead = headOf(other);
    if (head !== otherHead) head.joined = otherHead;
  }
}

/** Groups the areas that overlap. Events, and the areas in each, keep the order of `areas`. */
export function eventsOf(areas: readonly WarningArea[]): WarningEvent[] {
  const members = areas.map((area) => memberOf(area, areas[0]?.centerLng ?? 0));
  // Only areas in the same band of latitude, or the next, can overlap.
  const bandM = 2 * areas.reduce((most, { radiusM }) => Math.max(most, radiusM), 0);
  const bands = new Map<number, Member[]>();
  for (const member of [...members].sort((a, b) => a.y - b.y)) {
    const band = Math.floor((member.area.centerLat * METRES_PER_DEGREE) / bandM);
    for (let each = band - 1; each <= band + 1; each++) joinOverlapping(member, bandM, bands.get(each));
    addTo(bands, band, member);
  }
  const groups = new Map<Member, WarningArea[]>();
  for (const member of members) addTo(groups, headOf(member), member.area);
  return [...groups.values()].map(asOneEvent);
}

function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** The middle of these areas, and how far they reach from it. Twice that is about their length. */
export function extentOf(areas: readonly WarningArea[]): { centre: LatLng; radiusM: number } {
  const { centerLat: lat = 0, centerLng: lng = 0 } = areas[0] ?? {};
  const metresPerLng = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const circles = areas.map(({ centerLat, centerLng, radiusM }) => ({
    east: wrapLng(centerLng - lng) * metresPerLng,
    north: (centerLat - lat) * METRES_PER_DEGREE,
    radiusM,
  }));
  const furthest = (measure: (circle: (typeof circles)[number]) => number): number =>
    circles.reduce((most, circle) => Math.max(most, measure(circle) + circle.radiusM), 0);
  const east = (furthest((circle) => circle.east) - furthest((circle) => -circle.east)) / 2;
  const north = (furthest((circle) => circle.north) - furthest((circle) => -circle.north)) / 2;
  return {
    centre: { lat: lat + north / METRES_PER_DEGREE, lng: wrapLng(lng + east / metresPerLng) },
    radiusM: furthest((circle) => Math.hypot(circle.east - east, circle.north - north)),
  };
}
