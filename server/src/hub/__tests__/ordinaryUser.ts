import { areasIn, cell, kindsOf, newDevice, relayFrame, tile, type createTestHub } from './testHub';

let visits = 0;

/** Two people on addresses of their own get the map, report, pair, and pass a fix that had to be held. */
export function expectOrdinaryUse(
  { connect, report }: ReturnType<typeof createTestHub>,
  address = '203.0.113.1',
) {
  const place = 500 + ++visits;
  const channel = newDevice();
  const [ana, ben] = [connect(address), connect('203.0.113.2')];
  expect(kindsOf(ana.subscribe(tile(place)))).toEqual(['subscribed']);
  const { areaId } = report(cell(1600 * place), { address });
  expect(areasIn(ana.take())).toMatchObject([{ id: areaId }]);

  expect([ana.join(0, [channel]), ben.join(1, [channel])]).toEqual([[], []]);
  ben.say(relayFrame(channel, 'pair', 1));
  expect(ana.take()).toMatchObject([{ type: 'pair' }]);
  ben.leave();
  expect(ana.say(relayFrame(channel, 'fix', 2, 'A'.repeat(704)))).toEqual([]);
  ana.leave();
  const benAgain = connect('203.0.113.2');
  expect(benAgain.join(1, [channel])).toMatchObject([{ type: 'fix' }]);
  benAgain.leave();
  return channel;
}
