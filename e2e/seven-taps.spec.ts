import type { Page } from '@playwright/test';
import { unitOnSale } from '../server/test/support/units';
import { acceptAndConfirm, bookingsOf, february, hour, PITCH, test } from './support/booking-flow';
import { expect } from './support/fixtures';
import { button, heading, policyBox } from './support/locators';

// At each of these moments the phone's own date is not Riyadh's.
const PHONES = [
  { timezoneId: 'America/Los_Angeles', at: '2027-02-01T09:30:00+03:00' },
  { timezoneId: 'Asia/Tokyo', at: '2027-02-01T19:30:00+03:00' },
];

const JOURNEYS = [
  {
    tile: 'Chalets',
    unit: { name: 'Palm Chalet' },
    slot: (page: Page) => february(page, 11),
    reads: [/Check-in, 16:00\s*Thu 11 Feb\s*4 Ramadan 1448/, /Check-out, 12:00\s*Fri 12 Feb/],
    period: { start: '2027-02-11T13:00:00.000Z', end: '2027-02-12T09:00:00.000Z' },
  },
  {
    tile: 'Pitches',
    unit: PITCH,
    slot: (page: Page) => hour(page, '21:00'),
    reads: [/Mon 1 Feb\s*24 Shaban 1448/, /21:00–22:00/],
    period: { start: '2027-02-01T18:00:00.000Z', end: '2027-02-01T19:00:00.000Z' },
  },
];

for (const { timezoneId, at } of PHONES) {
  for (const { tile, unit, slot, reads, period } of JOURNEYS) {
    test(`${tile}: 7 taps from Explore confirm the same Riyadh time in ${timezoneId}`, async ({
      server,
      customer,
      visit,
    }) => {
      server.clock.set(at);
      await unitOnSale(server, unit);
      const page = await visit('/', { timezoneId, hasTouch: true });

      const sevenTaps = [
        button(page, tile),
        page.getByRole('button', { name: unit.name }),
        button(page, 'Choose time'),
        slot(page),
        button(page, 'Continue'),
        policyBox(page),
        button(page, 'Confirm and pay'),
      ];
      for (const target of sevenTaps) await target.tap();

      await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
      await expect(page.getByRole('group')).toContainText(reads);
      expect(await bookingsOf(customer)).toMatchObject([{ ...period, state: 'confirmed' }]);
    });
  }
}

test('from Unit detail on, the customer waits only for the booking and the payment', async ({
  server,
  visit,
}) => {
  await unitOnSale(server);
  const page = await visit('/search');
  const fetchedAhead = [/\/availability\?/, /\/wallet\?/].map((url) => page.waitForResponse(url));
  await page.getByRole('button', { name: 'Palm Chalet' }).click();
  await Promise.all(fetchedAhead);

  // No read is answered from here on, so a screen that waited for one would never go on.
  await page.route(/\d\/(units|bookings|wallet)\b/, async (route) => {
    if (route.request().method() === 'POST') await route.continue();
  });
  await button(page, 'Choose time').click();
  await february(page, 11).click();
  await button(page, 'Continue').click();
  await acceptAndConfirm(page);
  await expect(heading(page, 'Your booking is confirmed')).toBeVisible();
});
