import { signInCustomer } from '../support/accounts';
import {
  act,
  balanceOf,
  book,
  fundWallet,
  isFree,
  noticesAbout,
  reread,
  sendReceipt,
} from '../support/bookings';
import { eventually } from '../support/eventually';
import { scriptedGateway } from '../support/gateway';
import { DAY, logOf, refusalOf, useScene } from './scene';

const gateway = scriptedGateway();
const scene = useScene({
  adapters: { paymentGateway: gateway.adapter },
  env: { LOG_LEVEL: 'silent', ADAPTER_TIMEOUT_MS: '60000' },
});

async function unpaidBooking() {
  const cast = await scene();
  const booking = await book(cast.customer, cast.unit, { day: DAY });
  return { ...cast, booking, pay: () => cast.customer.post(`/bookings/${booking.id}/pay`) };
}

/** Lets `meanwhile` happen while the gateway is still working on the charge. */
async function paySlowly(pay, meanwhile) {
  gateway.will('stall');
  const paying = pay();
  await eventually('the charge to reach the gateway', gateway.isStalled);
  await meanwhile();
  gateway.release();
  return paying;
}

test('paying confirms the booking and tells both parties', async () => {
  const { booking, customer, owner, pay } = await unpaidBooking();
  expect((await pay()).body).toMatchObject({ state: 'confirmed', paid: '500.00', holdUntil: null });
  for (const party of [customer, owner]) {
    expect(await noticesAbout(party, booking)).toMatchObject([{ title: 'Booking confirmed' }]);
  }
});

test('ten payments at once, and one more later, charge once', async () => {
  const { booking, customer, pay } = await unpaidBooking();
  const answers = [...(await Promise.all(Array.from({ length: 10 }, pay))), await pay()];

  expect(new Set(answers.map(({ body }) => body.state))).toEqual(new Set(['confirmed']));
  expect(gateway.takenFor(booking)).toEqual([50_000]);
  expect((await logOf(customer, booking)).map(({ type }) => type)).toEqual([
    'booking_created',
    'card_payment',
  ]);
  expect(await balanceOf(customer)).toBe('0.00');
});

test('a refusal keeps the hold, and a retry can succeed', async () => {
  const { booking, customer, pay } = await unpaidBooking();
  gateway.will('refuse');
  expect(refusalOf(await pay())).toBe('402 card_refused');
  expect(await reread(customer, booking)).toEqual({ ...booking, cardProblem: 'refused' });
  expect((await pay()).body).toMatchObject({ state: 'confirmed', cardProblem: null });
});

test('a refused card left alone frees the slot and returns the wallet part', async () => {
  const { server, unit, customer } = await scene();
  await fundWallet(server, customer, '120');
  const booking = await book(customer, unit, { day: DAY, useWallet: true });
  gateway.will('refuse');
  await customer.post(`/bookings/${booking.id}/pay`);
  expect(await balanceOf(customer)).toBe('0.00');

  server.clock.advance({ minutes: 15 });
  await server.sweep();
  expect(await balanceOf(customer)).toBe('120.00');
  expect(await isFree(server.guest, booking)).toBe(true);
});

test.each(['lose_reply', 'unreachable'])('a retry after "%s" charges once', async (fault) => {
  const { booking, customer, pay } = await unpaidBooking();
  gateway.will(fault);
  expect(refusalOf(await pay())).toBe('503 card_no_answer');
  expect(await reread(customer, booking)).toEqual({ ...booking, cardProblem: 'no_answer' });

  expect((await pay()).body.state).toBe('confirmed');
  expect(gateway.takenFor(booking)).toEqual([50_000]);
});

test('a capture that was never recorded confirms the booking after a restart', async () => {
  const { server, booking, customer, pay } = await unpaidBooking();
  gateway.will('lose_reply');
  await pay();
  server.clock.advance({ minutes: 1 });
  await server.restart();
  expect(await reread(customer, booking)).toMatchObject({ state: 'confirmed', paid: '500.00' });
});

test('a charge that times out, and is captured a day later, goes to the wallet once', async () => {
  const { server, booking, customer, pay } = await unpaidBooking();
  await server.restart({ ADAPTER_TIMEOUT_MS: '100' });
  gateway.will('stall');
  expect(refusalOf(await pay())).toBe('503 card_no_answer');
  server.clock.advance({ hours: 1 });
  await server.restart();
  expect(await balanceOf(customer)).toBe('0.00');

  gateway.release();
  for (const days of [1, 2]) {
    server.clock.advance({ days });
    await server.sweep();
    expect(await balanceOf(customer)).toBe('500.00');
  }
  expect(await reread(customer, booking)).toMatchObject({
    endReason: 'expired',
    paid: '0.00',
    returned: '0.00',
  });
  expect((await noticesAbout(customer, booking)).at(-1).body).toContain('500.00 SAR went to');
});

describe('a slow capture', () => {
  test('goes to the wallet if someone else has taken the lapsed slot', async () => {
    const { server, unit, customer, pay } = await unpaidBooking();
    const answer = await paySlowly(pay, async () => {
      server.clock.advance({ minutes: 15 });
      await book(await signInCustomer(server), unit, { day: DAY });
    });
    expect(refusalOf(answer)).toBe('409 paid_too_late');
    expect(await balanceOf(customer)).toBe('500.00');
  });

  test('goes to the wallet if a transfer has paid in the meantime', async () => {
    const { booking, customer, owner, pay } = await unpaidBooking();
    await paySlowly(pay, async () => {
      await act(customer, booking, 'method', { method: 'transfer' });
      await act(owner, await sendReceipt(customer, booking), 'confirm');
    });
    expect(await reread(customer, booking)).toMatchObject({
      method: 'transfer',
      paid: '500.00',
      returned: '0.00',
    });
    expect(await balanceOf(customer)).toBe('500.00');
  });

  test('pays in place of cash that has not changed hands', async () => {
    const { booking, customer, owner, pay } = await unpaidBooking();
    await paySlowly(pay, async () => {
      await act(customer, booking, 'method', { method: 'cash' });
      await act(owner, booking, 'confirm');
    });
    expect(await reread(owner, booking)).toMatchObject({
      method: 'card',
      paid: '500.00',
      actions: [],
    });
    expect(await balanceOf(customer)).toBe('0.00');
  });
});

test('a lapsed hold or another method is refused before the gateway is asked', async () => {
  const { server, booking, customer, pay } = await unpaidBooking();
  await act(customer, booking, 'method', { method: 'transfer' });
  expect(refusalOf(await pay())).toBe('409 wrong_method');

  await act(customer, booking, 'method', { method: 'card' });
  server.clock.advance({ minutes: 15 });
  expect(refusalOf(await pay())).toBe('409 hold_expired');
  expect(gateway.takenFor(booking)).toEqual([]);
});
