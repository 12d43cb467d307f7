import { tagPayload } from '@quotation/domain/qr';
import type { Product } from '@quotation/domain/records/product';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { printTags, sheetLabel } from '../support/catalogueSteps';
import { pdfPageSizes, pdfWords, renderPdfPage, type PdfWord, type Region } from '../support/pdf';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, field, openTab, press, textOf } from '../support/steps';

const showroom = setUpShowroom();
/** That of a thermal label printer, and coarser than any office printer. */
const DPI = 203;
const HINGE = { name: 'Hinge 4" <SS> & 5% extra', sku: 'H/4"-SS', price: 120, priceIncludesTax: true };
const LONG = {
  name: 'Imported Italian Statuario Venato Book-matched Glazed Vitrified Slab, Extra High Gloss 9mm',
  sku: 'GVT-STATUARIO-VENATO-1200X2400-BM-A',
  price: 12345678.5,
};

async function openTags(fields: Partial<Product>[]) {
  const owner = await signUpOwner(showroom.server.url);
  const products = await Promise.all(fields.map((product) => postProduct(owner, product)));
  const page = await showroom.openAs(owner);
  await openTab(page, 'Catalogue');
  const payloads = products.map(({ id }) => tagPayload(owner.shopId, { kind: 'product', id }));
  return { page, payloads };
}

function textWithin(words: PdfWord[], { left, top, width, height }: Region): string {
  const inside = words.filter(
    (word) => word.left > left && word.right < left + width && word.top > top && word.bottom < top + height,
  );
  inside.sort((a, b) => Math.round(a.top - b.top) || a.left - b.left);
  return inside.map(({ text }) => text).join(' ');
}

async function codeOn(pagePicture: Buffer, region?: Region): Promise<string | undefined> {
  const picture = sharp(pagePicture);
  if (region) {
    picture.extract(
      Object.fromEntries(Object.entries(region).map(([side, points]) => [side, Math.round((points * DPI) / 72)])) as never,
    );
  }
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('50 tags fill sheets of 24, 24 and 2, each on its label, and only a long name is shortened', async () => {
  const tiles = Array.from({ length: 48 }, (_, index) => ({
    name: `Tile ${index + 10}`,
    sku: `T-${index + 10}`,
    price: 58,
    unit: 'sqft' as const,
  }));
  const { page, payloads } = await openTags([HINGE, LONG, ...tiles]);
  await press(page, 'Print QR tags');
  await page.getByRole('checkbox', { name: 'Select all 50' }).click();
  const pdf = await printTags(page);

  expect(pdfPageSizes(pdf)).toEqual([
    [595, 842],
    [595, 842],
    [595, 842],
  ]);
  const words = pdfWords(pdf);
  const pictures = [1, 2, 3].map((number) => renderPdfPage(pdf, number, DPI));
  const texts = payloads.map((_, index) => textWithin(words[Math.floor(index / 24)]!, sheetLabel(index % 24)));
  expect(texts.join(' ').split(' ')).toHaveLength(words.flat().length);
  expect(texts[0]).toBe('Hinge 4" <SS> & 5% extra H/4"-SS ₹120.00 per piece, incl. GST');
  expect(LONG.name).toHaveLength(90);
  expect(texts[1]!.replace(/ /g, '')).toMatch(new RegExp(`^ImportedItalian.*…${LONG.sku}₹1,23,45,678\\.50perpiece$`));
  // Poppler's reading order runs across neighbouring labels.
  const anyOrder = (text: string) => text.split(' ').sort();
  expect(texts.slice(2).map(anyOrder)).toEqual(tiles.map(({ name, sku }) => anyOrder(`${name} ${sku} ₹58.00 per sq ft`)));
  const codes = payloads.map((_, index) => codeOn(pictures[Math.floor(index / 24)]!, sheetLabel(index % 24)));
  expect(await Promise.all(codes)).toEqual(payloads);
});

test('signs in a name are found and shown as typed, and the roll prints the chosen tags one to a label', async () => {
  const longestSku = { name: 'श्री टाइल्स', sku: 'W'.repeat(200), price: 0 };
  const { page, payloads } = await openTags([HINGE, LONG, longestSku, { name: 'Left out 45', price: 1 }]);
  for (const query of ['4"', '5%']) {
    await field(page, 'Search products').fill(query);
    await expect.poll(() => button(page, /₹/).count()).toBe(1);
    expect(await textOf(button(page, /₹/))).toBe('Hinge 4" <SS> & 5% extra H/4"-SS ₹120.00 / piece');
  }

  await press(page, 'Print QR tags');
  await page.getByRole('checkbox', { name: 'Select all 4' }).click();
  await page.getByRole('checkbox', { name: 'Left out' }).click();
  await page.getByRole('radio', { name: 'Roll' }).click();
  const pdf = await printTags(page);
  expect(pdfPageSizes(pdf)).toEqual([
    [142, 71],
    [142, 71],
    [142, 71],
  ]);
  const texts = pdfWords(pdf).map((words) => textWithin(words, { left: 3, top: 3, width: 136, height: 65 }).replace(/ /g, ''));
  expect(texts[0]).toBe('Hinge4"<SS>&5%extraH/4"-SS₹120.00perpiece,incl.GST');
  expect(texts[1]).toContain(`…${LONG.sku}₹1,23,45,678.50`);
  expect(texts[2]).toContain(`${longestSku.sku}₹0.00`);
  expect(await Promise.all([1, 2, 3].map((number) => codeOn(renderPdfPage(pdf, number, DPI))))).toEqual(payloads.slice(0, 3));
});
