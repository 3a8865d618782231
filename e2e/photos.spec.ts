import sharp from 'sharp';
import { signInCustomer } from '../server/test/support/accounts';
import { ok } from '../server/test/support/client';
import { plainImage } from '../server/test/support/photos';
import { messagesOf, raiseTicket } from '../server/test/support/tickets';
import { seriousFaults } from './support/accessibility';
import { addPhotos, bubbles, sendButton } from './support/conversation';
import { expect, test } from './support/fixtures';

/** As a camera stores a portrait: on its side, with a tag to turn it. Upright, its top is red. */
async function cameraPortrait() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const top = { create: { width: 400, height: 3024, channels: 3, background: 'red' } } as const;
  return sharp({ create: { width: 4032, height: 3024, channels: 3, background: 'grey', noise } })
    .composite([{ input: top, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();
}

test('a 12 MB portrait photo is sent upright, and opens on the whole screen', async ({
  server,
  openApp,
}) => {
  const portrait = await cameraPortrait();
  expect(portrait.length).toBeGreaterThan(12_000_000);
  const customer = await signInCustomer(server);
  const ticket = await raiseTicket(customer);
  const page = await openApp(customer, `/support/${ticket.id}`);

  await addPhotos(page, portrait);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await sendButton(page).click();
  await expect(bubbles(page)).toHaveText([/Sent/, /I need some help/]);

  const { photoUrl } = (await messagesOf(customer, ticket)).at(-1);
  const stored = await sharp(ok(await customer.get(photoUrl)))
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(stored.info.height / stored.info.width).toBeCloseTo(4 / 3, 2);
  expect([...stored.data.subarray(0, 3)].map((level) => Math.round(level / 51))).toEqual([5, 0, 0]);

  await page.getByRole('button', { name: 'Open photo' }).click();
  const picture = page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await expect(picture).toHaveJSProperty('naturalHeight', stored.info.height);
  expect(await seriousFaults(page)).toEqual([]);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect
    .poll(() => picture.boundingBox())
    .toMatchObject({ width: expect.closeTo(576), x: expect.closeTo(-108) });
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(300, 300, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => picture.boundingBox()).toMatchObject({ x: expect.closeTo(0) });
  await page.keyboard.press('Escape');
  await expect(picture).toBeHidden();
});

test('a failed upload can be retried, and a bad file or a sixth photo is explained', async ({
  server,
  openApp,
  provokedFailures,
}) => {
  provokedFailures.push(/ERR_FAILED/);
  const photo = await plainImage().jpeg().toBuffer();
  const page = await openApp(await signInCustomer(server), '/support/new');

  await addPhotos(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('not a photo that we can read');
  await page.getByRole('button', { name: 'Remove photo' }).click();

  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  await addPhotos(page, photo);
  await expect(page.getByRole('alert')).toContainText('could not reach the server');
  await expect(sendButton(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();

  await addPhotos(page, ...Array(5).fill(photo));
  await expect(page.getByRole('button', { name: /Photo \d of 5/ })).toHaveCount(5);
  await expect(page.getByRole('alert')).toContainText('the limit here is 5');
  await expect(page.getByRole('button', { name: 'Add photo' })).toBeHidden();

  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('See the photos');
  await sendButton(page).click();
  await expect(page.getByRole('button', { name: 'Open photo' })).toHaveCount(5);
});
