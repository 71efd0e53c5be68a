import { ReplyError, type Valkey } from 'iovalkey';
import { StartError } from '../../startError';

/** The setting that each must have, and what it would do otherwise. */
const REQUIRED = [
  ['save', '', 'saves to disk'],
  ['appendonly', 'no', 'saves to disk'],
  ['maxmemory-policy', 'noeviction', 'would drop warnings when it is full'],
] as const;

const refusal = (why: string): StartError => new StartError(`The Valkey of VALKEY_URL ${why}.`);

/** Turns Valkey's own refusal of this server into a line for the operator. */
export function explained(error: unknown): unknown {
  const { message } = error as Error;
  const isRefusal =
    error instanceof ReplyError && /^(NOAUTH|WRONGPASS|NOPERM|DENIED|ERR (AUTH|DB|unknown))/.test(message);
  return isRefusal ? refusal(`refuses this server: ${message.split(/\.?\s*(?:\n|$)/)[0]}`) : error;
}

/** Throws a `StartError` unless this Valkey is fit to use. Gives its `maxmemory`. */
export async function inspect(client: Valkey): Promise<number> {
  const [pairs, replication] = await Promise.all([
    client.call('CONFIG', 'GET', 'maxmemory', ...REQUIRED.map(([name]) => name)) as Promise<string[]>,
    client.info('replication'),
  ]);
  const valueOf = (name: string): string | undefined => pairs[pairs.indexOf(name) + 1];
  for (const [name, value, harm] of REQUIRED) {
    if (valueOf(name) !== value) throw refusal(`${harm}. Start it with --${name} ${value || '""'}`);
  }
  // A replica can save, and one that takes over lacks the last reports without knowing it.
  if (!/^role:master\s+connected_slaves:0\s/m.test(replication))
    throw refusal('replicates. Use one that stands alone');
  return Number(valueOf('maxmemory'));
}
