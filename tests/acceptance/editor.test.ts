import type { Quotation } from '@quotation/domain/records/quotation';
import { expect, test } from 'vitest';
import { addLine, editQuotation, lineRows, openTotals, startQuotation } from '../support/editorSteps';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { field, press, textOf } from '../support/steps';

const showroom = setUpShowroom();

async function draftWithTile(area: string) {
  const owner = await signUpOwner(showroom.server.url);
  await postProduct(owner, { name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 });
  const page = await showroom.openAs(owner);
  await startQuotation(page);
  await addLine(page, 'Carrara Gloss', area);
  const stored = async () => (await owner.get<{ items: Quotation[] }>('/quotations')).items;
  return { page, stored };
}

test('check 3: 100 sq ft of a tile at 50 a box that covers 15 is 7 boxes and 350', async () => {
  const { page, stored } = await draftWithTile('100');
  expect(await textOf(lineRows(page, 'Carrara Gloss'))).toContain('₹350.00 100 sq ft → 7 boxes');
  await press(page, 'Save draft');
  await expect.poll(stored).toMatchObject([{ status: 'draft', lines: [{ areaSqft: 100, qty: 7, lineTotal: 350 }] }]);
});

test('check 4: a subtotal of 1000 with 10% off and 18% tax totals 1062.00', async () => {
  const { page } = await draftWithTile('300');
  const totals = await openTotals(page);
  await field(page, 'Quotation discount').fill('10');
  expect(await textOf(totals)).toBe(
    'Subtotal ₹1,000.00 Discount 10% −₹100.00 Taxable amount ₹900.00 GST 18% ₹162.00 Total ₹1,062.00',
  );
});

test('check 8: marking a quotation with no customer as sent shows an error, and it stays a draft', async () => {
  const { page, stored } = await draftWithTile('100');
  const error = page.getByRole('alert').filter({ hasText: 'Choose a customer before sending' });
  await press(page, 'Mark sent');
  await error.waitFor();
  expect(await stored()).toEqual([]);

  await press(page, 'Save draft');
  await expect.poll(stored).toHaveLength(1);
  await editQuotation(page, (await stored())[0]!);
  await press(page, 'Mark sent');
  await error.waitFor();
  expect(await stored()).toMatchObject([{ status: 'draft', statusLog: [{ status: 'draft' }] }]);
});
