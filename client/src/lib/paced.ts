/** Runs work at once, and then no sooner than each pause. Of the work that waits, the last counts. */
export function paced(pauseMs: number): (work: () => unknown) => void {
  let resting = false;
  let waiting: (() => unknown) | undefined;

  return function run(work) {
    waiting = resting ? work : undefined;
    if (resting) return;
    resting = true;
    setTimeout(() => {
      resting = false;
      if (waiting) run(waiting);
    }, pauseMs);
    work();
  };
}
