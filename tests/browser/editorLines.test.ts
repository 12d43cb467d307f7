import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP } from '../support/browser';
import {
  addLine,
  editQuotation,
  lineRows,
  openLine,
  openTotals,
  pickProduct,
  reloadEditor,
  startQuotation,
} from '../support/editorSteps';
import { openQuotation, storeDraft, storeSent, TILE_LINE } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { plainJpeg, postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { field, press, sheet, textOf } from '../support/steps';

const showroom = setUpShowroom();
const CARRARA = { name: 'Carrara Gloss', size: '600x1200', price: 50, coverageSqftPerBox: 15.5 };
const bar = (page: Page) => textOf(page.getByRole('button', { name: /Discount & totals/ }));
const focusedField = (page: Page) => page.evaluate(() => document.activeElement!.ariaLabel);
const names = (page: Page) => page.getByRole('group').evaluateAll((rows) => rows.map((row) => row.ariaLabel));

test('what people type is read, and what cannot be read marks its field, withholds the total and stops a save', async () => {
  const owner = await signUpOwner(showroom.server.url, { taxPct: 0 });
  const hinge = 'Hinge 4" <SS> & 5% extra';
  await postProduct(owner, { name: hinge, sku: 'H/4"-SS', price: 10 });
  await postProduct(owner, { name: 'Loose tile', category: 'tile', unit: 'box', price: 100 });
  const page = await showroom.openAs(owner);
  await startQuotation(page);
  await press(page, 'Add products');
  for (const query of ['4"', '5%']) {
    await field(page, 'Search products').fill(query);
    await expect.poll(() => textOf(sheet(page))).toMatch(/^Add products Hinge 4" <SS> & 5% extra H\/4"-SS ₹10.00 \/ piece Add “/);
  }
  await addLine(page, 'Loose tile', '2');
  await addLine(page, hinge, '1');

  const row = await openLine(page, hinge);
  for (const [rate, total] of [
    ['45,50', '₹245.50'],
    ['1,250', '₹1,450.00'],
    ['1,25,000.50', '₹1,25,200.50'],
  ]) {
    await field(row, 'Rate').fill(rate!);
    expect(await bar(page)).toContain(total);
  }
  await field(row, 'Rate').fill('12abc');
  expect(await textOf(row.getByRole('alert'))).toBe('Rate is not a number');
  expect(await bar(page)).toMatch(/^Correct the marked field ₹ —/);

  await reloadEditor(page);
  await press(page, 'Save draft');
  await expect.poll(() => focusedField(page)).toBe('Rate');
  expect(await field(row, 'Rate').inputValue()).toBe('12abc');
  await page.keyboard.type('12');

  const loose = await openLine(page, 'Loose tile');
  await loose.getByRole('radio', { name: 'sq ft' }).click();
  expect(await textOf(loose.getByRole('alert'))).toBe("An area needs the product's coverage per box, which is not set");
  expect(await page.locator('body').innerText()).not.toMatch(/NaN|Infinity/);
  await loose.getByRole('radio', { name: 'boxes' }).click();
  expect(await bar(page)).toContain('₹212.00');
});

test('a room is measured, its last box dropped, the line dressed and swapped, and a final price agreed', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const photoPaths = [
    await owner.upload(await plainJpeg(600, 600, 'ivory')),
    await owner.upload(await plainJpeg(600, 600, 'tan')),
  ];
  await postProduct(owner, CARRARA);
  await postProduct(owner, { name: 'Oak Plank', price: 800, coverageSqftPerBox: 10, photoPaths });
  const page = await showroom.openAs(owner);
  await startQuotation(page);
  await pickProduct(page, 'Carrara Gloss');
  await page.getByRole('radio', { name: 'sq m' }).click();
  await page.keyboard.type('14.4');
  await page.getByText('14.4 sq m → 11 boxes').last().waitFor();
  await press(page, 'Drop last box');
  await page.getByText('14.4 sq m → 10 boxes').last().waitFor();

  await press(page, 'Measure');
  await page.getByRole('radio', { name: 'Feet and inches' }).click();
  const wall = page.getByRole('group', { name: 'Floor or wall 1' });
  await field(wall, 'Length in feet').fill('12');
  await field(wall, 'Length, inches').fill('6');
  await field(wall, 'Width in feet').fill('8');
  await field(wall, 'How many').fill('2');
  await press(page, 'Take off a door or window');
  await page.keyboard.type(`6'6"`);
  await field(page.getByRole('group', { name: 'Door or window 1' }), 'Width in feet').fill('3');
  await sheet(page).getByText('180.5 sq ft → 12 boxes, 186 sq ft').waitFor();
  await press(sheet(page), 'Done');

  await press(page, 'More for this line');
  await press(page, 'Swap product');
  await press(page, /^Oak Plank/);
  await page.getByRole('radio', { name: 'Photo 2' }).click();
  await field(page, 'GST %').fill('12');
  await field(page, 'Note on this line').fill('Lay it lengthwise');
  await press(sheet(page), 'Done');
  await press(sheet(page), 'Done');

  const totals = await openTotals(page);
  await field(page, 'Final price').fill('18,000');
  await press(page, 'Set final price');
  await page.getByText('The final price is more than the total without a discount').waitFor();
  await field(page, 'Final price').fill('Rs. 16,500/-');
  await press(page, 'Set final price');
  expect(await textOf(totals)).toContain('Total ₹16,500.00');
  await press(sheet(page), 'Done');
  await page.getByLabel('Valid until').fill('2999-03-31');
  await field(page, 'Notes').fill('Delivery in a week');
  await press(page, 'Save draft');

  const stored = async () => (await owner.get<{ items: Quotation[] }>('/quotations')).items;
  const line = {
    nameSnapshot: 'Oak Plank',
    areaSqft: 180.5,
    qty: 19,
    taxPct: 12,
    photoPath: photoPaths[1],
    note: 'Lay it lengthwise',
  };
  await expect
    .poll(stored)
    .toMatchObject([{ total: 16500, validUntil: '2999-03-31', notes: 'Delivery in a week', lines: [line] }]);
  await press(page, 'Edit');
  await press(await openLine(page, 'Oak Plank'), 'Measure');
  expect(await field(wall, 'Length, inches').inputValue()).toBe('6');
});

test('lines and rooms are removed, brought back, moved and copied', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const lines = ['A', 'B', 'C'].map((nameSnapshot) => ({ ...TILE_LINE, nameSnapshot, room: 'Bathroom 1' }));
  const draft = await storeDraft(owner, { lines });
  const page = await showroom.openAs(owner);
  await editQuotation(page, draft);
  await press(await openLine(page, 'B'), 'Remove line');
  expect(await names(page)).toEqual(['A', 'C']);
  await press(page, 'Undo');
  expect(await names(page)).toEqual(['A', 'B', 'C']);

  await press(await openLine(page, 'A'), 'More for this line');
  await press(page, 'Move to another room');
  await press(page, 'Kitchen');
  await press(sheet(page), 'Done');
  await press(page, 'Options for Bathroom 1');
  await press(page, 'Copy room');
  await press(page, 'Copy');
  await press(page, 'Options for Bathroom 2');
  await press(page, 'Move up');
  await press(page, 'Close');
  await press(page, 'Options for Bathroom 1');
  await press(page, 'Remove with its 2 lines');
  await press(page, 'Undo');
  await press(page, 'Save draft');
  const stored = async () =>
    (await owner.get<Quotation>(`/quotations/${draft.id}`)).lines.map((line) => `${line.room} ${line.nameSnapshot}`);
  await expect.poll(stored).toEqual(['Bathroom 1 B', 'Bathroom 1 C', 'Bathroom 2 B', 'Bathroom 2 C', 'Kitchen A']);
});

test('a duplicate keeps the quoted 500, offers 550 and the new tax rate, and marks an archived product', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const dearer = await postProduct(owner, { ...CARRARA, price: 550 });
  const gone = await postProduct(owner, { name: 'Old tap', price: 90, archived: true });
  const original = await storeSent(owner, {
    lines: [
      { productId: dearer.id, nameSnapshot: dearer.name, unit: 'box', unitPrice: 500, qty: 10 },
      { productId: gone.id, nameSnapshot: gone.name, unit: 'piece', unitPrice: 90, qty: 1 },
    ],
  });
  await owner.patch(`/shops/${owner.shopId}`, { taxPct: 12 });
  const page = await showroom.openAs(owner);
  await openQuotation(page, original);
  await press(page, 'Duplicate');
  expect(await textOf(lineRows(page, 'Carrara Gloss'))).toMatch(/₹5,000.00 .* Now ₹550.00 \/ box$/);
  expect(await textOf(lineRows(page, 'Old tap'))).toMatch(/Archived$/);
  await press(page, 'Update prices');
  await press(page, 'Use 12%');
  await press(page, 'Save draft');
  await expect
    .poll(async () => (await owner.get<{ items: Quotation[] }>('/quotations')).items)
    .toMatchObject([
      { id: original.id, lines: [{ lineTotal: 5000 }, {}] },
      { duplicatedFromId: original.id, total: 6260.8, lines: [{ lineTotal: 5500 }, { lineTotal: 90 }] },
    ]);
});

test('unsaved work outlasts Back, is shared by two tabs, and burns no number', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await postProduct(owner, CARRARA);
  const page = await showroom.openAs(owner, DESKTOP);
  const cards = page.getByRole('button', { name: /Unsaved/ });
  await startQuotation(page);
  await press(page, 'Back');
  await startQuotation(page);
  await addLine(page, 'Carrara Gloss', '31');
  await page.goBack();
  await startQuotation(page);
  expect(await lineRows(page, 'Carrara Gloss').count()).toBe(0);
  await press(page, 'Back');
  await expect.poll(() => cards.count()).toBe(1);
  await cards.click();
  await openLine(page, 'Carrara Gloss');

  const other = await page.context().newPage();
  await other.goto(page.url());
  await field(await openLine(other, 'Carrara Gloss'), 'Area (sq ft)').fill('62');
  await expect.poll(() => field(page, 'Area (sq ft)').inputValue()).toBe('62');
  await press(other, 'Duplicate or discard');
  await press(other, /^Discard/);
  await press(other.getByRole('dialog', { name: 'Discard this quotation?' }), 'Discard');
  await page.waitForURL(/home/);
  expect(await cards.count()).toBe(0);
  expect(await owner.get('/quotations')).toMatchObject({ items: [] });
});
