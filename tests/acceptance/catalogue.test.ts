import type { ChangePage } from '@quotation/domain/api';
import type { Product } from '@quotation/domain/records/product';
import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { printTags, productHeading, sheetLabel } from '../support/catalogueSteps';
import { lineRows } from '../support/editorSteps';
import { PHONE_WITH_CAMERA, setUpFakeCamera } from '../support/fakeCamera';
import { renderPdfPage } from '../support/pdf';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, field, fillIn, openTab, press, seeText, textOf } from '../support/steps';

const camera = setUpFakeCamera();
const showroom = setUpShowroom({ chromiumArgs: camera.chromiumArgs });

/** Prints a tile's tag from a new shop, and holds the printed label up to the camera. */
async function showPrintedTag() {
  const owner = await signUpOwner(showroom.server.url);
  const product = await postProduct(owner, { name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 });
  const page: Page = await showroom.openAs(owner, PHONE_WITH_CAMERA);
  await openTab(page, 'Catalogue');
  await press(page, /^Carrara Gloss/);
  await press(page, 'Print QR tag');
  await camera.showPicture(renderPdfPage(await printTags(page), 1, 200, sheetLabel(0)));
  return { owner, product, page };
}

test('check 2: a tile at 50 a box that covers 15 sq ft, with one photo, appears in the list with its thumbnail', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const page = await showroom.openAs(owner, PHONE_WITH_CAMERA);
  await openTab(page, 'Catalogue');
  await seeText(page, 'No products yet');
  await press(page, 'Add a product');
  await fillIn(page, { Name: 'Carrara Gloss', Price: '50', 'Coverage per box': '15' });
  await press(page, 'Take photo');
  await press(page, 'Take the photo');
  await press(page, 'Save product');

  const row = button(page, /^Carrara Gloss/);
  expect(await textOf(row)).toMatch(/^Carrara Gloss P-\w{8} ₹50\.00 \/ box/);
  await expect.poll(() => row.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(400);
  const stored = async () => (await owner.get<ChangePage<Product>>('/products')).items;
  await expect.poll(stored).toMatchObject([{ category: 'tile', unit: 'box', price: 50, coverageSqftPerBox: 15 }]);
  const { photoPaths } = (await stored())[0]!;
  expect(photoPaths).toHaveLength(1);
  await expect.poll(async () => (await owner.call('GET', `/media/${photoPaths[0]}`)).status).toBe(200);
});

test('check 5: a printed tag opens Product detail when scanned, and Add to current quotation adds a line', async () => {
  const { owner, product, page } = await showPrintedTag();
  await press(page, 'Back');
  await press(page, 'Back');
  await openTab(page, 'Scan');
  await productHeading(page, 'Carrara Gloss').waitFor();
  await press(page, 'Add to current quotation');
  await field(lineRows(page, 'Carrara Gloss'), /^Area/).fill('100');
  await press(page, 'Save draft');
  await expect
    .poll(async () => (await owner.get<ChangePage<Quotation>>('/quotations')).items)
    .toMatchObject([{ lines: [{ productId: product.id, qty: 7 }] }]);
});

test('check 6: a tag that another shop printed shows "Not a tag from this shop"', async () => {
  await showPrintedTag();
  const page = await showroom.openAs(await signUpOwner(showroom.server.url), PHONE_WITH_CAMERA);
  await openTab(page, 'Scan');
  expect(await page.getByRole('alert').innerText()).toBe('Not a tag from this shop');
  expect(page.url()).toMatch(/\/scan$/);
});
