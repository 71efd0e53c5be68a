import { cellOf, destination, MINUTE_MS, SECOND_MS, regionTileOf, blockAround } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass } from '../../../../test/world';
import { selectAreas } from '../../areas/selectors';
import { startSharing, stopSharing } from '../../contacts/commands';
import { selectRestState } from '../../position/selectors';
import { sendReport } from '../../reports/commands';

const FIX_EVERY_MS = 15 * SECOND_MS;
const WALK_M_PER_FIX = 21;

/** A phone, with what really happened to it: the truth that its app is checked against. */
function watch(phone, pairingId) {
  const person = {
    phone,
    pairingId,
    isRunning: true,
    courseDeg: null,
    /** When the server was last out of this phone's reach, and storage last failing. */
    cutOffAt: -Infinity,
    storageFailedAt: -Infinity,
    /** When its clock was last moved. */
    clockMovedAt: -Infinity,
    /** Where they last rested. A rest outlives a restart of the app. */
    restPlace: null,
    share: null,
    reportedCells: new Set(),
    sounds: [],
    fixesSentAt: [],
  };
  const { notifications, network } = phone.services;
  const { show } = notifications;
  notifications.show = async (notification) => {
    const { alerts } = phone.state();
    const shown = selectAreas(phone.state());
    await show(notification);
    if (notification.id !== 'approach' || notification.delivery !== 'sound') return;
    const now = phone.runtime.now();
    const lead = shown.find(({ id }) => id === notification.target.areaId);
    const named = shown.filter(({ id }) => Math.abs(alerts.log[id] - now) < SECOND_MS);
    person.sounds.push({ lead, named, at: Date.now() });
  };
  const { connect } = network;
  network.connect = (events) => {
    const connection = connect(events);
    const send = (message) => {
      if (message.type === 'fix') person.fixesSentAt.push(Date.now());
      connection.send(message);
    };
    return { ...connection, send };
  };
  phone.setNetwork('up');
  return person;
}

/** Two paired phones with alerts on, and a subscriber of its own that knows what the server knows. */
export async function beginEvening(world, check) {
  const phones = [await world.phone({ alertsOn: true }), await world.phone({ alertsOn: true })];
  const ids = await pairPhones(phones[0], phones[1]);
  const people = phones.map((phone, index) => watch(phone, ids[index]));
  const evening = { people, isServerUp: true, areas: new Map() };

  async function observe() {
    const socket = world.server.openSocket();
    socket.onmessage = ({ data }) => {
      for (const area of JSON.parse(data).areas ?? []) evening.areas.set(area.id, area);
    };
    await pass();
    const subscribe = () =>
      socket.send(JSON.stringify({ kind: 'subscribe', regionTileIds: blockAround(regionTileOf(HOME)) }));
    subscribe();
    evening.keepObserving = subscribe;
  }
  await observe();

  async function open(person) {
    person.isRunning = true;
    await person.phone.load();
    person.phone.setInFront(true);
    await pass();
  }

  async function goOn(fixes) {
    for (let step = 0; step < fixes; step++) {
      await pass(FIX_EVERY_MS);
      if (evening.isServerUp) evening.keepObserving();
      for (const person of people) {
        const { os, moveTo } = person.phone;
        if (!evening.isServerUp || os.network !== 'up' || os.refused.length > 0) person.cutOffAt = Date.now();
        if (os.storage.failWrites) person.storageFailedAt = Date.now();
        if (selectRestState(person.phone.state()) !== 'moving') person.restPlace = os.position;
        person.isRunning ||= !os.inFront && os.task !== null;
        void moveTo(
          person.courseDeg === null
            ? os.position
            : destination(os.position, person.courseDeg, WALK_M_PER_FIX),
        );
      }
      await pass();
      people.forEach((person) => check(evening, person));
    }
  }

  const moves = {
    wait: (_, size) => goOn([1, 1, 2, 4, 6, 8, 12, 24, 48, 70, 140][size]),
    walk: (person, size) => (person.courseDeg = size > 7 ? null : 45 * size),
    neighbourReports: ({ phone }, size) =>
      evening.isServerUp &&
      world.server.report(
        cellOf(destination(phone.os.position, 100 * size, 60 * size)),
        size % 2 ? 'fight' : 'weather',
      ),
    async report(person) {
      await open(person);
      person.reportedCells.add(cellOf(person.phone.os.position));
      void sendReport(person.phone.runtime, 'police');
    },
    async share(person, size) {
      await open(person);
      const durationMs = size % 3 ? 15 * MINUTE_MS : null;
      await startSharing(person.phone.runtime, person.pairingId, durationMs);
      const isByWrongClock = person.phone.runtime.now() !== Date.now();
      person.share = { from: Date.now(), until: Date.now() + (durationMs ?? Infinity), isByWrongClock };
    },
    async stop(person) {
      await open(person);
      stopSharing(person.phone.runtime, person.pairingId);
      if (person.share) person.share.until = Math.min(person.share.until, Date.now());
    },
    pocket: (person, size) => (size > 6 ? open(person) : person.phone.setInFront(false)),
    network(person, size) {
      person.cutOffAt = Date.now();
      person.phone.setNetwork(['up', 'down', 'up', 'silent'][size % 4]);
    },
    refuse(person, size) {
      person.cutOffAt = Date.now();
      person.phone.os.refused = [['subscribe'], ['join'], ['relay']][size] ?? [];
    },
    async server(_, size) {
      people.forEach((person) => (person.cutOffAt = Date.now()));
      world.server.stop();
      // Its last frames are still on their way to the observer.
      await pass();
      evening.areas.clear();
      evening.isServerUp = size > 2;
      if (evening.isServerUp) await (world.server.start(), observe());
    },
    clock(person, size) {
      person.clockMovedAt = Date.now();
      person.phone.os.clockErrorMs = [10, -10, 25, -25, 120, -120, 0][size % 7] * MINUTE_MS;
    },
    kill(person) {
      const isUnconfirmed = person.phone.state().contacts.pairings[0].myShare?.isTimeGuessed;
      if (person.share?.isByWrongClock && isUnconfirmed) person.share.wasKilledUncorrected = true;
      person.isRunning = person.phone.os.inFront = false;
      person.phone.kill();
    },
    storage(person, size) {
      person.storageFailedAt = Date.now();
      person.phone.os.storage.failWrites = size < 4;
    },
  };
  return { evening, moves };
}

export const MOVES = [
  ...[
    'wait',
    'wait',
    'wait',
    'wait',
    'walk',
    'neighbourReports',
    'neighbourReports',
    'report',
    'share',
    'stop',
  ],
  ...['pocket', 'network', 'refuse', 'server', 'clock', 'kill', 'storage'],
];
