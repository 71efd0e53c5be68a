import { toastShown } from '../device/screenSlice';
import { createEffectLoop } from '../effectLoop';
import { createStore } from '../state';

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'throws',
    () => () => {
      throw new Error('broken');
    },
  ],
  ['never settles', (store) => () => store.dispatch(toastShown('again'))],
])('an effect that %s is reported, and the others still run', (_, faulty) => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const store = createStore({});
  const loop = createEffectLoop(store);
  const sound = jest.fn();
  loop.start([faulty(store), sound]);
  expect(report).toHaveBeenCalledTimes(1);
  sound.mockClear();
  loop.tick();
  expect(sound).toHaveBeenCalled();
  loop.stop();
});
