import type { Connection } from './connection';
import type { Context } from './context';
import { NETWORK_TOO_FAST, refusal, TOO_FAST, type Refusal } from './frames';
import { saltedNetworkOf } from './network';
import type { Roster } from './roster';
import { VISITING_WORK, WORK, WorkLimit } from './workLimit';

/** Refusing takes time too, so a network that goes on to this multiple of its allowance loses connections. */
const FLOODING_LOAD = 1.25;
export const FLOODING = refusal('tooFast', 'This connection is flooding.', 'flooding');

export type RequestKind = 'handshake' | 'httpRequest';

/** Judges whether a frame or a request comes too soon, for its connection or for its network. */
export class Pace {
  private readonly visits = new WorkLimit(VISITING_WORK);

  constructor(
    private readonly context: Context,
    private readonly roster: Roster,
  ) {}

  /** The allowance that this connection's frames are charged to. */
  workOf(connection: Connection): WorkLimit {
    return this.roster.isSeated(connection) ? this.context.work : this.visits;
  }

  countFrame(connection: Connection, length: number): Refusal | undefined {
    const work = this.workOf(connection);
    work.charge(connection.network, WORK.frame + length * WORK.perFrameByte);
    const load = work.loadOf(connection.network);
    const verdict = connection.countFrame(this.context.now());
    if (verdict === 'flooding' || load > FLOODING_LOAD) return FLOODING;
    if (verdict === 'tooFast') return TOO_FAST;
    return load > 1 ? NETWORK_TOO_FAST : undefined;
  }

  countRequest(address: string, kind: RequestKind): Refusal | undefined {
    const work = kind === 'handshake' ? this.visits : this.context.work;
    const network = saltedNetworkOf(this.context.store.secretSalt, address);
    if (work.loadOf(network) > 1) return NETWORK_TOO_FAST;
    work.charge(network, WORK[kind]);
    return undefined;
  }

  clear(): void {
    this.visits.clear();
    this.context.work.clear();
  }
}
