import { signInCustomer } from '../server/test/support/accounts';
import { ok } from '../server/test/support/client';
import { raiseTicket } from '../server/test/support/tickets';
import { unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { bubbles, messageBox, write } from './support/conversation';
import { expect, test } from './support/fixtures';

test('a customer asks an owner before booking, and asking again leads to the same thread', async ({
  server,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const customer = await openApp(await signInCustomer(server), `/owners/${unit.ownerGroupId}`);
  const office = await openApp(owner, '/inquiries');
  await expect(office.getByText('No inquiries yet')).toBeVisible();

  await customer.getByRole('button', { name: 'Ask a question' }).click();
  await write(customer, 'Is the pool heated?');
  const card = office.getByRole('button', { name: /Noura.*Unread: 1.*Is the pool heated/ });
  await expect(card).toBeVisible();
  expect(await seriousFaults(office)).toEqual([]);
  await card.click();
  await write(office, 'All winter');
  const exchange = [/All winter/, /Is the pool heated/];
  await expect(bubbles(customer)).toHaveText(exchange);

  await customer.getByRole('button', { name: 'Back' }).click();
  await customer.getByRole('button', { name: 'Ask a question' }).click();
  await expect(bubbles(customer)).toHaveText(exchange);
});

test('an inquiry stays readable, and takes no more, once its customer has left', async ({
  server,
  openApp,
}) => {
  const { unit, owner } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const inquiry = await raiseTicket(customer, { kind: 'inquiry', ownerGroupId: unit.ownerGroupId });
  ok(await customer.delete('/me'));

  const page = await openApp(owner, `/inquiries/${inquiry.id}`);
  await expect(page.getByText('this conversation has ended')).toBeVisible();
  await expect(bubbles(page)).toHaveText([/Deleted account.*I need some help/]);
  await expect(messageBox(page)).toBeHidden();
});
