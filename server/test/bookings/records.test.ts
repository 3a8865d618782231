import { query, runScript, sql } from '../../src/config/sql';
import { signInOwner } from '../support/accounts';
import {
  act,
  balanceOf,
  book,
  fundWallet,
  paidBooking,
  transferredBooking,
} from '../support/bookings';
import { ok } from '../support/client';
import { DAY, everyItem, useScene } from './scene';

const scene = useScene();

test('the wallet and the log list each movement, newest first, in the reader’s language', async () => {
  const { server, unit, customer } = await scene({ basePrice: '250' });
  await fundWallet(server, customer, '300');
  const { reference } = await book(customer, unit, { day: DAY, useWallet: true });

  expect(await everyItem(customer, '/wallet', { limit: 1 })).toMatchObject([
    { amount: '-250.00', reason: 'booking_payment', bookingReference: reference },
    { amount: '300.00', reason: 'cancel_refund', unitName: 'Refunded Chalet' },
  ]);
  const log = await everyItem(customer, '/activity', { limit: 3 });
  expect(log.map(({ text }) => text)).toEqual([
    'The wallet covered the cost, and the booking was confirmed.',
    '250.00 SAR was paid from the wallet.',
    'The booking was made.',
    '300.00 SAR was refunded to the wallet.',
    'The booking was cancelled by the customer.',
    'The card was charged, and the booking was confirmed.',
    'The booking was made.',
  ]);
  const arabic = ok(await customer.get('/activity', {}, { 'Accept-Language': 'ar' }));
  expect(arabic.items[1].text).toBe('دُفع 250.00 ر.س من المحفظة.');
});

test('the statement nets each Riyadh month, for its owner and for agents', async () => {
  const { server, unit, customer, owner, agent } = await scene({
    category: 'pitch',
    basePrice: '100',
  });
  await fundWallet(server, customer, '30');
  await act(
    owner,
    await book(customer, unit, { day: DAY, method: 'cash', useWallet: true }),
    'confirm',
  );
  await paidBooking(customer, unit, { day: '2027-02-28', hour: 23 });
  await book(customer, unit, { day: '2027-04-01' });
  // Both transfers reached the owner, and both were repaid from the wallet.
  const refunded = await transferredBooking(customer, unit, { day: '2027-03-01', hour: 0 });
  await act(customer, await act(owner, refunded, 'confirm'), 'cancel');
  const late = await transferredBooking(customer, unit, { day: '2027-03-02', count: 2 });
  await act(owner, await act(customer, late, 'cancel'), 'confirm');

  const path = `/owners/${unit.ownerGroupId}/statement`;
  for (const reader of [owner, agent]) {
    expect(await everyItem(reader, path, { limit: 1 })).toEqual([
      {
        month: '2027-03',
        bookings: 2,
        collected: '0.00',
        returned: '100.00',
        lateTransfers: '200.00',
        owed: '-300.00',
      },
      {
        month: '2027-02',
        bookings: 2,
        collected: '130.00',
        returned: '0.00',
        lateTransfers: '0.00',
        owed: '130.00',
      },
    ]);
  }
  expect((await (await signInOwner(server)).get(path)).status).toBe(404);
});

describe('the database itself refuses', () => {
  test('an overlap, and giving back more than the cost', async () => {
    const { unit, customer } = await scene();
    const first = await book(customer, unit, { day: DAY });
    const second = await book(customer, unit, { day: '2027-02-12' });
    await expect(
      query(sql`UPDATE bookings SET ends_at = ${second.end} WHERE id = ${first.id}`),
    ).rejects.toMatchObject({ constraint: 'bookings_never_overlap' });
    await expect(
      query(sql`UPDATE bookings SET refunded = 1, credited = total WHERE id = ${first.id}`),
    ).rejects.toMatchObject({ constraint: 'bookings_money_adds_up' });
  });

  test('a negative balance', async () => {
    const { server, customer } = await scene();
    await fundWallet(server, customer, '300');
    const overdraw = sql`
      INSERT INTO wallet_entries (id, user_id, amount, reason, created_at)
      VALUES (gen_random_uuid(), ${customer.user.id}, -30001, 'booking_payment', now())`;
    await expect(query(overdraw)).rejects.toMatchObject({ constraint: 'wallets_never_negative' });
    expect(await balanceOf(customer)).toBe('300.00');
  });

  test.each([
    'UPDATE activity_events SET amount = 1',
    'DELETE FROM activity_events',
    'TRUNCATE activity_events',
    'UPDATE wallet_entries SET amount = 1',
    'DELETE FROM wallet_entries',
    'TRUNCATE wallet_entries',
    'UPDATE wallets SET balance = 1',
    'DELETE FROM wallets',
  ])('%s', async (edit) => {
    await expect(runScript(edit)).rejects.toThrow(/cannot be edited or deleted/);
  });
});
