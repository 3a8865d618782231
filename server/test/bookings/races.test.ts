import { signInCustomer } from '../support/accounts';
import {
  act,
  balanceOf,
  book,
  bookingRequest,
  fundWallet,
  reread,
  transferredBooking,
} from '../support/bookings';
import { ok } from '../support/client';
import { unitOnSale } from '../support/units';
import { DAY, refusalOf, useScene } from './scene';

const scene = useScene();
const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

test('50 customers racing for overlapping times give one booking and 49 refusals', async () => {
  const { server, unit, owner } = await scene({ category: 'pitch' });
  const customers = await times(50, () => signInCustomer(server));
  // Four different starts, each of which covers 18:00 to 19:00.
  const answers = await times(50, (n) =>
    customers[n].post(
      '/bookings',
      bookingRequest(unit, { day: DAY, hour: 15 + (n % 4), count: 4 }),
    ),
  );

  const losers = answers.filter(({ status }) => status !== 201);
  expect(losers.map(refusalOf)).toEqual(Array(49).fill('409 slot_taken'));
  expect(ok(await owner.get('/bookings')).items).toHaveLength(1);
});

test('one wallet of 300 pays 300 of two bookings of 250 made at once', async () => {
  const { server, customer } = await scene();
  await fundWallet(server, customer, '300');
  const venues = await times(2, () => unitOnSale(server, { basePrice: '250' }));
  const bookings = await times(2, (n) =>
    book(customer, venues[n].unit, { day: DAY, useWallet: true }),
  );

  expect(bookings.map(({ walletUsed }) => walletUsed).sort()).toEqual(['250.00', '50.00']);
  expect(await balanceOf(customer)).toBe('0.00');
});

test('eight holds asked for at once, on eight units, stop at five', async () => {
  const { server, customer, owner, agent } = await scene();
  const venues = await times(8, () => unitOnSale(server, {}, { owner, agent }));
  const answers = await times(8, (n) =>
    customer.post('/bookings', bookingRequest(venues[n].unit, { day: DAY })),
  );
  expect(answers.filter(({ status }) => status !== 201).map(refusalOf)).toEqual(
    Array(3).fill('409 too_many_unconfirmed'),
  );
});

test('a booking sent three times under one key is made and debited once', async () => {
  const { server, unit, customer } = await scene({ basePrice: '100' });
  await fundWallet(server, customer, '300');
  const request = bookingRequest(unit, { day: DAY, useWallet: true });
  const answers = await times(3, () =>
    customer.post('/bookings', request, { 'Idempotency-Key': 'one' }),
  );

  expect(new Set(answers.map((answer) => ok(answer).id)).size).toBe(1);
  expect(await balanceOf(customer)).toBe('200.00');
});

test('the owner verifies while the customer cancels: the money comes back once', async () => {
  const { unit, customer, owner } = await scene({ category: 'pitch', basePrice: '100' });
  for (let hour = 0; hour < 8; hour += 1) {
    const booking = await transferredBooking(customer, unit, { day: DAY, hour });
    const acts = [() => act(owner, booking, 'confirm'), () => act(customer, booking, 'cancel')];
    await times(2, (n) => acts[(n + hour) % 2]());

    const { state, paid, returned } = await reread(customer, booking);
    expect({ state, returned }).toEqual({ state: 'cancelled', returned: paid });
  }
  expect(await balanceOf(customer)).toBe('800.00');
});

test('pairs of customers take each other’s lapsed holds at once, wallets and all', async () => {
  const { server, owner, agent } = await scene();
  const venues = await times(6, () => unitOnSale(server, {}, { owner, agent }));
  const customers = await times(6, async (n) => {
    const customer = await signInCustomer(server);
    await fundWallet(server, customer, '100');
    await book(customer, venues[n].unit, { day: DAY, useWallet: true });
    await fundWallet(server, customer, '40');
    return customer;
  });
  server.clock.advance({ minutes: 15 });

  const taken = await times(6, (n) =>
    book(customers[n], venues[5 - n].unit, { day: DAY, useWallet: true }),
  );
  const leftAndSpent = async (n) =>
    Number(await balanceOf(customers[n])) + Number(taken[n].walletUsed);
  expect(await times(6, leftAndSpent)).toEqual(Array(6).fill(140));
});
