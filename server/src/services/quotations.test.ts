import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { addSalesperson, signUpOwner } from '../../../tests/support/server';
import { boxesOfTile, postCustomer, postQuotation } from '../../../tests/support/shopSamples';

const { url, clock } = await serverForFile();

test('works out every figure itself, and takes tax and validity from the shop', async () => {
  const owner = await signUpOwner(url);
  const byArea = boxesOfTile(1, { unitPrice: 50, coverageSqftPerBox: 15, areaSqft: 100, lineTotal: 1 });
  const { status, body } = await owner.call('POST', '/quotations', {
    id: randomUUID(),
    lines: [byArea, boxesOfTile(6.5)],
    discountPct: 10,
    total: 1,
  });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    number: 'QT-0001',
    status: 'draft',
    validUntil: '2027-01-21',
    subtotal: 1000,
    taxes: [{ taxPct: 18, amount: 162 }],
    total: 1062,
  });
  expect(body.lines[0]).toMatchObject({ qty: 7, boxes: 7, lineTotal: 350 });
});

test('numbers have no gap or repeat under concurrent, repeated and refused creates', async () => {
  const owner = await signUpOwner(url);
  const ids = Array.from({ length: 20 }, () => randomUUID());
  await Promise.all(
    [...ids, ...ids].flatMap((id) => [
      owner.post('/quotations', { id }),
      owner.call('POST', '/quotations', { id: randomUUID(), customerId: id }),
    ]),
  );
  await owner.patch(`/shops/${owner.shopId}`, { quotePrefix: 'TT/27/' });
  await owner.post('/quotations', { id: randomUUID() });
  const { items } = await owner.get('/quotations');
  expect(items.map(({ number }) => number)).toEqual([
    ...ids.map((_, index) => `QT-${String(index + 1).padStart(4, '0')}`),
    'TT/27/0021',
  ]);
});

describe('statuses', () => {
  test('an incomplete quotation stays a draft', async () => {
    const owner = await signUpOwner(url);
    const draft = await postQuotation(owner, { customerId: null });
    expect(await owner.call('PATCH', `/quotations/${draft.id}`, { status: 'sent' })).toMatchObject({
      status: 422,
      body: { field: 'customerId' },
    });
    expect(await owner.get(`/quotations/${draft.id}`)).toEqual(draft);
  });

  test('a sent quotation is frozen', async () => {
    const owner = await signUpOwner(url);
    const sent = await postQuotation(owner, {}, 'sent');
    await owner.patch(`/customers/${sent.customerId}`, { name: 'Renamed' });
    await owner.patch(`/shops/${owner.shopId}`, { name: 'Renamed', taxPct: 5 });
    for (const [patch, code] of [
      [{ notes: 'late', baseUpdatedAt: sent.createdAt }, 'not_a_draft'],
      [{ status: 'sent' }, 'status_repeated'],
      [{ status: 'sent', lines: [boxesOfTile(1)] }, 'sent_elsewhere'],
      [{ status: 'draft' }, 'status_forbids'],
    ]) {
      expect(await owner.call('PATCH', `/quotations/${sent.id}`, patch)).toMatchObject({ status: 409, body: { code } });
    }
    expect(await owner.get(`/quotations/${sent.id}`)).toEqual(sent);
  });

  test("expiry follows the shop's day in every read, and an acceptance made in time stands", async () => {
    const owner = await signUpOwner(url);
    const { id } = await postQuotation(owner, { validUntil: '2027-03-31' }, 'sent');
    for (const [now, status, counts] of [
      ['2027-03-31T18:29:59Z', 'sent', { sent: 1, expired: 0 }],
      ['2027-03-31T18:30:00Z', 'expired', { sent: 0, expired: 1 }],
    ]) {
      clock.now = Date.parse(now);
      const read = await owner.get(`/quotations/${id}`);
      expect([read.status, read.statusLog.at(-1).status]).toEqual([status, status]);
      expect((await owner.get('/quotations')).items).toEqual([read]);
      expect(await owner.get(`/quotations?order=newest&status=draft,${status}`)).toMatchObject({ items: [read], counts });
      expect(await owner.get('/quotations?order=newest&q=asha&status=rejected')).toMatchObject({ items: [], counts });
    }
    expect((await owner.call('PATCH', `/quotations/${id}`, { status: 'accepted' })).status).toBe(409);
    expect(await owner.patch(`/quotations/${id}`, { status: 'accepted', at: '2027-03-31T18:00:00Z' })).toMatchObject({
      status: 'accepted',
    });
  });
});

describe('two people on one draft', () => {
  async function editedByColleague() {
    const owner = await signUpOwner(url);
    const draft = await postQuotation(owner);
    const path = `/quotations/${draft.id}`;
    const theirs = await (
      await addSalesperson(url, owner)
    ).patch(path, { lines: [boxesOfTile(8)], baseUpdatedAt: draft.updatedAt });
    return { owner, draft, path, theirs };
  }

  test('an edit, or a sending with no content, from an older version is refused', async () => {
    const { owner, draft, path, theirs } = await editedByColleague();
    for (const patch of [{ notes: 'mine' }, { status: 'sent' }]) {
      expect(await owner.call('PATCH', path, { ...patch, baseUpdatedAt: draft.updatedAt })).toMatchObject({
        status: 409,
        body: { code: 'stale' },
      });
    }
    expect(await owner.get(path)).toEqual(theirs);
  });

  test("what was printed wins, and the colleague's edit becomes a new draft", async () => {
    const { owner, draft, path } = await editedByColleague();
    const customerSnapshot = { name: 'As printed', phone: '', email: null, address: null };
    await owner.patch(path, { status: 'sent', lines: draft.lines, customerSnapshot, baseUpdatedAt: draft.updatedAt });
    expect((await owner.get('/quotations')).items).toMatchObject([
      { number: 'QT-0002', status: 'draft', duplicatedFromId: draft.id, subtotal: 800 },
      { number: 'QT-0001', status: 'sent', subtotal: 1000, customerSnapshot },
    ]);
  });

  test('no copy is made of equal content, or when the sending is refused', async () => {
    const { owner, draft, path, theirs } = await editedByColleague();
    expect((await owner.call('PATCH', path, { status: 'sent', lines: [], baseUpdatedAt: draft.updatedAt })).status).toBe(422);
    await owner.patch(path, { status: 'sent', lines: theirs.lines, baseUpdatedAt: draft.updatedAt });
    expect((await owner.get('/quotations')).items).toHaveLength(1);
  });
});

test('search finds numbers, references and customers, and takes wildcards as text', async () => {
  const owner = await signUpOwner(url);
  const customer = await postCustomer(owner, { name: 'José 5% Stone' });
  const draft = await postQuotation(owner, { customerId: customer.id });
  const sent = await postQuotation(
    owner,
    { customerId: customer.id, printedAsId: 'abcdef12-0000-4000-8000-000000000000' },
    'sent',
  );
  await owner.patch(`/customers/${customer.id}`, { name: 'Meera', phone: '90000 11111' });
  const found = async (q) => (await owner.get(`/quotations?order=newest&q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);
  for (const q of ['qt-0001', ' MEERA ', '+91 9000011111']) expect(await found(q), q).toEqual([draft.id]);
  for (const q of ['jose', '5%', 'ABCD-EF12', '9845012345']) expect(await found(q), q).toEqual([sent.id]);
  for (const q of ['m%a', 'mee_a', "' or 1=1 --", '!', '\\']) expect(await found(q), q).toEqual([]);
});

describe('purchase orders', () => {
  test('one is made from an accepted quotation, with its lines, and marks it', async () => {
    const owner = await signUpOwner(url);
    const order = (quotationId) => owner.call('POST', '/purchase-orders', { id: randomUUID(), quotationId, advance: 100 });
    expect((await order((await postQuotation(owner, {}, 'sent')).id)).body.code).toBe('not_accepted');
    const accepted = await postQuotation(owner, {}, 'sent', 'accepted');
    const [made, second] = (await Promise.all([order(accepted.id), order(accepted.id)])).sort((a, b) => a.status - b.status);
    expect(made.body).toMatchObject({ number: 'PO-0001', status: 'open', lines: accepted.lines, total: 1180, advance: 100 });
    expect(second).toMatchObject({ status: 409, body: { code: 'order_exists' } });
    expect((await owner.get(`/quotations?updatedSince=${accepted.updatedAt}`)).items).toMatchObject([
      { purchaseOrderId: made.body.id },
    ]);

    const move = async (patch) => (await owner.call('PATCH', `/purchase-orders/${made.body.id}`, patch)).status;
    expect([await move({ status: 'closed' }), await move({ advance: 2000 }), await move({ status: 'cancelled' })]).toEqual([
      409, 422, 200,
    ]);
    expect((await order(accepted.id)).status).toBe(409);
    expect((await owner.get('/purchase-orders?order=newest')).counts).toMatchObject({ open: 0, cancelled: 1 });
  });
});
