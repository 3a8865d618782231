import { readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LIMITS } from '@chalet/core/limits';
import { thumbnailOf } from '@chalet/core/wire/photos';
import sharp from 'sharp';
import { encodePhoto } from '../../src/services/photos/encode';
import { signInAgent, signInCustomer, signInOwner, type Actor } from '../support/accounts';
import { ok } from '../support/client';
import { photoForm, plainImage, uploadPhoto } from '../support/photos';
import { startTestServer, type TestServer } from '../support/server';
import { submitUnit, unitRequest } from '../support/units';

let server: TestServer;
let customer: Actor;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  customer = await signInCustomer(server);
});
afterAll(() => server.stop());

const photoFolder = () => path.join(server.storage.DATA_DIR, 'photos');
const factsOf = async (url: string) => sharp(ok(await customer.get(url))).metadata();

function filesOf(url: string) {
  const files = readdirSync(photoFolder(), { recursive: true });
  return files.filter((file) => file.includes(path.basename(url)));
}

test('a portrait camera photo is stored upright, shrunk and without its location', async () => {
  const camera = plainImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitude: '24/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const url = await uploadPhoto(customer, await camera.jpeg().toBuffer());

  const full = await factsOf(url);
  expect(full).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect([full.exif, full.orientation]).toEqual([undefined, undefined]);
  expect(await factsOf(thumbnailOf(url))).toMatchObject({ width: 480, height: 640 });
});

test.each(['png', 'webp'] as const)('a %s becomes a JPEG of the same size', async (format) => {
  const url = await uploadPhoto(customer, await plainImage(90, 60).toFormat(format).toBuffer());
  expect(await factsOf(url)).toMatchObject({ format: 'jpeg', width: 90, height: 60 });
});

const jpeg = () => plainImage(800, 600).jpeg().toBuffer();
const paddedTo = async (bytes: number) => Buffer.concat([await jpeg()], bytes);

test.each([
  ['exactly 5 MB', 201, () => paddedTo(LIMITS.photoBytes)],
  ['one byte more', 413, () => paddedTo(LIMITS.photoBytes + 1)],
  ['65 megapixels', 413, () => plainImage(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer()],
  ['no bytes', 400, async () => Buffer.alloc(0)],
  ['plain text', 400, async () => Buffer.from('not a photo')],
  ['half a JPEG', 400, async () => (await jpeg()).subarray(0, 1500)],
  [
    'SVG',
    400,
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
])('a file of %s answers %i', async (_, status, file) => {
  expect((await customer.post('/photos', photoForm(await file()))).status).toBe(status);
});

test('an upload without the photo field says so', async () => {
  const misnamed = new FormData();
  misnamed.set('picture', new Blob([await jpeg()]), 'a.jpg');
  for (const body of [misnamed, new FormData(), { photo: 'text' }]) {
    expect((await customer.post('/photos', body)).body.error.fields).toHaveProperty('photo');
  }
});

test('until it is attached, only its uploader can see or use a photo', async () => {
  const url = await uploadPhoto(customer);
  const owner = await signInOwner(server);
  for (const other of [server.guest, owner, await signInAgent(server)]) {
    expect((await other.get(url)).status).toBe(404);
  }
  expect((await owner.post('/units', unitRequest({ photos: [url] }))).status).toBe(400);
  const { headers } = await customer.get(url);
  expect(headers.get('Cache-Control')).toMatch(/^private/);
  expect(headers.get('Vary')).toContain('Authorization');
});

test('a failed write gives no URL to put in a message, and the retry succeeds', async () => {
  await uploadPhoto(customer);
  const upload = async () =>
    customer.post('/photos', photoForm(await jpeg()), { 'Idempotency-Key': 'first try' });
  renameSync(photoFolder(), `${photoFolder()}.away`);
  writeFileSync(photoFolder(), 'a file where the folder should be');
  const failed = await upload();
  rmSync(photoFolder());
  renameSync(`${photoFolder()}.away`, photoFolder());

  expect(failed).toMatchObject({ status: 503, body: { error: { code: 'photo_not_saved' } } });
  expect(await factsOf(ok(await upload()).url)).toMatchObject({ width: 800 });
});

test('a photo left unattached for a week is cleared away with its files', async () => {
  const owner = await signInOwner(server);
  const [left, used] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  await submitUnit(owner, { photos: [used] });
  server.clock.advance({ days: 6 });
  await server.sweep();
  expect(filesOf(left)).toHaveLength(2);

  server.clock.advance({ days: 2 });
  await server.sweep();
  expect(filesOf(left)).toEqual([]);
  expect((await owner.post('/units', unitRequest({ photos: [left] }))).status).toBe(400);
  expect((await owner.get(used)).status).toBe(200);
});

test('uploads past 100 MB waiting are told to try again, and then succeed', async () => {
  const largest = Buffer.concat(
    [await plainImage(2000, 2000).jpeg().toBuffer()],
    LIMITS.photoBytes,
  );
  const uploads = Array.from({ length: 40 }, () => encodePhoto(largest));
  const outcomes = await Promise.all(
    uploads.map((upload) =>
      upload.then(
        () => 'saved',
        ({ code }) => code,
      ),
    ),
  );
  expect(new Set(outcomes)).toEqual(new Set(['saved', 'photo_not_saved']));
  expect((await customer.post('/photos', photoForm(largest))).status).toBe(201);
});
