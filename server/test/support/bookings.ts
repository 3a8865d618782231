import { periodOfDay } from '@chalet/core/booking/slots';
import { atRiyadhHour, plusDays, riyadhDay } from '@chalet/core/riyadh-time';
import { ok } from './client';
import { uploadPhoto } from './photos';
import { unitOnSale } from './units';

/** A Riyadh date, counted from today on the server's clock. */
export function daysAhead(server, days) {
  return plusDays(riyadhDay(server.clock?.now() ?? new Date()), days);
}

/** A card booking: `count` days from `day`, or for a pitch `count` hours from `hour`. */
export function bookingRequest(
  unit,
  { day = daysAhead({}, 10), hour = 18, count = 1, ...rest } = {},
) {
  const [start, end] =
    unit.priceUnit === 'hour'
      ? [atRiyadhHour(day, hour), atRiyadhHour(day, hour + count)]
      : [periodOfDay(unit, day).start, periodOfDay(unit, plusDays(day, count - 1)).end];
  const period = { start: start.toISOString(), end: end.toISOString() };
  return { unitId: unit.id, ...period, method: 'card', acceptPolicy: true, ...rest };
}

export async function book(customer, unit, options = {}) {
  return ok(await customer.post('/bookings', bookingRequest(unit, options)));
}

/** Does one of a booking's acts, such as `pay` or `confirm`, which must succeed. */
export async function act(actor, booking, name, body?) {
  return ok(await actor.post(`/bookings/${booking.id}/${name}`, body));
}

export async function paidBooking(customer, unit, options = {}) {
  return act(customer, await book(customer, unit, options), 'pay');
}

export async function sendReceipt(customer, booking, image?) {
  const receiptUrl = await uploadPhoto(customer, image);
  return act(customer, booking, 'receipt', { receiptUrl, paymentRef: 'FT2704100' });
}

/** A transfer whose receipt waits for the owner. */
export async function transferredBooking(customer, unit, options = {}) {
  const booking = await book(customer, unit, { method: 'transfer', ...options });
  return sendReceipt(customer, await act(customer, booking, 'transfer'));
}

/** Puts money in a wallet the only way there is: a booking paid, then refunded in full. */
export async function fundWallet(server, customer, amount) {
  const { unit } = await unitOnSale(server, { name: 'Refunded Chalet', basePrice: amount });
  const booking = await paidBooking(customer, unit, { day: daysAhead(server, 10) });
  await act(customer, booking, 'cancel');
}

export async function balanceOf(customer) {
  return ok(await customer.get('/wallet')).balance;
}

export async function reread(actor, booking) {
  return ok(await actor.get(`/bookings/${booking.id}`));
}

/** Whether every slot that the booking covers is on sale. */
export async function isFree(client, { unitId, start, end }) {
  const range = { from: plusDays(riyadhDay(start), -1), to: riyadhDay(end) };
  const { slots } = ok(await client.get(`/units/${unitId}/availability`, range));
  return slots.filter((slot) => slot.start < end && slot.end > start).every((slot) => slot.free);
}

/** What the actor was told about a booking, oldest first. */
export async function noticesAbout(actor, booking) {
  const { items } = ok(await actor.get('/notifications', { limit: 100 }));
  return items.filter(({ target }) => target.id === booking.id).reverse();
}
