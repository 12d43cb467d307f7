import { DAY_MS } from '@quotation/domain/calendar';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { addSalesperson, signUpOwner } from '../../../tests/support/server';
import { boxesOfTile, postCustomer, postProduct, postQuotation } from '../../../tests/support/shopSamples';
import { sweep } from './sweep';

const { url, clock, backend } = await serverForFile();

describe('retries', () => {
  test('a repeated create gives the stored record', async () => {
    const owner = await signUpOwner(url);
    const first = await postProduct(owner);
    expect(await postProduct(owner, { id: first.id.toUpperCase(), name: 'Other' })).toEqual(first);
    expect(await owner.post('/shops', { id: owner.shopId, name: 'Other' })).toMatchObject({ name: 'Test Tiles' });
  });

  test('a replayed update gets its first reply and undoes nothing, even months later', async () => {
    const owner = await signUpOwner(url);
    const path = `/products/${(await postProduct(owner)).id}`;
    const send = () => owner.call('PATCH', path, { price: 5 }, { 'idempotency-key': 'first' });
    const first = await send();
    await owner.patch(path, { price: 8 });
    expect((await send()).body).toEqual(first.body);
    clock.now += 80 * DAY_MS;
    await sweep(backend);
    expect(await send()).toMatchObject({ status: 200, body: { price: 8, updatedAt: first.body.updatedAt } });
    expect(await owner.get(path)).toMatchObject({ price: 8 });
  });

  test("each replayed write of a quotation gets its first reply, though the reply's lines were not kept", async () => {
    const owner = await signUpOwner(url);
    const [id, { id: customerId }] = [randomUUID(), await postCustomer(owner)];
    const byArea = boxesOfTile(1, { areaSqm: 14.4, coverageSqftPerBox: 15.5, priceIncludesTax: true, note: 'Only here' });
    const writes = [
      ['POST', '/quotations', { id, customerId, lines: [byArea, boxesOfTile(2)], discountAmount: 50 }],
      ['POST', '/quotations', { id, lines: [boxesOfTile(99)] }],
      ['PATCH', `/quotations/${id}`, { taxPct: 5 }],
      ['PATCH', `/quotations/${id}`, { lines: [boxesOfTile(3), byArea] }],
      ['PATCH', `/quotations/${id}`, { status: 'sent', lines: [byArea], taxPct: 12 }],
    ];
    async function sendAll() {
      const replies = [];
      for (const [n, write] of writes.entries()) replies.push((await owner.call(...write, { 'idempotency-key': `${n}` })).body);
      return replies;
    }
    const first = await sendAll();
    expect(first.map(({ lines }) => lines.length)).toEqual([2, 2, 2, 2, 1]);
    await owner.patch(`/shops/${owner.shopId}`, { taxPct: 28, validityDays: 1 });
    expect(await sendAll()).toEqual(first);
    const kept = await backend.db.selectFrom('write_keys').select('reply').where('record_id', '=', id).orderBy('id').execute();
    expect(kept.map(({ reply }) => reply.includes('Only here'))).toEqual([false, true, true, false, false]);
  });

  test('a key belongs to one user and one request, and only a success is remembered', async () => {
    const owner = await signUpOwner(url);
    const key = { 'idempotency-key': 'k' };
    const holder = await postProduct(owner, { sku: 'A' });
    const body = { id: randomUUID(), name: 'B', price: 1, sku: ' a ' };
    expect(await owner.call('POST', '/products', body, key)).toMatchObject({
      status: 409,
      body: { code: 'sku_taken', field: 'sku' },
    });
    await owner.patch(`/products/${holder.id}`, { sku: 'C' });
    expect((await owner.call('POST', '/products', body, key)).status).toBe(201);
    const other = { id: randomUUID(), name: 'D', price: 1 };
    expect(await owner.call('POST', '/products', other, key)).toMatchObject({ status: 422, body: { code: 'key_reused' } });
    expect((await (await addSalesperson(url, owner)).call('POST', '/products', other, key)).status).toBe(201);
  });
});

describe('cursors', () => {
  test('a reader that pages during writes misses none, while the clock stands still or runs back', async () => {
    const owner = await signUpOwner(url);
    const seen = [];
    let since = '';
    async function catchUp() {
      for (let more = true; more;) {
        const page = await owner.get(`/customers?limit=7&updatedSince=${since}`);
        seen.push(...page.items.map(({ id }) => id));
        [since, more] = [page.nextSince, page.hasMore];
      }
    }
    const written = [];
    for (let round = 0; round < 4; round++) {
      const [batch] = await Promise.all([Promise.all(Array.from({ length: 15 }, () => postCustomer(owner))), catchUp()]);
      written.push(...batch.map(({ id }) => id));
      clock.now -= 60_000;
    }
    await catchUp();
    expect(seen.sort()).toEqual(written.sort());
  });

  test('newest-first pages cover equal times once, and give the cursor to sync from', async () => {
    const owner = await signUpOwner(url);
    const made = await Promise.all(Array.from({ length: 7 }, () => postQuotation(owner, { customerId: null })));
    const pages = [await owner.get('/quotations?order=newest&limit=3')];
    while (pages.at(-1).nextBefore)
      pages.push(await owner.get(`/quotations?order=newest&limit=3&before=${pages.at(-1).nextBefore}`));
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(made.map(({ id }) => id).sort());
    const edited = await owner.patch(`/quotations/${made[0].id}`, { notes: 'later' });
    expect((await owner.get(`/quotations?updatedSince=${pages[0].nextSince}`)).items).toEqual([edited]);
  });

  test('a page of very large quotations ends early, and the next one carries on', async () => {
    const owner = await signUpOwner(url);
    const lines = Array.from({ length: 200 }, () => boxesOfTile(1, { note: 'n'.repeat(4000) }));
    for (let count = 0; count < 3; count++) await postQuotation(owner, { lines });
    const first = await owner.get('/quotations');
    const second = await owner.get(`/quotations?updatedSince=${first.nextSince}`);
    expect([first.items.length, first.hasMore, second.items.length, second.hasMore]).toEqual([2, true, 1, false]);
  });
});

test('the currency is fixed once a product exists', async () => {
  const owner = await signUpOwner(url);
  const path = `/shops/${owner.shopId}`;
  expect(await owner.patch(path, { currency: 'usd' })).toMatchObject({ currency: 'USD', taxLabel: 'Tax' });
  await postProduct(owner);
  expect(await owner.call('PATCH', path, { currency: 'INR' })).toMatchObject({ status: 409, body: { field: 'currency' } });
  expect(await owner.patch(path, { currency: 'USD', name: 'Still fine' })).toMatchObject({ name: 'Still fine' });
});
