import { isolate, type Wording } from '@chalet/core/language';
import type { Halalas } from '@chalet/core/money';
import type { BookingRow } from '../../models/booking';
import type { Notice } from '../notifications/notify';
import { wordMoment, wordSum } from '../wording';
import type { Step } from './step-words';

interface Headlines {
  customer?: Wording;
  owner?: Wording;
}

const toBoth = (title: Wording): Headlines => ({ customer: title, owner: title });

const CONFIRMED = toBoth({ en: 'Booking confirmed', ar: 'تم تأكيد الحجز' });
const CANCELLED = toBoth({ en: 'Booking cancelled', ar: 'أُلغي الحجز' });

/** Who is told of each step, and under what title. */
export const HEADLINES: Record<Step, Headlines> = {
  create: {},
  change_method: {},
  start_transfer: {},
  request_cash: {
    customer: { en: 'Waiting for the owner', ar: 'طلبك بانتظار المالك' },
    owner: { en: 'Cash booking to accept', ar: 'حجز نقدي بانتظار قبولك' },
  },
  send_receipt: {
    customer: { en: 'Your receipt is with the owner', ar: 'وصل إيصالك إلى المالك' },
    owner: { en: 'Transfer to verify', ar: 'تحويل بانتظار تحققك' },
  },
  cover_by_wallet: CONFIRMED,
  capture_card: CONFIRMED,
  verify_transfer: CONFIRMED,
  accept_cash: CONFIRMED,
  receive_cash: { customer: { en: 'Cash received', ar: 'تم استلام المبلغ' } },
  complete: {
    customer: { en: 'How did it go?', ar: 'كيف كانت تجربتك؟' },
    owner: { en: 'Booking completed', ar: 'اكتمل الحجز' },
  },
  reject: toBoth({ en: 'Booking rejected', ar: 'رُفض الحجز' }),
  expire: toBoth({ en: 'Booking expired', ar: 'انتهت مهلة الحجز' }),
  withdraw: CANCELLED,
  cancel: CANCELLED,
  owner_fault: CANCELLED,
  verify_late_transfer: toBoth({ en: 'Transfer verified', ar: 'تم التحقق من التحويل' }),
  reject_late_transfer: toBoth({ en: 'Receipt rejected', ar: 'رُفض الإيصال' }),
};

export const AFTER_STAY: Wording = {
  en: 'Rate it, or report a problem and we will look into it.',
  ar: 'قيّم تجربتك، أو أبلغ عن مشكلة وسنتابعها معك.',
};

/** Tells the customer what reached their wallet, if anything did. */
export function withRefund(text: Wording, amount: Halalas): Wording {
  if (amount === 0) return text;
  const { en, ar } = wordSum(amount);
  return { en: `${text.en} ${en} went to your wallet.`, ar: `${text.ar} أُضيف ${ar} إلى محفظتك.` };
}

/** Opens the booking. The news comes before its name, since a banner shows only two lines. */
export function bookingNotice(booking: BookingRow, words: Omit<Notice, 'target'>): Notice {
  const unit = isolate(booking.unitSnapshot.name);
  const start = wordMoment(booking.start);
  return {
    ...words,
    body: {
      en: `${words.body.en}\n${unit} · ${start.en}`,
      ar: `${words.body.ar}\n${unit} · ${start.ar}`,
    },
    target: { kind: 'booking', id: booking.id },
  };
}
