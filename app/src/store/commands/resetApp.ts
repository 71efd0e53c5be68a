import type { Services } from '../../services/types';
import { endAllPairings } from '../contacts/commands';
import { appReset } from '../events';
import { createIdentityKeeper } from '../identity';
import type { Runtime } from '../runtime';
import { eraseStoredState } from '../storage/storedState';

/** Rejects when the keys or the data could not be erased. */
export async function resetApp(runtime: Runtime): Promise<void> {
  // First, because telling the contacts needs the key.
  await endAllPairings(runtime);
  await runtime.identity.erase();
  runtime.dispatch(appReset());
  await Promise.allSettled([runtime.services.notifications.dismissAll()]);
  if (!(await runtime.save())) throw new Error('The reset could not be saved');
}

/** The reset for data that cannot be read. With the pairings unknown, no contact can be told. */
export async function eraseUnreadableApp(services: Services): Promise<void> {
  await createIdentityKeeper(services).erase();
  await eraseStoredState(services.storage);
  await Promise.allSettled([services.notifications.dismissAll()]);
}
