import { deadlineOf } from '@chalet/core/booking/holds';
import type { PaymentMethod } from '@chalet/core/wire/bookings';
import { adapters } from '../../adapters/adapters';
import type { Caller } from '../accounts/caller';
import { actOn, isStillHeld } from './act';
import { applyMove } from './apply-move';
import type { BookingRecord } from './records';
import { cardUnavailable, transferUnavailable } from './refusals';
import { bankDetailsFor } from './transfer';

export function requireMethod(method: PaymentMethod, ownerHasBank: boolean): void {
  if (method === 'card' && !adapters.paymentGateway) throw cardUnavailable();
  if (method === 'transfer' && !ownerHasBank) throw transferUnavailable();
}

/** A started transfer keeps its longer hold under any method: the money may be on its way. */
export function changeMethod(
  id: string,
  customer: Caller,
  method: PaymentMethod,
): Promise<BookingRecord> {
  return actOn(id, customer, {
    action: 'change_method',
    isDone: (booking) => booking.method === method && isStillHeld(booking),
    async perform(booking) {
      requireMethod(method, (await bankDetailsFor(booking)) !== null);
      const actorId = customer.id;
      if (method === 'cash') {
        const holdUntil = deadlineOf('cash', booking.createdAt, booking.start);
        return applyMove(booking, 'request_cash', { actorId, change: { method, holdUntil } });
      }
      return applyMove(booking, 'change_method', {
        actorId,
        change: { method, cardProblem: null },
      });
    },
  });
}
