import { NO_VALKEY, VALKEY_COMMAND } from '../../../scripts/valkeyProcess';

export { freePort, SERVICE_SECRET, startValkey, type ValkeyProcess } from '../../../scripts/valkeyProcess';

export function describeWithValkey(name: string, tests: () => void) {
  if (VALKEY_COMMAND) return describe(name, tests);
  process.stderr.write(`Left out: "${name}". ${NO_VALKEY}\n`);
  return describe.skip(name, tests);
}
