import { act, balanceOf, book, fundWallet } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { signInOwner } from '../server/test/support/accounts';
import { unitOnSale } from '../server/test/support/units';
import {
  acceptAndConfirm,
  bookingsOf,
  checkoutPath,
  february,
  PITCH,
  priceDetails,
  shown,
  test,
} from './support/booking-flow';
import { expect } from './support/fixtures';
import { button, heading, policyBox } from './support/locators';

test('acceptance check 6: a wallet of 300 pays for a slot of 250 with no card step', async ({
  server,
  customer,
  visit,
}) => {
  await fundWallet(server, customer, '300.00');
  const { unit } = await unitOnSale(server, PITCH);
  const page = await visit(checkoutPath(unit));
  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));

  await page.getByRole('switch', { name: 'Use my wallet first' }).click();
  await expect(shown(page, 'Your wallet covers all of it')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await acceptAndConfirm(page);

  await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
  expect(posts).toEqual([`${server.url}/bookings`]);
  expect(await balanceOf(customer)).toBe('50.00');
});

test('an unticked policy is named and books nothing', async ({ server, customer, visit }) => {
  const { unit } = await unitOnSale(server);
  const page = await visit(checkoutPath(unit));
  await button(page, 'Confirm and pay').click();
  await expect(page.getByRole('alert')).toContainText('accept the policy');
  expect(await bookingsOf(customer)).toEqual([]);
});

test('terms that change at Checkout are shown and must be accepted again', async ({
  server,
  customer,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/409/);
  const { unit, owner } = await unitOnSale(server);
  const page = await visit(checkoutPath(unit));
  await policyBox(page).click();
  ok(await owner.patch(`/units/${unit.id}`, { basePrice: '650.00', policyText: 'Families only.' }));
  await button(page, 'Confirm and pay').click();

  await expect(
    shown(page, 'The price went from 500.00 SAR to 650.00 SAR. The conditions are new.'),
  ).toBeVisible();
  await expect(shown(page, 'Families only.')).toBeVisible();
  await expect(policyBox(page)).not.toBeChecked();
  expect(await bookingsOf(customer)).toEqual([]);

  await acceptAndConfirm(page);
  await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
  expect(await bookingsOf(customer)).toMatchObject([{ total: '650.00' }]);

  ok(await owner.patch(`/units/${unit.id}`, { policyText: 'No children.' }));
  await page.reload();
  await button(page, 'Terms as agreed').click();
  await expect(page.getByRole('dialog')).toContainText('Families only.');
});

test('a wallet spent elsewhere does not raise the card’s part unasked', async ({
  server,
  customer,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/409/);
  await fundWallet(server, customer, '300.00');
  const { unit } = await unitOnSale(server);
  const page = await visit(checkoutPath(unit));
  await page.getByRole('switch', { name: 'Use my wallet first' }).click();
  await expect(priceDetails(page)).toContainText(/Total\s*200\.00 SAR/);

  await page.route(
    '/bookings',
    async (route) => {
      await book(customer, unit, { day: '2027-02-20', useWallet: true });
      await route.continue();
    },
    { times: 1 },
  );
  await acceptAndConfirm(page);

  await expect(priceDetails(page)).toContainText(/Total\s*500\.00 SAR/);
  await expect(policyBox(page)).not.toBeChecked();
  expect((await bookingsOf(customer)).filter(({ unitId }) => unitId === unit.id)).toHaveLength(1);
});

test('a cash request is confirmed live when the owner accepts', async ({
  server,
  customer,
  visit,
}) => {
  const { unit, owner } = await unitOnSale(server, {}, { owner: await signInOwner(server) });
  const page = await visit(checkoutPath(unit));
  await expect(page.getByRole('radio'), 'an owner with no bank takes no transfer').toHaveText([
    /^Card/,
    /^Cash/,
  ]);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await acceptAndConfirm(page);
  await expect(heading(page, 'Waiting for the owner to accept')).toBeVisible();

  await act(owner, (await bookingsOf(customer))[0], 'confirm');
  await expect(
    shown(page, 'Pay 500.00 SAR in cash at the venue on Thu 11 Feb, 16:00'),
  ).toBeVisible();
});

test('a link to a time that has passed names the cause and leads to the Schedule', async ({
  server,
  visit,
}) => {
  const { unit } = await unitOnSale(server);
  const page = await visit(checkoutPath(unit, { day: '2027-01-30' }));
  await expect(shown(page, 'This start time is in the past')).toBeVisible();
  await button(page, 'Choose another time').click();
  await expect(february(page, 1)).toHaveAccessibleName(/Free/);
});
