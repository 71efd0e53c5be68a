import { toastShown } from '../device/screenSlice';
import { createEffectLoop } from '../effectLoop';
import { EFFECT_ORDER } from '../effectOrder';
import { createStore } from '../state';

afterEach(() => jest.restoreAllMocks());

const effectsThat = (run) =>
  Object.fromEntries([...EFFECT_ORDER].sort().map((name) => [name, () => run(name)]));

test('effects run in their stated order, however they were handed over', () => {
  const ran = [];
  const loop = createEffectLoop(createStore({}), jest.fn());
  loop.start(effectsThat((name) => ran.push(name)));
  expect(ran).toEqual(EFFECT_ORDER);
  loop.stop();
});

test.each([
  [
    'threw',
    () => () => {
      throw new Error('broken');
    },
  ],
  ['neverSettled', (store) => () => store.dispatch(toastShown('again'))],
])('an effect that %s is reported by name, and the others still run', (fault, faulty) => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const store = createStore({});
  const [onFault, sound] = [jest.fn(), jest.fn()];
  const loop = createEffectLoop(store, onFault);
  loop.start({ ...effectsThat(() => undefined), findWayOut: faulty(store), raiseApproachAlerts: sound });
  expect(onFault.mock.calls).toEqual([['findWayOut', fault]]);
  expect(log.mock.calls.map(([text]) => text)).toEqual([expect.stringContaining('findWayOut')]);
  sound.mockClear();
  loop.tick();
  expect(sound).toHaveBeenCalled();
  loop.stop();
});
