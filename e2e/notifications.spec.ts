import { signInCustomer } from '../server/test/support/accounts';
import { act, book, paidBooking } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectLeftToRight } from './support/reading-order';

test('a notification arrives as a banner that opens its booking', async ({ server, openApp }) => {
  const customer = await signInCustomer(server);
  const { unit, owner } = await unitOnSale(server);
  const booking = await book(customer, unit, { method: 'cash' });
  const page = await openApp(customer, '/wallet');
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/notifications')),
  );

  await act(owner, booking, 'confirm');
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page).toHaveURL(`/app/bookings/${booking.id}`);
  await expect
    .poll(async () => ok(await customer.get('/notifications')).items[0].readAt)
    .not.toBeNull();
});

test("the bell counts the unread, and the list is in the reader's language", async ({
  server,
  openApp,
}) => {
  const customer = await signInCustomer(server);
  await paidBooking(customer, (await unitOnSale(server)).unit);
  const { items } = ok(await customer.get('/notifications', {}, { 'Accept-Language': 'ar' }));
  const page = await openApp(customer, '/', { language: 'ar' });

  await page.getByRole('button', { name: /^الإشعارات، غير المقروء: \d/ }).click();
  await expect(page.getByRole('button', { name: items[0].title })).toContainText('جديد');
  expect(await seriousFaults(page)).toEqual([]);

  await page.getByRole('button', { name: 'تحديد الكل كمقروء' }).click();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(page.getByRole('button', { name: 'الإشعارات', exact: true })).toBeVisible();
});

test("an agent's reply puts a badge on the way to it", async ({ server, openApp }) => {
  const customer = await signInCustomer(server);
  const { agent } = await unitOnSale(server);
  const question = { kind: 'ticket', ticketType: 'question', text: 'Are pets allowed?' };
  const ticket = ok(await customer.post('/threads', question));
  const page = await openApp(customer, '/account');

  ok(await agent.post(`/threads/${ticket.id}/messages`, { text: 'In some chalets.' }));

  await expect(page.getByRole('tab', { name: 'Account 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Support 1' })).toBeVisible();
});

test('times read right on a device whose clock is wrong', async ({ server, openApp }) => {
  const customer = await signInCustomer(server);
  await paidBooking(customer, (await unitOnSale(server)).unit);
  server.clock.freeze(server.clock.now());
  server.clock.advance({ minutes: 20, seconds: 5 });
  const page = await openApp(customer, '/notifications');

  await expect(page.getByRole('button', { name: 'Booking confirmed' })).toContainText('20 min ago');
});

test('an Arabic reply keeps its order in an English list', async ({ server, openApp }) => {
  const customer = await signInCustomer(server);
  const { agent } = await unitOnSale(server);
  const ticket = ok(await customer.post('/threads', { kind: 'ticket', text: 'When?' }));
  ok(await agent.post(`/threads/${ticket.id}/messages`, { text: 'الموعد 18:00–20:00 اليوم!' }));
  const page = await openApp(customer, '/notifications');

  await expectLeftToRight(page.getByText('الموعد'), ['!', 'اليوم', '18:00', '20:00', 'الموعد']);
});
