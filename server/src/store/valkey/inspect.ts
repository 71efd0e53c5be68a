import { ReplyError, type Valkey } from 'iovalkey';
import { VALKEY_BYTES } from '../../caps';
import { StartError } from '../../startError';
import { OTHER_SECRET } from './scripts';

/** Each setting, what it must look like, what it would do otherwise, and a value that will do. */
const REQUIRED = [
  ['save', /^$/, 'saves to disk', '""'],
  ['appendonly', /^no$/, 'saves to disk', 'no'],
  ['shutdown-on-sigterm', /^(?!.*\bsave\b)/, 'saves to disk', 'default'],
  ['shutdown-on-sigint', /^(?!.*\bsave\b)/, 'saves to disk', 'default'],
  ['maxmemory-policy', /^noeviction$/, 'would drop warnings when it is full', 'noeviction'],
] as const;

const refusal = (why: string): StartError => new StartError(`The Valkey of VALKEY_URL ${why}.`);

/** Turns Valkey's own refusal of this server into a line for the operator. */
export function explained(error: unknown): unknown {
  if (!(error instanceof ReplyError)) return error;
  const { message } = error as Error;
  if (message.startsWith(OTHER_SECRET)) {
    return new StartError('SERVICE_SECRET is not that of the other processes on this Valkey.');
  }
  if (!/^(NOAUTH|WRONGPASS|NOPERM|DENIED|ERR (AUTH|DB|unknown))/.test(message)) return error;
  // Valkey quotes the arguments of a command that it does not know, and those of AUTH are the password.
  const cause = message.split(/, with args|\.?\s*(?:\n|$)/)[0];
  const hint = message.startsWith('WRONGPASS') ? '. If the password has a % in it, write that as %25' : '';
  return refusal(`refuses this server: ${cause}${hint}`);
}

/** Throws a `StartError` unless this Valkey is fit to use. Its `runId` changes when it restarts. */
export async function inspect(
  client: Valkey,
): Promise<{ readonly maxMemory: number; readonly runId: string }> {
  const [pairs, info] = await Promise.all([
    client.call('CONFIG', 'GET', 'maxmemory', ...REQUIRED.map(([name]) => name)) as Promise<string[]>,
    client.info('server', 'replication'),
  ]);
  const valueOf = (name: string): string =>
    pairs.find((_, at) => at % 2 === 1 && pairs[at - 1] === name) ?? '';
  for (const [name, rule, harm, remedy] of REQUIRED) {
    if (!rule.test(valueOf(name))) throw refusal(`${harm}. Start it with --${name} ${remedy}`);
  }
  // A replica can save, and one that takes over lacks the last reports without knowing it.
  if (!/^role:master\s+connected_slaves:0\s/m.test(info))
    throw refusal('replicates. Use one that stands alone');
  const maxMemory = Number(valueOf('maxmemory'));
  // The topics of a process take memory too, and no cap of the store counts them.
  if (maxMemory > 0 && maxMemory < VALKEY_BYTES) {
    throw refusal(`has too little memory. Start it with --maxmemory ${VALKEY_BYTES / 2 ** 20}mb or more`);
  }
  return { maxMemory, runId: /^run_id:(\w+)/m.exec(info)?.[1] ?? '' };
}
