import { now } from '../../config/clock';
import type { Caller } from '../accounts/caller';
import { actOn } from './act';
import { applyMove } from './apply-move';
import type { BookingRecord } from './records';

/** Accepts a cash booking, or verifies that a transfer arrived. */
export function confirmBooking(id: string, decider: Caller): Promise<BookingRecord> {
  const actorId = decider.id;
  return actOn(id, decider, {
    action: 'confirm',
    isDone: ({ state, method, lateTransfer }) =>
      (state === 'confirmed' && method !== 'card') || lateTransfer > 0,
    perform(booking) {
      if (booking.method === 'cash') return applyMove(booking, 'accept_cash', { actorId });
      return booking.state === 'cancelled'
        ? applyMove(booking, 'verify_late_transfer', {
            actorId,
            change: { verifyBy: null, lateTransfer: booking.total },
          })
        : applyMove(booking, 'verify_transfer', {
            actorId,
            change: { verifyBy: null, paidBy: 'transfer' },
          });
    },
  });
}

/** Declines a cash booking, or a receipt whose money did not arrive. */
export function rejectBooking(id: string, decider: Caller, reason: string): Promise<BookingRecord> {
  return actOn(id, decider, {
    action: 'reject',
    isDone: ({ endNote, verifyBy }) => endNote === reason && !verifyBy,
    perform: (booking) =>
      applyMove(booking, booking.state === 'cancelled' ? 'reject_late_transfer' : 'reject', {
        actorId: decider.id,
        reason,
        change: { verifyBy: null },
      }),
  });
}

export function markCashReceived(id: string, owner: Caller): Promise<BookingRecord> {
  return actOn(id, owner, {
    action: 'cash_received',
    isDone: ({ paidBy }) => paidBy === 'cash',
    perform: (booking) =>
      applyMove(booking, 'receive_cash', {
        actorId: owner.id,
        change: { paidBy: 'cash', cashReceivedAt: now() },
      }),
  });
}
