import type { Connection } from './connection';
import type { Context } from './context';
import { RANGE_TOO_FAST, refusal, TOO_FAST, type Refusal } from './frames';
import { saltedRangeOf } from './addressRange';
import type { Roster } from './roster';
import { REPORTING_ALLOWANCE, WORK, WorkLimit } from './workLimit';

/** Refusing takes time too, so past this multiple of its allowance an address range's connections are closed. */
const FLOODING_LOAD = 1.25;
export const FLOODING = refusal('tooFast', 'This connection is flooding.', 'flooding');

export type RequestKind = 'handshake' | 'httpRequest';

/** Judges whether a frame or a request comes too soon, for its connection or for its address range. */
export class RateLimits {
  private readonly reportingWork = new WorkLimit(REPORTING_ALLOWANCE);

  constructor(
    private readonly context: Context,
    private readonly roster: Roster,
  ) {}

  /** The allowance that this connection's frames are charged to. */
  workOf(connection: Connection): WorkLimit {
    return this.roster.isSeated(connection) ? this.context.work : this.reportingWork;
  }

  countFrame(connection: Connection, length: number): Refusal | undefined {
    const work = this.workOf(connection);
    work.charge(connection.addressRange, WORK.frame + length * WORK.perFrameByte);
    const load = work.loadOf(connection.addressRange);
    const verdict = connection.countFrame(this.context.now());
    if (verdict === 'flooding' || load > FLOODING_LOAD) return FLOODING;
    if (verdict === 'tooFast') return TOO_FAST;
    return load > 1 ? RANGE_TOO_FAST : undefined;
  }

  countRequest(address: string, kind: RequestKind): Refusal | undefined {
    const work = kind === 'handshake' ? this.reportingWork : this.context.work;
    const addressRange = saltedRangeOf(this.context.store.secretSalt, address);
    if (work.loadOf(addressRange) > 1) return RANGE_TOO_FAST;
    work.charge(addressRange, WORK[kind]);
    return undefined;
  }

  clear(): void {
    this.reportingWork.clear();
    this.context.work.clear();
  }
}
