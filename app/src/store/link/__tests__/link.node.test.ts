import { blockAround, destination, MINUTE_MS, SECOND_MS, regionTileBounds, regionTileOf } from '@cwm/core';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { createNetwork } from '../../../services/network';
import { selectIsUpToDate } from '../../areas/selectors';

const world = setUpWorld();
const status = (phone) => phone.state().link.status;

test('the subscription is sent again every 60 s and after a 1 km move', async () => {
  const phone = await world.phone();
  const before = world.sent('subscribe').length;
  await rest(phone, 3 * MINUTE_MS);
  expect(world.sent('subscribe')).toHaveLength(before + 3);
  await phone.moveTo(destination(HOME, 0, 990));
  expect(world.sent('subscribe')).toHaveLength(before + 3);
  await phone.moveTo(destination(HOME, 0, 1010));
  expect(world.sent('subscribe')).toHaveLength(before + 4);
});

test('the block moves only 1 km past the border, also across a restart', async () => {
  const phone = await world.phone();
  const border = { lat: regionTileBounds(regionTileOf(HOME)).north, lng: HOME.lng };
  await phone.moveTo(destination(border, 0, 900));
  await pass(SECOND_MS);
  phone.kill();
  await phone.load();
  await pass();
  expect(world.sent('subscribe').at(-1).regionTileIds).toEqual(blockAround(regionTileOf(HOME)));
  await phone.moveTo(destination(border, 0, 1100));
  expect(world.sent('subscribe').at(-1).regionTileIds).toEqual(blockAround(regionTileOf(phone.os.position)));
});

test('a socket that goes silent is noticed within 75 s, and replaced', async () => {
  const phone = await world.phone();
  phone.setNetwork('silent');
  await pass(75 * SECOND_MS);
  expect(status(phone)).toBe('offline');
  phone.os.network = 'up';
  const areaId = world.reportAt(0, 500);
  await pass(30 * SECOND_MS);
  expect(status(phone)).toBe('live');
  expect(phone.state().areas).toMatchObject([{ id: areaId }]);
  expect(world.server.openConnections).toBe(1);
});

test('retries back off to at most 15 s, at different moments on different phones', async () => {
  const phones = [await world.phone(), await world.phone()];
  const attempts = phones.map((phone) => {
    const times = [];
    const { connect } = phone.services.network;
    phone.services.network.connect = (events) => (times.push(Date.now()), connect(events));
    return times;
  });
  world.server.stop();
  await pass(5 * MINUTE_MS);
  const gapsS = attempts[0].slice(1).map((time, index) => (time - attempts[0][index]) / SECOND_MS);
  expect(gapsS[0]).toBeLessThanOrEqual(2);
  expect(gapsS.slice(4).filter((gap) => gap < 7 || gap > 15)).toEqual([]);
  expect(attempts[0]).not.toEqual(attempts[1]);
});

test.each([
  ['the network', (phone) => phone.setNetwork('up')],
  ['the app', (phone) => phone.setInFront(true)],
])('it reconnects at once when %s comes back', async (_, comeBack) => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  phone.setNetwork('down');
  await pass(2 * MINUTE_MS);
  phone.os.network = 'up';
  comeBack(phone);
  await pass();
  expect(status(phone)).toBe('live');
});

test('after time in the background, nothing counts as up to date until the server has answered', async () => {
  const phone = await world.phone();
  phone.setInFront(false);
  await pass(MINUTE_MS);
  phone.os.network = 'silent';
  phone.setInFront(true);
  await pass(SECOND_MS);
  expect(selectIsUpToDate(phone.state())).toBe(false);
});

test('a refused frame is not counted as delivered', async () => {
  const { link } = (await world.phone()).runtime;
  expect(await link.roundTrip()).toBe(true);
  const relay = {
    kind: 'relay',
    channelId: 'a'.repeat(64),
    nonce: 'AAAA',
    ciphertext: 'AAAA',
    type: 'fix',
    sentAt: 0,
  };
  expect(await link.send(relay)).toBe(false);
});

test('an unknown kind is ignored, but a warning that cannot be read ends the connection', () => {
  const socket = { close: jest.fn() };
  const events = { onMessage: jest.fn(), onLost: jest.fn() };
  createNetwork(() => socket).connect(events);
  socket.onmessage({ data: '{"kind":"news"}' });
  expect(events.onLost).not.toHaveBeenCalled();
  socket.onmessage({ data: '{"kind":"areas","tileId":"1000:2000","areas":[{}]}' });
  expect(events.onLost).toHaveBeenCalledTimes(1);
  expect(events.onMessage).not.toHaveBeenCalled();
});
