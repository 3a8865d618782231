import { plusMonths } from '@chalet/core/riyadh-time';
import { signInAgent, signInCustomer, signInOwner } from '../server/test/support/accounts';
import { daysAhead, paidBooking } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { plainImage } from '../server/test/support/photos';
import { IBAN, submitUnit, unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { addPhotos, restartWithDraft } from './support/conversation';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';

test('acceptance check 1: a new owner’s chalet is pending, and not in search', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await field(page, 'Phone number').fill('0551234567');
  await button(page, 'Send code').click();
  await field(page, 'Verification code').fill('123456');
  await button(page, 'Sign in').click();
  await page.getByRole('radio', { name: 'Owner' }).click();
  await field(page, 'Display name').fill('Faisal');
  await button(page, 'Continue').click();
  await page.getByRole('tab', { name: 'Units' }).click();
  await button(page, 'Add unit').click();

  await field(page, 'Unit name').fill('استراحة الأمل');
  await field(page, 'Area').fill('٤٠٠');
  await field(page, 'Capacity').fill(' 12 ');
  await page.getByRole('checkbox', { name: 'Pool' }).click();
  await addPhotos(page, await plainImage().jpeg().toBuffer());
  await button(page, 'City: Choose').click();
  await field(page, 'Search').fill('جده');
  await page.getByRole('radio', { name: 'Jeddah' }).click();
  await field(page, 'Price per day').fill('١٢٥٠٫٥٠');
  await field(page, 'Conditions and booking policy').fill('Families only.');
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Save').click();

  const card = page.getByRole('group', { name: 'استراحة الأمل' });
  await expect(card).toContainText('Pending approval');
  await expect(card).toContainText('1,250.50 SAR');
  const agent = await signInAgent(server);
  expect(ok(await agent.get('/agent/approvals')).items).toMatchObject([
    {
      unit: {
        city: 'jeddah',
        lat: 21.54,
        areaM2: 400,
        amenities: ['pool'],
        photos: [expect.any(String)],
      },
    },
  ]);
  await button(page, 'Add unit').click();
  await expect(field(page, 'Unit name')).toHaveValue('');

  const search = await openApp(await signInCustomer(server), '/search');
  await expect(search.getByText('No units match')).toBeVisible();
});

test('acceptance check 2: an approved unit is in search, and the customer gets a push', async ({
  server,
  openApp,
}) => {
  await submitUnit(await signInOwner(server));
  const customer = await openApp(await signInCustomer(server), '/notifications');
  const agent = await openApp(await signInAgent(server));

  await button(agent, 'Units to approve 1').click();
  await button(agent, /Palm Chalet.*New owner/).click();
  await expect(agent.getByText('No loud music after midnight.')).toBeVisible();
  expect(await seriousFaults(agent)).toEqual([]);
  await button(agent, 'Approve').click();
  await expect(agent.getByText('Nothing to approve')).toBeVisible();

  await button(customer, /New chalet in Riyadh/).click();
  await expect(customer.getByText('Verified owner')).toBeVisible();
  await customer.goto('/app/search');
  await expect(customer.getByRole('button', { name: /Palm Chalet/ })).toBeVisible();
});

test('a unit that is sent back shows the reason, and returns to the agent when saved', async ({
  server,
  openApp,
}) => {
  const actor = await signInOwner(server);
  await submitUnit(actor);
  const owner = await openApp(actor, '/units');
  const agent = await openApp(await signInAgent(server), '/approvals');

  await button(agent, /Palm Chalet/).click();
  await button(agent, 'Send back').click();
  await field(agent, 'Reason').fill('Describe the pool');
  await button(
    agent.getByRole('dialog', { name: 'What should the owner change?' }),
    'Send back',
  ).click();
  await expect(owner.getByText('Describe the pool', { exact: true })).toBeVisible();
  await expect(agent.getByText('Nothing to approve')).toBeVisible();

  await button(owner, /Palm Chalet.*Sent back/).click();
  await field(owner, 'Description').fill('A heated pool.');
  await button(owner, 'Save').click();
  await button(agent, /Palm Chalet/).click();
  await expect(agent.getByText('A heated pool.')).toBeVisible();

  await button(owner, /^Hide/).click();
  await expect(agent.getByText('no longer waiting for approval')).toBeVisible();
  await expect(button(agent, 'Approve')).toHaveCount(0);
});

test('the editor names each fault, and keeps what was typed through a restart', async ({
  server,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const page = await openApp(owner, `/units/edit/${unit.id}`);
  const firstRefund = field(page.getByRole('group', { name: 'Tier 1' }), 'Refund');

  await firstRefund.fill('٢٠');
  await button(page, 'Save').click();
  await expect(page.getByText(/refund cannot grow/)).toBeVisible();
  await expect(page.getByText('Check the marked fields.')).toBeVisible();
  await firstRefund.fill('٨٠');
  await expect(page.getByText('Check the marked fields.')).toBeHidden();

  await field(page, 'Price per day').fill('12,5');
  await button(page, 'Check-out: 12:00').click();
  await page.getByRole('radio', { name: '18:00' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/comma only separates thousands/)).toBeVisible();
  await expect(page.getByText(/cannot be later than check-in/)).toBeVisible();

  await restartWithDraft(page, '18:00');
  await expect(field(page, 'Price per day')).toHaveValue('12,5');
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(field(page, 'Price per day')).toHaveValue('500.00');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();

  await button(page.getByRole('group', { name: 'Tier 1' }), 'Remove tier').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(ok(await owner.get(`/units/${unit.id}`)).cancelTiers).toEqual([
    { hoursBefore: 24, refundPercent: 50 },
  ]);
});

test('a booked date cannot be closed, and a booked unit can be hidden but not deleted', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/409/);
  const { unit, owner } = await unitOnSale(server);
  await submitUnit(owner, { name: 'Spare Chalet' });
  const nextMonth = plusMonths(daysAhead(server, 0), 1).slice(0, 7);
  const booking = await paidBooking(await signInCustomer(server), unit, { day: `${nextMonth}-15` });
  const page = await openApp(owner, '/units');

  await button(page, /Palm Chalet/).click();
  await button(page, 'Choose dates').click();
  await button(page, 'Next month').click();
  await page.getByRole('checkbox', { name: / 15 / }).click();
  await page.getByRole('checkbox', { name: / 16 / }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByText(`booking ${booking.reference} is on that date`)).toBeVisible();
  await button(page, /^Reopen \w+ 15 /).click();
  await button(page, 'Save').click();

  const card = page.getByRole('group', { name: 'Palm Chalet' });
  await button(card, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText(/can be hidden but not deleted/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(card, 'Hide').click();
  await expect(card).toContainText('Hidden');
  await button(card, 'Show').click();
  await expect(card).toContainText('On sale');
  expect(ok(await owner.get(`/units/${unit.id}`)).blackoutDates).toEqual([`${nextMonth}-16`]);

  await button(page.getByRole('group', { name: 'Spare Chalet' }), 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Spare Chalet')).toHaveCount(0);
});

test('an owner adds, changes and deletes an offer', async ({ server, openApp }) => {
  const { unit, owner } = await unitOnSale(server);
  const page = await openApp(owner, '/units');
  await button(page, 'Offers').click();
  await button(page, 'Add offer').click();
  await field(page, 'Discount').fill('95');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a number from 1 to 90.')).toBeVisible();
  await field(page, 'Discount').fill('٢٠');
  await expect(page.getByText('400.00 SAR')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, /^20% off/).click();
  await field(page, 'Discount').fill('30');
  await button(page, 'Save').click();
  await button(page, /^30% off/).click();
  expect(ok(await server.guest.get(`/units/${unit.id}`)).priceFrom).toBe('350.00');
  await button(page, 'Delete offer').click();
  await expect(page.getByText('No running or coming offers')).toBeVisible();
});

test('the IBAN is grouped however it is typed, and a wrong one is refused', async ({
  server,
  openApp,
}) => {
  const owner = await signInOwner(server);
  const page = await openApp(owner, '/group');
  const iban = field(page, 'IBAN');

  await iban.pressSequentially('sa0380000000608010167518');
  await button(page, 'Save').click();
  await expect(page.getByText(/check digits of this IBAN fail/)).toBeVisible();
  await iban.fill(`${IBAN}9`);
  await expect(page.getByText(/has 24 characters/)).toBeVisible();
  for (const typed of ['sa03 8000 0000 6080 1016 7519', '\u200f٠٣٨٠٠٠٠٠٠٠٦٠٨٠١٠١٦٧٥١٩']) {
    await iban.fill(typed);
    await expect(iban).toHaveValue('SA03 8000 0000 6080 1016 7519');
  }
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(ok(await owner.get('/owner/group')).iban).toBe(IBAN);
});
