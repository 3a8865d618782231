import type { Outcome, Step } from '../wire/threads';

/** The outcome that a ticket's steps point to, unless the agent chooses another. */
export function likelyOutcome(steps: Pick<Step, 'type'>[]): Outcome {
  if (steps.some(({ type }) => type === 'booking_cancelled')) return 'refunded';
  return steps.some(({ type }) => type === 'credited') ? 'credited' : 'answered';
}
