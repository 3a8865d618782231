import { log } from '../config/log';
import { afterCommit } from '../config/transaction';

/**
 * Background work that finds what is due in the database. Every server runs every job, so a job
 * locks each row that it works on. A long one returns early once `stopping` aborts.
 */
export type Job = (stopping: AbortSignal) => Promise<unknown>;

const running = new Map<Job, Promise<unknown>>();
const waiting = new Map<Job, Promise<unknown>>();
let stopping = AbortSignal.abort();

/** A job never overlaps itself: calls made during a run share the one run that follows it. */
export function runJob(job: Job): Promise<unknown> {
  const next =
    waiting.get(job) ??
    Promise.allSettled([running.get(job)]).then(() => {
      waiting.delete(job);
      if (!stopping.aborted) running.set(job, job(stopping));
      return running.get(job);
    });
  waiting.set(job, next);
  return next;
}

/** Starts a job when the open transaction commits, without waiting for the next sweep. */
export function runSoon(job: Job): void {
  afterCommit(() => {
    if (waiting.has(job)) return;
    runJob(job).catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'));
  });
}

/** Jobs run side by side, so a long delivery never delays a deadline. Returns the way to stop. */
export function startJobs(jobs: Job[], everyMs: number): () => Promise<void> {
  const controller = new AbortController();
  stopping = controller.signal;
  const sweep = (): void => jobs.forEach(runSoon);
  const timer = setInterval(sweep, everyMs);
  sweep();
  return async () => {
    clearInterval(timer);
    controller.abort();
    await Promise.allSettled(running.values());
    running.clear();
  };
}
