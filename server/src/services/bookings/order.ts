import { MOST_UNCONFIRMED_BOOKINGS } from '@chalet/core/booking/holds';
import { quoteBooking, type Quote } from '@chalet/core/booking/price';
import { checkPeriod, type Period } from '@chalet/core/booking/slots';
import type { Halalas } from '@chalet/core/money';
import type { BookingRequest } from '@chalet/core/wire/bookings';
import { conflict, invalid, notFound, type ApiError } from '../../errors';
import { wordSum } from '../wording';
import { requireMethod } from './method';
import type { Sale } from './sale';

/** POST /bookings, once validated. */
export interface Order
  extends Period, Pick<BookingRequest, 'unitId' | 'method' | 'useWallet' | 'termsVersion'> {
  expectedTotal?: Halalas;
}

export function slotTaken(): ApiError {
  return conflict('slot_taken', { en: 'This time was just taken', ar: 'حُجز هذا الموعد للتو' });
}

/** Returns how many days or hours the order takes. */
function requireFreeTime(order: Order, sale: Sale, at: Date): number {
  if (sale.status === 'pending') throw notFound();
  if (sale.status === 'hidden') {
    throw conflict('unit_unavailable', {
      en: 'This unit is not open for booking at the moment.',
      ar: 'هذه الوحدة غير متاحة للحجز حاليًا.',
    });
  }
  if (order.termsVersion !== undefined && order.termsVersion !== sale.termsVersion) {
    throw conflict('terms_changed', {
      en: 'The owner has changed the price or terms. Review them and confirm again.',
      ar: 'غيّر المالك السعر أو الشروط. راجعها ثم أكّد من جديد.',
    });
  }
  const period = checkPeriod(sale, order, at);
  if (!period.ok) throw invalid(period.field, period.problem, period.code);
  if (sale.overlapping.some(({ lapsed }) => !lapsed)) throw slotTaken();
  return period.count;
}

/** Prices an order, or refuses it with the cause. */
export function quoteOrder(order: Order, sale: Sale, at: Date): Quote {
  const quote = quoteBooking({
    basePrice: sale.basePrice,
    count: requireFreeTime(order, sale, at),
    start: order.start,
    offers: sale.offers,
    walletBalance: order.useWallet ? sale.balance : 0,
  });
  if (order.expectedTotal !== undefined && order.expectedTotal !== quote.total) {
    const { en, ar } = wordSum(quote.total);
    throw conflict('terms_changed', {
      en: `The total is now ${en}. Review it and confirm again.`,
      ar: `أصبح الإجمالي ${ar}. راجعه ثم أكّد من جديد.`,
    });
  }
  if (quote.total === 0) return quote;

  requireMethod(order.method, sale.acceptsTransfer);
  if (sale.unconfirmed >= MOST_UNCONFIRMED_BOOKINGS) {
    throw conflict('too_many_unconfirmed', {
      en: `You have ${MOST_UNCONFIRMED_BOOKINGS} unconfirmed bookings, which is the limit. Pay for one or cancel it first.`,
      ar: `لديك ${MOST_UNCONFIRMED_BOOKINGS} حجوزات غير مؤكدة، وهذا هو الحد الأقصى. ادفع أحدها أو ألغِه أولًا.`,
    });
  }
  return quote;
}
