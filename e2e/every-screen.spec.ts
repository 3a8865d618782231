import type { Page } from '@playwright/test';
import { PEOPLE, SAMPLE_AGENTS } from '../server/trial/sample/accounts';
import { addSampleData } from '../server/trial/sample/sample-data';
import { signIn, signInCustomer, type Actor } from '../server/test/support/accounts';
import { bookingRequest, daysAhead } from '../server/test/support/bookings';
import { ok } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { requireFromApp, screenFaults } from './support/screen-faults';

const { linkingFor } = requireFromApp('./navigation/linking.ts');

const sampleTest = test.extend({
  serverOptions: { addSampleData, env: { AGENT_PHONES: undefined } },
});

const LOADING = ':is([role=progressbar], [class*=animate-pulse]):visible';

/** Records that the sample customer shares with the sample owner, and an agent can see. */
async function sharedRecords(server, owner: Actor) {
  const listed = async (path, query) => ok(await owner.get(path, query)).items;
  const bookings = await listed('/bookings', { limit: 100 });
  const bookingThatIs = (state) =>
    bookings.find((one) => one.state === state && one.customerName === PEOPLE.noura.name);
  const booking = bookingThatIs('awaiting_verification');
  const unit = ok(await owner.get(`/units/${booking.unitId}`));
  const [ticket] = await listed('/threads', { kind: 'ticket' });
  const [inquiry] = await listed('/threads', { kind: 'inquiry' });
  const unasked = (await listed('/units', {})).find(
    (one) => one.ownerGroupId !== unit.ownerGroupId,
  );
  const { start, end } = bookingRequest(unit, { day: daysAhead(server, 40) });
  return {
    usual: {
      unitId: unit.id,
      ownerGroupId: unit.ownerGroupId,
      bookingId: booking.id,
      threadId: ticket.id,
    },
    Checkout: { query: { start, end } },
    Statement: { query: { ownerGroupId: unit.ownerGroupId } },
    NewInquiry: { ownerGroupId: unasked.ownerGroupId },
    Inquiry: { threadId: inquiry.id },
    Transfer: { bookingId: bookingThatIs('pending_payment').id },
    Rate: { bookingId: bookingThatIs('completed').id },
  };
}

/** An address for each route in the app's own table, so a new screen is visited or fails here. */
function addressesOf(role, records): string[] {
  const { Tabs, ...stacked } = linkingFor(role).config.screens;
  return Object.entries<{ path: string }>({ ...Tabs.screens, ...stacked }).map(
    ([screen, { path }]) => {
      const { query, ...params } = { ...records.usual, ...records[screen] };
      const filled = path.replace(/:(\w+)\??/g, (_, name) => {
        expect(params, `a sample record for ${screen}`).toHaveProperty(name);
        return params[name];
      });
      return `/app/${filled}?${new URLSearchParams(query)}`;
    },
  );
}

/** Follows the address as the browser's Forward does, which spares a restart of the app. */
async function follow(page: Page, address: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  // The navigator stamps the entry once it shows the screen, and rewrites an address it refuses.
  await expect.poll(() => page.evaluate('history.state?.id')).toBeTruthy();
}

async function expectSound(page: Page, language, screen: string) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator(LOADING)).toHaveCount(0);
  expect.soft(await screenFaults(page, language), `${screen} in ${language}`).toEqual([]);
}

sampleTest('every screen of each role is sound in both languages', async ({ server, openApp }) => {
  test.slow();
  const [customer, owner, agent] = await Promise.all(
    [PEOPLE.noura, PEOPLE.faisal, SAMPLE_AGENTS[0]].map((account) => signIn(server, account)),
  );
  const records = await sharedRecords(server, owner);
  const newcomer = await signIn(server);

  for (const language of ['ar', 'en'] as const) {
    for (const actor of [null, newcomer]) {
      const page = await openApp(actor, '/', { language });
      await expectSound(page, language, actor ? 'Role and name' : 'Sign-in');
      await page.close();
    }
    for (const actor of [customer, owner, agent]) {
      const page = await openApp(actor, '/', { language });
      await expect(page.getByRole('tab').first()).toBeVisible();
      for (const address of addressesOf(actor.user.role, records)) {
        await follow(page, address);
        await expectSound(page, language, `The ${actor.user.role}’s ${address}`);
        expect.soft(page.url()).toContain(address.replace(/\/?\?.*/, ''));
      }
      await page.close();
    }
  }
});

test('the walk notices a raw key, an overflow and an unnamed button', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signInCustomer(server), '/account');
  await page
    .getByRole('button', { name: 'Sign out' })
    .evaluate((signOut) =>
      signOut.insertAdjacentHTML(
        'afterend',
        '<p style="width: 400px">desk.queue.pick</p><button></button>',
      ),
    );
  expect(await screenFaults(page, 'en')).toEqual([
    'not words: desk.queue.pick',
    'overflows: desk.queue.pick',
    expect.stringMatching(/^button-name/),
  ]);
});
