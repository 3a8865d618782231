import { toMoney, type Halalas } from '@chalet/core/money';
import type { WalletEntry } from '@chalet/core/wire/wallet';
import { transaction } from '../../config/transaction';
import { conflict, invalid } from '../../errors';
import type { Caller } from '../accounts/caller';
import { lockBooking } from '../bookings/records';
import { cancelForOwnerFault, creditBooking } from '../bookings/settlement';
import { changeThread, type ThreadChange } from '../threads/change';
import { findThread, type ThreadView } from '../threads/views';
import { takeIfUnassigned } from './progress';

export interface Credit {
  amount: Halalas;
  walletPart: Halalas;
  reason: string;
}

/** Locks the ticket's booking before the ticket, as every other act on a booking does. */
function settle<Result>(
  agent: Caller,
  threadId: string,
  act: (change: ThreadChange, bookingId: string) => Promise<Result>,
): Promise<Result> {
  return transaction(async () => {
    const { bookingId } = await findThread(agent, threadId);
    if (!bookingId) {
      throw conflict('no_booking', {
        en: 'This ticket is not about a booking.',
        ar: 'هذه التذكرة غير مرتبطة بحجز.',
      });
    }
    await lockBooking(bookingId);
    return changeThread(agent, threadId, (change) => {
      takeIfUnassigned(change);
      return act(change, bookingId);
    });
  });
}

export async function creditTicket(
  agent: Caller,
  threadId: string,
  credit: Credit,
): Promise<WalletEntry[]> {
  const sum = credit.amount + credit.walletPart;
  if (sum === 0) {
    throw invalid('amount', { en: 'Enter an amount above zero.', ar: 'أدخل مبلغًا أكبر من صفر.' });
  }
  return settle(agent, threadId, async (change, bookingId) => {
    const entries = await creditBooking({ ...credit, bookingId, agent, threadId });
    change.addStep({ type: 'credited', amount: toMoney(sum), reason: credit.reason });
    return entries;
  });
}

export async function cancelTicketBooking(
  agent: Caller,
  threadId: string,
  reason: string,
): Promise<ThreadView> {
  await settle(agent, threadId, async (change, bookingId) => {
    const refund = await cancelForOwnerFault({ bookingId, agent, reason, threadId });
    change.addStep({ type: 'booking_cancelled', amount: toMoney(refund), reason });
    // This act's copy of the thread is saved last, so it must ask for the recheck itself.
    if (change.thread.turn) change.thread.recheckAt = change.at;
  });
  return findThread(agent, threadId);
}
