import type { Services } from '../services/types';
import { createIdentityKeeper } from './account/identity';
import { endAllPairings } from './contacts/commands';
import { resetFailed } from './device/deviceSlice';
import { appReset } from './events';
import { eraseOwnReports } from './reports/memory';
import type { Runtime } from './runtime';
import { eraseStoredState } from './storage/formats';
import { succeeds } from './timing';

async function eraseTraces(services: Services): Promise<void> {
  await Promise.all([
    eraseOwnReports(services.secureStorage),
    services.streets.erase(),
    succeeds(services.notifications.dismissAll()),
  ]);
}

async function eraseEverything(runtime: Runtime): Promise<void> {
  // First, because telling the contacts needs the key.
  await endAllPairings(runtime);
  await runtime.identity.erase();
  runtime.together(() => {
    // The server would not send this connection the areas again that are about to be erased.
    runtime.link.restart();
    runtime.dispatch(appReset());
  });
  const [isSaved] = await Promise.all([runtime.save(), eraseTraces(runtime.services)]);
  if (isSaved) return;
  // A full disk may still let the old record go, which the next start would otherwise bring back.
  await eraseStoredState(runtime.services.storage);
  throw new Error('The reset could not be saved');
}

/** A failure is kept in the state, because the screen that asked may be gone by then. */
export async function resetApp(runtime: Runtime): Promise<void> {
  if (!(await succeeds(eraseEverything(runtime)))) runtime.dispatch(resetFailed());
}

/** The reset for data that cannot be read. With the pairings unknown, no contact can be told. */
export async function eraseUnreadableApp(services: Services): Promise<void> {
  await createIdentityKeeper(services).erase();
  await eraseStoredState(services.storage);
  await eraseTraces(services);
}
