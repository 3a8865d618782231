import { MOST_SLOTS } from '@chalet/core/booking/period-problems';
import type { DayRange } from '@chalet/core/booking/slots';
import { accept, refuse } from '@chalet/core/input/parsed';
import { parsePaymentRef } from '@chalet/core/input/payment-ref';
import { LIMITS } from '@chalet/core/limits';
import type { Halalas } from '@chalet/core/money';
import { PAYMENT_METHODS, BOOKING_VIEWS, type ReceiptRequest } from '@chalet/core/wire/bookings';
import Joi from 'joi';
import type { BookingFilter } from '../services/bookings/lists';
import type { Order } from '../services/bookings/order';
import type { Paging } from '../services/paging';
import * as field from './fields';

const method = field.oneOf(PAYMENT_METHODS).required();
const bookingSum = field.amount({ min: 0, max: LIMITS.largestAmount * MOST_SLOTS.day });

const policyAccepted = field.rule((ticked: boolean) =>
  ticked
    ? accept(true)
    : refuse({
        en: 'Accept the conditions and the cancellation policy to book.',
        ar: 'وافق على الشروط وسياسة الإلغاء لإتمام الحجز.',
      }),
);

export const availabilityQuery = Joi.object<DayRange>({
  from: field.day.required(),
  to: field.day.required(),
});

export const bookingRequest = Joi.object<Order & { acceptPolicy: true }>({
  unitId: field.id.required(),
  start: field.instant.required(),
  end: field.instant.required(),
  method,
  acceptPolicy: Joi.boolean().required().custom(policyAccepted).description('Must be true.'),
  useWallet: Joi.boolean(),
  expectedTotal: bookingSum,
  termsVersion: field.wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }),
});

export const bookingsQuery = Joi.object<BookingFilter>({
  view: field.oneOf(BOOKING_VIEWS),
  ...field.paging,
});

/** A timeline is shown whole, so its page is the largest by default. */
export const bookingLogQuery = Joi.object<Paging>({
  ...field.paging,
  limit: field.paging.limit.default(LIMITS.largestPageSize),
});

export const methodRequest = Joi.object<Pick<Order, 'method'>>({ method });

export const receiptRequest = Joi.object<ReceiptRequest>({
  receiptUrl: field.photoUrl.required(),
  paymentRef: field.parsedString(parsePaymentRef).required().description('The bank’s reference.'),
});

export const cancelRequest = Joi.object<{ expectedRefund?: Halalas }>({
  expectedRefund: bookingSum,
});
