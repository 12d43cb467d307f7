import { readTag, tagPayload } from '@quotation/domain/qr';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DESKTOP } from '../support/browser';
import { lineRows, startQuotation } from '../support/editorSteps';
import { PHONE_WITH_CAMERA, setUpFakeCamera } from '../support/fakeCamera';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { field, press, sheet, textOf, typeOnceFocused } from '../support/steps';

const camera = setUpFakeCamera();
const showroom = setUpShowroom({ chromiumArgs: camera.chromiumArgs });

async function taggedShop() {
  const owner = await signUpOwner(showroom.server.url);
  const tag = async (fields) => tagPayload(owner.shopId, { kind: 'product', id: (await postProduct(owner, fields)).id });
  return {
    owner,
    tile: await tag({ name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 }),
    tap: await tag({ name: 'Basin tap', price: 900 }),
    archived: await tag({ name: 'Old tap', price: 90, archived: true }),
    foreign: tagPayload(randomUUID(), { kind: 'product', id: randomUUID() }),
  };
}

test('the camera adds each tag to the current room with no tap, and rests while an area is typed', async () => {
  const { owner, tile, tap } = await taggedShop();
  await camera.showCode(tile);
  const page = await showroom.openAs(owner, PHONE_WITH_CAMERA);
  await startQuotation(page);
  await press(page, 'Add room');
  await press(page, 'Bathroom');
  await press(sheet(page), 'Done');
  await press(page, 'Scan tags');
  await field(lineRows(sheet(page), 'Carrara Gloss'), 'Area (sq ft)').fill('100');
  expect(await page.locator('video').count()).toBe(0);

  await camera.showCode(tap);
  await press(page, 'Scan the next tag');
  await lineRows(sheet(page), 'Basin tap').waitFor();
  await press(sheet(page), 'Done');
  expect(await textOf(page.getByRole('region', { name: 'Bathroom' }))).toMatch(
    /^Bathroom ₹1,250.00 Carrara Gloss ₹350.00 .* Basin tap ₹900.00/,
  );
});

test('a USB scanner adds lines from any field, opens a line already there, and refuses foreign and archived tags', async () => {
  const { owner, tile, tap, archived, foreign } = await taggedShop();
  const page = await showroom.openAs(owner, DESKTOP);
  const scan = (payload: string) => page.keyboard.type(`${payload}\n`);
  await startQuotation(page);
  await scan(tile);
  await typeOnceFocused(page, 'Area (sq ft)', '100');
  await scan(tap.toUpperCase());
  await typeOnceFocused(page, 'Quantity', '2');
  await scan(foreign);
  await page.getByText('Not a tag from this shop').waitFor();
  await scan(archived);
  await page.getByText('Old tap is archived, so it cannot be added').waitFor();
  await scan(tile);
  expect(await field(lineRows(page, 'Carrara Gloss'), 'Area (sq ft)').inputValue()).toBe('100');
  expect(await field(page, 'Search products').inputValue()).toBe('');
  expect(await textOf(page.getByRole('group', { name: 'Totals' }))).toMatch(/^Subtotal ₹2,150.00/);
});

test('a product added from its own screen joins the quotation that was last open, also after a reload', async () => {
  const { owner, tile, tap } = await taggedShop();
  const page = await showroom.openAs(owner);
  for (const payload of [tap, tile]) {
    await page.goto(`${showroom.server.url}/app/products/${readTag(payload, owner.shopId)!.id}`);
    await press(page, 'Add to current quotation');
    await page.getByText('Unsaved, kept on this device').waitFor();
  }
  await typeOnceFocused(page, 'Area (sq ft)', '100');
  expect(await textOf(page.getByRole('button', { name: /Discount & totals/ }))).toMatch(/^2 lines · 7 boxes ₹1,475.00/);
});
