import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { card, textsIn } from '../test/mapScreen';
import { happen, subscribedApp, wait } from '../test/openApp';
import { setUpWorld, southOfEdge } from '../test/world';

const world = setUpWorld();

test('a rough fix just beyond the edge does not tell someone in a fight that they are outside', async () => {
  world.reportAt(0, 0);
  const app = await subscribedApp(world);
  const [area] = app.map().areas;
  app.os.accuracyM = 150;
  for (const metres of [-60, 25]) {
    await wait(MINUTE_MS);
    await happen(() => app.phone.moveTo(southOfEdge(area, metres), 150), 90 * SECOND_MS);
  }
  expect(textsIn(card(app))[0]).toBe('You may still be inside');
});

test('inside a mild area, the card says where a red one close by is, though the two do not touch', async () => {
  world.reportAt(0, 0, 'weather');
  for (let count = 0; count < 3; count++) world.reportAt(180, 1000, 'police');
  const app = await subscribedApp(world);
  const weather = app.map().areas.find(({ level }) => level === 1);
  await wait(2 * MINUTE_MS);
  await happen(() => app.phone.moveTo(southOfEdge(weather, -5)), MINUTE_MS);
  expect(card(app)).toHaveAccessibleName(
    /^You are inside: Weather or obstacle · level 1\..* Level 3 · \d+ m /,
  );
});
