import type { Page } from '@playwright/test';
import { signInCustomer } from '../../server/test/support/accounts';
import { daysAhead, paidBooking } from '../../server/test/support/bookings';
import { complain } from '../../server/test/support/tickets';

export const dialog = (page: Page) => page.getByRole('dialog');
export const conversation = (page: Page) => page.getByRole('log');
export const facts = (page: Page) => page.getByRole('complementary');
export const queueRow = (page: Page, ticket) =>
  page.getByRole('button', { name: ticket.reference });

/** A new customer books the unit, `inDays` from now, and complains. */
export async function newComplaint(
  server,
  unit,
  { name = 'Noura', language = 'en', inDays = 10, ...complaint } = {},
) {
  const customer = await signInCustomer(server, {
    name,
    language: language === 'ar' ? 'ar' : 'en',
  });
  const booking = await paidBooking(customer, unit, { day: daysAhead(server, inDays) });
  return { customer, booking, ticket: await complain(customer, booking, complaint) };
}
