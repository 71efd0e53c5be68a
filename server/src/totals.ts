/** What is counted for the operator. No name that is passed here comes from a client. */
export interface Totals {
  refused(cause: string): void;
  /** A heavy user lost something, to make room under this cap. */
  evicted(cap: string): void;
}

export const NO_TOTALS: Totals = { refused: () => undefined, evicted: () => undefined };
