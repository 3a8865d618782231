import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

export const MOST_UNCONFIRMED_BOOKINGS = 5;

/** How long each wait lasts. `receipt` counts from the receipt; the others from the booking. */
const WAIT_MINUTES = {
  unpaid: 15,
  transfer: 24 * 60,
  cash: 48 * 60,
  receipt: 48 * 60,
} as const;
export type Wait = keyof typeof WAIT_MINUTES;

const GRACE_AFTER_START_MINUTES = 30;
const REMINDER_LEAD_MINUTES = 2 * 60;

export function deadlineOf(wait: Wait, since: Date, start: Date): Date {
  return min([addMinutes(since, WAIT_MINUTES[wait]), addMinutes(start, GRACE_AFTER_START_MINUTES)]);
}

/** Two hours before a transfer's hold ends, or half-way through a hold too short for that. */
export function reminderTime(now: Date, holdUntil: Date): Date {
  const halfWay = (now.getTime() + holdUntil.getTime()) / 2;
  return max([addMinutes(holdUntil, -REMINDER_LEAD_MINUTES), halfWay]);
}

export function hasPassed(deadline: Date | null, now: Date): boolean {
  return deadline !== null && deadline <= now;
}
