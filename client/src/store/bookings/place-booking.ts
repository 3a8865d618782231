import { isCalledOff } from '@chalet/core/booking/moves';
import type { BookingRequest, BookingSummary } from '@chalet/core/wire/bookings';
import { failureOf, type Failure } from '../../lib/failure';
import { itemsOf } from '../paged';
import type { AppDispatch } from '../store';
import { bookingsApi } from './endpoints';

const { bookings, createBooking, payBooking } = bookingsApi.endpoints;

const PROMPT_GATEWAY_MS = 1000;

export interface Placed {
  bookingId: string;
  /** False when the customer already held the time, with another method or total. */
  asRequested: boolean;
}

/** Lets Booking detail follow the payment that Checkout began. */
export function sharedPayment(bookingId: string): { fixedCacheKey: string } {
  return { fixedCacheKey: `pay ${bookingId}` };
}

export function mayHaveActed({ status }: Failure): boolean {
  return status === 0 || status >= 500;
}

function holds(booking: BookingSummary, request: BookingRequest): boolean {
  return (
    booking.unitId === request.unitId &&
    Date.parse(booking.start) === Date.parse(request.start) &&
    Date.parse(booking.end) === Date.parse(request.end) &&
    !isCalledOff(booking.state)
  );
}

/**
 * An idempotency key covers only an identical retry. After a lost reply and then a restart or a
 * change of method, whoever "took" the time may be this very customer.
 */
async function createOrFind(
  request: BookingRequest,
  dispatch: AppDispatch,
): Promise<BookingSummary> {
  try {
    return await dispatch(createBooking.initiate(request, { track: false })).unwrap();
  } catch (error) {
    const failure = failureOf(error);
    if (!mayHaveActed(failure) && failure.code !== 'slot_taken') throw error;
    const newest = await dispatch(bookings.initiate({}, { subscribe: false, forceRefetch: true }));
    const own = itemsOf(newest.isSuccess ? newest.data : undefined).find((booking) =>
      holds(booking, request),
    );
    if (!own) throw error;
    return own;
  }
}

/** Books, and for a card pays. A slow gateway is not waited for: Booking detail follows it. */
export function placeBooking(request: BookingRequest): (dispatch: AppDispatch) => Promise<Placed> {
  return async (dispatch) => {
    const { id, method, total, state } = await createOrFind(request, dispatch);
    const asRequested = method === request.method && total === request.expectedTotal;
    if (asRequested && method === 'card' && state === 'pending_payment') {
      await Promise.race([
        dispatch(payBooking.initiate(id, sharedPayment(id))),
        new Promise((resolve) => setTimeout(resolve, PROMPT_GATEWAY_MS)),
      ]);
    }
    return { bookingId: id, asRequested };
  };
}
