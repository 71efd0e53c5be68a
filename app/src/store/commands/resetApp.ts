import { endAllPairings } from '../contacts/commands';
import { appReset } from '../events';
import type { Runtime } from '../runtime';

/** Rejects when the keys or the data could not be erased. */
export async function resetApp(runtime: Runtime): Promise<void> {
  // First, because telling the contacts needs the key.
  await endAllPairings(runtime);
  await runtime.identity.erase();
  runtime.dispatch(appReset());
  await Promise.allSettled([runtime.services.notifications.dismissAll()]);
  if (!(await runtime.save())) throw new Error('The reset could not be saved');
}
