import { stageOf, type Stage } from '@chalet/core/booking/stage';
import type { Instant } from '@chalet/core/riyadh-time';
import type { Booking, BookingSummary } from '@chalet/core/wire/bookings';

type OwnerStage = Exclude<Stage, 'paying' | 'refused' | 'no_answer' | `transfer_${string}`>;

/** By when the owner must decide; null when nothing waits for them. */
export function decisionDue({ state, verifyBy, holdUntil }: BookingSummary): Instant | null {
  return verifyBy ?? (state === 'awaiting_verification' ? holdUntil : null);
}

/** What is still the owner's to do comes first, and how the customer's paying goes is left out. */
export function ownerStageOf(booking: Booking, now: Date): OwnerStage {
  if (booking.actions.includes('cash_received')) return 'cash_due';
  if (booking.state === 'cancelled' && booking.verifyBy) return 'withdrawn_with_receipt';
  const stage = stageOf(booking, null, now);
  switch (stage) {
    case 'paying':
    case 'refused':
    case 'no_answer':
    case 'transfer_unstarted':
    case 'transfer_started':
      return 'unpaid';
    default:
      return stage;
  }
}
