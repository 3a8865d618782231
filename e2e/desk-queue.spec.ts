import { signInAgent } from '../server/test/support/accounts';
import { onThread, say, threadAs } from '../server/test/support/tickets';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { conversation, dialog, newComplaint, queueRow } from './support/desk';
import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';
import { WIDE } from './support/window';

const rows = (page) => page.getByRole('button', { name: 'Palm Chalet' });

test('the queue orders itself live, and has views and a search', async ({ server, openApp }) => {
  const { unit, agent } = await unitOnSale(server);
  const page = await openApp(agent);
  await expect(page.getByText('All caught up')).toBeVisible();

  const calm = await newComplaint(server, unit, { name: 'Huda', text: 'الإضاءة ضعيفة' });
  const urgent = await newComplaint(server, unit, { name: 'Omar', topic: 'safety', inDays: 12 });
  await expect(rows(page)).toHaveText([/Omar.*Safety.*Urgent.*min left/, /Huda.*Not as described/]);
  expect(await seriousFaults(page)).toEqual([]);

  await say(agent, urgent.ticket, 'Is anyone hurt?');
  await onThread(agent, calm.ticket, 'resolve', { outcome: 'fixed' });
  await expect(page.getByText('All caught up')).toBeVisible();
  const views = { Mine: /Omar.*You/, Waiting: /Omar.*Is anyone hurt/, Resolved: /Huda.*Fixed/ };
  for (const [view, row] of Object.entries(views)) {
    await page.getByRole('tab', { name: view }).click();
    await expect(rows(page)).toHaveText([row]);
  }

  const searches = [
    [urgent.customer.user.phone.replace('+966', '0'), /Omar/],
    ['الاضاءه', /Huda/],
    [urgent.booking.reference, /Omar/],
    [calm.ticket.reference, /Huda/],
  ];
  for (const [typed, row] of searches) {
    await field(page, 'Search tickets').fill(typed);
    await expect(rows(page)).toHaveText([row]);
  }
  await field(page, 'Search tickets').fill('100%');
  await expect(page.getByText('No tickets match')).toBeVisible();
});

test('a ticket is handed over, taken over and released', async ({ server, openApp }) => {
  const { unit, agent } = await unitOnSale(server);
  const colleague = await signInAgent(server, { name: 'Majed' });
  const { ticket } = await newComplaint(server, unit);
  const page = await openApp(agent, '/', { viewport: WIDE });
  const other = await openApp(colleague);

  await button(page, 'Take next').click();
  await expect(queueRow(other, ticket)).toContainText('Reem');
  await button(other, 'Take next').click();
  await expect(other.getByText('No unassigned ticket is waiting for a reply.')).toBeVisible();

  await button(page, 'Handled by: You').click();
  await dialog(page).getByRole('button', { name: 'Majed' }).click();
  await expect(queueRow(other, ticket)).toContainText('You');
  await button(page, 'Handled by: Majed').click();
  await page.getByRole('button', { name: 'Take over' }).click();
  await button(page, 'Handled by: You').click();
  await button(page, 'Release to the queue').click();
  await expect(button(page, 'Handled by: Unassigned')).toBeVisible();

  await button(other, 'Take next').click();
  await expect(button(other, 'Handled by: You')).toBeVisible();

  await test.step('with none unassigned, Take next opens one’s own', async () => {
    await button(other, 'Back').click();
    await button(other, 'Take next').click();
    await expect(other.getByRole('heading', { name: 'Noura' })).toBeVisible();
  });
});

test('the shortcuts work on an Arabic keyboard, and leave typing alone', async ({
  server,
  openApp,
}) => {
  const { unit, agent } = await unitOnSale(server);
  const { customer, ticket } = await newComplaint(server, unit, { name: 'عمر', topic: 'safety' });
  await newComplaint(server, unit, { name: 'هدى', inDays: 12 });
  const page = await openApp(agent, '/', { viewport: WIDE, language: 'ar' });
  const opened = page.getByRole('region', { name: 'التذكرة' }).getByRole('heading');

  // Playwright's own keyboard has only the US layout.
  const browser = await page.context().newCDPSession(page);
  async function press(code, key) {
    await browser.send('Input.dispatchKeyEvent', { type: 'keyDown', code, key, text: key });
    await browser.send('Input.dispatchKeyEvent', { type: 'keyUp', code, key });
  }

  await expect(rows(page)).toHaveCount(2);
  await press('KeyN', 'ى');
  await expect(opened).toHaveText('عمر');
  await press('KeyJ', 'ت');
  await expect(opened).toHaveText('هدى');
  await press('KeyK', 'ن');
  await expect(opened).toHaveText('عمر');

  await press('KeyR', 'ق');
  await expect(field(page, 'الرد')).toBeFocused();
  await press('KeyJ', 'ت');
  await press('KeyL', 'م');
  await expect(field(page, 'الرد')).toHaveValue('تم');
  await page.keyboard.press('Control+Enter');
  await expect(conversation(page)).toContainText('أُرسلت');

  await page.keyboard.press('Escape');
  await press('KeyE', 'ث');
  await expect(dialog(page)).toBeVisible();
  await page.keyboard.press('Control+Enter');
  await expect(opened).toHaveText('هدى');
  expect(await threadAs(customer, ticket)).toMatchObject({
    status: 'resolved',
    lastMessage: { text: 'تم' },
  });
});
