import fc from 'fast-check';
import { areasWithin } from '../../areas/approach';
import { areaCentre, CATEGORIES, LEVELS, type WarningArea } from '../../areas/warningArea';
import { destination, distanceM } from '../../geo/distance';
import { MINUTE_MS } from '../../time';
import { PrecisePosition } from '../../walker/precisePosition';
import { nextToldToContact, type ToldToContact } from '../stays';

const places = fc
  .tuple(fc.nat(359), fc.nat(900))
  .map(([bearing, metres]) => destination({ lat: 60, lng: 25 }, bearing, metres));
const towns = fc
  .array(fc.tuple(places, fc.constantFrom(...CATEGORIES), fc.constantFrom(...LEVELS)), { maxLength: 20 })
  .map((rows) =>
    rows.map(([{ lat, lng }, category, level], index) => {
      const place = { cellId: `1:${index}`, centerLat: lat, centerLng: lng, radiusM: 220 + 60 * level };
      return { ...place, category, level } as WarningArea;
    }),
  );

test('on any walk, the contact hears of each level and each fight around the sharer, and a repeated fix is no news', () => {
  fc.assert(
    fc.property(towns, fc.array(places, { maxLength: 30 }), (areas, walk) => {
      const told: WarningArea[] = [];
      let stay: ToldToContact = {};
      for (const [step, { lat, lng }] of walk.entries()) {
        const now = 3 * step * MINUTE_MS;
        const position = new PrecisePosition(lat, lng, 10, now);
        const cross = () => nextToldToContact(stay, position, areas, ({ cellId }) => cellId, now);
        const crossing = cross();
        stay = crossing.stay;
        told.push(...crossing.news.map(({ area }) => area));

        const isTold = (area) =>
          told.some(({ level }) => level >= area.level) &&
          (area.category !== 'fight' ||
            told.some(
              (other) => other.category === 'fight' && distanceM(areaCentre(area), areaCentre(other)) <= 400,
            ));
        expect(areasWithin(position, areas, 0).filter(({ area }) => !isTold(area))).toEqual([]);
        expect(cross().news).toEqual([]);
        expect(cross().stay).toBe(stay);
      }
    }),
  );
});
