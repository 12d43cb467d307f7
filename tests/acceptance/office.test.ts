import type { ChangePage } from '@quotation/domain/api';
import type { PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import type { Quotation } from '@quotation/domain/records/quotation';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addLine, startQuotation } from '../support/editorSteps';
import { openQuotation, storeDraft, storeSent, TILE_LINE } from '../support/quotationSamples';
import { addSalesperson, PASSWORD, signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { answerDialog, button, field, fillIn, openFromMore, openTab, press, seeText, visit } from '../support/steps';

const showroom = setUpShowroom();

test('check 1: a new account creates Test Tiles, and Home shows the empty-shop cards and zero totals', async () => {
  const page = await showroom.open();
  await press(page, 'Create an account');
  await button(page, 'Sign up').waitFor();
  await fillIn(page, { 'E-mail': 'new.owner@example.com', Password: PASSWORD });
  await press(page, 'Sign up');
  expect(await field(page, 'Currency').inputValue()).toBe('INR');
  await fillIn(page, { 'Shop name': 'Test Tiles', 'Default tax': '18' });
  await press(page, 'Create shop');

  await page.getByRole('heading', { name: 'Test Tiles' }).waitFor();
  await seeText(page, '₹0.00');
  for (const name of ['Quotations today 0', 'Open orders 0', /^Add your first product/, /^Add a customer/]) {
    expect(await button(page, name).count(), String(name)).toBe(1);
  }
});

test('check 9: an accepted quotation makes one open purchase order with the same lines', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const quotation = await storeSent(owner, {
    lines: [TILE_LINE, { nameSnapshot: 'Transport', unit: 'piece', unitPrice: 650, qty: 1 }],
  });
  const page = await showroom.openAs(owner);
  await openQuotation(page, quotation);
  await press(page, 'Accept');
  await answerDialog(page, 'Mark accepted');
  await press(page, 'Create purchase order');

  const heading = page.getByRole('group', { name: 'Order number and status' });
  await seeText(heading, 'PO-0001');
  await seeText(heading, 'Open');
  for (const text of ['Carrara Gloss', '₹350.00', 'Transport', '₹650.00', '₹1,180.00']) await seeText(page, text);
  const { items } = await owner.get<ChangePage<PurchaseOrder>>('/purchase-orders');
  expect(items).toMatchObject([{ status: 'open', lines: quotation.lines, total: 1180 }]);

  await press(page, 'Back');
  expect(await button(page, 'Create purchase order').isDisabled()).toBe(true);
});

test('check 11: a salesperson sees neither Staff nor the Analytics setting, and can create a quotation', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const sales = await addSalesperson(showroom.server.url, owner);
  await storeSent(owner);
  await postProduct(owner, { name: 'Brass Hinge', category: 'hardware', unit: 'piece', price: 120 });
  const page = await showroom.openAs(sales);

  await openTab(page, 'More');
  await button(page, /^Customers/).waitFor();
  expect(await button(page, /^Staff/).count()).toBe(0);
  await press(page, /^Analytics/);
  // The owner's quotation is not counted, so there is no rate.
  await seeText(page, '–');
  expect(await page.getByRole('radiogroup', { name: 'Whose figures' }).count()).toBe(0);
  await press(page, 'Back');
  await press(page, /^Settings/);
  await button(page, 'Sign out').waitFor();
  expect(await button(page, /^Shop settings/).count()).toBe(0);
  for (const path of ['staff', 'settings/shop']) {
    await visit(page, path);
    await seeText(page, 'Not allowed for your role');
    expect(await page.getByRole('textbox').count()).toBe(0);
  }

  await visit(page, 'home');
  await startQuotation(page);
  await addLine(page, 'Brass Hinge', '4');
  await press(page, 'Save draft');
  await expect
    .poll(async () => (await owner.get<ChangePage<Quotation>>('/quotations')).items[1])
    .toMatchObject({ number: 'QT-0002', createdBy: sales.uid, lines: [{ nameSnapshot: 'Brass Hinge' }] });
});

test('check 12: four sent quotations with one accepted show a conversion rate of 25% over 30 days', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const sales = await addSalesperson(showroom.server.url, owner, 'ravi@example.com');
  const won = await storeSent(sales, { lines: [{ ...TILE_LINE, productId: randomUUID() }] }, { name: 'Meera Nair' });
  await sales.patch(`/quotations/${won.id}`, { status: 'accepted' });
  await Promise.all([storeSent(sales), storeSent(owner), storeSent(owner), storeDraft(owner)]);
  const page = await showroom.openAs(owner);
  await openFromMore(page, 'Analytics');

  expect(await page.getByRole('radio', { name: '30 days' }).isChecked()).toBe(true);
  const rate = page.getByText('Conversion rate').locator('..');
  await seeText(rate, '25%');
  await seeText(page.getByText('Quotations sent', { exact: true }).locator('..'), '4');
  await seeText(page, '₹1,652.00');
  expect(await page.getByRole('list', { name: 'Top products' }).textContent()).toBe('1. Carrara Gloss₹350.00');
  expect(await page.getByRole('list', { name: 'Top customers' }).textContent()).toBe('1. Meera Nair₹350.00');
  await seeText(page.getByRole('img', { name: /^Revenue by day.* with ₹350\.00/ }), '400');

  await page.getByRole('radio', { name: 'ravi@example.com' }).click();
  await seeText(rate, '50%');
});
