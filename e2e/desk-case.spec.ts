import { signInCustomer } from '../server/test/support/accounts';
import { balanceOf, paidBooking } from '../server/test/support/bookings';
import { plainImage } from '../server/test/support/photos';
import { say, threadAs } from '../server/test/support/tickets';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { conversation, dialog, facts, newComplaint } from './support/desk';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';
import { PHONE, WIDE } from './support/window';

test('a case goes from complaint to settlement across three windows', async ({
  server,
  openApp,
}) => {
  const { unit, owner, agent } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const booking = await paidBooking(customer, unit, { count: 2 });
  const guest = await openApp(customer, `/bookings/${booking.id}`);
  const desk = await openApp(agent, '/', { viewport: WIDE });
  const host = await openApp(owner, '/support');

  await test.step('the customer complains, with a photo', async () => {
    await button(guest, 'Report a problem').click();
    await guest.getByRole('radio', { name: 'Not as described' }).click();
    await field(guest, 'What happened?').fill('The pool was empty.');
    const chooser = guest.waitForEvent('filechooser');
    await button(guest, 'Add photo').click();
    const buffer = await plainImage().jpeg().toBuffer();
    const uploaded = guest.waitForResponse('**/photos');
    await (await chooser).setFiles({ name: 'pool.jpg', mimeType: 'image/jpeg', buffer });
    await uploaded;
    await expect(guest.getByRole('progressbar', { name: 'Uploading photo' })).toBeHidden();
    await button(guest, 'Send').click();
    await expect(desk.getByRole('button', { name: 'The pool was empty.' })).toBeVisible();
  });

  await test.step('the agent takes it and leaves a note', async () => {
    await button(desk, 'Take next').click();
    await expect(conversation(guest)).toContainText('took this ticket');
    await expect(facts(desk)).toContainText('No loud music after midnight.');
    await desk.getByRole('tab', { name: 'Note', exact: true }).click();
    await expect(desk.getByText('Only agents will read this')).toBeVisible();
    await field(desk, 'Internal note').fill('Second time this month.');
    await button(desk, 'Add note').click();
    await expect(conversation(desk)).toContainText('Second time this month.');
  });

  await test.step('the owner is shown the photo, and answers', async () => {
    await button(desk, 'Forward to owner').click();
    await field(desk, 'Message to the owner').fill('Is this your pool?');
    await button(desk, 'Send to owner').click();
    await host.getByText('Is this your pool?').first().click();
    await expect(button(host, 'Open photo').locator('img')).toHaveAttribute('src', /^blob:/);
    await field(host, 'Message').fill('The pump broke that morning.');
    await button(host, 'Send').click();
    await expect(conversation(desk)).toContainText('The pump broke that morning.');
    expect(await seriousFaults(desk)).toEqual([]);
  });

  await test.step('a partial credit, and resolved', async () => {
    await button(desk, 'Credit').click();
    await desk.getByRole('radio', { name: '25%' }).click();
    await button(desk, 'Credit 250.00 SAR').click();
    await expect(facts(desk)).toContainText('Can still be credited750.00 SAR');
    await button(desk, 'Resolve').click();
    await field(desk, 'Closing message').fill('We are sorry about the pool.');
    await button(dialog(desk), 'Resolve').click();
    await expect(conversation(guest)).toContainText('Resolved: Credited');
    await expect(conversation(guest)).toContainText('We are sorry about the pool.');
  });

  await test.step('"not solved" brings a second credit, up to the cap', async () => {
    await button(guest, 'No, reopen').click();
    await expect(conversation(desk)).toContainText('Reopened');
    await expect(button(desk, 'Handled by: You')).toBeVisible();
    await button(desk, 'Credit').click();
    await field(desk, 'Amount').fill('750.01');
    await button(dialog(desk), 'Credit').click();
    await expect(dialog(desk).getByRole('alert')).toContainText('to 750.00 SAR');
    await desk.getByRole('radio', { name: 'All that is left' }).click();
    await button(desk, 'Credit 750.00 SAR').click();
    await expect(dialog(desk)).toBeHidden();
    await expect(button(desk, 'Credit')).toBeDisabled();
    await button(desk, 'Resolve').click();
    await button(dialog(desk), 'Resolve').click();
    await button(guest, 'Yes, solved').click();
    await expect(conversation(desk)).toContainText('Confirmed as solved');
  });

  expect(await balanceOf(customer)).toBe('1000.00');
  await expect(conversation(guest)).not.toContainText(/Second time|your pool|pump/);
  await expect(conversation(host)).not.toContainText(/Second time|was empty|sorry/);
});

for (const [screen, viewport] of Object.entries({ 'a wide screen': WIDE, 'a phone': PHONE })) {
  test(`on ${screen}, a case is answered, credited and resolved in 8 clicks`, async ({
    server,
    openApp,
  }) => {
    const { unit, agent } = await unitOnSale(server);
    await newComplaint(server, unit, { name: 'Huda', inDays: 12 });
    const { customer, ticket } = await newComplaint(server, unit, { topic: 'safety' });
    const page = await openApp(agent, '/', { viewport });
    await page.evaluate(
      "window.clicks = []; addEventListener('pointerdown', () => clicks.push(location.href), true)",
    );

    await button(page, 'Take next').click();
    await field(page, 'Reply').click();
    await page.keyboard.type('Half of it is on its way back.');
    await button(page, 'Send reply').click();
    await button(page, 'Credit').click();
    await page.getByRole('radio', { name: '50%' }).click();
    await button(page, 'Credit 250.00 SAR').click();
    await button(page, 'Resolve').click();
    await button(page, 'Resolve and next').click();

    await expect(page.getByRole('heading', { name: 'Huda' })).toBeVisible();
    const addresses = await page.evaluate<string[]>('clicks');
    expect(addresses).toHaveLength(8);
    expect(new Set(addresses.slice(1)).size).toBe(1);
    expect(await balanceOf(customer)).toBe('250.00');
    expect(await threadAs(customer, ticket)).toMatchObject({
      status: 'resolved',
      outcome: 'credited',
      lastMessage: { text: 'Half of it is on its way back.' },
    });
  });
}

test('a reply or a resolve is held when the thread moved on, and the draft is kept', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/409/);
  const { unit, agent } = await unitOnSale(server);
  const { customer, ticket } = await newComplaint(server, unit);
  const page = await openApp(agent, `/cases/${ticket.id}`);
  const seenByCustomer = () => threadAs(customer, ticket);
  async function customerWrites(text) {
    await say(customer, ticket, text);
    await expect(page.getByTestId('message').filter({ hasText: text })).toBeVisible();
  }

  await expect(conversation(page)).toBeVisible();
  await field(page, 'Reply').fill('A cleaner is coming.');
  await customerWrites('The power is off too.');
  await button(page, 'Send reply').click();
  await expect(page.getByText('Not sent: the conversation moved on')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Reply')).toHaveValue('A cleaner is coming.');
  expect((await seenByCustomer()).lastMessage.text).toBe('The power is off too.');

  await button(page, 'Send reply').click();
  await expect
    .poll(seenByCustomer)
    .toMatchObject({ lastMessage: { text: 'A cleaner is coming.' } });

  await button(page, 'Resolve').click();
  await customerWrites('Nobody came.');
  await field(page, 'Closing message').fill('Glad that it is sorted.');
  await button(page, 'Resolve and next').click();
  await expect(page.getByText('Not resolved: something new came in.')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('Glad that it is sorted.');
  expect((await seenByCustomer()).status).toBe('open');
});

test('a half-written note stays out of the reply', async ({ server, openApp }) => {
  const { unit, agent } = await unitOnSale(server);
  const { ticket } = await newComplaint(server, unit);
  const page = await openApp(agent, `/cases/${ticket.id}`);

  await page.getByRole('tab', { name: 'Note' }).click();
  await field(page, 'Internal note').fill('I doubt this one.');
  await page.getByRole('tab', { name: 'Reply', exact: true }).click();
  await expect(field(page, 'Reply')).toHaveValue('');
  await page.getByRole('tab', { name: 'Note, has a draft' }).click();
  await expect(field(page, 'Internal note')).toHaveValue('I doubt this one.');
});
