import { refundOf } from '@chalet/core/booking/ledger';
import { canMove, MOVES, type Move } from '@chalet/core/booking/moves';
import { now } from '../../config/clock';
import { saveBooking, type BookingRow } from '../../models/booking';
import { recheckTicketsOf } from '../tickets/booking-link';
import { changeWallet } from '../wallet/entries';
import { announce, type Cause } from './announce';
import type { BookingRecord } from './records';
import { wrongState } from './refusals';

export interface MoveDetails extends Cause {
  /** What the move records besides the state. */
  change?: Partial<BookingRow>;
  /** For a move that ends the booking: the share of what was paid that goes back. */
  refundPercent?: number;
}

const WAITS_OVER = { holdUntil: null, remindAt: null, cardProblem: null };

/**
 * The one place where a booking's state changes. The row, its refund, its events and its
 * notifications commit together. The caller has locked the booking in the open transaction.
 */
export function applyMove(
  booking: BookingRecord,
  move: Move,
  { change, refundPercent = 100, ...cause }: MoveDetails,
): BookingRecord {
  if (!canMove(booking.state, move)) throw wrongState(booking.state);
  const { to, endReason } = MOVES[move];
  const refund = endReason ? refundOf(booking, refundPercent) : 0;
  const moved: BookingRecord = {
    ...booking,
    ...(to && { state: to, ...WAITS_OVER }),
    ...(to === 'confirmed' && { confirmedAt: booking.confirmedAt ?? now() }),
    ...(endReason && { endReason, cancelledAt: now(), refunded: booking.refunded + refund }),
    endNote: booking.endNote ?? cause.reason ?? null,
    ...change,
  };
  const surplus = moved.lateTransfer - booking.lateTransfer;

  saveBooking(moved);
  announce(moved, move, cause, refund + surplus);
  // Threads are locked before wallets everywhere, so this comes before the refund.
  if (endReason) recheckTicketsOf(booking.id);
  const { actorId, threadId } = cause;
  if (refund > 0) changeWallet(moved, { type: 'refund', amount: refund, actorId, threadId });
  if (surplus > 0) changeWallet(moved, { type: 'surplus_refund', amount: surplus, actorId });
  return moved;
}
