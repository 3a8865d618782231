import { signInCustomer, TEST_AGENT_PHONES } from '../server/test/support/accounts';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function sendCode(page, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function enterCode(page, code = '123456') {
  await page.getByLabel('Verification code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function enterName(page, name) {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a new owner is told of each mistake, signs in, and stays signed in', async ({
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/400/);
  const page = await openApp(null);
  await expect(page.getByText('This is a trial')).toBeVisible();

  await sendCode(page, '+971501234567');
  await expect(page.getByRole('alert')).toContainText('Only Saudi numbers');
  expect(await seriousFaults(page)).toEqual([]);
  await sendCode(page, '٠٥٥١٢٣٤٥٦٧');
  await expect(page.getByText('+966 55 123 4567')).toBeVisible();

  await enterCode(page, '654321');
  await expect(page.getByRole('alert')).toHaveText('This code is wrong.');
  await enterCode(page, '١٢٣٤٥٦');

  await page.getByRole('radio', { name: 'Owner' }).click();
  await enterName(page, '   ');
  await expect(page.getByRole('alert')).toContainText('only spaces');
  await enterName(page, 'Faisal');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Units' })).toBeVisible();
});

test('an agent is asked only for a name', async ({ openApp }) => {
  const page = await openApp(null);
  await sendCode(page, TEST_AGENT_PHONES[0]);
  await enterCode(page);
  await expect(page.getByLabel('Display name')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await enterName(page, 'Reem');

  await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
});

test('an unreachable server gives a retry notice and keeps the number', async ({
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/ERR_FAILED/);
  const page = await openApp(null);
  await page.route('**/auth/otp', (route) => route.abort(), { times: 1 });
  await sendCode(page, '0551234567');

  await expect(page.getByRole('alert')).toContainText('could not reach the server');
  await expect(page.getByLabel('Phone number')).toHaveValue('055 123 4567');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Verification code')).toBeVisible();
});

test('an ended session leads to Sign-in, and then back to the same screen', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/401/);
  const customer = await signInCustomer(server);
  await customer.post('/auth/sign-out');
  const page = await openApp(customer, '/wallet');

  await sendCode(page, customer.user.phone);
  await enterCode(page);

  await expect(page.getByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
});

test('a device in neither language gets Arabic, and a switch is remembered', async ({
  openApp,
}) => {
  const page = await openApp(null, '/', { locale: 'fr-FR' });
  await expect(page.getByLabel('رقم الجوال')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  await page.getByRole('button', { name: 'English' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await expect.poll(() => page.evaluate(() => localStorage['persist:session'])).toContain('\\"en');
  await page.reload();
  await expect(page.getByLabel('Phone number')).toBeVisible();
});
