import type { DayRange } from '@chalet/core/booking/slots';
import { toMoney, type Halalas } from '@chalet/core/money';
import type { ActivityEvent } from '@chalet/core/wire/activity';
import type {
  Availability,
  Booking,
  BookingSummary,
  ReceiptRequest,
  RefundQuote,
} from '@chalet/core/wire/bookings';
import type { Page, ReasonRequest } from '@chalet/core/wire/common';
import { pageOfBookingLog } from '../services/activity/log';
import { listAvailability } from '../services/bookings/availability';
import { cancelBooking, quoteRefund } from '../services/bookings/cancel';
import { payByCard } from '../services/bookings/card';
import { createBooking } from '../services/bookings/create';
import { currentBooking } from '../services/bookings/deadlines';
import { confirmBooking, markCashReceived, rejectBooking } from '../services/bookings/decisions';
import { listBookings, type BookingFilter } from '../services/bookings/lists';
import { changeMethod } from '../services/bookings/method';
import type { Order } from '../services/bookings/order';
import { sendReceipt, startTransfer } from '../services/bookings/transfer';
import { toBooking } from '../services/bookings/view';
import type { Paging } from '../services/paging';
import type { Call } from './call';

export async function availability({ id, input }: Call<DayRange, null>): Promise<Availability> {
  return { slots: await listAvailability(id, input) };
}

export async function create({ caller, input }: Call<Order>): Promise<Booking> {
  return toBooking(await createBooking(caller, input), caller);
}

export function list({ caller, input }: Call<BookingFilter>): Promise<Page<BookingSummary>> {
  return listBookings(caller, input);
}

export async function show({ id, caller }: Call): Promise<Booking> {
  return toBooking(await currentBooking(id, caller), caller);
}

export async function log(call: Call<Paging>): Promise<Page<ActivityEvent>> {
  const booking = await currentBooking(call.id, call.caller);
  return pageOfBookingLog(booking.id, call.caller, call.language, call.input);
}

export async function pay({ id, caller }: Call): Promise<Booking> {
  return toBooking(await payByCard(id, caller), caller);
}

export async function method({ id, caller, input }: Call<Pick<Order, 'method'>>): Promise<Booking> {
  return toBooking(await changeMethod(id, caller, input.method), caller);
}

export async function transfer({ id, caller }: Call): Promise<Booking> {
  return toBooking(await startTransfer(id, caller), caller);
}

export async function receipt({ id, caller, input }: Call<ReceiptRequest>): Promise<Booking> {
  return toBooking(await sendReceipt(id, caller, input), caller);
}

export async function confirm({ id, caller }: Call): Promise<Booking> {
  return toBooking(await confirmBooking(id, caller), caller);
}

export async function reject({ id, caller, input }: Call<ReasonRequest>): Promise<Booking> {
  return toBooking(await rejectBooking(id, caller, input.reason), caller);
}

export async function cashReceived({ id, caller }: Call): Promise<Booking> {
  return toBooking(await markCashReceived(id, caller), caller);
}

export async function refund({ id, caller }: Call): Promise<RefundQuote> {
  const { percent, amount } = await quoteRefund(id, caller);
  return { percent, amount: toMoney(amount) };
}

export async function cancel(call: Call<{ expectedRefund?: Halalas }>): Promise<Booking> {
  const { id, caller, input } = call;
  return toBooking(await cancelBooking(id, caller, input.expectedRefund), caller);
}
