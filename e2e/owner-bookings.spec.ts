import { signInOwner } from '../server/test/support/accounts';
import {
  act,
  balanceOf,
  book,
  isFree,
  paidBooking,
  reread,
  transferredBooking,
} from '../server/test/support/bookings';
import { plainImage } from '../server/test/support/photos';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { shown, test, THURSDAY as day } from './support/booking-flow';
import { addPhotos } from './support/conversation';
import { expect } from './support/fixtures';
import { button, heading } from './support/locators';

const press = (page, name) => button(page, name).click();

test('acceptance check 7: a rejected receipt tells the customer and frees the slot', async ({
  server,
  customer,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const booking = await book(customer, unit, { day, method: 'transfer' });
  const office = await openApp(owner);
  await expect(office.getByText('You are all caught up')).toBeVisible();

  const phone = await openApp(customer, `/bookings/${booking.id}`);
  await press(phone, 'Show bank details');
  await addPhotos(phone, await plainImage(600, 900).jpeg().toBuffer());
  await phone.getByRole('textbox', { name: 'Transfer reference' }).fill('FT٢٧٠٤');
  await press(phone, 'Send receipt');

  await press(office, /Transfer to verify/);
  await expect(office.getByRole('group', { name: 'Transfer reference' })).toContainText('FT2704');
  await press(office, 'Reject');
  await press(office, 'Reject transfer');
  await expect(office.getByText(/cannot be empty/)).toBeVisible();
  await office.getByRole('textbox', { name: 'Reason' }).fill('Nothing reached the account');
  await press(office, 'Reject transfer');

  await expect(shown(phone, /^Rejected$/)).toBeVisible();
  await expect(phone.getByText('Nothing reached the account', { exact: true })).toBeVisible();
  await expect(heading(office, 'This booking was rejected')).toBeVisible();
  expect(await isFree(server.guest, booking)).toBe(true);
  await phone.goto('/app/notifications');
  await expect(
    phone.getByRole('button', { name: /Booking rejected.*Nothing reached/ }),
  ).toBeVisible();
});

test('an owner checks a receipt against the sum expected, and confirms it', async ({
  server,
  customer,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const booking = await transferredBooking(customer, unit, { day, count: 2 });
  const page = await openApp(owner);
  const task = page.getByRole('button', { name: /Transfer to verify/ });
  await expect(task).toContainText(/(2 days|1 day 23 h) left/);
  expect(await seriousFaults(page)).toEqual([]);

  await task.click();
  await expect(page.getByRole('group', { name: 'Sum expected' })).toContainText('1,000.00 SAR');
  expect(await seriousFaults(page)).toEqual([]);
  await press(page, 'Receipt');
  await press(page, 'Zoom in');
  await press(page, 'Close');
  await press(page, 'Confirm');
  await press(page, 'Yes, it arrived');

  await expect(heading(page, 'Booked and paid')).toBeVisible();
  expect(await reread(customer, booking)).toMatchObject({ state: 'confirmed', paid: '1000.00' });
  await press(page, 'Back');
  await expect(page.getByText('You are all caught up')).toBeVisible();
});

test('an owner accepts a cash booking, and marks the cash on the day', async ({
  server,
  customer,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const booking = await book(customer, unit, { day, method: 'cash' });
  const page = await openApp(owner);
  await press(page, /Cash request/);
  await press(page, 'Confirm');
  await expect(heading(page, 'Collect 500.00 SAR in cash')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('No bookings today')).toBeVisible();

  server.clock.set(booking.start);
  await page.reload();
  await press(page, /Palm Chalet.*Collect 500\.00 SAR/);
  await press(page, 'Cash received');
  await press(page, 'Yes, I have it');
  await expect(page.getByText('The owner received the cash.')).toBeVisible();
  expect((await reread(customer, booking)).paid).toBe('500.00');
});

test('a booking withdrawn while its owner looks at the receipt can still be settled', async ({
  server,
  customer,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const booking = await transferredBooking(customer, unit, { day });
  const page = await openApp(owner, `/bookings/${booking.id}`, { language: 'ar' });
  await expect(heading(page, 'هل وصلك هذا التحويل؟')).toBeVisible();

  await act(customer, booking, 'cancel');
  await expect(heading(page, 'أُلغي الحجز، فهل وصلك التحويل؟')).toBeVisible();
  await press(page, 'تأكيد');
  await press(page, 'نعم، وصل');
  await expect(heading(page, 'ألغى العميل حجزه')).toBeVisible();
  expect(await balanceOf(customer)).toBe('500.00');
});

test('the list of all bookings keeps the upcoming apart from the past', async ({
  server,
  customer,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const cancelled = await act(customer, await paidBooking(customer, unit, { day }), 'cancel');
  const upcoming = await paidBooking(customer, unit, { day });
  const page = await openApp(owner);
  const listed = page.getByRole('button', { name: /Palm Chalet/ });

  await press(page, /All bookings/);
  await expect(listed).toContainText(upcoming.reference);
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(listed).toContainText(cancelled.reference);
  expect(await seriousFaults(page)).toEqual([]);
});

test('a new owner’s home leads to the first unit', async ({ server, openApp }) => {
  const page = await openApp(await signInOwner(server));
  await expect(page.getByText('Add your bank details')).toBeVisible();
  await press(page, /Add your first unit/);
  await expect(page).toHaveURL(/\/units\/edit/);
});
