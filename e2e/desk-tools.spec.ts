import { signInCustomer } from '../server/test/support/accounts';
import { daysAhead, paidBooking } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { onThread, say } from '../server/test/support/tickets';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { conversation, dialog, newComplaint } from './support/desk';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';
import { WIDE } from './support/window';

test('a saved reply is written, used in the customer’s language, edited and deleted', async ({
  server,
  openApp,
}) => {
  const { unit, agent } = await unitOnSale(server);
  const { ticket } = await newComplaint(server, unit, { name: '{unit} $t(a)', language: 'ar' });
  const page = await openApp(agent, '/replies', { viewport: WIDE });

  await button(page, 'New reply').click();
  await field(page, 'Title in English').fill('Cleaner on the way');
  await field(page, 'Text in English').fill('A cleaner is coming, {name}.');
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toHaveCount(2);
  await button(page, 'Close').click();
  await button(page, 'New reply').click();
  await field(page, 'Title in Arabic').fill('عامل النظافة قادم');
  await field(page, 'Text in Arabic').fill('أهلًا {name}، العامل في طريقه إلى {unit}. تذكرتك ');
  await button(page, 'Reference').first().click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();

  await page.getByRole('tab', { name: 'Queue' }).click();
  await button(page, 'Take next').click();
  await button(page, 'Insert a saved reply').click();
  await field(page, 'Search saved replies').fill('cleaner on');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Reply')).toBeFocused();
  await expect(field(page, 'Reply')).toHaveValue(
    `أهلًا {unit} $t(a)، العامل في طريقه إلى Palm Chalet. تذكرتك ${ticket.reference}`,
  );

  await page.getByRole('tab', { name: 'Saved replies' }).click();
  await button(page.getByRole('group', { name: 'Cleaner on the way' }), 'Edit').click();
  await field(page, 'Title in English').fill('Cleaner sent');
  await button(page, 'Save').click();
  const card = page.getByRole('group', { name: 'Cleaner sent' });
  await button(card, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(card).toBeHidden();
  expect(await seriousFaults(page)).toEqual([]);
});

test('a poor review is followed up with a ticket, or dismissed', async ({ server, openApp }) => {
  const { unit, agent } = await unitOnSale(server);
  async function stayAndRate(name, stars) {
    const customer = await signInCustomer(server, { name });
    const booking = await paidBooking(customer, unit, { day: daysAhead(server, 1) });
    server.clock.advance({ days: 3 });
    await server.sweep();
    ok(
      await customer.post('/reviews', { bookingId: booking.id, stars, text: `Review by ${name}` }),
    );
    return customer;
  }
  const huda = await stayAndRate('Huda', 1);
  await stayAndRate('Omar', 2);
  await stayAndRate('Sara', 3);
  const page = await openApp(agent, '/follow-ups');
  await expect(page.getByText('Review by')).toHaveCount(2);
  expect(await seriousFaults(page)).toEqual([]);

  await button(page.getByRole('group', { name: 'Omar' }), 'Dismiss').click();
  await button(dialog(page), 'Dismiss').click();
  await expect(page.getByText('Review by')).toHaveText(['Review by Huda']);
  await button(page, 'Open ticket').click();
  await button(page, 'Send').click();
  await expect(conversation(page)).toContainText('Hello Huda, we read your review of Palm Chalet');
  expect(ok(await huda.get('/threads')).items).toMatchObject([
    { ticketType: 'complaint', turn: 'requester' },
  ]);

  await button(page, 'Back').click();
  await expect(page.getByText('Nobody to follow up')).toBeVisible();
});

test('the figures cover the last 7 or 30 days', async ({ server, openApp }) => {
  const { unit, agent } = await unitOnSale(server);
  server.clock.freeze(`${daysAhead(server, 1)}T09:00:00+03:00`);
  await newComplaint(server, unit, { topic: 'access', inDays: 40 });
  server.clock.advance({ days: 10 });
  const { customer, ticket } = await newComplaint(server, unit);
  server.clock.advance({ minutes: 20 });
  await say(agent, ticket, 'We are on it.');
  server.clock.advance({ minutes: 70 });
  await onThread(agent, ticket, 'credit', { amount: '120.50', reason: 'Dirty pool' });
  await onThread(agent, ticket, 'resolve');
  await onThread(customer, ticket, 'feedback', { solved: true });
  const page = await openApp(agent, '/figures');

  const figures = {
    'Open now': '1',
    'Overdue now': '1',
    'Median first reply': '20 min',
    'Median resolution': '1 h 30 min',
    'Said it was solved': '100%',
    Credited: '120.50 SAR',
  };
  for (const [label, value] of Object.entries(figures)) {
    await expect(page.getByText(value + label, { exact: true })).toBeVisible();
  }
  const columns = page.getByRole('img', { name: /tickets?$/ });
  await expect(columns).toHaveCount(7);
  await expect(columns.last()).toHaveAccessibleName(/: 1 ticket$/);
  await expect(page.getByRole('group', { name: 'Palm Chalet: 1' })).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await page.getByRole('tab', { name: 'Last 30 days' }).click();
  await expect(columns).toHaveCount(30);
  await expect(page.getByRole('group', { name: 'Palm Chalet: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cannot get in: 1' })).toBeVisible();
});
