import { deadlineOf } from '@chalet/core/booking/holds';
import type { Halalas } from '@chalet/core/money';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { transaction } from '../../config/transaction';
import { insertBooking, UNTOUCHED, type BookingRow } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { changeWallet } from '../wallet/entries';
import { announce } from './announce';
import { clearLapsedHolds } from './deadlines';
import { quoteOrder, slotTaken, type Order } from './order';
import type { BookingRecord } from './records';
import { lockSale, type Sale } from './sale';

type Opening = Pick<BookingRow, 'state' | 'holdUntil' | 'confirmedAt'>;
type Promised = Pick<BookingRow, 'policySnapshot' | 'cancelTiersSnapshot' | 'unitSnapshot'>;

function openingOf({ method, start }: Order, total: Halalas, at: Date): Opening {
  if (total === 0) return { state: 'confirmed', holdUntil: null, confirmedAt: at };
  return {
    state: method === 'cash' ? 'awaiting_verification' : 'pending_payment',
    holdUntil: deadlineOf(method === 'cash' ? 'cash' : 'unpaid', at, start),
    confirmedAt: null,
  };
}

function promisedIn(sale: Sale): Promised {
  const { name, category, city, address, lat, lng, description, amenities, photos } = sale;
  return {
    policySnapshot: sale.policyText,
    cancelTiersSnapshot: sale.cancelTiers,
    unitSnapshot: { name, category, city, address, lat, lng, description, amenities, photos },
  };
}

function recordOpening(booking: BookingRecord): void {
  const cause = { actorId: booking.customerId };
  announce(booking, 'create', cause);
  if (booking.walletUsed > 0) {
    changeWallet(booking, { type: 'wallet_payment', amount: -booking.walletUsed, ...cause });
  }
  if (booking.state === 'confirmed') announce(booking, 'cover_by_wallet', cause);
  if (booking.state === 'awaiting_verification') announce(booking, 'request_cash', cause);
}

export function createBooking(customer: Caller, order: Order): Promise<BookingRecord> {
  return transaction(async () => {
    const at = now();
    const sale = await lockSale(customer.id, order, at);
    const { price, discount, walletUsed, total } = quoteOrder(order, sale, at);
    const lapsedIds = sale.overlapping.map(({ id }) => id);
    if (lapsedIds.length > 0 && !(await clearLapsedHolds(lapsedIds, customer.id))) {
      throw slotTaken();
    }

    const row = await insertBooking({
      ...UNTOUCHED,
      ...openingOf(order, total, at),
      ...promisedIn(sale),
      id: newId(),
      unitId: order.unitId,
      customerId: customer.id,
      ownerGroupId: sale.ownerGroupId,
      ownerId: sale.ownerId,
      start: order.start,
      end: order.end,
      method: order.method,
      price,
      discount,
      walletUsed,
      total,
      createdAt: at,
    });
    const booking: BookingRecord = {
      ...row,
      customerName: sale.customerName,
      customerPhone: sale.customerPhone,
      ownerName: sale.ownerName,
      ownerPhone: sale.ownerPhone,
      reviewStars: null,
      complaint: null,
      disputed: false,
    };
    recordOpening(booking);
    return booking;
  });
}
