import type { Page, WebSocketRoute } from '@playwright/test';
import { signInAgent, signInCustomer } from '../server/test/support/accounts';
import { raiseTicket, say, storyOf } from '../server/test/support/tickets';
import { bubbles, messageBox, restartWithDraft, sendButton, write } from './support/conversation';
import { expect, test } from './support/fixtures';
import { expectLeftToRight } from './support/reading-order';

async function openTicket(server, openApp, options?) {
  const [customer, agent] = [await signInCustomer(server), await signInAgent(server)];
  const ticket = await raiseTicket(customer, { text: 'Hello' });
  const page: Page = await openApp(customer, `/support/${ticket.id}`, options);
  await expect(bubbles(page)).toHaveCount(1);
  return { customer, agent, ticket, page };
}

/** Stands between the app and the real server, to cut the socket or lose the server's frames. */
async function tapSocket(page: Page) {
  const line = { down: false, deaf: false, joined: false, socket: null as WebSocketRoute | null };
  await page.routeWebSocket('**/ws', (socket) => {
    if (line.down) return socket.close();
    line.socket = socket;
    socket.connectToServer().onMessage((frame) => {
      line.joined ||= 'thread' in JSON.parse(String(frame));
      if (!line.deaf) socket.send(frame);
    });
  });
  await page.reload({ waitUntil: 'networkidle' });
  await expect.poll(() => line.joined).toBe(true);
  return line;
}

test('replies that came while the socket was down appear once each, in order', async ({
  server,
  openApp,
}) => {
  const { agent, ticket, page } = await openTicket(server, openApp);
  const line = await tapSocket(page);
  line.down = true;
  await line.socket?.close();
  for (const text of ['First', 'Second', 'Third']) await say(agent, ticket, text);
  await expect(bubbles(page)).toHaveCount(1);

  line.down = false;
  await expect(bubbles(page)).toHaveCount(4);
  await say(agent, ticket, 'Fourth');
  await expect(bubbles(page)).toHaveText([/Fourth/, /Third/, /Second/, /First/, /Hello/]);
});

test('on returning to the app, it takes a fresh socket and joins the thread again', async ({
  server,
  openApp,
}) => {
  const { agent, ticket, page } = await openTicket(server, openApp);
  const line = await tapSocket(page);
  const old = line.socket;

  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expect.poll(() => line.socket === old).toBe(false);
  await say(agent, ticket, 'Welcome back');
  await expect(bubbles(page)).toHaveText([/Welcome back/, /Hello/]);
});

test('a send whose echo is lost is repeated by itself, and stored once', async ({
  server,
  openApp,
}) => {
  const { customer, ticket, page } = await openTicket(server, openApp);
  (await tapSocket(page)).deaf = true;

  await write(page, 'Anyone there?');
  await expect(bubbles(page).first()).toContainText('Sending');
  await expect(bubbles(page)).toHaveText([/Anyone there.*Sent/, /Hello/]);
  expect(await storyOf(customer, ticket)).toEqual(['Hello', 'Anyone there?']);
});

test('a send that was stored but never answered shows as failed, and Retry leaves one message', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/ERR_FAILED/);
  const { customer, ticket, page } = await openTicket(server, openApp);
  const line = await tapSocket(page);
  line.deaf = true;
  await page.route('**/messages', (route) => (line.deaf ? route.abort() : route.continue()));
  // A read that got through would find the stored message, and leave nothing to retry.
  await page.route(/messages\?/, (route) => route.abort());

  await write(page, 'Anyone there?');
  await expect(bubbles(page).first()).toContainText('Not sent');
  expect(await storyOf(customer, ticket)).toEqual(['Hello', 'Anyone there?']);

  line.deaf = false;
  await bubbles(page).getByRole('button', { name: 'Retry' }).click();
  await expect(bubbles(page)).toHaveText([/Anyone there.*Sent/, /Hello/]);
  expect(await storyOf(customer, ticket)).toEqual(['Hello', 'Anyone there?']);
});

test('an unsent message and a half-typed reply outlive a new message and a restart', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/ERR_FAILED/);
  const { agent, ticket, page } = await openTicket(server, openApp);
  const line = await tapSocket(page);
  line.down = true;
  await line.socket?.close();
  await page.route('**/messages', (route) => route.abort(), { times: 1 });
  await write(page, 'Lost on the way');
  await expect(bubbles(page).first()).toContainText('Not sent');
  line.down = false;

  await messageBox(page).fill('Half a thou');
  await say(agent, ticket, 'Go on');
  await expect(bubbles(page)).toHaveCount(3);
  await expect(messageBox(page)).toHaveValue('Half a thou');

  await restartWithDraft(page, 'Half a thou');
  await expect(messageBox(page)).toHaveValue('Half a thou');
  await bubbles(page).getByRole('button', { name: 'Retry' }).click();
  await expect(bubbles(page)).toHaveText([/Lost on the way.*Sent/, /Go on/, /Hello/]);
});

test('text is shown as typed, and an empty or overlong message is refused with the reason', async ({
  server,
  openApp,
}) => {
  const { ticket, page } = await openTicket(server, openApp);
  const typed = "<b>x</b> {{name}} {{outcome}} $t(a) '; --";
  await write(page, typed);
  await expect(bubbles(page).first()).toContainText('Sent');
  await expect(page.getByText(typed, { exact: true })).toBeVisible();
  await say(await signInAgent(server, { name: typed }), ticket, 'Noted');
  await expect(bubbles(page).first()).toContainText(`${typed}\u2069 · Support`);
  await expect(page.getByText(`${typed}\u2069 took this ticket`)).toBeVisible();

  await write(page, '   ');
  await expect(page.getByRole('alert')).toContainText('only spaces');
  await write(page, '🌴'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText('2001 characters');
  await messageBox(page).press('Backspace');
  await sendButton(page).click();
  await expect(bubbles(page).first()).toContainText(/(🌴){2000}.*Sent/);
});

test('a phone, a time range and a reference keep their order inside Arabic', async ({
  server,
  openApp,
}) => {
  const { agent, ticket, page } = await openTicket(server, openApp, {
    language: 'ar',
    viewport: { width: 1000, height: 700 },
  });
  await say(
    agent,
    ticket,
    'اتصل على +966551234567 أو 055 765 4321 بين 18:00–20:00 عن الحجز 73-BK-48 اليوم',
  );
  const sentence = bubbles(page).getByText('اتصل على');

  for (const parts of [
    ['+', '966551234567'],
    ['055', '765', '4321'],
    ['18:00', '–', '20:00'],
    ['73', 'BK', '48'],
    ['بين', 'اتصل'],
  ]) {
    await expectLeftToRight(sentence, parts);
  }
});

test('a thread of 1,000 messages pages back to its first, with few of them mounted', async ({
  server,
  openApp,
}) => {
  test.slow();
  const customer = await signInCustomer(server);
  const ticket = await raiseTicket(customer, { text: 'The very first' });
  for (let n = 2; n <= 1000; n++) await say(customer, ticket, `Message ${n}.`);
  const page = await openApp(customer, `/support/${ticket.id}`);
  await expect(page.getByText('Message 1000.')).toBeInViewport();

  await page.getByRole('log').evaluate((list) => (list.scrollTop = 500));
  const placeBeingRead = () => page.getByText('Message 990.').boundingBox();
  const place = await placeBeingRead();
  await say(customer, ticket, 'One more');
  await expect(page.getByText('One more')).toBeAttached();
  expect(await placeBeingRead()).toEqual(place);

  let mostMounted = 0;
  while (!(await page.getByText('The very first').isVisible())) {
    await page.getByRole('log').evaluate((list) => (list.scrollTop += 1000));
    mostMounted = Math.max(mostMounted, await bubbles(page).count());
  }
  expect(mostMounted).toBeLessThan(120);

  await page.getByRole('button', { name: 'Latest messages' }).click();
  await expect(page.getByText('Message 1000.')).toBeInViewport();
});
