import { signInCustomer } from '../server/test/support/accounts';
import {
  act,
  book,
  daysAhead,
  fundWallet,
  paidBooking,
  transferredBooking,
} from '../server/test/support/bookings';
import { onThread, openCase } from '../server/test/support/tickets';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('the wallet shows a credit as it lands, with its reason and its booking', async ({
  server,
  openApp,
}) => {
  const { customer, agent, ticket, booking } = await openCase(server);
  const page = await openApp(customer, '/wallet');
  await expect(page.getByText('Nothing in your wallet yet')).toBeVisible();

  await onThread(agent, ticket, 'credit', { amount: '250', reason: '<b>Pool</b> {{name}}' });
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('250.00 SAR');
  const entry = page.getByRole('button', { name: /Credit from support/ });
  await expect(entry).toContainText('<b>Pool</b> {{name}}');
  await entry.click();
  await expect(page).toHaveURL(`/app/bookings/${booking.id}`);
});

test('the wallet and the activity log tell the same story in words', async ({
  server,
  openApp,
}) => {
  const { unit } = await unitOnSale(server, { basePrice: '250' });
  const customer = await signInCustomer(server);
  await fundWallet(server, customer, '300');
  const booking = await book(customer, unit, { useWallet: true });

  const page = await openApp(customer, '/wallet');
  await expect(page.getByRole('button', { name: /B-\d{8}/ })).toHaveText([
    /Booking payment.*-250\.00/,
    /Refund.*\+300\.00/,
  ]);
  expect(await seriousFaults(page)).toEqual([]);

  await page.goto('/app/activity');
  await expect(page.getByText('300.00 SAR was refunded to the wallet.')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await page.getByRole('button', { name: /250\.00 SAR was paid from the wallet/ }).click();
  await expect(page).toHaveURL(`/app/bookings/${booking.id}`);
});

test('the statement says who owes whom, to the owner and to an agent', async ({
  server,
  openApp,
}) => {
  const { unit, owner, agent } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  await paidBooking(customer, unit, { count: 2 });
  const refunded = await transferredBooking(customer, unit, { day: daysAhead(server, 50) });
  await act(customer, await act(owner, refunded, 'confirm'), 'cancel');

  const office = await openApp(owner);
  await office.getByRole('button', { name: /Statement/ }).click();
  await expect(office.getByText('Owed to you1,000.00 SAR')).toBeVisible();
  await expect(office.getByText('You owe500.00 SAR')).toBeVisible();

  const desk = await openApp(agent, `/statement?ownerGroupId=${unit.ownerGroupId}`);
  await expect(desk.getByText('The owner owes500.00 SAR')).toBeVisible();
  expect(await seriousFaults(desk)).toEqual([]);
});
