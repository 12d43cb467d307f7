import { showMoney } from '@quotation/domain/money';
import type { Quotation } from '@quotation/domain/records/quotation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import house from '../cases/house.json';
import { DESKTOP } from '../support/browser';
import { lineRows, openTotals, pickProduct, reloadEditor, startQuotation, storeHouseProducts } from '../support/editorSteps';
import { pdfText } from '../support/pdf';
import { downloadBy } from '../support/quotationSamples';
import { signUpOwner, type TestMember } from '../support/server';
import { setUpShowroom } from '../support/showroom';
import { field, press, sheet, textOf } from '../support/steps';

const showroom = setUpShowroom();
const { lines } = house.quotation;
const HALFWAY = 6;
const startsRoom = (index: number) => lines[index]!.room !== lines[index - 1]?.room;

async function shopWithCatalogue(): Promise<TestMember> {
  const owner = await signUpOwner(showroom.server.url);
  await storeHouseProducts(owner);
  return owner;
}

async function expectEveryFigure(page: Page): Promise<void> {
  for (const [index, line] of lines.entries()) {
    const { boxes, qty, lineTotal } = house.expected.lines[index]!;
    const row = await textOf(lineRows(page.getByRole('region', { name: line.room }), line.nameSnapshot));
    expect(row).toContain(
      `${showMoney(lineTotal, 'INR')} ${boxes ? `${line.areaSqft} sq ft + ${line.wastagePct}% → ${boxes} boxes` : `${qty} piece`}`,
    );
  }
  expect(await textOf(page.getByRole('region', { name: 'Bathroom 1' }))).toMatch(/^Bathroom 1 ₹10,770.00/);
  expect(await textOf(await openTotals(page))).toBe('Subtotal ₹63,853.15 GST 18% ₹11,493.57 Round off ₹0.28 Total ₹75,347.00');
  await page.getByText('Customer saves ₹4,523.94').waitFor();
  await page.getByText('13 lines · 75 boxes').first().waitFor();
}

async function expectStored(owner: TestMember, status: string): Promise<void> {
  const stored = async () => (await owner.get<{ items: Quotation[] }>('/quotations')).items;
  await expect.poll(stored).toMatchObject([{ ...house.expected, status, number: 'QT-0001', customerId: expect.any(String) }]);
  expect((await stored())[0]).toMatchObject(house.quotation);
}

test('the house is entered on a phone, with a reload halfway, and sent', async () => {
  const owner = await shopWithCatalogue();
  const page = await showroom.openAs(owner);
  await startQuotation(page);
  await press(page, 'Choose a customer');
  await field(page, 'Search by name or phone').fill('Meera Nair');
  await press(page, /new customer/);
  await field(sheet(page), 'Phone').fill('98765 43210');
  await press(page, 'Add customer');

  for (const [index, line] of lines.entries()) {
    if (startsRoom(index)) {
      await press(page, index === 0 ? 'Add room' : 'Next room');
      if (line.room.startsWith('Bathroom')) {
        await field(page, 'Room name').fill(line.room);
        await press(sheet(page), 'Add room');
      } else await press(sheet(page), line.room);
    }
    if (line.nameSnapshot === 'Transport') {
      await field(page, 'Search products').fill('Transport');
      await press(page, /as a custom line/);
      await page.keyboard.type('1,500');
      continue;
    }
    await pickProduct(page, line.nameSnapshot);
    await page.keyboard.type(String(line.areaSqft ?? line.qty));
    if (line.wastagePct) await field(page, 'Wastage %').fill(String(line.wastagePct));
    if (line.lineDiscountPct && line.room !== 'Fittings') await field(page, 'Discount %').fill(String(line.lineDiscountPct));
    if (index === HALFWAY) await reloadEditor(page);
  }
  await press(sheet(page), 'Done');
  await press(page, 'Options for Fittings');
  await field(page, 'Discount % on every line').fill('20');
  await press(page, 'Apply');
  await openTotals(page);
  await page.getByRole('checkbox', { name: 'Round to the rupee' }).click();
  await press(sheet(page), 'Done');

  await expectEveryFigure(page);
  await press(sheet(page), 'Done');
  expect(pdfText((await downloadBy(page, 'Mark sent')).pdf)).toContain('75,347.00');
  await expectStored(owner, 'sent');
  await page.waitForURL(/quotations\//);
});

test('the house is entered at a desk by keyboard alone, with a reload halfway, and saved', async () => {
  const owner = await shopWithCatalogue();
  await owner.post('/customers', { id: crypto.randomUUID(), name: 'Meera Nair', phone: '98765 43210' });
  const page = await showroom.openAs(owner, DESKTOP);
  const { keyboard } = page;
  const typeThen = async (text: unknown, ...keys: string[]) => {
    await keyboard.type(String(text ?? ''));
    for (const key of keys) await keyboard.press(key);
  };
  const tabTo = async (name: string) => {
    const focused = () => page.evaluate(() => document.activeElement!.ariaLabel ?? document.activeElement!.textContent);
    for (let tabs = 0; tabs < 80 && (await focused()) !== name; tabs++) await keyboard.press('Tab');
    expect(await focused()).toBe(name);
  };
  await startQuotation(page);

  for (const [index, line] of lines.entries()) {
    if (startsRoom(index)) await typeThen(line.room, 'ArrowUp', 'Enter');
    await typeThen(line.nameSnapshot.slice(0, 10).trim(), 'Enter');
    if (line.nameSnapshot === 'Transport') await typeThen(line.unitPrice);
    else await typeThen(line.areaSqft ?? line.qty, 'Tab');
    await typeThen(line.wastagePct, 'Tab');
    await typeThen(line.lineDiscountPct, 'Enter');
    if (index === HALFWAY) await reloadEditor(page);
  }
  await tabTo('Choose a customer');
  await keyboard.press('Enter');
  await typeThen('43210', 'Enter');
  await tabTo('Round to the rupee');
  await keyboard.press('Space');

  await expectEveryFigure(page);
  await tabTo('Save draft');
  await keyboard.press('Enter');
  await expectStored(owner, 'draft');
});
