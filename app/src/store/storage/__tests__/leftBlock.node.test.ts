import { destination, SECOND_MS } from '@cwm/core';
import { HOME, pass, setUpWorld } from '../../../../test/world';

const world = setUpWorld();

test('the areas of a block that was left offline are erased from storage', async () => {
  const id = world.reportAt(0, 2000);
  const phone = await world.phone();
  const isStored = () => [...phone.os.storage.items.values()].join().includes(id);
  await pass(5 * SECOND_MS);
  expect(isStored()).toBe(true);
  phone.setNetwork('down');
  await phone.moveTo(destination(HOME, 90, 50_000));
  await pass(5 * SECOND_MS);
  expect(isStored()).toBe(false);
});
