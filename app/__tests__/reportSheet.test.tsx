import { cellBounds, cellOf, cellsAround, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { within } from '@testing-library/react-native';
import { happen, subscribedApp, wait } from '../test/openApp';
import { HOME, setUpWorld } from '../test/world';

const world = setUpWorld();
const FIGHT = 'Fight or altercation';
const NOT_SENT = /^Not sent: the server cannot be reached/;
const OWN = cellOf(HOME);
const AROUND = cellsAround(OWN);
const sentCells = () => world.sent('report').map(({ cellId }) => cellId);

async function openSheet(os = {}) {
  const app = await subscribedApp(world, {}, os);
  await app.tap('Report');
  return app;
}

describe('reporting after running', () => {
  test('a tap on one of the eight squares makes that the reported one', async () => {
    const app = await openSheet();
    expect(app.map()).toMatchObject({ outlinedCellId: OWN, offeredCellIds: Object.values(AROUND) });
    await happen(() => app.map().onCellPress(AROUND.sw));
    expect([app.map().outlinedCellId, app.shows('The square to the south-west')]).toEqual([AROUND.sw, true]);
    expect(app.map().offeredCellIds).toContain(OWN);
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([AROUND.sw]);
    expect(app.map()).toMatchObject({ outlinedCellId: null, offeredCellIds: undefined });
  });

  test('a screen reader chooses the square by its direction', async () => {
    const app = await openSheet();
    await app.tap(/^Your own square.*Choose where it happened/);
    expect(app.getAllByRole('radio')).toHaveLength(9);
    expect(app.getByRole('radio', { checked: true })).toHaveAccessibleName('Your own square');
    await app.tap('The square to the north', 'radio');
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([AROUND.n]);
  });

  test('the choice holds while the walker runs on', async () => {
    const app = await openSheet();
    await happen(() => app.map().onCellPress(AROUND.s));
    await happen(() => app.phone.moveTo(destination(HOME, 0, 250)));
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([AROUND.s]);
  });

  test('"Your own square" stays the square that it was when they chose it', async () => {
    const nearEdge = destination({ lat: cellBounds(OWN).north, lng: HOME.lng }, 180, 20);
    const app = await openSheet({ position: nearEdge });
    await app.tap(/Choose where it happened/);
    await app.tap('Your own square', 'radio');
    await happen(() => app.phone.moveTo(destination(nearEdge, 0, 45)));
    expect([app.map().outlinedCellId, app.shows(/^The square to the south/)]).toEqual([OWN, true]);
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([OWN]);
  });

  test('a tap beyond the nine squares is answered, and leaves the choice alone', async () => {
    const app = await openSheet();
    await happen(() => app.map().onCellPress(AROUND.s));
    await happen(() => app.map().onCellPress(cellsAround(AROUND.n).n));
    expect(app.shows('Too far away. Tap one of the nine squares.')).toBe(true);
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([AROUND.s]);
  });

  test('the choice does not follow them across town', async () => {
    const app = await openSheet();
    const farAway = destination(HOME, 0, 2000);
    await happen(() => app.map().onCellPress(AROUND.s));
    await happen(() => app.phone.moveTo(farAway));
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([cellOf(farAway)]);
  });

  test('the choice ends with the sheet', async () => {
    const app = await openSheet();
    await happen(() => app.map().onCellPress(AROUND.s));
    await app.tap('Close');
    await app.tap('Report');
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([OWN]);
  });
});

describe('a report that fails', () => {
  async function reportIntoSilence() {
    const app = await openSheet();
    app.phone.setNetwork('silent');
    await app.tap(FIGHT);
    await app.tap('Close');
    return app;
  }

  test('says so in a sheet that was reopened meanwhile, and only there', async () => {
    const app = await reportIntoSilence();
    await app.tap('Report');
    await wait(8 * SECOND_MS);
    expect(app.getAllByText(NOT_SENT)).toEqual([within(app.getByTestId('sheet')).getByText(NOT_SENT)]);
    await app.tap('Close');
    expect(app.shows(NOT_SENT)).toBe(false);
  });

  test('says so on the map, until the user has seen it', async () => {
    const app = await reportIntoSilence();
    await wait(MINUTE_MS);
    expect(app.shows(NOT_SENT)).toBe(true);
    await app.tap('OK');
    expect(app.shows(NOT_SENT)).toBe(false);
  });

  test('promises that a second try will not count twice only while that holds', async () => {
    const app = await openSheet();
    app.phone.services.network.report = async () => ({ kind: 'unanswered' });
    await app.tap(FIGHT);
    expect(app.shows(/will not count twice/)).toBe(true);
    await wait(5 * MINUTE_MS + 15 * SECOND_MS);
    expect([app.shows(/will not count twice/), app.shows(/may not have arrived/)]).toEqual([false, true]);
  });

  test('ends the all-clear at once, until the server answers again', async () => {
    const app = await reportIntoSilence();
    await happen(() => world.reportAt(0, 0), 8 * SECOND_MS);
    expect([app.shows('No warning areas nearby'), app.shows(/^Offline/)]).toEqual([false, true]);
    // The phone has no word from its system that the network is back.
    app.os.network = 'up';
    await wait(15 * SECOND_MS);
    expect([app.map().areas.length, app.shows(/^Offline/)]).toEqual([1, false]);
  });

  test.each(['unanswered', 'notSent', 'error'])('as %s makes a healthy link check itself', async (kind) => {
    const app = await openSheet();
    const before = world.sent('subscribe').length;
    app.phone.services.network.report = async () => ({ kind });
    await app.tap(FIGHT);
    await app.tap('Close');
    expect([world.sent('subscribe').length - before, app.shows('No warning areas nearby')]).toEqual([
      1,
      true,
    ]);
  });

  test.each(['unanswered', 'notSent'])(
    'as %s asks for a second try only once one can be made',
    async (kind) => {
      const app = await openSheet();
      app.phone.setNetwork('silent');
      app.phone.services.network.report = async () => ({ kind });
      await app.tap(FIGHT);
      expect(app.button(FIGHT)).toBeDisabled();
      expect([app.shows(/again once/), app.shows(/again now/)]).toEqual([true, false]);
      await happen(() => app.phone.setNetwork('up'));
      expect(app.button(FIGHT)).toBeEnabled();
      expect([app.shows(/again once/), app.shows(/again now/)]).toEqual([false, true]);
    },
  );

  test('says so on another screen', async () => {
    const app = await reportIntoSilence();
    await app.tap('Contacts');
    await wait(8 * SECOND_MS);
    expect(app.shows(NOT_SENT)).toBe(true);
  });

  test('stops blaming the position once that is good, and still says that nothing was sent', async () => {
    const app = await openSheet({ accuracyM: 150 });
    await app.tap(FIGHT);
    await wait(5 * SECOND_MS);
    expect(app.shows(/too imprecise/)).toBe(true);
    await happen(() => app.phone.moveTo(HOME, 10));
    expect([app.shows(/too imprecise/), app.shows(/^Your report was not sent/)]).toEqual([false, true]);
    await app.tap(FIGHT);
    expect(sentCells()).toEqual([OWN]);
  });
});

test('a report that arrives sends nothing on the standing connection, which would tie the two together', async () => {
  const app = await openSheet();
  const before = world.sent('subscribe').length;
  await app.tap(FIGHT);
  expect([sentCells(), world.sent('subscribe').length]).toEqual([[OWN], before]);
});
