import type { Page, Route } from '@playwright/test';
import { balanceOf, fundWallet } from '../server/test/support/bookings';
import { scriptedGateway } from '../server/test/support/gateway';
import { unitOnSale } from '../server/test/support/units';
import {
  acceptAndConfirm,
  bookingsOf,
  checkoutPath,
  february,
  shown,
  test,
} from './support/booking-flow';
import { expect } from './support/fixtures';
import { button, heading, policyBox } from './support/locators';

/** The server acts on the next POST to this address, and its reply never arrives. */
async function dropNextReply(page: Page, address: string) {
  let dropped = false;
  await page.route(address, async (route) => {
    if (dropped || route.request().method() !== 'POST') return route.fallback();
    dropped = true;
    await route.fetch();
    await route.abort();
  });
}

test('acceptance check 8: an unpaid booking expires after 15 minutes and frees its slot', async ({
  server,
  customer,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/402/);
  await fundWallet(server, customer, '100.00');
  const { unit } = await unitOnSale(server, { basePrice: '113.13' });
  const page = await visit(checkoutPath(unit));
  await page.getByRole('switch', { name: 'Use my wallet first' }).click();
  await acceptAndConfirm(page);

  await expect(heading(page, 'Your card was refused')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
  expect(await bookingsOf(customer)).toContainEqual(
    expect.objectContaining({ state: 'pending_payment', total: '13.13' }),
  );

  server.clock.advance({ minutes: 15 });
  await server.sweep();
  await expect(heading(page, 'The hold ran out')).toBeVisible();
  await expect(button(page, 'Try the card again')).toBeHidden();
  await expect(button(page, 'Report a problem')).toBeInViewport();
  expect(await balanceOf(customer)).toBe('100.00');

  await button(page, 'Book again').click();
  await expect(february(page, 11)).toHaveAccessibleName(/Free/);
});

test('after a refused card the same booking can be paid another way', async ({
  server,
  customer,
  visit,
  provokedFailures,
}) => {
  provokedFailures.push(/402/);
  const { unit } = await unitOnSale(server, { basePrice: '13.13' });
  const page = await visit(checkoutPath(unit));
  await acceptAndConfirm(page);
  await button(page, 'Pay another way').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Confirm').click();

  await expect(heading(page, 'Waiting for the owner to accept')).toBeVisible();
  expect(await bookingsOf(customer)).toMatchObject([
    { method: 'cash', state: 'awaiting_verification' },
  ]);
});

test.describe('ends with one booking and one charge', () => {
  const gateway = scriptedGateway();
  test.use({
    serverOptions: {
      adapters: { paymentGateway: gateway.adapter },
      env: { ADAPTER_TIMEOUT_MS: '1000', LOG_LEVEL: 'silent' },
    },
  });

  let page: Page;

  test.beforeEach(async ({ server, visit, provokedFailures }) => {
    provokedFailures.push(/(402|409|503|ERR_FAILED).*\/bookings/);
    page = await visit(checkoutPath((await unitOnSale(server)).unit));
  });

  async function expectOneBookingAndCharge(customer) {
    await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
    const bookings = await bookingsOf(customer);
    expect(bookings).toMatchObject([{ state: 'confirmed' }]);
    expect(gateway.takenFor(bookings[0])).toEqual([500_00]);
    expect(await balanceOf(customer)).toBe('0.00');
  }

  for (const [behaviour, told] of [
    ['refuse', 'Your card was refused'],
    ['unreachable', 'The payment got no answer'],
    ['lose_reply', 'The payment got no answer'],
    ['stall', 'The payment got no answer'],
  ] as const) {
    test(`on a retry, when the gateway’s first try is "${behaviour}"`, async ({ customer }) => {
      gateway.will(behaviour);
      await acceptAndConfirm(page);
      await expect(heading(page, told)).toBeVisible();
      gateway.release();
      await page.reload();
      await button(page, 'Try the card again').click();
      await expectOneBookingAndCharge(customer);
    });
  }

  test('with no retry, when a slow gateway captures after the time-out', async ({
    server,
    customer,
  }) => {
    gateway.will('stall');
    await acceptAndConfirm(page);
    await expect(heading(page, 'The payment got no answer')).toBeVisible();
    gateway.release();
    server.clock.advance({ minutes: 1 });
    await server.sweep();
    await expectOneBookingAndCharge(customer);
  });

  test('when the replies to both the booking and the payment are dropped', async ({ customer }) => {
    await dropNextReply(page, '/bookings');
    await dropNextReply(page, '/bookings/*/pay');
    await acceptAndConfirm(page);
    await expectOneBookingAndCharge(customer);
  });

  for (const restarts of [false, true]) {
    test(`when nothing is heard and Confirm is pressed again${restarts ? ' after a restart' : ''}`, async ({
      customer,
    }) => {
      await page.route('/bookings', (route) => route.abort());
      await dropNextReply(page, '/bookings');
      await acceptAndConfirm(page);
      await expect(shown(page, 'you will not be booked twice')).toBeVisible();

      await page.unrouteAll();
      if (restarts) {
        await page.reload();
        await policyBox(page).click();
      }
      await button(page, 'Confirm and pay').click();
      await expectOneBookingAndCharge(customer);
    });
  }

  test('and stays confirmed when a read from before the payment arrives after it', async ({
    customer,
  }) => {
    const unanswered: Route[] = [];
    await page.route(/\d\/bookings\/[^/]+(\/pay)?$/, (route) => void unanswered.push(route));
    await acceptAndConfirm(page);
    await expect.poll(() => unanswered.length).toBe(2);
    const [read, payment] = ['GET', 'POST'].map((method) =>
      unanswered.find((route) => route.request().method() === method)!,
    );

    const response = await read.fetch();
    await payment.continue();
    await expectOneBookingAndCharge(customer);
    await read.fulfill({ response });
    await expect.poll(() => unanswered.length, 'the app has moved on to a new read').toBe(3);
    await expectOneBookingAndCharge(customer);
  });

  test('when Confirm is tapped twice', async ({ customer }) => {
    await policyBox(page).click();
    await button(page, 'Confirm and pay').dblclick();
    await expectOneBookingAndCharge(customer);
  });
});
