export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

let clock = systemClock;

/** The only source of time. SQL gets it as a parameter. */
export function now(): Date {
  return clock();
}

export function setClock(next: Clock): void {
  clock = next;
}

/** Runs `work` with the whole process's clock ticking on from `start`. For sample data. */
export async function atTime<Result>(start: Date, work: () => Promise<Result>): Promise<Result> {
  const previous = clock;
  const shift = start.getTime() - Date.now();
  clock = () => new Date(Date.now() + shift);
  try {
    return await work();
  } finally {
    clock = previous;
  }
}
