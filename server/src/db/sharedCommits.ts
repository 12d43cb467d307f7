import { setImmediate } from 'node:timers/promises';
import type { Db } from './tables';

const MOST_IN_A_COMMIT = 32;

interface Job {
  /** Gives what tells the caller, once the commit is durable. */
  run(transaction: Db): Promise<() => void>;
  fail(error: unknown): void;
}

/** `work` may be run twice, so it must have no effect outside its transaction. */
export type Committer = <T>(key: string, work: (transaction: Db) => Promise<T>) => Promise<T>;

/**
 * Runs the work under each key in order, and lets what arrives together share one sync to disk.
 * Waiting here and not on a row's lock also keeps one busy shop from holding every connection.
 */
export function sharedCommits(db: Db): Committer {
  const queues = new Map<string, Job[]>();

  async function commit(jobs: Job[]): Promise<void> {
    let running: Job | undefined;
    try {
      const answers = await db.transaction().execute(async (transaction) => {
        const done: (() => void)[] = [];
        for (running of jobs) done.push(await running.run(transaction));
        running = undefined;
        return done;
      });
      for (const answer of answers) answer();
    } catch (error) {
      // One refusal undid them all, so each gets a commit of its own. A failure to begin or commit is everyone's.
      if (running && jobs.length > 1) for (const job of jobs) await commit([job]);
      else for (const job of jobs) job.fail(error);
    }
  }

  async function drain(key: string, queue: Job[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      await setImmediate();
      await commit(queue.splice(0, MOST_IN_A_COMMIT));
    }
    queues.delete(key);
  }

  return (key, work) =>
    new Promise((resolve, fail) => {
      const job: Job = { run: (transaction) => work(transaction).then((result) => () => resolve(result)), fail };
      const queue = queues.get(key);
      if (queue) queue.push(job);
      else void drain(key, [job]);
    });
}
