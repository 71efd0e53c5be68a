import { cellOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { selectOwnCell } from '../../reports/selectors';

const world = setUpWorld();

describe.each([-10 * MINUTE_MS, -50 * SECOND_MS, 50 * SECOND_MS])(
  'when the clock steps by %i ms',
  (stepMs) => {
    test('a held fix serves a report for its true minute', async () => {
      const phone = await world.phone();
      phone.os.position = null;
      await pass(20 * SECOND_MS);
      phone.os.clockErrorMs = stepMs;
      await pass(39 * SECOND_MS);
      expect(selectOwnCell(phone.state())).toBe(cellOf(HOME));
      await pass(3 * SECOND_MS);
      expect(selectOwnCell(phone.state())).toBeNull();
    });

    test('a fix that comes before the step was noticed is the newest, and new', async () => {
      const phone = await world.phone();
      const there = destination(HOME, 0, 275);
      await pass(SECOND_MS);
      phone.os.clockErrorMs = stepMs;
      await phone.moveTo(there);
      expect(selectOwnCell(phone.state())).toBe(cellOf(there));
      expect(phone.state().position.held).toMatchObject([{ takenAt: phone.runtime.steadyNow() }]);
    });
  },
);
