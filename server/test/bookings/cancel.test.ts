import { subMinutes } from 'date-fns/subMinutes';
import { act, balanceOf, book, fundWallet, isFree, paidBooking, reread } from '../support/bookings';
import { ok } from '../support/client';
import { DAY, logOf, refusalOf, useScene } from './scene';

const scene = useScene();

test.each([
  [72 * 60, 100, '100.05'],
  [72 * 60 - 1, 50, '50.03'],
  [24 * 60, 50, '50.03'],
  [24 * 60 - 1, 0, '0.00'],
])('%i minutes before the start, %i%% of 100.05 comes back', async (minutes, percent, amount) => {
  const { server, unit, customer } = await scene({ basePrice: '100.05' });
  const booking = await paidBooking(customer, unit, { day: DAY });
  server.clock.freeze(subMinutes(booking.start, minutes));

  expect(ok(await customer.get(`/bookings/${booking.id}/refund`))).toEqual({ percent, amount });
  expect(await act(customer, booking, 'cancel', { expectedRefund: amount })).toMatchObject({
    state: 'cancelled',
    endReason: 'cancelled',
    returned: amount,
  });
  expect(await balanceOf(customer)).toBe(amount);
  expect(await isFree(server.guest, booking)).toBe(true);
});

test('the tiers are those agreed, and a cancellation sent twice refunds once', async () => {
  const { server, unit, customer, owner } = await scene({ basePrice: '1000' });
  const booking = await paidBooking(customer, unit, { day: DAY });
  ok(await owner.patch(`/units/${unit.id}`, { cancelTiers: [] }));
  server.clock.freeze(subMinutes(booking.start, 30 * 60));

  await Promise.all([act(customer, booking, 'cancel'), act(customer, booking, 'cancel')]);
  expect(ok(await customer.get('/wallet'))).toMatchObject({
    balance: '500.00',
    items: [{ amount: '500.00', reason: 'cancel_refund', bookingId: booking.id }],
  });
  expect((await logOf(customer, booking)).at(-1)).toMatchObject({
    type: 'refund',
    amount: '500.00',
    text: '500.00 SAR was refunded to the wallet.',
  });
});

test('a refund that fell while the dialog was open asks again', async () => {
  const { server, unit, customer } = await scene();
  const booking = await paidBooking(customer, unit, { day: DAY });
  server.clock.freeze(subMinutes(booking.start, 71 * 60));

  const answer = await customer.post(`/bookings/${booking.id}/cancel`, { expectedRefund: '500' });
  expect(refusalOf(answer)).toBe('409 refund_changed');
  expect(answer.body.error.message).toContain('250.00 SAR');
  expect((await reread(customer, booking)).state).toBe('confirmed');
});

test('from the start on, a customer cannot cancel', async () => {
  const { server, unit, customer } = await scene();
  const { id, start } = await paidBooking(customer, unit, { day: DAY });
  server.clock.freeze(start);
  expect(refusalOf(await customer.get(`/bookings/${id}/refund`))).toBe('409 already_started');
  expect(refusalOf(await customer.post(`/bookings/${id}/cancel`))).toBe('409 already_started');
});

test.each([
  ['not yet accepted: all of the wallet part', [], 'withdrawn', '100.00'],
  ['accepted: half of the wallet part', ['confirm'], 'cancelled', '50.00'],
  ['paid: half of everything', ['confirm', 'cash-received'], 'cancelled', '250.00'],
])('cash, %s', async (_, ownerActs, endReason, balance) => {
  const { server, unit, customer, owner } = await scene();
  await fundWallet(server, customer, '100');
  const booking = await book(customer, unit, {
    day: '2027-02-02',
    method: 'cash',
    useWallet: true,
  });
  for (const name of ownerActs) await act(owner, booking, name);

  expect(await act(customer, booking, 'cancel')).toMatchObject({ endReason });
  expect(await balanceOf(customer)).toBe(balance);
});
