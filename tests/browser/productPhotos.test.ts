import type { ChangePage } from '@quotation/domain/api';
import type { Product } from '@quotation/domain/records/product';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { choosePhotos, startProduct } from '../support/catalogueSteps';
import { signUpOwner, type TestMember } from '../support/server';
import { setUpShowroom } from '../support/showroom';
import { button, field, fillIn, press, seeText } from '../support/steps';

const showroom = setUpShowroom();

function plain(width: number, height: number, background: string): sharp.Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function newProduct(): Promise<{ owner: TestMember; page: Page }> {
  const owner = await signUpOwner(showroom.server.url);
  const page = await showroom.openAs(owner);
  await startProduct(page);
  await fillIn(page, { Name: 'Carrara Gloss', Price: '50' });
  return { owner, page };
}

async function storedPhotos(owner: TestMember): Promise<Buffer[]> {
  const read = async () => {
    const { photoPaths } = (await owner.get<ChangePage<Product>>('/products')).items[0]!;
    return Promise.all(photoPaths.map((path) => owner.get<Buffer>(`/media/${path}`)));
  };
  await expect.poll(read).toBeDefined();
  return read();
}

async function colourAt(jpeg: Buffer, left: number, top: number): Promise<number[]> {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test('a large, grainy photo taken sideways is stored upright within 1600 px and 1 MB, and transparency becomes white', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 } as const;
  const grain = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey', noise } })
    .png()
    .toBuffer();
  const redCorner = { input: await plain(300, 300, 'red').png().toBuffer(), left: 0, top: 0 };
  const sideways = await sharp(grain)
    .resize(3200, 2400, { kernel: 'nearest' })
    .composite([redCorner])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { owner, page } = await newProduct();
  await choosePhotos(page, { 'logo.png': await plain(300, 200, 'transparent').png().toBuffer(), 'floor.jpeg': sideways });
  await press(page, 'Make first: photo 2');
  await press(page, 'Save product');

  const [floor, logo] = (await storedPhotos(owner)) as [Buffer, Buffer];
  expect(await sharp(floor).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(floor.length).toBeLessThanOrEqual(1024 * 1024);
  expect(await colourAt(floor, 1150, 50)).toEqual([1, 0, 0]);
  expect(await sharp(logo).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  expect(await colourAt(logo, 150, 100)).toEqual([1, 1, 1]);
});

test('a file that is no picture and a sixth photo are refused, and nothing else is lost', async () => {
  const { owner, page } = await newProduct();
  const blue = await plain(40, 40, 'blue').png().toBuffer();
  await choosePhotos(page, { 'prices.txt': Buffer.from('Tiles 50') });
  await seeText(page, /is not a picture that can be opened/);
  await choosePhotos(page, { 'broken.jpeg': Buffer.from('Tiles 50'), 'green.png': await plain(40, 40, 'lime').png().toBuffer() });
  await seeText(page, /^broken.jpeg is not a picture/);
  await choosePhotos(page, Object.fromEntries([1, 2, 3, 4, 5].map((number) => [`${number}.png`, blue])));
  await seeText(page, 'Photos (5 of 5)');
  await seeText(page, 'Only 5 photos fit, so 1 had to be left out.');
  expect(await button(page, 'Take photo').count()).toBe(0);
  expect(await field(page, 'Name').inputValue()).toBe('Carrara Gloss');
  await press(page, 'Remove photo 2');
  await press(page, 'Save product');

  const colours = await Promise.all((await storedPhotos(owner)).map((photo) => colourAt(photo, 0, 0)));
  expect(colours.map((colour) => colour.join(''))).toEqual(['010', '001', '001', '001']);
});

test('a failed upload shows Retry on its thumbnail, which sends it', async () => {
  const { owner, page } = await newProduct();
  await page.route('**/media', (route) => route.fulfill({ status: 422, json: { code: 'refused', message: 'Not now' } }));
  await choosePhotos(page, { 'blue.png': await plain(40, 40, 'blue').png().toBuffer() });
  await button(page, 'Retry the upload of photo 1').waitFor();
  await press(page, 'Save product');
  const retry = button(page, 'Retry the upload of the photo of Carrara Gloss');
  await retry.waitFor();
  await page.unroute('**/media');
  await retry.click();
  await retry.waitFor({ state: 'detached' });
  expect(await storedPhotos(owner)).toHaveLength(1);
});
