import type { Move } from '@chalet/core/booking/moves';
import type { Wording } from '@chalet/core/language';

/** A move, or one of the two things that happen only as a booking is made. */
export type Step = Move | 'create' | 'cover_by_wallet';

interface StepWords {
  /** Of its activity event and its notifications. */
  type: string;
  /** For the log, which customer, owner and agent all read. */
  text: Wording;
  /** Whether the event carries the booking's total as its amount. */
  ofTotal?: true;
}

export const STEP_WORDS: Record<Step, StepWords> = {
  create: {
    type: 'booking_created',
    text: { en: 'The booking was made.', ar: 'تم إنشاء الحجز.' },
    ofTotal: true,
  },
  cover_by_wallet: {
    type: 'booking_confirmed',
    text: {
      en: 'The wallet covered the cost, and the booking was confirmed.',
      ar: 'غطّت المحفظة التكلفة كاملة، وتأكد الحجز.',
    },
  },
  change_method: {
    type: 'method_changed',
    text: { en: 'The payment method was changed.', ar: 'تغيّرت طريقة الدفع.' },
  },
  request_cash: {
    type: 'cash_requested',
    text: {
      en: 'The owner was asked to accept cash at the venue.',
      ar: 'تم إرسال طلب الدفع النقدي إلى المالك.',
    },
  },
  start_transfer: {
    type: 'transfer_started',
    text: { en: 'A bank transfer was started.', ar: 'بدأ الدفع بالتحويل البنكي.' },
  },
  send_receipt: {
    type: 'receipt_sent',
    text: { en: 'The transfer receipt was sent.', ar: 'تم إرسال إيصال التحويل.' },
  },
  capture_card: {
    type: 'card_payment',
    text: {
      en: 'The card was charged, and the booking was confirmed.',
      ar: 'تم الدفع بالبطاقة، وتأكد الحجز.',
    },
    ofTotal: true,
  },
  verify_transfer: {
    type: 'transfer_verified',
    text: {
      en: 'The transfer was verified, and the booking was confirmed.',
      ar: 'تم التحقق من التحويل، وتأكد الحجز.',
    },
    ofTotal: true,
  },
  accept_cash: {
    type: 'cash_accepted',
    text: {
      en: 'The owner accepted cash at the venue, and the booking was confirmed.',
      ar: 'قبل المالك الدفع نقدًا في الموقع، وتأكد الحجز.',
    },
  },
  receive_cash: {
    type: 'cash_received',
    text: { en: 'The owner received the cash.', ar: 'استلم المالك المبلغ نقدًا.' },
    ofTotal: true,
  },
  complete: {
    type: 'booking_completed',
    text: { en: 'The booking was completed.', ar: 'اكتمل الحجز.' },
  },
  reject: {
    type: 'booking_rejected',
    text: { en: 'The booking was rejected.', ar: 'رُفض الحجز.' },
  },
  expire: {
    type: 'booking_expired',
    text: {
      en: 'The hold ran out before the booking was confirmed.',
      ar: 'انتهت المهلة قبل تأكيد الحجز.',
    },
  },
  withdraw: {
    type: 'booking_withdrawn',
    text: {
      en: 'The booking was withdrawn before it was confirmed.',
      ar: 'أُلغي الحجز قبل تأكيده.',
    },
  },
  cancel: {
    type: 'booking_cancelled',
    text: { en: 'The booking was cancelled by the customer.', ar: 'أُلغي الحجز بطلب من العميل.' },
  },
  owner_fault: {
    type: 'booking_cancelled_by_support',
    text: {
      en: 'Support cancelled the booking for a fault on the owner’s side.',
      ar: 'ألغى الدعم الحجز بسبب تقصير المالك.',
    },
  },
  verify_late_transfer: {
    type: 'late_transfer_verified',
    text: {
      en: 'The transfer was verified after the booking had been cancelled.',
      ar: 'تم التحقق من التحويل بعد إلغاء الحجز.',
    },
    ofTotal: true,
  },
  reject_late_transfer: {
    type: 'receipt_rejected',
    text: { en: 'The transfer receipt was rejected.', ar: 'رُفض إيصال التحويل.' },
  },
};
