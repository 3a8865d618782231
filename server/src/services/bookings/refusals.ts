import { actionsOf } from '@chalet/core/booking/actions';
import { hasPassed } from '@chalet/core/booking/holds';
import { isCalledOff } from '@chalet/core/booking/moves';
import type { Wording } from '@chalet/core/language';
import type { BookingAction, BookingState, PaymentMethod } from '@chalet/core/wire/bookings';
import { now } from '../../config/clock';
import { conflict, type ApiError } from '../../errors';
import type { Caller } from '../accounts/caller';
import type { BookingProgress } from './records';

const STATE_WORDS: Record<BookingState, Wording> = {
  pending_payment: { en: 'is waiting for payment', ar: 'بانتظار الدفع' },
  awaiting_verification: { en: 'is waiting for the owner', ar: 'بانتظار قرار المالك' },
  confirmed: { en: 'is already confirmed', ar: 'مؤكد بالفعل' },
  cancelled: { en: 'has been cancelled', ar: 'ملغى' },
  completed: { en: 'is completed', ar: 'مكتمل' },
  rejected: { en: 'has been rejected', ar: 'مرفوض' },
};

const METHOD_OF: Partial<Record<BookingAction, PaymentMethod>> = {
  pay: 'card',
  start_transfer: 'transfer',
  send_receipt: 'transfer',
  cash_received: 'cash',
};

export function wrongState(state: BookingState): ApiError {
  const { en, ar } = STATE_WORDS[state];
  return conflict('wrong_state', {
    en: `That cannot be done now: this booking ${en}.`,
    ar: `لا يمكن تنفيذ ذلك الآن: هذا الحجز ${ar}.`,
  });
}

export function cardUnavailable(): ApiError {
  return conflict('method_unavailable', {
    en: 'Card payment is not offered. Choose another way to pay.',
    ar: 'الدفع بالبطاقة غير متاح. اختر طريقة دفع أخرى.',
  });
}

export function transferUnavailable(): ApiError {
  return conflict('method_unavailable', {
    en: 'This owner has given no bank details for a transfer. Choose another way to pay.',
    ar: 'لم يضف المالك حسابًا بنكيًا للتحويل. اختر طريقة دفع أخرى.',
  });
}

function whyNot(
  booking: BookingProgress,
  caller: Caller,
  action: BookingAction,
  at: Date,
): ApiError {
  if (booking.endReason === 'expired' || hasPassed(booking.holdUntil, at)) {
    return conflict('hold_expired', {
      en: 'The hold on this booking has expired, and its time was released.',
      ar: 'انتهت مهلة هذا الحجز، وأُتيح موعده للآخرين.',
    });
  }
  if (isCalledOff(booking.state)) return wrongState(booking.state);
  if (action === 'cancel') {
    return conflict('already_started', {
      en: 'A booking cannot be cancelled once it has started. If something is wrong, report a problem.',
      ar: 'لا يمكن إلغاء الحجز بعد بدايته. إن واجهتك مشكلة فأبلغنا عنها.',
    });
  }
  if (caller.role === 'agent' && booking.state === 'awaiting_verification') {
    return conflict('owner_deciding', {
      en: 'This is for the owner to decide. Support can decide a receipt once it is overdue.',
      ar: 'القرار هنا للمالك. يستطيع الدعم البتّ في الإيصال بعد انتهاء مهلة المالك.',
    });
  }
  if ((METHOD_OF[action] ?? booking.method) !== booking.method) {
    return conflict('wrong_method', {
      en: 'This booking has another payment method.',
      ar: 'لهذا الحجز طريقة دفع أخرى.',
    });
  }
  return wrongState(booking.state);
}

/** Refuses, naming the cause, an act that is not open to the caller now. */
export function requireAction(
  booking: BookingProgress,
  caller: Caller,
  action: BookingAction,
): void {
  const at = now();
  if (!actionsOf(booking, caller.role, at).includes(action)) {
    throw whyNot(booking, caller, action, at);
  }
}
