import { hasPassed } from '@chalet/core/booking/holds';
import { creditableOf, type Creditable } from '@chalet/core/booking/ledger';
import { canMove } from '@chalet/core/booking/moves';
import type { Halalas } from '@chalet/core/money';
import type { WalletEntry } from '@chalet/core/wire/wallet';
import { now } from '../../config/clock';
import { transaction } from '../../config/transaction';
import { accountDeleted, conflict, type ApiError } from '../../errors';
import { saveBooking, type BookingRow } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { notify } from '../notifications/notify';
import { changeWallet } from '../wallet/entries';
import { withReason, wordSum } from '../wording';
import { publishBooking } from './announce';
import { applyMove } from './apply-move';
import { bookingNotice } from './notices';
import { lockBooking, type BookingRecord } from './records';

/** What an agent does about a booking to settle a ticket. */
interface Settlement {
  bookingId: string;
  threadId: string;
  agent: Caller;
  reason: string;
}

interface Credit extends Settlement {
  /** The breach credit. */
  amount: Halalas;
  walletPart?: Halalas;
}

function isCustomerGone({ customerPhone }: BookingRecord): boolean {
  return customerPhone === null;
}

/** Null where nothing was agreed or sent, or where nobody is left to spend a credit. */
export function creditableNow(booking: BookingRecord): Creditable | null {
  const mayHavePaid = booking.confirmedAt !== null || booking.transferStartedAt !== null;
  return mayHavePaid && !isCustomerGone(booking) ? creditableOf(booking) : null;
}

export function canCancelForOwnerFault({ state, holdUntil }: BookingRow): boolean {
  return canMove(state, 'owner_fault') && !hasPassed(holdUntil, now());
}

function overCap({ breach, walletPart }: Creditable): ApiError {
  const [left, part] = [wordSum(breach), wordSum(walletPart)];
  const rest =
    walletPart > 0
      ? { en: `, and ${part.en} of its wallet part`, ar: `، و${part.ar} مما دُفع من المحفظة` }
      : { en: '', ar: '' };
  return conflict('over_cap', {
    en: `That is over the cap: ${left.en} is left to credit on this booking${rest.en}.`,
    ar: `المبلغ يتجاوز الحد: المتبقي للتعويض على هذا الحجز ${left.ar}${rest.ar}.`,
  });
}

function tellOfCredit(booking: BookingRow, sum: Halalas, reason: string): void {
  const { en, ar } = wordSum(sum);
  const type = 'breach_credit';
  const toCustomer = bookingNotice(booking, {
    type,
    title: { en: 'Your wallet was credited', ar: 'أُضيف تعويض إلى محفظتك' },
    body: withReason(
      { en: `Support added ${en} to your wallet.`, ar: `أضاف الدعم ${ar} إلى محفظتك.` },
      reason,
    ),
  });
  const toOwner = bookingNotice(booking, {
    type,
    title: { en: 'A customer was credited', ar: 'تم تعويض أحد عملائك' },
    body: withReason(
      {
        en: `Support credited ${en}, which counts against your statement.`,
        ar: `عوّض الدعم العميل بمبلغ ${ar}، ويُخصم في كشف حسابك.`,
      },
      reason,
    ),
  });
  notify([booking.customerId], {
    ...toCustomer,
    target: { kind: 'wallet', id: booking.customerId },
  });
  notify([booking.ownerId], toOwner);
}

/** Credits the booking's customer within the cap, and returns the wallet entries made. */
export function creditBooking(credit: Credit): Promise<WalletEntry[]> {
  const { amount, walletPart = 0, reason, threadId } = credit;
  return transaction(async () => {
    const booking = await lockBooking(credit.bookingId);
    if (isCustomerGone(booking)) throw accountDeleted();
    const left = creditableNow(booking);
    if (!left) {
      throw conflict('not_creditable', {
        en: 'There is nothing to credit: this booking was never confirmed, and no transfer for it was started.',
        ar: 'لا يوجد ما يُعوَّض: هذا الحجز لم يُؤكَّد، ولم يبدأ له تحويل.',
      });
    }
    if (amount > left.breach || walletPart > left.walletPart) throw overCap(left);

    const { credited, refunded } = booking;
    saveBooking({ ...booking, credited: credited + amount, refunded: refunded + walletPart });
    tellOfCredit(booking, amount + walletPart, reason);
    publishBooking(booking);
    const cause = { actorId: credit.agent.id, note: reason, threadId };
    const parts = [
      { type: 'breach_credit', amount },
      { type: 'wallet_part_refund', amount: walletPart },
    ] as const;
    return parts
      .filter((part) => part.amount > 0)
      .map((part) => changeWallet(booking, { ...part, ...cause }));
  });
}

/** Refunds all that was paid, whatever the tiers say, and returns that sum. */
export function cancelForOwnerFault(settlement: Settlement): Promise<Halalas> {
  const { bookingId, agent, reason, threadId } = settlement;
  return transaction(async () => {
    const booking = await lockBooking(bookingId);
    const cancelled = applyMove(booking, 'owner_fault', {
      actorId: agent.id,
      reason,
      threadId,
    });
    return cancelled.refunded - booking.refunded;
  });
}
