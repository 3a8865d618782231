import { act, book, reread, transferredBooking } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { plainImage } from '../server/test/support/photos';
import { IBAN, unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import {
  acceptAndConfirm,
  bookingsOf,
  checkoutPath,
  shown,
  test,
  THURSDAY,
} from './support/booking-flow';
import { addPhotos } from './support/conversation';
import { expect } from './support/fixtures';
import { button, heading } from './support/locators';

test('a transfer keeps its hold, photo and reference while app and server restart', async ({
  server,
  customer,
  visit,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const before = await visit(checkoutPath(unit), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await before.getByRole('radio', { name: 'Bank transfer' }).click();
  await acceptAndConfirm(before);
  await button(before, 'Show bank details').click();

  await expect(shown(before, 'SA03 8000 0000 6080 1016 7519')).toBeVisible();
  for (const [what, value] of Object.entries({ IBAN, Amount: '500.00', Bank: 'Al Rajhi Bank' })) {
    await button(before, `Copy ${what}`).click();
    await expect.poll(() => before.evaluate('navigator.clipboard.readText()')).toBe(value);
  }

  await before.getByRole('textbox', { name: 'Transfer reference' }).fill('FT ٢٧٠٤١');
  await button(before, 'Send receipt').click();
  await expect(before.getByRole('alert')).toHaveText('Add a photo or a screenshot of the receipt.');
  await addPhotos(before, await plainImage().png().toBuffer());
  await expect(button(before, 'Photo 1 of 1')).toBeVisible();

  const stored = () => before.context().storageState();
  await expect.poll(async () => JSON.stringify(await stored())).toContain('/photos/');
  const storageState = await stored();
  await before.close();
  server.clock.advance({ hours: 3 });
  await server.restart();

  const page = await visit('/bookings', { storageState });
  await page.getByRole('button', { name: /Palm Chalet.*Awaiting payment/ }).click();
  await button(page, 'Bank details and receipt').click();
  await expect(page.getByRole('textbox', { name: 'Transfer reference' })).toHaveValue('FT ٢٧٠٤١');
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Send receipt').click();
  await expect(heading(page, 'The owner is checking your transfer')).toBeVisible();

  const [booking] = await bookingsOf(customer);
  expect(await reread(owner, booking)).toMatchObject({
    paymentRef: 'FT 27041',
    receiptUrl: expect.stringContaining('/photos/'),
  });
  await act(owner, booking, 'confirm');
  await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
});

test('a rejection arrives live with its reason, beside Report a problem', async ({
  server,
  customer,
  visit,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const booking = await transferredBooking(customer, unit, { day: THURSDAY });
  const page = await visit(`/bookings/${booking.id}`);
  await expect(heading(page, 'The owner is checking your transfer')).toBeVisible();

  await act(owner, booking, 'reject', { reason: 'Nothing <b>arrived</b>, {{name}}' });
  await expect(heading(page, 'This booking was rejected')).toBeVisible();
  await expect(
    page.getByText('Nothing <b>arrived</b>, {{name}}', { exact: true }),
  ).toBeInViewport();
  await expect(button(page, 'Report a problem')).toBeInViewport();
  await expect(button(page, 'Cancel booking')).toBeHidden();
});

test('a bank that the owner left unnamed gets no empty line', async ({
  server,
  customer,
  visit,
}) => {
  const { unit, owner } = await unitOnSale(server);
  ok(await owner.put('/owner/group', { legalName: 'Palm Group', bankName: '' }));
  const { id } = await act(
    customer,
    await book(customer, unit, { day: THURSDAY, method: 'transfer' }),
    'transfer',
  );
  const page = await visit(`/bookings/${id}/transfer`);

  await expect(button(page, 'Copy IBAN')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Copy/ })).toHaveCount(3);
});
