import { signInCustomer } from '../server/test/support/accounts';
import { expect, test } from './support/fixtures';
import { WIDE } from './support/window';

test('each screen has an address, and reload and Back work', async ({ server, openApp }) => {
  const page = await openApp(await signInCustomer(server));
  const selectedTab = (name) => page.getByRole('tab', { name, selected: true });

  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page).toHaveURL('/app/wallet');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Activity log' }).click();
  await expect(page).toHaveURL('/app/activity');
  await expect(page).toHaveTitle(/^Activity log/);

  await page.goBack();
  await expect(selectedTab('Account')).toBeVisible();
  await page.goBack();
  await expect(selectedTab('Wallet')).toBeVisible();
  await page.reload();
  await expect(selectedTab('Wallet')).toBeVisible();

  await page.goto('/app/notifications');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(selectedTab('Explore')).toBeVisible();

  await page.goto('/app/no-such-screen');
  await expect(selectedTab('Explore')).toBeVisible();
});

test('on a wide screen the side bar stays beside every screen', async ({ server, openApp }) => {
  const page = await openApp(await signInCustomer(server), '/activity', { viewport: WIDE });
  const sideBar = page.getByRole('navigation');
  await expect(sideBar.getByRole('tab', { selected: true })).toHaveText('Activity log');
  expect((await sideBar.boundingBox()).width).toBe(256);

  for (const name of ['Support', 'Wallet', 'Notifications']) {
    await sideBar.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
    await expect(sideBar.getByRole('tab', { selected: true })).toHaveText(name);
  }
});
