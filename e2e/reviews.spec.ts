import { signInCustomer } from '../server/test/support/accounts';
import { daysAhead, paidBooking } from '../server/test/support/bookings';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a review updates the average, and a second is blocked', async ({
  server,
  openApp,
}) => {
  const { unit } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const stay = await paidBooking(customer, unit, { day: daysAhead(server, 1) });
  server.clock.set(stay.end);
  await server.sweep();

  const page = await openApp(customer, `/bookings/${stay.id}`);
  await page.getByRole('button', { name: 'Rate your stay' }).click();
  await page.getByLabel('Your review').fill('<b>x</b> {{name}} $t(a)');
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  expect(await seriousFaults(page)).toEqual([]);
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Thank you for your review')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate your stay' })).toBeHidden();

  await page.goto(`/app/bookings/${stay.id}/rate`);
  await expect(page.getByText('You have rated this stay')).toBeVisible();
  expect((await customer.post('/reviews', { bookingId: stay.id, stars: 1 })).status).toBe(409);

  await page.goto(`/app/units/${unit.id}`);
  await expect(page.getByRole('img', { name: 'Rated 4.0 in 1 review' }).first()).toBeVisible();
  await expect(page.getByText('<b>x</b> {{name}} $t(a)')).toBeVisible();
});
