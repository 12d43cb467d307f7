import sharp from 'sharp';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { photoForm, signUpOwner } from '../../../tests/support/server';
import { plainJpeg } from '../../../tests/support/shopSamples';

const { url } = await serverForFile();
const owner = await signUpOwner(url);

test('a photo comes back as it was sent, has a thumbnail, and never changes', async () => {
  const [id, jpeg] = [randomUUID(), await plainJpeg(1600, 400)];
  expect(await owner.upload(jpeg, id)).toBe(`${id}.jpg`);
  await owner.upload(await plainJpeg(50, 50, 'red'), id);
  expect(jpeg.equals(await owner.get(`/media/${id}.jpg`))).toBe(true);
  expect(await sharp(await owner.get(`/media/${id}.jpg?size=thumb`)).metadata()).toMatchObject({ width: 400, height: 100 });
});

test('its location is dropped, and it is turned upright', async () => {
  const tagged = await sharp(await plainJpeg(80, 40))
    .withExif({ IFD0: { ImageDescription: 'Site-of-customer' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(tagged.includes('Site-of-customer')).toBe(true);
  const path = await owner.upload(tagged);
  for (const size of ['full', 'thumb']) {
    const { width, height, exif } = await sharp(await owner.get(`/media/${path}?size=${size}`)).metadata();
    expect([width, height, exif]).toEqual([40, 80, undefined]);
  }
});

test.each([
  [
    'a PNG',
    async () =>
      sharp(await plainJpeg())
        .png()
        .toBuffer(),
    422,
    /not a JPEG/,
  ],
  ['a page', async () => Buffer.from('<svg onload="alert(1)"/>'), 422, /not a JPEG/],
  ['an empty file', async () => Buffer.alloc(0), 422, /not a JPEG/],
  ['half a JPEG', async () => (await plainJpeg(800, 800)).subarray(0, 2000), 422, /damaged/],
  ['1601 px', () => plainJpeg(10, 1601), 422, /1600 px/],
  ['a byte over 1 MB', async () => Buffer.concat([await plainJpeg()], 1024 * 1024 + 1), 413, /1 MB/],
])('%s is refused and not stored', async (_, make, status, message) => {
  const id = randomUUID();
  expect(await owner.call('POST', '/media', photoForm(await make(), id))).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
  expect((await owner.call('GET', `/media/${id}.jpg`)).status).toBe(404);
});

test('exactly 1 MB is taken', async () => {
  expect(await owner.upload(Buffer.concat([await plainJpeg()], 1024 * 1024))).toMatch(/\.jpg$/);
});

test('a name cannot reach another file', async () => {
  expect((await owner.call('POST', '/media', photoForm(await plainJpeg(), '../outside'))).status).toBe(422);
  expect((await owner.call('GET', '/media/..%2F..%2Fquotations.sqlite')).status).toBe(404);
});
