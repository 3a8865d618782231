import { signInCustomer } from '../support/accounts';
import {
  act,
  balanceOf,
  book,
  fundWallet,
  isFree,
  noticesAbout,
  paidBooking,
  reread,
  transferredBooking,
} from '../support/bookings';
import { ok } from '../support/client';
import { DAY, riyadh, useScene } from './scene';

const scene = useScene();

// A list shows what is stored. Reading one booking would apply its deadline by itself.
const stored = async (customer) => ok(await customer.get('/bookings')).items[0];
const noticesOfType = async (actor, booking, wanted) =>
  (await noticesAbout(actor, booking)).filter(({ type }) => type === wanted);

test.each([
  ['an unpaid card', { method: 'card' }, '2027-02-01T10:15'],
  ['a transfer not started', { method: 'transfer' }, '2027-02-01T10:15'],
  ['a started transfer', { method: 'transfer', started: true }, '2027-02-02T10:00'],
  ['cash not accepted', { method: 'cash' }, '2027-02-03T10:00'],
  ['cash for today', { method: 'cash', day: '2027-02-01' }, '2027-02-01T16:30'],
  [
    'a transfer for today',
    { method: 'transfer', started: true, day: '2027-02-01' },
    '2027-02-01T16:30',
  ],
])(
  '%s holds its slot up to its deadline and no longer',
  async (_, { started, ...order }, until) => {
    const { server, unit, customer } = await scene();
    const booking = await book(customer, unit, { day: DAY, ...order });
    if (started) await act(customer, booking, 'transfer');

    server.clock.freeze(new Date(Date.parse(riyadh(until)) - 1000));
    await server.sweep();
    expect(await stored(customer)).toMatchObject({
      state: booking.state,
      holdUntil: riyadh(until),
    });

    server.clock.advance({ seconds: 1 });
    await server.sweep();
    expect(await stored(customer)).toMatchObject({ state: 'cancelled', endReason: 'expired' });
    expect(await noticesOfType(customer, booking, 'booking_expired')).toHaveLength(1);
  },
);

test('a lapsed hold blocks nobody, even before the sweep reaches it', async () => {
  const { server, unit, customer } = await scene();
  await fundWallet(server, customer, '120');
  const lapsed = await book(customer, unit, { day: DAY, useWallet: true });
  server.clock.advance({ minutes: 15 });

  expect(await isFree(server.guest, lapsed)).toBe(true);
  await book(await signInCustomer(server), unit, { day: DAY });
  expect(await stored(customer)).toMatchObject({ id: lapsed.id, endReason: 'expired' });
  expect(await balanceOf(customer)).toBe('120.00');
});

test('a lapsed hold reads as expired before the sweep, and its owner is not troubled', async () => {
  const { server, unit, customer, owner } = await scene();
  const booking = await book(customer, unit, { day: DAY });
  server.clock.advance({ minutes: 15 });
  expect(await reread(customer, booking)).toMatchObject({ endReason: 'expired', actions: [] });
  expect(await noticesAbout(owner, booking)).toEqual([]);
});

test('a deadline survives a restart', async () => {
  const { server, unit, customer } = await scene();
  await book(customer, unit, { day: DAY });
  await server.restart();
  server.clock.advance({ minutes: 15 });
  await server.sweep();
  expect((await stored(customer)).endReason).toBe('expired');
});

test('one reminder comes two hours before a transfer’s hold ends, unless the receipt is in', async () => {
  const { server, unit, customer } = await scene();
  const waiting = await book(customer, unit, { day: DAY, method: 'transfer' });
  await act(customer, waiting, 'transfer');
  const sent = await transferredBooking(customer, unit, { day: '2027-02-12' });

  const reminders = [];
  for (const minutes of [22 * 60 - 1, 1, 30]) {
    server.clock.advance({ minutes });
    await server.sweep();
    reminders.push(await noticesOfType(customer, waiting, 'transfer_reminder'));
  }
  expect(reminders.map(({ length }) => length)).toEqual([0, 1, 1]);
  expect(reminders[1][0].body).toMatch(/expires on Tue,? 2 Feb, 10:00/);
  expect(await noticesOfType(customer, sent, 'transfer_reminder')).toEqual([]);
});

test('a stay completes at its end, and one notification asks how it went', async () => {
  const { server, unit, customer } = await scene();
  const booking = await paidBooking(customer, unit, { day: DAY });
  server.clock.freeze(booking.start);
  await server.sweep();
  expect((await stored(customer)).state).toBe('confirmed');

  server.clock.freeze(booking.end);
  await Promise.all([server.sweep(), reread(customer, booking), server.sweep()]);
  expect(await reread(customer, booking)).toMatchObject({
    state: 'completed',
    actions: ['review'],
  });
  expect((await noticesAbout(customer, booking)).map(({ title }) => title)).toEqual([
    'Booking confirmed',
    'How did it go?',
  ]);
});
