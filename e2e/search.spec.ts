import { plusMonths } from '@chalet/core/riyadh-time';
import { signInCustomer } from '../server/test/support/accounts';
import { daysAhead, paidBooking } from '../server/test/support/bookings';
import { uploadPhoto } from '../server/test/support/photos';
import { addOffer, signInOwnerWithBank, unitOnSale } from '../server/test/support/units';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const cards = (page) => page.getByRole('button', { name: /m²/ });

let customer, owner, amal;

test.beforeEach(async ({ server }) => {
  owner = await signInOwnerWithBank(server);
  const photos = [await uploadPhoto(owner), await uploadPhoto(owner)];
  ({ unit: amal } = await unitOnSale(server, {
    name: 'استراحة الأمل',
    basePrice: 450,
    city: 'jeddah',
  }));
  const { unit: palm } = await unitOnSale(server, { photos, amenities: ['pool'] }, { owner });
  await unitOnSale(server, { name: 'Star Pitch', category: 'pitch', basePrice: 1250.5 }, { owner });
  await addOffer(owner, palm, 20, daysAhead(server, 0), daysAhead(server, 90));
  customer = await signInCustomer(server);
});

test('Explore leads through an offer to the unit, its terms and its owner', async ({ openApp }) => {
  const page = await openApp(customer);
  await expect(cards(page)).toContainText(['Star Pitch', 'Palm Chalet', 'استراحة الأمل']);
  expect(await seriousFaults(page)).toEqual([]);

  await button(page, /^20% off Palm Chalet/).click();
  await expect(cards(page)).toHaveText([/Palm Chalet.*400\.00 SAR.*20% off/]);
  expect(await seriousFaults(page)).toEqual([]);
  await cards(page).click();
  await expect(page.getByText('No loud music after midnight.')).toBeVisible();
  await expect(page.getByText(/hours or more ahead|Later than that|refund$/)).toHaveText([
    '72 hours or more ahead',
    'Full refund',
    '24 hours or more ahead',
    '50% refund',
    'Later than that',
    'No refund',
  ]);
  await expect(page.getByText('24.7100, 46.6800')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await page.getByRole('button', { name: 'Photo 1 of 2' }).hover();
  await page.mouse.wheel(330, 0);
  await expect(page.getByText('2 / 2')).toBeInViewport();

  await button(page, /Palm Group/).click();
  await expect(cards(page)).toHaveText([/Star Pitch/, /Palm Chalet/]);
});

test('results follow the category, sort, name and filters, and survive a reload', async ({
  openApp,
}) => {
  const page = await openApp(customer);
  await button(page, 'Pitches').click();
  await expect(cards(page)).toHaveText([/Star Pitch/]);
  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(cards(page)).toHaveText([/Palm/, /الأمل/, /Star/]);
  await page.getByLabel('Search by name').fill('استراحه الامل');
  await expect(cards(page)).toHaveText([/استراحة الأمل/]);

  await button(page, 'Filters').click();
  await page.getByLabel('Price from').fill('١٢٥٠٫٥٠');
  await page.getByLabel('Price up to').fill('100');
  await button(page, 'Show results').click();
  await expect(page.getByText('The highest price cannot be below the lowest.')).toBeVisible();
  await page.getByLabel('Price up to').fill('1,250.50');
  await button(page, 'Show results').click();
  await expect(page.getByText('No units match')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(cards(page)).toHaveText([/Star Pitch/]);
  await page.reload();
  await expect(cards(page)).toHaveText([/Star Pitch/]);

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Pool' }).click();
  await button(page, 'Show results').click();
  await button(page, 'Remove filter: 1,250.50 SAR and up').click();
  await expect(cards(page)).toHaveText([/Palm Chalet/]);
  await page.getByLabel('Search by name').fill('100%');
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(3);
  await expect(page).toHaveURL('/app/search?sort=price');
});

test('dates leave out a booked unit, and carry on to the Schedule', async ({ server, openApp }) => {
  const nextMonth = plusMonths(daysAhead(server, 0), 1).slice(0, 7);
  await paidBooking(customer, amal, { day: `${nextMonth}-16` });
  const page = await openApp(customer, '/search?category=chalet');
  await button(page, 'Filters').click();
  await button(page, 'First day: Any').click();
  await button(page, 'Next month').click();
  await page.getByRole('checkbox', { name: / 15 / }).click();
  await button(page, 'Last day: Same day').click();
  await page.getByRole('checkbox', { name: / 16 / }).click();
  await button(page, 'Show results').click();

  await expect(cards(page)).toHaveText([/Palm Chalet/]);
  await cards(page).click();
  await button(page, 'Choose time').click();
  await expect(page.getByText('800.00 SAR').last()).toBeVisible();
});

test('the city and the date are each chosen without opening Filters', async ({ openApp }) => {
  const page = await openApp(customer, '/search');
  await button(page, 'Where: All cities').click();
  await page.getByRole('radio', { name: 'Jeddah' }).click();
  await button(page, 'When: Any date').click();
  await button(page, 'Next month').click();
  await page.getByRole('checkbox', { name: / 15 / }).click();
  await expect(page).toHaveURL(/from=\d{4}-\d\d-15/);
  await expect(cards(page)).toHaveText([/الأمل/]);

  await button(page, 'Clear Where').click();
  await expect(cards(page)).toHaveCount(3);
});

test('a distant tier is told in days', async ({ server, openApp }) => {
  const cancelTiers = [
    { hoursBefore: 720, refundPercent: 100 },
    { hoursBefore: 100, refundPercent: 50 },
  ];
  const { unit } = await unitOnSale(server, { cancelTiers }, { owner });
  const page = await openApp(customer, `/units/${unit.id}`);
  await expect(page.getByText('or more ahead')).toContainText(['30 days', '100 hours']);
});

test('a mangled link still searches, and a hidden unit’s link says so', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/404/);
  const page = await openApp(customer, '/search?city=jeddah&from=2031-0&category=boat&minPrice=x');
  await expect(cards(page)).toHaveText([/الأمل/]);

  const { unit } = await unitOnSale(server, {}, { owner });
  await owner.post(`/units/${unit.id}/hide`);
  await page.goto(`/app/units/${unit.id}`);
  await expect(page.getByText('This unit is no longer on sale')).toBeVisible();
  await button(page, 'Find another').click();
  await expect(cards(page)).toHaveCount(3);

  await page.goto(`/app/bookings/${unit.id}`);
  await expect(page.getByText('We could not find this')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
});

test('a long list loads as it is scrolled, and keeps few rows mounted', async ({
  server,
  openApp,
}) => {
  const { agent } = await unitOnSale(server, { name: 'Hall 0', category: 'hall' });
  for (let number = 1; number < 70; number += 1) {
    await unitOnSale(server, { name: `Hall ${number}`, category: 'hall' }, { owner, agent });
  }
  const page = await openApp(await signInCustomer(server), '/search?category=hall');
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByText('Hall 0').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect.poll(() => cards(page).count()).toBeLessThan(35);
});
