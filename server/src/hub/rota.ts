/** Serving this many holds the process up for less than 10 ms. */
export const SERVED_PER_TURN = 500;
/** A wave of connections must not hold up warnings either. */
export const TURNS_GIVEN_WAY = 8;

interface Feed {
  /** Serves some subscribers who are due, and gives how many. */
  serveNext(): number;
}

/** Shares the turns of the event loop between the tiles that have changes to send, and new connections. */
export class Rota {
  private readonly waiting = new Set<Feed>();
  private room = SERVED_PER_TURN;
  private nextTurn: ReturnType<typeof setImmediate> | undefined;
  private hasAccepted = false;
  private turnsGivenWay = 0;

  add(feed: Feed): void {
    this.waiting.add(feed);
    this.serve();
  }

  /** Node accepts one connection per turn, so long turns would keep out those behind it, and their reports. */
  giveWay(): void {
    this.hasAccepted = this.waiting.size > 0;
  }

  clear(): void {
    clearImmediate(this.nextTurn);
    this.waiting.clear();
    this.hasAccepted = false;
    this.beginTurn();
  }

  private serve(): void {
    for (const feed of this.waiting) {
      if (this.room <= 0) break;
      this.waiting.delete(feed);
      const served = feed.serveNext();
      this.room -= served;
      if (served > 0) this.waiting.add(feed);
    }
    if (this.room < SERVED_PER_TURN) this.nextTurn ??= setImmediate(() => this.beginTurn());
  }

  private beginTurn(): void {
    const givesWay = this.hasAccepted && this.turnsGivenWay < TURNS_GIVEN_WAY;
    this.turnsGivenWay = givesWay ? this.turnsGivenWay + 1 : 0;
    this.room = givesWay ? 0 : SERVED_PER_TURN;
    this.hasAccepted = false;
    this.nextTurn = undefined;
    this.serve();
  }
}
