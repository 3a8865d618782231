import { signInCustomer } from '../server/test/support/accounts';
import { paidBooking } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { plainImage } from '../server/test/support/photos';
import { onThread, openCase, say, storyOf, threadAs } from '../server/test/support/tickets';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { addPhotos, bubbles, restartWithDraft, sendButton, write } from './support/conversation';
import { expect, test } from './support/fixtures';
import { WIDE } from './support/window';

const statusOf = (page) => page.getByRole('status', { name: 'Ticket status' });
const ticketsOf = async (actor) => ok(await actor.get('/threads', { kind: 'ticket' })).items;

async function customerWithBooking(server) {
  const { unit, agent } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  return { agent, customer, booking: await paidBooking(customer, unit) };
}

test("acceptance check 11: a complaint about a past booking reaches the queue, and the agent's reply reaches the customer", async ({
  server,
  openApp,
}) => {
  const { agent, customer, booking } = await customerWithBooking(server);
  server.clock.advance({ days: 12 });
  await server.sweep();
  const desk = await openApp(agent, '/', { viewport: WIDE });
  const phone = await openApp(customer, `/bookings/${booking.id}`);
  await expect(phone.getByText('Completed', { exact: true }).first()).toBeVisible();

  await phone.getByRole('button', { name: 'Report a problem' }).click();
  await phone.getByRole('radio', { name: 'Cleanliness' }).click();
  await phone.getByRole('textbox', { name: 'What happened?' }).fill('The pool was green');
  await sendButton(phone).click();
  await expect(statusOf(phone)).toContainText('With support');

  await desk.getByRole('button', { name: /The pool was green/ }).click();
  await desk.getByRole('textbox', { name: 'Reply' }).fill('We are sorry, and looking into it');
  await desk.keyboard.press('Control+Enter');

  await expect(bubbles(phone)).toHaveText([/Reem.*We are sorry/, /The pool was green/]);
  await expect(statusOf(phone)).toContainText(/Your turn.*Handled by .Reem/);
});

test('a complaint takes 3 taps and its text, and then shows on its booking', async ({
  server,
  openApp,
}) => {
  const { customer, booking } = await customerWithBooking(server);
  const page = await openApp(customer, `/bookings/${booking.id}`, { hasTouch: true });

  await page.getByRole('button', { name: 'Report a problem' }).tap();
  await page.getByRole('radio', { name: 'Cannot get in' }).tap();
  await expect(page.getByRole('textbox', { name: 'What happened?' })).toBeFocused();
  await page.keyboard.type('The gate is locked');
  expect(await seriousFaults(page)).toEqual([]);
  await sendButton(page).tap();

  await expect(statusOf(page)).toContainText('Reply due within');
  const [ticket] = await ticketsOf(customer);
  expect(ticket).toMatchObject({
    bookingId: booking.id,
    topic: 'access',
    lastMessage: { text: 'The gate is locked' },
  });

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: ticket.reference })).toContainText('With support');
});

test('a report names what it lacks, and its draft outlives a restart and a lost connection', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/ERR_INTERNET_DISCONNECTED/);
  const { customer, booking } = await customerWithBooking(server);
  const page = await openApp(customer, `/support/new?bookingId=${booking.id}`);
  const text = page.getByRole('textbox', { name: 'What happened?' });

  await text.fill('   ');
  await sendButton(page).click();
  await expect(page.getByRole('alert')).toHaveText([/Choose the one/, /only spaces/]);

  await page.getByRole('radio', { name: 'Safety' }).click();
  await addPhotos(page, await plainImage().jpeg().toBuffer());
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await page.getByRole('radio', { name: 'Money back' }).click();
  await text.fill('Bare wires by the pool');
  await restartWithDraft(page, 'Bare wires');
  await expect(text).toHaveValue('Bare wires by the pool');

  await page.context().setOffline(true);
  await expect(sendButton(page)).toBeDisabled();
  await page.context().setOffline(false);
  await sendButton(page).click();
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  expect(await ticketsOf(customer)).toMatchObject([{ topic: 'safety', wanted: 'refund' }]);

  await page.goto(`/app/support/new?bookingId=${booking.id}`);
  await expect(page.getByText('This booking already has a complaint')).toBeVisible();
  await expect(text).toHaveValue('');
});

test('a question about a chosen booking is raised once, though the first reply is lost', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/ERR_FAILED/);
  const { customer, booking } = await customerWithBooking(server);
  const page = await openApp(customer, '/support');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await page.route('**/threads', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByRole('radio', { name: 'Question' }).click();
  await page.getByRole('button', { name: 'Booking: Not about a booking' }).click();
  await page.getByRole('radio', { name: 'Palm Chalet' }).click();
  await page.getByRole('textbox', { name: 'Your question' }).fill('May we come early?');
  await sendButton(page).click();
  await expect(page.getByRole('alert')).toContainText('could not reach the server');
  await sendButton(page).click();

  await expect(bubbles(page)).toHaveText([/May we come early/]);
  expect(await ticketsOf(customer)).toMatchObject([
    { ticketType: 'question', bookingId: booking.id, topic: null },
  ]);
});

test('the customer follows each step, reopens what was not solved, and closes the loop', async ({
  server,
  openApp,
}) => {
  const { agent, customer, ticket } = await openCase(server);
  const page = await openApp(customer, '/support');
  const card = page.getByRole('button', { name: ticket.reference });
  await expect(card).toContainText('With support');

  await say(agent, ticket, 'I will ask the owner');
  await expect(card.getByRole('img', { name: /Unread/ })).toBeVisible();
  await card.click();
  await expect.poll(async () => (await threadAs(customer, ticket)).unread).toBe(0);

  await say(agent, ticket, 'Third time this month', { audience: 'internal' });
  await say(agent, ticket, 'Why was it empty?', { audience: 'owner' });
  await expect(statusOf(page)).toContainText('Waiting for the owner');
  await onThread(agent, ticket, 'credit', { amount: '250.00', reason: 'For the empty pool' });
  await onThread(agent, ticket, 'resolve', { outcome: 'credited' });
  const story = page.getByRole('log');
  await expect(story).toContainText(
    /Resolved: Credited.*250\.00.*For the empty pool.*Support asked the owner.*took this ticket/,
  );
  await expect(story).not.toContainText(/Third time|Why was it empty/);
  expect(await seriousFaults(page)).toEqual([]);

  await page.getByRole('button', { name: 'No, reopen' }).click();
  await expect(statusOf(page)).toContainText(/With support.*Reem.*Reply due/);
  await onThread(agent, ticket, 'resolve', { outcome: 'fixed' });
  await page.getByRole('button', { name: 'Yes, solved' }).click();
  await expect(story).toContainText('Confirmed as solved');
  await expect(page.getByText('Was this solved?')).toBeHidden();

  await write(page, 'One more thing');
  await expect(statusOf(page)).toContainText('With support');
  await page.getByRole('button', { name: 'Open wallet' }).click();
  await expect(page).toHaveURL(/\/wallet$/);
});

test('an owner answers support without seeing the customer’s words, and raises a ticket of their own', async ({
  server,
  openApp,
}) => {
  const { agent, owner, customer, ticket } = await openCase(server);
  const page = await openApp(owner, '/support');
  await expect(page.getByText('No tickets yet')).toBeVisible();

  await say(agent, ticket, 'Was the pool filled?', { audience: 'owner' });
  await page.getByRole('button', { name: /Was the pool filled.*Your turn/ }).click();
  await write(page, 'The pump broke');
  await expect(bubbles(page)).toHaveText([/The pump broke.*Sent/, /Was the pool filled/]);
  await expect(statusOf(page)).toContainText('With support');
  expect(await storyOf(agent, ticket)).toContain('The pump broke');
  expect(await storyOf(customer, ticket)).not.toContain('The pump broke');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByRole('radio', { name: 'Suggestion' }).click();
  await page.getByRole('textbox', { name: 'Your suggestion' }).fill('Weekend prices, please');
  await sendButton(page).click();
  await expect(bubbles(page)).toHaveText([/Weekend prices/]);
});
