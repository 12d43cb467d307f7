import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HELD_QUOTATIONS } from '../../app/src/config/sync';
import { goOffline, goOnline } from '../support/offlineSteps';
import { signUpOwner } from '../support/server';
import { postCustomer, postQuotation } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, openFromMore, press, seeText } from '../support/steps';

const showroom = setUpShowroom();
const AT_ONCE = 50;

test("an order and a quotation too old for the device are listed from the server, also on their customer's page", async () => {
  const owner = await signUpOwner(showroom.server.url);
  const [dev] = [await postCustomer(owner, { name: 'Dev Patel' }), await postCustomer(owner, { name: 'Lata Iyer' })];
  const old = await postQuotation(owner, { customerId: dev.id, createdAt: '2020-01-01T00:00:00.000Z' }, 'sent', 'accepted');
  const order = { id: randomUUID(), quotationId: old.id };
  await owner.post('/purchase-orders', order);
  await owner.patch(`/purchase-orders/${order.id}`, { status: 'cancelled' });
  for (let made = 0; made < HELD_QUOTATIONS; made += AT_ONCE) {
    await Promise.all(Array.from({ length: AT_ONCE }, () => postQuotation(owner, { customerId: null, lines: [] })));
  }
  const page = await showroom.openAs(owner);

  await goOffline(page);
  await openFromMore(page, 'Purchase orders');
  await seeText(page, 'Older records need a connection');
  expect(await button(page, /^PO-/).count()).toBe(0);
  await goOnline(page);
  await page.getByRole('radio', { name: 'Cancelled 1' }).click();
  await press(page, /^PO-0001/);
  await seeText(page.getByRole('group', { name: 'Totals' }), '₹1,180.00');
  await press(page, 'Back');
  await press(page, 'Back');

  await openFromMore(page, 'Customers');
  await press(page, /^Lata Iyer/);
  await seeText(page, 'No quotations yet');
  await press(page, 'Back');
  await press(page, /^Dev Patel/);
  await button(page, /^QT-0001/).waitFor();
  await page.getByRole('radio', { name: 'Purchase orders' }).click();
  await button(page, /^PO-0001/).waitFor();
});
