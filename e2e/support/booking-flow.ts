import type { Page } from '@playwright/test';
import { signInCustomer, type Actor } from '../../server/test/support/accounts';
import { bookingRequest } from '../../server/test/support/bookings';
import { ok } from '../../server/test/support/client';
import { test as base } from './fixtures';
import { policyBox } from './locators';
import type { WindowOptions } from './window';

interface Fixtures {
  customer: Actor;
  /** Opens the app as that customer. */
  visit: (path: string, options?: WindowOptions) => Promise<Page>;
}

/** These tests start on Monday 1 February 2027 at 09:30 in Riyadh, so they can name their dates. */
export const test = base.extend<Fixtures>({
  server: async ({ server }, provide) => {
    server.clock.set('2027-02-01T09:30:00+03:00');
    await provide(server);
  },
  customer: async ({ server }, provide) => provide(await signInCustomer(server)),
  visit: ({ customer, openApp }, provide) =>
    provide((path, options) => openApp(customer, path, options)),
});

export const THURSDAY = '2027-02-11';
export const PITCH = { category: 'pitch', name: 'Falcon Pitch', basePrice: '250.00' };

export function checkoutPath(unit, options = {}) {
  const { start, end } = bookingRequest(unit, { day: THURSDAY, ...options });
  return `/units/${unit.id}/checkout?${new URLSearchParams({ start, end })}`;
}

/** Earlier screens stay mounted under the one in view. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const february = (page: Page, day: number) =>
  page.getByRole('checkbox', { name: new RegExp(` ${day} February 2027`) });
export const hour = (page: Page, start: string) =>
  page.getByRole('checkbox', { name: `${start}–` });
export const priceDetails = (page: Page) => page.getByRole('group', { name: 'Price details' });

export async function acceptAndConfirm(page: Page) {
  await policyBox(page).click();
  await page.getByRole('button', { name: /^Confirm/ }).click();
}

export async function bookingsOf(customer: Actor) {
  return ok(await customer.get('/bookings')).items;
}
