import type { Customer } from '@quotation/domain/records/customer';
import type { PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import type { Shop } from '@quotation/domain/records/shop';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { storeSent } from '../support/quotationSamples';
import { signUpOwner, type TestMember } from '../support/server';
import { plainJpeg } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { answerDialog, button, field, fillIn, openFromMore, press, seeText, visit } from '../support/steps';

const showroom = setUpShowroom();

/** For 413.00. */
async function storeOrder(owner: TestMember, name: string): Promise<PurchaseOrder> {
  const { id } = await storeSent(owner, {}, { name, phone: '' });
  await owner.patch(`/quotations/${id}`, { status: 'accepted' });
  return owner.post('/purchase-orders', { id: randomUUID(), quotationId: id });
}

test("a customer is added, found by phone and edited, and a colleague's change to another field stands", async () => {
  const owner = await signUpOwner(showroom.server.url);
  await storeOrder(owner, 'Dev Patel');
  const page = await showroom.openAs(owner);
  await openFromMore(page, 'Customers');
  await press(page, 'New customer');
  await fillIn(page, { Phone: '98765 43210', 'E-mail': 'meera@' });
  await page.keyboard.press('Enter');
  await seeText(page, 'Name is required');
  await seeText(page, 'E-mail should look like name@example.com');
  await press(page, 'Back');
  await answerDialog(page, 'Keep editing');
  await fillIn(page, { Name: 'Meera Nair', 'E-mail': '' });
  await page.keyboard.press('Enter');

  await fillIn(page, { 'Search customers': '+91 9876543210' });
  await button(page, /^Dev Patel/).waitFor({ state: 'hidden' });
  await press(page, /^Meera Nair/);
  await seeText(page, 'No quotations yet');
  const path = `/customers/${page.url().split('/').pop()}`;
  await press(page, 'Edit customer');
  await fillIn(page, { 'Site address': '12 Lake Road' });
  await expect.poll(async () => (await owner.call('GET', path)).status).toBe(200);
  await owner.patch(path, { phone: '90000 00000' });
  await page.getByText('90000 00000', { exact: true }).waitFor({ state: 'attached' });
  await press(page, 'Save');
  await seeText(page, '12 Lake Road');
  await expect.poll(() => owner.get<Customer>(path)).toMatchObject({ phone: '90000 00000', address: '12 Lake Road' });

  await visit(page, 'customers');
  await press(page, /^Dev Patel/);
  await button(page, /^QT-0001/).waitFor();
  await page.getByRole('radio', { name: 'Purchase orders' }).click();
  await button(page, /^PO-0001/).waitFor();
});

test('an order takes an advance and a delivery date, and moves to closed; another is cancelled', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const first = await storeOrder(owner, 'Dev Patel');
  await storeOrder(owner, 'Lata Iyer');
  const page = await showroom.openAs(owner);
  await seeText(page, '₹826.00');
  await press(page, 'Open orders 2');
  await press(page, /^PO-0001/);

  await press(page, 'Set advance and delivery');
  await fillIn(page, { Advance: '413.01' });
  await page.keyboard.press('Enter');
  await seeText(page, 'The advance is more than the total');
  await fillIn(page, { Advance: 'Rs. 100/-' });
  await page.getByLabel('Delivery date', { exact: true }).fill('2030-02-01');
  await press(page, 'Save');
  const payment = page.getByRole('group', { name: 'Payment and delivery' });
  for (const text of ['01 Feb 2030', '₹100.00', '₹313.00']) await seeText(payment, text);

  const heading = page.getByRole('group', { name: 'Order number and status' });
  const steps = { 'Confirm order': 'Confirmed', 'Mark delivered': 'Delivered', 'Close order': 'Closed' };
  for (const [step, status] of Object.entries(steps)) {
    expect(await button(page, 'Cancel order').count()).toBe(status === 'Closed' ? 0 : 1);
    await press(page, step);
    if (status === 'Closed') await seeText(page, /^It still shows a balance of ₹313\.00\./);
    await answerDialog(page, step);
    await seeText(heading, status);
  }
  expect(await button(page, 'Set advance and delivery').count()).toBe(0);
  await expect
    .poll(() => owner.get(`/purchase-orders/${first.id}`))
    .toMatchObject({ status: 'closed', advance: 100, deliveryDate: '2030-02-01' });

  await press(page, 'Back');
  await page.getByRole('radio', { name: 'Open 1' }).click();
  await button(page, /^PO-0001/).waitFor({ state: 'hidden' });
  await press(page, /^PO-0002/);
  await press(page, 'Cancel order');
  await answerDialog(page, 'Cancel order');
  await seeText(heading, 'Cancelled');
  await press(page, 'Back');
  await seeText(page, 'No open orders');
});

test('shop settings mark every bad field at once, and save only what was changed', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const path = `/shops/${owner.shopId}`;
  const page = await showroom.openAs(owner);
  await visit(page, 'settings/shop');
  await fillIn(page, { 'Shop name': ' ', 'Default tax': '12abc', Wastage: '101', Terms: 'Half in advance.\nNo returns.' });
  await press(page, 'Save');
  for (const error of ['Shop name is required', 'Tax is not a number', 'Wastage must be between 0 and 100'])
    await seeText(page, error);
  expect(await field(page, 'Default tax').inputValue()).toBe('12abc');

  await owner.patch(path, { phone: '020 5550 1234' });
  await fillIn(page, {
    'Shop name': 'Tile Studio',
    'Default tax': '12%',
    Wastage: '7,5',
    'Valid for': '30',
    'Quotation number prefix': 'TS/',
  });
  await seeText(page, 'The next quotation will be TS/0001');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photo')]);
  await chooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg(600, 600, 'navy') });
  await button(page, 'Remove logo').waitFor();
  await field(page, 'Shop name').press('Enter');
  await page.getByRole('heading', { name: 'Tile Studio' }).waitFor();
  await expect
    .poll(() => owner.get(path))
    .toMatchObject({
      name: 'Tile Studio',
      taxPct: 12,
      wastagePct: 7.5,
      validityDays: 30,
      quotePrefix: 'TS/',
      terms: 'Half in advance.\nNo returns.',
      phone: '020 5550 1234',
    });
  const { logoPath } = await owner.get<Shop>(path);
  await expect.poll(async () => (await owner.call('GET', `/media/${logoPath}`)).status).toBe(200);
});

test('Analytics tells a failure from being offline, and recovers from both', async () => {
  const page = await showroom.openAs(await signUpOwner(showroom.server.url));
  await page.route(
    '**/analytics?*',
    (route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'The server failed' } }),
    { times: 1 },
  );
  await openFromMore(page, 'Analytics');
  await seeText(page, 'The figures could not be loaded');
  await press(page, 'Try again');
  await seeText(page, 'No revenue in this time');

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '7 days' }).click();
  await seeText(page, 'Analytics needs a connection');
  await page.context().setOffline(false);
  await seeText(page, 'Last 7 days, with tax');
});
