import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { destination, nextMotion, PrecisePosition, SECOND_MS, stayFactsOf } from '../../index';

const HOME = { lat: 37.7665, lng: -122.4475 };
const FIX_EVERY_S = 15;
const WALK_M_PER_FIX = 1.4 * FIX_EVERY_S;

function scatteredFixes(accuracyM) {
  const generator = mersenne(accuracyM);
  const random = () => uniformFloat64(generator);
  const after = (motion, metresNorth) => {
    const errorM = (accuracyM / 1.5) * Math.sqrt(-2 * Math.log(1 - random()));
    const { lat, lng } = destination(destination(HOME, 0, metresNorth), 360 * random(), errorM);
    const takenAt = (motion?.lastFixAt ?? 0) + FIX_EVERY_S * SECOND_MS;
    return nextMotion(motion, new PrecisePosition(lat, lng, accuracyM, takenAt));
  };
  return { random, after };
}

const isUnderWay = (motion) => stayFactsOf(motion).isSettingOff || !stayFactsOf(motion).isRest;

test.each([
  [10, 80],
  [30, 130],
])(
  'with %i m fixes, a night’s scatter is no setting off, and 95%% of walks are within %i m',
  (accuracyM, metres) => {
    const { random, after } = scatteredFixes(accuracyM);
    let atRest = null;
    const night = Array.from({ length: (9 * 3600) / FIX_EVERY_S }, () => (atRest = after(atRest, 0)));
    expect(night.slice(3600 / FIX_EVERY_S).filter(isUnderWay)).toHaveLength(0);

    const noticedAt = Array.from({ length: 1000 }, () => {
      let walkedM = -WALK_M_PER_FIX * random();
      for (let motion = atRest; !isUnderWay(motion); motion = after(motion, walkedM))
        walkedM += WALK_M_PER_FIX;
      return walkedM;
    });
    expect(noticedAt.filter((walkedM) => walkedM < metres).length).toBeGreaterThanOrEqual(950);
  },
);
