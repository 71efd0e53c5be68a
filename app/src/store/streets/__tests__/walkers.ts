import { blockAround, levelOf, streetTileNamesIn, regionTileOf } from '@cwm/core';
import { fakePhone } from '../../../../test/fakePhone';
import { fakeStreets } from '../../../../test/fakeStreets';
import { showMap } from '../../../../test/showMap';
import { HOME, pass, setUpWorld } from '../../../../test/world';

const levels = (regions, zooms) =>
  streetTileNamesIn(zooms.flatMap((z) => regions.map((region) => levelOf(region, z))));
export const ownLevels = (place, ...zooms) => levels([regionTileOf(place)], zooms);
const blockLevels = (place, ...zooms) => levels(blockAround(regionTileOf(place)), zooms);

/** What a map at street zoom asks for at home, in order. */
export const STREET_LEVELS = [
  ...new Set([...blockLevels(HOME, 12), ...ownLevels(HOME, 13, 14, 15), ...blockLevels(HOME, 13, 14)]),
];

/** The map follows the walker, or has been moved to another place. */
export async function look(phone, centre = phone.os.position, zoom = 15, thenMs = 0) {
  showMap(phone.runtime, centre, zoom, centre === phone.os.position);
  await pass(thenMs);
}

export function setUpWalkers() {
  const world = setUpWorld();
  return async (host = {}, os = {}, config = {}) => {
    const streets = fakeStreets();
    const phone = fakePhone(world.server, { streets: Object.assign(streets, host), ...os });
    Object.assign(phone.services.config, config);
    await phone.subscribe();
    await pass();
    const report = () => phone.state().streets.summary;
    return { phone, streets, report, zooms: () => report().layers.map(({ zoom }) => zoom) };
  };
}
