import { LIMITS } from '@chalet/core/limits';
import type { Day } from '@chalet/core/riyadh-time';
import type { ActivityEvent } from '@chalet/core/wire/activity';
import type {
  Availability,
  Booking,
  BookingRequest,
  BookingSummary,
  BookingsQuery,
  CancelRequest,
  PaymentMethod,
  ReceiptRequest,
  RefundQuote,
} from '@chalet/core/wire/bookings';
import type { Page, ReasonRequest } from '@chalet/core/wire/common';
import type { Action } from '@reduxjs/toolkit';
import { api } from '../api';
import type { Call } from '../base-query';
import { onAnswer } from '../on-answer';
import { paged, type Cursor } from '../paged';

interface AvailabilityQuery {
  unitId: string;
  from: Day;
  to: Day;
}

type On<Body> = { id: string } & Body;

export const OUTDATED_BY_BOOKING = [
  'Booking',
  'Availability',
  'Wallet',
  'Activity',
  'Statement',
  'Case',
] as const;

/** Every act answers with the booking, so its screen need not wait for another round trip. */
function bookingKnown(booking: Booking): Action {
  const entry = { endpointName: 'booking', arg: booking.id, value: booking } as const;
  return bookingsApi.util.upsertQueryEntries([entry], { ignoreEarlierFetches: true });
}

// A failed act refreshes these too, since the server may have acted before its reply was lost.
const refreshing = {
  onQueryStarted: onAnswer(bookingKnown),
  invalidatesTags: OUTDATED_BY_BOOKING,
} as const;

function act(name: string): typeof refreshing & { query: (request: string | On<object>) => Call } {
  return {
    ...refreshing,
    query(request) {
      const { id, ...body } = typeof request === 'string' ? { id: request } : request;
      return { url: `/bookings/${id}/${name}`, method: 'POST', body, once: true };
    },
  };
}

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    availability: build.query<Availability, AvailabilityQuery>({
      query: ({ unitId, ...params }) => ({ url: `/units/${unitId}/availability`, params }),
      providesTags: ['Availability'],
      keepUnusedDataFor: 30,
    }),
    bookings: build.infiniteQuery<Page<BookingSummary>, Omit<BookingsQuery, 'cursor'>, Cursor>({
      ...paged((params) => ({ url: '/bookings', params })),
      providesTags: ['Booking'],
    }),
    booking: build.query<Booking, string>({
      query: (id) => `/bookings/${id}`,
      providesTags: ['Booking'],
    }),
    bookingActivity: build.query<ActivityEvent[], string>({
      query: (id) => ({
        url: `/bookings/${id}/activity`,
        params: { limit: LIMITS.largestPageSize },
      }),
      transformResponse: (page: Page<ActivityEvent>) => page.items,
      providesTags: ['Booking'],
    }),
    refundQuote: build.query<RefundQuote, string>({
      query: (id) => `/bookings/${id}/refund`,
      keepUnusedDataFor: 0,
    }),
    createBooking: build.mutation<Booking, BookingRequest>({
      query: (body) => ({ url: '/bookings', method: 'POST', body, once: true }),
      onQueryStarted: onAnswer(bookingKnown),
      // A refusal often means that the unit's price, hours or terms have changed.
      invalidatesTags: (_booking, error) =>
        error ? [...OUTDATED_BY_BOOKING, 'Unit'] : OUTDATED_BY_BOOKING,
    }),
    payBooking: build.mutation<Booking, string>(act('pay')),
    changeMethod: build.mutation<Booking, On<{ method: PaymentMethod }>>(act('method')),
    startTransfer: build.mutation<Booking, string>(act('transfer')),
    sendReceipt: build.mutation<Booking, On<ReceiptRequest>>(act('receipt')),
    cancelBooking: build.mutation<Booking, On<CancelRequest>>(act('cancel')),
    confirmBooking: build.mutation<Booking, string>(act('confirm')),
    rejectBooking: build.mutation<Booking, On<ReasonRequest>>(act('reject')),
    cashReceived: build.mutation<Booking, string>(act('cash-received')),
  }),
});

export const {
  useAvailabilityQuery,
  useBookingsInfiniteQuery,
  useBookingQuery,
  useBookingActivityQuery,
  useRefundQuoteQuery,
  usePayBookingMutation,
  useChangeMethodMutation,
  useStartTransferMutation,
  useSendReceiptMutation,
  useCancelBookingMutation,
  useConfirmBookingMutation,
  useRejectBookingMutation,
  useCashReceivedMutation,
} = bookingsApi;
