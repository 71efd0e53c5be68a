import { SECOND_MS } from '@cwm/core';
import { FairQueue } from '../collections/fairQueue';

type Task = () => Promise<void>;

/** A warning that comes in during a round waits for this many tasks at most. */
const TASKS_PER_ROUND = 8;

/**
 * Runs tasks at a limited rate, taking their owners in turn. A crowd behind one address then waits for its streets
 * instead of being refused, and holds up neither other addresses nor the warnings.
 */
export class ThrottledQueue {
  private readonly waiting = new FairQueue<Task>();
  private isRunning = false;

  constructor(private readonly tasksPerSecond: number) {}

  /** The task must not reject. The function that comes back withdraws it, if it has not begun. */
  add(owner: string, task: Task): () => void {
    this.waiting.add(owner, task);
    if (!this.isRunning) void this.run();
    return () => this.waiting.delete(owner, task);
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (!this.waiting.isEmpty) {
      const round = this.takeRound();
      const pauseMs = (SECOND_MS * round.length) / this.tasksPerSecond;
      const pause = new Promise((resolve) => setTimeout(resolve, pauseMs));
      await Promise.all([pause, ...round.map((task) => task())]);
    }
    this.isRunning = false;
  }

  private takeRound(): Task[] {
    const round: Task[] = [];
    while (round.length < TASKS_PER_ROUND) {
      const task = this.waiting.take();
      if (!task) break;
      round.push(task);
    }
    return round;
  }
}
