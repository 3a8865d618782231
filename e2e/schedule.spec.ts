import { eachDay } from '@chalet/core/riyadh-time';
import { signInCustomer } from '../server/test/support/accounts';
import { paidBooking } from '../server/test/support/bookings';
import { addOffer, unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import {
  acceptAndConfirm,
  bookingsOf,
  february,
  hour,
  PITCH,
  priceDetails,
  shown,
  test,
  THURSDAY,
} from './support/booking-flow';
import { expect } from './support/fixtures';
import { button, heading } from './support/locators';

test('acceptance check 3: a time that overlaps another booking is refused as just taken', async ({
  server,
  customer,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/409/);
  const { unit } = await unitOnSale(server, PITCH);
  const page = await visit(`/units/${unit.id}/schedule?from=${THURSDAY}`);
  await hour(page, '18:00').click();
  await hour(page, '19:00').click();
  await button(page, 'Continue').click();

  await paidBooking(await signInCustomer(server), unit, { day: THURSDAY, hour: 18 });
  await acceptAndConfirm(page);

  await expect(heading(page, 'Choose time')).toBeVisible();
  await expect(shown(page, 'This time was just taken')).toBeVisible();
  await expect(hour(page, '18:00')).toHaveAccessibleName(/Taken/);
  expect(await bookingsOf(customer)).toEqual([]);

  await page.getByRole('button', { name: '19:00–21:00' }).click();
  await button(page, 'Continue').click();
  await acceptAndConfirm(page);
  await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
  expect(await bookingsOf(customer)).toMatchObject([
    { start: '2027-02-11T16:00:00.000Z', end: '2027-02-11T18:00:00.000Z' },
  ]);
});

test('acceptance check 4: two days at 500 with a 20% offer come to 800.00', async ({
  server,
  customer,
  visit,
}) => {
  const { unit, owner } = await unitOnSale(server);
  await addOffer(owner, unit, 20, THURSDAY);
  const page = await visit(`/units/${unit.id}/schedule`);

  await expect(february(page, 11)).toHaveAccessibleName(/Free, 20% off/);
  await february(page, 11).click();
  await expect(priceDetails(page)).toContainText(/Total\s*400\.00 SAR/);
  await february(page, 12).click();
  await expect(priceDetails(page)).toContainText(/Total\s*800\.00 SAR/);
  await expect(shown(page, 'Check-out Sat 13 Feb, 12:00')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await button(page, 'Continue').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /Cancel by Mon 8 Feb, 16:00\s*800\.00 SAR goes to your wallet/,
    /Cancel by Wed 10 Feb, 16:00\s*400\.00 SAR goes to your wallet/,
    /After that\s*No refund/,
  ]);
  expect(await seriousFaults(page)).toEqual([]);

  await acceptAndConfirm(page);
  await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
  await expect(priceDetails(page)).toContainText(/Total\s*800\.00 SAR/);
  expect(await bookingsOf(customer)).toMatchObject([{ total: '800.00', state: 'confirmed' }]);
  expect(await seriousFaults(page)).toEqual([]);

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Palm Chalet.*Confirmed/ })).toContainText(
    'Thu 11 Feb – Sat 13 Feb',
  );
});

test('a range stops at taken days, closed days and 14 days', async ({ server, visit }) => {
  const { unit } = await unitOnSale(server, { blackoutDates: ['2027-02-08'] });
  await paidBooking(await signInCustomer(server), unit, { day: '2027-02-05' });
  const page = await visit(`/units/${unit.id}/schedule`);

  await expect(february(page, 8)).toHaveAccessibleName(/Closed/);
  await expect(february(page, 8)).toBeDisabled();
  await february(page, 5).click();
  await expect(shown(page, 'This time was just taken')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();

  await february(page, 4).click();
  await february(page, 6).click();
  await expect(shown(page, 'cannot run across a taken or closed time')).toBeVisible();
  await february(page, 20).click();
  await expect(shown(page, '14 days at most')).toBeVisible();

  await button(page, 'Next month').click();
  await page.getByRole('checkbox', { name: 'Friday 5 March' }).click();
  await expect(priceDetails(page)).toContainText(/14 days × 500\.00 SAR.*Total\s*7,000\.00 SAR/);
});

test('the dates searched for are already chosen', async ({ server, visit }) => {
  await unitOnSale(server);
  const page = await visit('/search?from=2027-04-15&to=2027-04-16');
  await page.getByRole('button', { name: 'Palm Chalet' }).click();
  await button(page, 'Choose time').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['15', '16']);
  await expect(shown(page, 'Check-out Sat 17 Apr, 12:00')).toBeVisible();
});

for (const [opensAt, closesAt] of [
  ['16:00', '02:00'],
  ['00:00', '00:00'],
]) {
  test(`a pitch open ${opensAt} to ${closesAt} opens on its first free day and books across midnight`, async ({
    server,
    customer,
    visit,
  }) => {
    const blackoutDates = eachDay('2027-02-01', '2027-02-10');
    const { unit } = await unitOnSale(server, { ...PITCH, opensAt, closesAt, blackoutDates });
    const page = await visit(`/units/${unit.id}/schedule`);

    await expect(february(page, 11)).toBeChecked();
    await hour(page, '23:00').click();
    await hour(page, '00:00').last().click();
    await button(page, 'Continue').click();
    await acceptAndConfirm(page);

    await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
    expect(await bookingsOf(customer)).toMatchObject([
      { start: '2027-02-11T20:00:00.000Z', end: '2027-02-11T22:00:00.000Z', total: '500.00' },
    ]);
  });
}

test('an hour chosen from the month view is dropped once someone else has it', async ({
  server,
  visit,
}) => {
  const { unit } = await unitOnSale(server, PITCH);
  const page = await visit(`/units/${unit.id}/schedule`);
  await page.getByRole('button', { name: 'show the whole month' }).click();
  await february(page, 25).click();
  await hour(page, '20:00').click();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Checkout')).toBeVisible();

  await paidBooking(await signInCustomer(server), unit, { day: '2027-02-25', hour: 20 });
  await button(page, 'Back').click();
  await expect(shown(page, 'This time was just taken')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
});

test('a schedule that fails to load offers Retry, and a mangled date in its link is ignored', async ({
  server,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/502/);
  const { unit } = await unitOnSale(server);
  const page = await visit('/');
  // The app also refreshes by itself, so the fault lasts until the tap.
  await page.addInitScript("addEventListener('click', () => (window.tapped = true), true)");
  await page.route(/availability/, async (route) =>
    (await page.evaluate('window.tapped')) ? route.continue() : route.fulfill({ status: 502 }),
  );
  await page.goto(`/app/units/${unit.id}/schedule?from=2027-02-3`);
  await button(page, 'Retry').click();
  await expect(february(page, 1)).toHaveAccessibleName(/Free/);
});
