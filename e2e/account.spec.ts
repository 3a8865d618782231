import { signInCustomer } from '../server/test/support/accounts';
import { act, paidBooking } from '../server/test/support/bookings';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('the name, toggles and language are saved on the server', async ({ server, openApp }) => {
  const customer = await signInCustomer(server);
  const page = await openApp(customer, '/account');
  const name = '<b>x</b> {{name}} $t(a)';

  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByLabel('Display name').fill(name);
  expect(await seriousFaults(page)).toEqual([]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(name)).toBeVisible();
  await page.getByRole('switch', { name: 'Offers', checked: true }).press('Space');
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { name: 'حسابي' })).toBeVisible();
  await expect
    .poll(async () => (await customer.get('/me')).body)
    .toMatchObject({ name, language: 'ar', notifyOffers: false, notifyNewUnits: true });
  expect(await seriousFaults(page)).toEqual([]);
});

test('signing out ends the session and leaves nothing on the device', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/401/);
  const customer = await signInCustomer(server);
  const { unit } = await unitOnSale(server);
  await paidBooking(customer, unit);
  const page = await openApp(customer, '/bookings');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(unit.name);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect(page.getByText('This is a trial')).toBeVisible();
  await expect(page).toHaveURL('/app/');
  expect((await customer.get('/me')).status).toBe(401);
  await expect.poll(stored).not.toMatch(new RegExp(`${unit.name}|${customer.user.id}`));
});

test('deleting an account waits for its bookings, and says what is lost', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/401/);
  const customer = await signInCustomer(server);
  const booking = await paidBooking(customer, (await unitOnSale(server)).unit);
  const page = await openApp(customer, '/account');
  const dialog = page.getByRole('dialog');
  const confirm = dialog.getByRole('button', { name: 'Delete for good' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(dialog).toContainText('while a booking is active');
  await expect(confirm).toBeDisabled();
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await act(customer, booking, 'cancel');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(dialog).toContainText('500.00 SAR in your wallet');
  await expect(confirm).toBeDisabled();
  await dialog.getByRole('checkbox').click();
  await confirm.click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect((await customer.get('/me')).status).toBe(401);
});
