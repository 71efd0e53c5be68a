import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { manageSubscription } from '../src/store/account/subscription';
import { startSharing } from '../src/store/contacts/commands';
import { fakePhone } from '../test/fakePhone';
import { freshApp, happen, openApp, subscribedApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { closeFor, reopenAfter } from '../test/reopen';
import { HOME, setUpWorld } from '../test/world';

const world = setUpWorld();
const UNAVAILABLE = 'Store unavailable, try again';
const isUnlocked = (app) => app.shows('Report');

async function atPaywall(os = {}) {
  const app = await freshApp(world, os);
  await app.tap(/I am 16/, 'checkbox');
  await app.tap('Continue');
  return app;
}

test.each(['Monthly', 'Yearly'])(
  'the %s plan is called a test purchase, and leads to the Map',
  async (plan) => {
    const app = await atPaywall();
    expect([
      app.shows('This is a test purchase. Nothing is charged.'),
      isUnlocked(app),
      world.server.openConnections,
    ]).toEqual([true, false, 0]);
    await app.tap(new RegExp(plan));
    expect(isUnlocked(app)).toBe(true);
  },
);

test('an unreachable store says so, and Retry recovers', async () => {
  const app = await atPaywall({ storeReachable: false });
  await app.tap('Retry');
  expect([app.shows(UNAVAILABLE), app.shows('Monthly')]).toEqual([true, false]);
  app.os.storeReachable = true;
  await app.tap('Retry');
  expect([app.shows(UNAVAILABLE), app.shows('Monthly')]).toEqual([false, true]);
});

test('Restore finds a purchase, or says that there is none', async () => {
  const app = await atPaywall();
  await app.tap('Restore');
  expect(app.shows('No active subscription was found.')).toBe(true);
  await app.phone.services.billing.purchase('yearly');
  await app.tap('Restore');
  expect(isUnlocked(app)).toBe(true);
});

test.each([
  ['cancelled', false],
  ['pending', true],
])('a %s purchase unlocks nothing', async (outcome, saysPending) => {
  const app = await atPaywall();
  app.phone.services.billing.purchase = async () => outcome;
  await app.tap(/Monthly/);
  expect([isUnlocked(app), app.shows(/waiting for approval/), app.shows(UNAVAILABLE)]).toEqual([
    false,
    saysPending,
    false,
  ]);
});

test('the last check is trusted for 72 hours, even past the plan’s end; then the app locks with the store’s error', async () => {
  let app = await reopenAfter(await subscribedApp(world), 364 * DAY_MS);
  app.os.storeReachable = false;
  app = await reopenAfter(app, 72 * HOUR_MS - 2 * MINUTE_MS);
  expect(isUnlocked(app)).toBe(true);
  await wait(2 * MINUTE_MS);
  expect([isUnlocked(app), app.shows(UNAVAILABLE), app.shows(/has ended/)]).toEqual([false, true, false]);
});

test.each(['up', 'down'])(
  'winding the clock back does not stretch the 72 hours (network %s)',
  async (network) => {
    let app = await subscribedApp(world);
    Object.assign(app.os, { storeReachable: false, network });
    app = await reopenAfter(app, 70 * HOUR_MS);
    await closeFor(app, 0);
    app.os.clockErrorMs = -60 * HOUR_MS;
    app = await reopenAfter(await openApp(app.phone), 3 * HOUR_MS);
    expect(isUnlocked(app)).toBe(false);
    app.os.storeReachable = true;
    await app.tap('Retry');
    expect(isUnlocked(app)).toBe(true);
  },
);

describe('with the store away, a date that was set ahead and back again', () => {
  async function reopenWithDate(app, daysAhead) {
    await closeFor(app, MINUTE_MS);
    app.os.clockErrorMs = daysAhead * DAY_MS;
    return openApp(app.phone);
  }

  test.each([
    [4, 'up'],
    [4, 'down'],
    [2, 'up'],
  ])('by %i days costs none of the 72 hours (network %s)', async (days, network) => {
    let app = await subscribedApp(world);
    Object.assign(app.os, { storeReachable: false, network });
    app = await reopenWithDate(app, days);
    // Only our server can say that the date is wrong.
    expect(isUnlocked(app)).toBe(network === 'up');
    app = await reopenWithDate(app, 0);
    expect(isUnlocked(app)).toBe(true);
    app = await reopenAfter(app, 71 * HOUR_MS);
    expect(isUnlocked(app)).toBe(true);
    expect(isUnlocked(await reopenAfter(app, HOUR_MS))).toBe(false);
  });

  test('does not undo 72 hours that our server has seen pass', async () => {
    let app = await subscribedApp(world);
    app.os.storeReachable = false;
    app = await reopenAfter(app, 4 * DAY_MS);
    app.os.network = 'down';
    expect(isUnlocked(await reopenWithDate(app, -4))).toBe(false);
  });
});

describe('a pending purchase', () => {
  const PENDING = /waiting for approval/;
  async function pendingFor(ms) {
    const app = await atPaywall();
    app.phone.services.billing.purchase = async () => 'pending';
    await app.tap(/Monthly/);
    expect(app.button(/Yearly/)).toBeDisabled();
    return reopenAfter(app, ms);
  }

  test('outlasts a restart, and no plan is sold until the user says that it was declined', async () => {
    const app = await pendingFor(DAY_MS);
    expect(app.shows(PENDING)).toBe(true);
    expect(app.button(/Monthly/)).toBeDisabled();
    await app.tap('It was declined');
    expect(app.shows(PENDING)).toBe(false);
    expect(app.button(/Monthly/)).toBeEnabled();
  });

  test('does not hide that Restore could not reach the store', async () => {
    const app = await pendingFor(HOUR_MS);
    app.os.storeReachable = false;
    await app.tap('Restore');
    expect(app.shows(UNAVAILABLE)).toBe(true);
    app.os.storeReachable = true;
    await app.tap('Retry');
    expect(app.shows(PENDING)).toBe(true);
  });

  test('is given up after three days', async () => {
    expect((await pendingFor(3 * DAY_MS)).button(/Monthly/)).toBeEnabled();
  });

  test('is over once approved, also when that subscription ends', async () => {
    const app = await pendingFor(HOUR_MS);
    await happen(() => app.phone.services.billing.approve('monthly'));
    await happen(() => manageSubscription(app.phone.runtime));
    expect([app.shows(/has ended/), app.shows(PENDING)]).toEqual([true, false]);
  });
});

test('with storage full, a test purchase blames the phone and not the store', async () => {
  const app = await atPaywall();
  app.os.storage.failWrites = true;
  await app.tap(/Monthly/);
  expect([app.shows(/Free some storage/), app.shows(UNAVAILABLE)]).toEqual([true, false]);
  app.os.storage.failWrites = false;
  await app.tap(/Monthly/);
  expect(isUnlocked(app)).toBe(true);
});

test('neither a sheet that a lapse closed nor an alert tapped meanwhile opens after the renewal', async () => {
  const [ana, ben] = [await world.phone(), await world.phone()];
  await pairPhones(ana, ben);
  const app = await openApp(ana);
  const [lapse, renew] = [
    () => manageSubscription(ana.runtime),
    () => app.phone.services.billing.approve('yearly'),
  ];
  await app.tap('Contacts');
  await app.tap('Share with Ben');
  expect(app.getByTestId('sheet')).toBeOnTheScreen();
  await happen(lapse);
  await happen(renew);
  expect(app.queryByTestId('sheet')).toBeNull();

  await happen(lapse);
  await happen(() => app.phone.tapNotification({ target: { areaId: 'any' } }));
  await happen(renew);
  expect([isUnlocked(app), app.queryByTestId('sheet')]).toEqual([true, null]);
});

test('the location task rechecks daily, so alerts go on for someone who never opens the app', async () => {
  const app = await subscribedApp(world, { alertsOn: true });
  const { phone } = app;
  await closeFor(app, 0);
  phone.os.inFront = false;
  for (const storeReachable of [true, true, true, true, false, false]) {
    phone.os.storeReachable = storeReachable;
    jest.setSystemTime(Date.now() + DAY_MS);
    await phone.moveTo(HOME);
    phone.kill();
  }
  expect([phone.state().entitlement.status, phone.os.notifications]).toEqual(['active', []]);
});

test('a lapse locks the Map, stops alerts with one notice, and leaves contacts and a running share alone', async () => {
  const [ana, ben] = [await world.phone({ alertsOn: true }), await world.phone()];
  const [benId] = await pairPhones(ana, ben);
  await startSharing(ana.runtime, benId, HOUR_MS);
  const app = await openApp(ana);
  await app.tap('Settings');
  await app.tap(/Manage Subscription/);
  await app.tap('End test subscription');
  await app.tap('Back');
  await happen(() => world.reportAt(0, 0), 10 * MINUTE_MS);

  expect([
    isUnlocked(app),
    app.shows(/^Your subscription has ended/),
    app.shows('Sharing your location with Ben'),
  ]).toEqual([false, true, true]);
  expect(app.os.notifications.map(({ title }) => title)).toEqual(['Approach alerts have stopped']);
  expect(Date.now() - ben.state().contacts.pairings[0].theirFix.at).toBeLessThan(90 * SECOND_MS);
  await app.tap('Contacts');
  await app.tap('Stop sharing with Ben');
  expect([app.shows('Ben'), app.os.task, ben.state().contacts.pairings[0].theirFix]).toEqual([
    true,
    null,
    null,
  ]);
  expect(app.button('Share with Ben')).toBeDisabled();
  expect([app.shows('Pair'), app.shows('Pairing and new shares need an active subscription.')]).toEqual([
    false,
    true,
  ]);
});

test('an alert that was opened before a lapse does not open again after the renewal', async () => {
  const app = await subscribedApp(world, { alertsOn: true });
  await happen(() => world.reportAt(0, 0));
  await happen(() => app.phone.tapNotification(app.os.notifications[0]));
  await wait(SECOND_MS);
  await app.tap('Close');
  await happen(() => manageSubscription(app.phone.runtime));
  await app.tap(/Monthly/);
  await wait(SECOND_MS);
  expect([isUnlocked(app), app.shows('Warning area')]).toEqual([true, false]);
});

test('a plan that has run out leads to the Paywall', async () => {
  const app = await reopenAfter(await subscribedApp(world), 366 * DAY_MS);
  expect([isUnlocked(app), app.shows(/^Your subscription has ended/)]).toEqual([false, true]);
});

describe('a store that misbehaves', () => {
  /** Makes this call of the store hang until the returned function answers it. */
  function hang(app, call) {
    let answer;
    app.phone.services.billing[call] = () => new Promise((resolve) => (answer = resolve));
    return (value) => happen(() => answer(value));
  }
  const yearly = () => ({ plan: 'yearly', expiresAt: Date.now() + 365 * DAY_MS, active: true });

  test.each([
    ['restore', 'Restore'],
    ['purchase', /Yearly/],
  ])('a hanging %s ends with the store’s error, and a late answer still counts', async (call, button) => {
    const app = await atPaywall();
    const answer = hang(app, call);
    await app.tap(button);
    expect(app.button('Restore')).toBeDisabled();
    await wait(15 * SECOND_MS);
    expect(app.shows(UNAVAILABLE)).toBe(true);
    expect(app.button('Restore')).toBeEnabled();
    await answer(yearly());
    expect(isUnlocked(app)).toBe(true);
  });

  test.each(['on a new phone', 'after a restart'])(
    'no plan is sold before the store has said that there is none, %s',
    async (when) => {
      let app = when === 'on a new phone' ? await freshApp(world) : await atPaywall();
      const { getEntitlement } = app.phone.services.billing;
      hang(app, 'getEntitlement');
      await happen(() => app.phone.choose({ ageConfirmed: true }));
      if (when === 'after a restart') app = await reopenAfter(app, DAY_MS);
      expect(app.button(/Monthly/)).toBeDisabled();
      await wait(7 * SECOND_MS);
      expect(app.button(/Monthly/)).toBeDisabled();
      Object.assign(app.phone.services.billing, { getEntitlement });
      await app.tap('Retry');
      expect(app.button(/Monthly/)).toBeEnabled();
    },
  );

  test('time spent in the store’s own sheet is no hang', async () => {
    const app = await atPaywall();
    const answer = hang(app, 'purchase');
    await app.tap(/Yearly/);
    await happen(() => app.phone.setInFront(false), 5 * MINUTE_MS);
    await happen(() => app.phone.setInFront(true), 5 * SECOND_MS);
    await answer('cancelled');
    expect(app.shows(UNAVAILABLE)).toBe(false);
    expect(app.button('Restore')).toBeEnabled();
  });

  test('a slow "nothing bought" from before a purchase does not lock the app again', async () => {
    const app = await atPaywall();
    const answer = hang(app, 'getEntitlement');
    await happen(() => app.phone.setInFront(false));
    await happen(() => app.phone.setInFront(true));
    await app.tap(/Yearly/);
    await answer(null);
    expect(isUnlocked(app)).toBe(true);
  });

  test.each([false, true])('an approved purchase opens the Map at once (reopened: %s)', async (reopened) => {
    let app = await atPaywall();
    app.phone.services.billing.purchase = async () => 'pending';
    await app.tap(/Monthly/);
    if (reopened) app = await reopenAfter(app, HOUR_MS);
    expect(isUnlocked(app)).toBe(false);
    await happen(() => app.phone.services.billing.approve('monthly'));
    expect(isUnlocked(app)).toBe(true);
  });

  describe('Settings says that there is no subscription only when the store said so', () => {
    const says = (app) => [/^Asking the store/, /^Could not be checked/, /^No active/].map(app.shows);

    test('on a new phone', async () => {
      const app = await freshApp(world);
      const { getEntitlement } = app.phone.services.billing;
      hang(app, 'getEntitlement');
      await app.tap(/I am 16/, 'checkbox');
      await app.tap('Continue');
      await app.tap('Settings');
      expect(says(app)).toEqual([true, false, false]);
      await wait(7 * SECOND_MS);
      expect(says(app)).toEqual([false, true, false]);
      Object.assign(app.phone.services.billing, { getEntitlement });
      await wait(5 * MINUTE_MS);
      expect(says(app)).toEqual([false, false, true]);
    });

    test('after the 72 hours', async () => {
      const before = await subscribedApp(world);
      before.os.storeReachable = false;
      const app = await reopenAfter(before, 73 * HOUR_MS);
      await app.tap('Settings');
      expect(says(app)).toEqual([false, true, false]);
    });
  });
});

test('"Your contacts are kept" is said only while there are some, so not after Reset App', async () => {
  const [ana, ben] = [await world.phone(), await world.phone()];
  await pairPhones(ana, ben);
  await manageSubscription(ana.runtime);
  const app = await openApp(ana);
  expect(app.shows(/Your contacts are kept/)).toBe(true);
  await app.tap('Settings');
  await app.tap(/Reset App/);
  await app.tap('Erase everything');
  await app.tap(/I am 16/, 'checkbox');
  await app.tap('Continue');
  expect([app.shows(/^Your subscription has ended/), app.shows(/contacts are kept/)]).toEqual([true, false]);
});

test.each(['en', 'es', 'fr', 'pt'])(
  'the age statement in %s does not speak of all minors',
  async (language) => {
    const app = await freshApp(world, { languages: [language] });
    expect(app.shows(/16.*\. (Younger users|Los menores de 16|Les plus jeunes|Os mais novos) /)).toBe(true);
  },
);

describe('the terms and the privacy policy', () => {
  test('open from the Paywall and from Settings', async () => {
    const app = await atPaywall();
    await app.tap('Terms of use', 'link');
    await app.tap(/Monthly/);
    await app.tap('Settings');
    await app.tap('Privacy policy', 'link');
    expect(app.os.opened).toEqual(Object.values(app.phone.services.legalPages.urls));
  });

  test('give their address when no browser opens', async () => {
    const app = await atPaywall();
    app.phone.services.legalPages.open = () => Promise.reject(new Error('no browser'));
    await app.tap('Terms of use', 'link');
    expect(app.shows('The page could not be opened. It is at https://127.0.0.1:3/terms')).toBe(true);
  });

  test('have no link in a build without their addresses', async () => {
    const phone = fakePhone(world.server);
    phone.services.legalPages.urls = {};
    await phone.load();
    phone.choose({ ageConfirmed: true });
    const app = await openApp(phone);
    expect([app.shows('Restore'), app.queryAllByRole('link')]).toEqual([true, []]);
  });
});
