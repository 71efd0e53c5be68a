import { WIRE_LIMITS } from '@cwm/core';
import { until } from '../../__tests__/liveClient';
import { describeWithValkey } from '../../__tests__/withValkey';
import { cell, createTestHub, kindsOf, newDevice, times, type TestClient } from '../../hub/__tests__/testHub';
import { withValkeyService } from './valkeyService';

const HEAVY = '198.51.100.1';
const heavyJoin = () => ({
  kind: 'join',
  channels: times(WIRE_LIMITS.channels, () => ({ channelId: newDevice(), side: 0 })),
  pushToken: newDevice(),
  id: 1,
});

test('joins of 64 channels with new push tokens use up an allowance in under 200, for what they cost the store', () => {
  const { hub, connect } = createTestHub();
  const answers = kindsOf(times(300, () => connect(HEAVY).say(heavyJoin())).flat());
  hub.stop();
  expect(answers.indexOf('tooFast')).toBeGreaterThan(100);
  expect(answers.lastIndexOf('ack')).toBeLessThan(200);
});

describeWithValkey('while many such joins from one address wait for Valkey', () => {
  const { cleanUps, newValkey, newStore } = withValkeyService();

  test('they are charged as they come, so that no more of them fit the allowance', async () => {
    const { hub, connect } = createTestHub({}, { store: await newStore(await newValkey()) });
    cleanUps.push(() => hub.stop());
    const clients = times(300, () => connect(HEAVY));
    const waiting = clients.filter((client) => client.say(heavyJoin()).length === 0 && client.isOpen);
    expect(waiting.length).toBeGreaterThan(100);
    expect(waiting.length).toBeLessThan(200);
  });

  test("another address's report and join overtake them", async () => {
    const { hub, connect } = createTestHub({}, { store: await newStore(await newValkey()) });
    cleanUps.push(() => hub.stop());
    const answered: TestClient[] = [];
    const ask = (address: string, message: object) => {
      const client = connect(address);
      client.send = (frame) => {
        client.frames.push(frame);
        answered.push(client);
      };
      client.say(message);
      return client;
    };
    times(150, () => ask(HEAVY, heavyJoin()));
    const contact = ask('192.0.2.1', {
      kind: 'join',
      channels: [{ channelId: newDevice(), side: 0 }],
      id: 1,
    });
    await until(() => answered.length > 0);
    const answeredBefore = answered.length;
    const reporter = ask('192.0.2.2', {
      kind: 'report',
      cellId: cell(0),
      category: 'fight',
      deviceHash: newDevice(),
    });

    await until(() => answered.length === 152);
    expect(kindsOf([...contact.take(), ...reporter.take()])).toEqual(['ack', 'reported']);
    expect(answered.indexOf(contact)).toBeLessThanOrEqual(2);
    expect(answered.indexOf(reporter) - answeredBefore).toBeLessThanOrEqual(2);
  });
});
