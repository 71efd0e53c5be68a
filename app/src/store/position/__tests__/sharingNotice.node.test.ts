import { MINUTE_MS } from '@cwm/core';
import { rest, setUpWorld } from '../../../../test/world';
import { pairedPhones, share } from '../../contacts/__tests__/helpers';

const world = setUpWorld();

// In a restarted process, expo-location stops Android's service only if the task's last options named one.
test('a share that ends offline in a pocket keeps a true notice, and leaves Android able to take it down', async () => {
  const { a } = await pairedPhones(world);
  const start = jest.spyOn(a.services.locationTask, 'start');
  await share(a, 15 * MINUTE_MS);
  a.setInFront(false);
  a.setNetwork('down');
  await rest(a, 14 * MINUTE_MS);
  expect(a.os.task.notice.body).toMatch(/^Until your share ends/);
  await rest(a, 2 * MINUTE_MS);
  a.setNetwork('up');
  await rest(a, MINUTE_MS);
  expect([a.os.task, start.mock.lastCall[0].notice]).toEqual([null, expect.anything()]);
});

test('so does a share that ends in a process which the system has restarted', async () => {
  const { a } = await pairedPhones(world);
  const start = jest.spyOn(a.services.locationTask, 'start');
  await share(a, 15 * MINUTE_MS);
  a.setInFront(false);
  await rest(a, MINUTE_MS);
  a.kill();
  await rest(a, 16 * MINUTE_MS);
  expect([a.os.task, start.mock.lastCall[0].notice]).toEqual([null, expect.anything()]);
});
