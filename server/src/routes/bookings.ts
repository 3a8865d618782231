import { ROLES } from '@chalet/core/wire/accounts';
import * as bookings from '../controllers/bookings';
import * as schemas from '../schemas/bookings';
import { reasonRequest } from '../schemas/fields';
import { route, type Route } from './route';

const DECIDERS = ['owner', 'agent'] as const;
const reread = bookings.show;

export const bookingRoutes: Route[] = [
  route('GET /units/:id/availability', 'List a unit’s slots', 'anyone', bookings.availability, {
    input: schemas.availabilityQuery,
  }),
  route('POST /bookings', 'Book a unit', ['customer'], bookings.create, {
    input: schemas.bookingRequest,
    status: 201,
    reread,
  }),
  route('GET /bookings', 'List bookings', ['customer', 'owner'], bookings.list, {
    input: schemas.bookingsQuery,
  }),
  route('GET /bookings/:id', 'Read a booking', ROLES, bookings.show),
  route('GET /bookings/:id/activity', 'Read a booking’s log', ROLES, bookings.log, {
    input: schemas.bookingLogQuery,
  }),

  route('POST /bookings/:id/pay', 'Pay by card', ['customer'], bookings.pay, {
    ownTransactions: true,
    reread,
  }),
  route('POST /bookings/:id/method', 'Pay another way', ['customer'], bookings.method, {
    input: schemas.methodRequest,
    reread,
  }),
  route('POST /bookings/:id/transfer', 'Start a bank transfer', ['customer'], bookings.transfer, {
    reread,
  }),
  route('POST /bookings/:id/receipt', 'Send the receipt', ['customer'], bookings.receipt, {
    input: schemas.receiptRequest,
    reread,
  }),

  route('POST /bookings/:id/confirm', 'Accept a transfer or cash', DECIDERS, bookings.confirm, {
    reread,
  }),
  route('POST /bookings/:id/reject', 'Reject a transfer or cash', DECIDERS, bookings.reject, {
    input: reasonRequest,
    reread,
  }),
  route(
    'POST /bookings/:id/cash-received',
    'Mark cash received',
    ['owner'],
    bookings.cashReceived,
    { reread },
  ),

  route('GET /bookings/:id/refund', 'Quote the refund', ['customer'], bookings.refund),
  route('POST /bookings/:id/cancel', 'Cancel a booking', ['customer'], bookings.cancel, {
    input: schemas.cancelRequest,
    reread,
  }),
];
