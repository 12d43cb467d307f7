import { expect, test } from 'vitest';
import { dayOf, dayStart, showMoment } from '../shopTime';
import { newPurchaseOrder, patchedPurchaseOrder } from './purchaseOrder';
import { newQuotation } from './quotation';
import { patchedQuotation } from './quotationPatch';
import { withExpiry } from './quotationStatus';
import { newShop } from './shop';

const id = '3f9a21c7-0000-4000-8000-000000000001';
const start = '2027-03-20T06:00:00.000Z';
const late = '2027-04-05T06:00:00.000Z';
const shop = newShop({ id, name: 'Test Tiles', timeZone: 'Asia/Kolkata' }, start);
const customer = { name: 'Meera', phone: '', email: null, address: null };
const lines = [{ nameSnapshot: 'Tile', unit: 'box', unitPrice: 500, qty: 10 }];
const writer = (now) => ({ shop, uid: id, now });
const patch = (quotation, changes, now = start) => patchedQuotation(quotation, changes, writer(now), customer);
const draft = newQuotation({ id, customerId: id, lines, validUntil: '2027-03-31' }, writer(start));
const sent = patch(draft, { status: 'sent' });
const refusal = (code, field?) => expect.objectContaining(field ? { code, field } : { code });
const readAt = (instant) => withExpiry(sent, dayOf(instant, shop.timeZone), shop.timeZone);

test("a quotation is good through the end of its last day in the shop's zone", () => {
  expect(readAt('2027-03-31T18:29:59.000Z')).toBe(sent);
  const expired = readAt('2027-03-31T18:30:00.000Z');
  expect(expired.status).toBe('expired');
  expect(expired.statusLog.slice(2)).toEqual([{ status: 'expired', at: '2027-03-31T18:30:00.000Z', by: null }]);
});

test('days follow daylight saving, also where it skips midnight', () => {
  expect(dayStart('2027-03-28', 'Europe/London')).toBe('2027-03-28T00:00:00.000Z');
  expect(dayStart('2027-03-29', 'Europe/London')).toBe('2027-03-28T23:00:00.000Z');
  expect(showMoment(dayStart('2027-09-05', 'America/Santiago'), 'America/Santiago')).toBe('05 Sep 2027, 1:00 am');
});

test('an acceptance made offline in time stands, and a late one does not', () => {
  const accepted = patch(readAt(late), { status: 'accepted', at: '2027-03-30T06:00:00.000Z' }, late);
  expect(accepted.statusLog.map((entry) => entry.status)).toEqual(['draft', 'sent', 'accepted']);
  expect(() => patch(sent, { status: 'accepted' }, late)).toThrow(refusal('status_forbids'));
});

test("a device's clock is held between the previous status and now", () => {
  const now = '2027-03-21T06:00:00.000Z';
  const atFor = (at) => patch(sent, { status: 'rejected', at }, now).statusLog[2].at;
  expect([atFor('2001-01-01T00:00:00.000Z'), atFor(late)]).toEqual([start, now]);
});

test('only a complete draft can be sent, and only a draft edited', () => {
  expect(() => patch(draft, { status: 'sent', customerId: null })).toThrow(refusal('invalid', 'customerId'));
  expect(() => patch(draft, { status: 'sent', lines: [] })).toThrow(refusal('invalid', 'lines'));
  expect(() => patch(draft, { status: 'sent' }, late)).toThrow(refusal('invalid', 'validUntil'));
  expect(() => patch(draft, { status: 'accepted' })).toThrow(refusal('status_forbids'));
  expect(() => patch(sent, { notes: 'x' })).toThrow(refusal('not_a_draft'));
  expect(() => patch(sent, { status: 'sent', lines })).toThrow(refusal('status_repeated'));
  expect(() => patch(sent, { status: 'sent', notes: 'x' })).toThrow(refusal('sent_elsewhere'));
});

test('one kind of discount replaces the other', () => {
  expect(patch(patch(draft, { discountPct: 10 }), { discountAmount: 100 })).toMatchObject({ discountPct: 0, total: 4900 });
});

test('an accepted quotation gives one order, which moves one way', () => {
  const input = { id: 'order', quotationId: id };
  const accepted = patch(sent, { status: 'accepted' });
  expect(() => newPurchaseOrder(input, sent, writer(start))).toThrow(refusal('not_accepted'));
  expect(() => newPurchaseOrder(input, { ...accepted, purchaseOrderId: id }, writer(start))).toThrow(refusal('order_exists'));
  const order = newPurchaseOrder(input, accepted, writer(start));
  expect(order).toMatchObject({ status: 'open', lines: sent.lines, total: 5000 });
  expect(() => patchedPurchaseOrder(order, { advance: 5000.01 })).toThrow(refusal('invalid', 'advance'));
  expect(() => patchedPurchaseOrder({ ...order, status: 'delivered' }, { status: 'cancelled' })).toThrow(
    refusal('status_forbids'),
  );
});
