type Job = () => Promise<void>;

/** A warning that comes meanwhile waits for this many at most. */
const JOBS_PER_ROUND = 8;

/**
 * Runs jobs at a limited rate, taking their owners in turn. A crowd behind one address then waits for its streets
 * instead of being refused, and holds up neither other addresses nor the warnings.
 */
export class FairQueue {
  /** The owner whose turn is next comes first. */
  private readonly waiting = new Map<string, Set<Job>>();
  private isRunning = false;

  constructor(private readonly jobsPerSecond: number) {}

  /** The job must not reject. The function that comes back withdraws it, if it has not begun. */
  add(owner: string, job: Job): () => void {
    this.waiting.set(owner, (this.waiting.get(owner) ?? new Set()).add(job));
    if (!this.isRunning) void this.run();
    return () => this.remove(owner, job);
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.waiting.size > 0) {
      const round = this.takeRound();
      const pause = new Promise((resolve) => setTimeout(resolve, (1000 * round.length) / this.jobsPerSecond));
      await Promise.all([pause, ...round.map((job) => job())]);
    }
    this.isRunning = false;
  }

  private takeRound(): Job[] {
    const round: Job[] = [];
    // An owner who is put back at the end is met again by the same loop.
    for (const [owner, jobs] of this.waiting) {
      const [job] = jobs;
      if (!job || round.length === JOBS_PER_ROUND) break;
      round.push(job);
      jobs.delete(job);
      this.waiting.delete(owner);
      if (jobs.size > 0) this.waiting.set(owner, jobs);
    }
    return round;
  }

  private remove(owner: string, job: Job): void {
    const jobs = this.waiting.get(owner);
    if (jobs?.delete(job) && jobs.size === 0) this.waiting.delete(owner);
  }
}
