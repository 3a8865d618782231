import { balanceOf, paidBooking, reread } from '../server/test/support/bookings';
import { unitOnSale } from '../server/test/support/units';
import { shown, test, THURSDAY } from './support/booking-flow';
import { expect } from './support/fixtures';
import { button, heading } from './support/locators';

test('acceptance check 5: cancelling 1,000 with 30 hours left puts 500.00 in the wallet and the log', async ({
  server,
  customer,
  visit,
}) => {
  const { unit } = await unitOnSale(server);
  const booking = await paidBooking(customer, unit, { day: THURSDAY, count: 2 });
  server.clock.set('2027-02-10T10:00:00+03:00');
  const page = await visit(`/bookings/${booking.id}`);

  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('dialog')).toContainText(/50%\s*Back to your wallet\s*500\.00 SAR/);
  await button(page, 'Yes, cancel it').click();

  await expect(heading(page, 'You cancelled this booking')).toBeInViewport();
  await expect(page.getByRole('listitem').last()).toContainText(
    /refund.*500\.00 SAR|500\.00 SAR.*refund/i,
  );
  expect(await balanceOf(customer)).toBe('500.00');

  await page.getByRole('button', { name: 'Went back to your wallet' }).click();
  await expect(heading(page, 'Wallet')).toBeVisible();
  await page.goto('/app/activity');
  await expect(shown(page, /refund/i)).toBeVisible();
});

test('a refund that falls while the dialog is open is shown, and asked about again', async ({
  server,
  customer,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/409.*cancel$/);
  const { unit } = await unitOnSale(server);
  const booking = await paidBooking(customer, unit, { day: THURSDAY });
  const page = await visit(`/bookings/${booking.id}`);
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('dialog')).toContainText(/Back to your wallet\s*500\.00 SAR/);

  server.clock.set('2027-02-08T16:01:00+03:00');
  await button(page, 'Yes, cancel it').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'from 500.00 SAR to 250.00 SAR' }),
  ).toBeVisible();
  expect(await reread(customer, booking)).toMatchObject({ state: 'confirmed' });

  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'You cancelled this booking')).toBeVisible();
  expect(await balanceOf(customer)).toBe('250.00');
});
