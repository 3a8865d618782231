import { toHalalas } from '../money';
import type { Booking } from '../wire/bookings';
import { canMove } from './moves';

/** Where a booking stands for its customer: finer than its state, with one next step each. */
export type Stage =
  | 'paying'
  | 'unpaid'
  | 'refused'
  | 'no_answer'
  | 'transfer_unstarted'
  | 'transfer_started'
  | 'cash_requested'
  | 'receipt_sent'
  | 'receipt_overdue'
  | 'confirmed'
  | 'cash_due'
  | 'under_way'
  | 'completed'
  | 'expired'
  | 'unanswered'
  | 'withdrawn'
  | 'withdrawn_with_receipt'
  | 'cancelled'
  | 'owner_fault'
  | 'rejected';

export type Standing = Pick<
  Booking,
  | 'state'
  | 'method'
  | 'start'
  | 'total'
  | 'bank'
  | 'cardProblem'
  | 'verifyBy'
  | 'cashReceivedAt'
  | 'endReason'
>;

/** What only the phone knows of its last card attempt. */
export type CardAttempt = 'paying' | 'no_answer' | null;

function unpaidStage({ method, bank, cardProblem }: Standing, attempt: CardAttempt): Stage {
  if (method === 'card') return attempt ?? cardProblem ?? 'unpaid';
  return bank ? 'transfer_started' : 'transfer_unstarted';
}

/** Whether the owner has accepted cash and is still to receive it. */
export function isCashDue(
  booking: Pick<Standing, 'state' | 'method' | 'total' | 'cashReceivedAt'>,
): boolean {
  const isOwed = toHalalas(booking.total) > 0 && !booking.cashReceivedAt;
  return booking.method === 'cash' && isOwed && canMove(booking.state, 'receive_cash');
}

function confirmedStage(booking: Standing, now: Date): Stage {
  if (new Date(booking.start) <= now) return 'under_way';
  return isCashDue(booking) ? 'cash_due' : 'confirmed';
}

function cancelledStage({ endReason, method, verifyBy }: Standing): Stage {
  if (endReason === 'expired' && method === 'cash') return 'unanswered';
  if (endReason === 'withdrawn' && verifyBy) return 'withdrawn_with_receipt';
  return endReason ?? 'cancelled';
}

export function stageOf(booking: Standing, attempt: CardAttempt, now: Date): Stage {
  switch (booking.state) {
    case 'pending_payment':
      return unpaidStage(booking, attempt);
    case 'awaiting_verification':
      if (!booking.verifyBy) return 'cash_requested';
      return now < new Date(booking.verifyBy) ? 'receipt_sent' : 'receipt_overdue';
    case 'confirmed':
      return confirmedStage(booking, now);
    case 'cancelled':
      return cancelledStage(booking);
    case 'completed':
    case 'rejected':
      return booking.state;
  }
}
