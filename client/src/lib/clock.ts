/** An HTTP date has whole seconds and takes time to arrive, so a smaller gap means nothing. */
const TOLERATED_GAP_MS = 30_000;

let gapMs = 0;

/** The present by the server's clock, so that deadlines read right on a phone that is set wrong. */
export function now(): Date {
  return new Date(Date.now() + gapMs);
}

export function noteServerTime(httpDate: string): void {
  const gap = Date.parse(httpDate) - Date.now();
  if (Math.abs(gap - gapMs) > TOLERATED_GAP_MS) gapMs = gap;
}
