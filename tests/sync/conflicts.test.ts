import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { boxesOfTile, setUpServer, whole } from './support/fixtures';
import { OPEN_LINK, REPLIES_LOST } from './support/TestDevice';

const server = setUpServer();
const failure = (code) => ({ state: 'failed', problem: expect.objectContaining({ code }) });
const outline = (quotations) => quotations.map(({ status, lines }) => `${status} ${lines[0].qty}`);

/** As an editor that was opened on `draft` saves. */
function save({ store }, draft, qty, more = {}) {
  return store.update('quotations', draft.id, { lines: boxesOfTile(qty), baseUpdatedAt: draft.updatedAt, ...more });
}

async function sync(...devices) {
  for (const { store } of devices) await store.refresh();
}

test('a SKU taken on another device fails on the product, and editing it mends the write', async () => {
  const { a, b, owner } = await server.shop();
  await a.store.create('products', { id: randomUUID(), name: 'Carrara', price: 50, sku: 'CR-60' });
  const { id } = await b.store.create('products', { id: randomUUID(), name: 'Statuario', price: 70, sku: 'cr-60' });
  await b.store.update('products', id, { price: 75 });
  await sync(a, b);
  expect((await b.restart()).writeState('products', id)).toEqual(failure('sku_taken'));
  await b.store.update('products', id, { sku: 'ST-60' });
  await sync(b);
  expect(await owner.get(`/products/${id}`)).toMatchObject({ sku: 'ST-60', price: 75 });
  expect(b.store.unsent()).toEqual([]);
});

test('an editor that stays open never conflicts with its own saves, even across a restart', async () => {
  const { a, quotations } = await server.shop();
  const opened = await a.store.create('quotations', { id: randomUUID(), lines: boxesOfTile(1) });
  for (const qty of [2, 3, 4]) {
    await sync(a);
    await a.restart();
    await save(a, opened, qty);
  }
  await sync(a);
  expect(outline(await quotations())).toEqual(['draft 5', 'draft 4']);
});

test("it does conflict with a colleague's edit that was pulled meanwhile, even one hidden behind a lost reply", async () => {
  const { a, b, draft, quotations } = await server.shop();
  a.link = REPLIES_LOST;
  await save(a, draft, 6);
  await sync(a, b);
  await save(b, await whole(b.store, draft.id), 7);
  a.link = OPEN_LINK;
  await sync(b, a);
  await save(a, draft, 8);
  await sync(a);
  expect(a.store.writeState('quotations', draft.id)).toEqual(failure('stale'));
  expect(outline(await quotations())).toEqual(['draft 7']);
});

test.for([
  ['keeps theirs as a copy', (store, id) => store.keepAsCopy(id), ['draft 6', 'draft 8']],
  ['takes the other', (store, id) => store.discard('quotations', id), ['draft 6']],
])('of two people editing one draft, the later %s', async ([, choose, expected]) => {
  const { a, b, draft, quotations } = await server.shop();
  await save(a, draft, 6);
  await save(b, draft, 7);
  await sync(a, b);
  await save(b, draft, 8);
  expect([b.store.writeState('quotations', draft.id), (await whole(b.store, draft.id)).lines[0].qty]).toEqual([
    failure('stale'),
    8,
  ]);
  await choose(b.store, draft.id);
  await sync(b);
  expect(outline(await quotations())).toEqual(expected);
  expect([(await whole(b.store, draft.id)).lines[0].qty, b.store.unsent()]).toEqual([6, []]);
});

test('the same edit made on two devices is no conflict', async () => {
  const { a, b, draft } = await server.shop();
  await save(a, draft, 6);
  await save(b, draft, 6);
  await sync(a, b);
  expect(b.store.unsent()).toEqual([]);
});

test.for(['before', 'after'])(
  "Mark sent %s its own edit fails beats a colleague's edit, which is kept as a draft",
  async (when) => {
    const { a, b, draft, quotations } = await server.shop();
    await save(a, draft, 6);
    await save(b, draft, 7);
    await sync(a, ...(when === 'after' ? [b] : []));
    await save(b, draft, 7, { status: 'sent' });
    await sync(b);
    expect(outline(await quotations())).toEqual(['sent 7', 'draft 6']);
    expect(b.store.unsent()).toEqual([]);
  },
);

test.for(['the server', 'the device'])(
  'a draft sent elsewhere, as %s tells, becomes a sent quotation of its own',
  async (teller) => {
    const { a, b, draft, owner, quotations } = await server.shop();
    await save(a, draft, 6, { status: 'sent' });
    await sync(a, ...(teller === 'the device' ? [b] : []));
    const { id } = await save(b, draft, 7, { status: 'sent' });
    await b.store.update('quotations', id, { status: 'accepted' });
    const order = await b.store.create('purchase-orders', { id: randomUUID(), quotationId: id });
    await sync(b);

    const [, own] = await quotations();
    expect(outline(await quotations())).toEqual(['sent 6', 'accepted 7']);
    expect(own).toMatchObject({ printedAsId: draft.id, purchaseOrderId: order.id, customerSnapshot: { name: 'Meera' } });
    expect((await owner.get(`/quotations?order=newest&q=${draft.id.slice(0, 8)}`)).items).toHaveLength(2);
    expect(b.store.status()).toMatchObject({
      failed: 0,
      waiting: 0,
      notices: [{ about: { id: own.id }, message: expect.stringContaining('QT-0001 was already sent') }],
    });
  },
);

test('the same content sent and accepted on two devices is one quotation', async () => {
  const { a, b, draft, quotations } = await server.shop();
  for (const device of [a, b]) {
    await save(device, draft, 6, { status: 'sent' });
    await device.store.update('quotations', draft.id, { status: 'accepted' });
  }
  await sync(a, b);
  expect([outline(await quotations()), b.store.unsent()]).toEqual([['accepted 6'], []]);
});

test('an edit of a draft that was sent meanwhile loses nothing', async () => {
  const { a, b, draft, quotations } = await server.shop();
  await save(a, draft, 6, { status: 'sent' });
  await save(b, draft, 7);
  await sync(a, b);
  expect(b.store.writeState('quotations', draft.id)).toEqual(failure('not_a_draft'));
  expect(outline([await whole(b.store, draft.id)])).toEqual(['sent 6']);
  await b.store.keepAsCopy(draft.id);
  expect(await save(b, draft, 8)).toMatchObject({ status: 'draft', number: null, duplicatedFromId: draft.id });
  await sync(b);
  expect(outline(await quotations())).toEqual(['sent 6', 'draft 7', 'draft 8']);
});

test('a second purchase order fails on itself, and the quotation points at the first', async () => {
  const { a, b, draft } = await server.shop();
  await a.store.update('quotations', draft.id, { status: 'sent' });
  await a.store.update('quotations', draft.id, { status: 'accepted' });
  await sync(a, b);
  const [first, second] = await Promise.all(
    [a, b].map(({ store }) => store.create('purchase-orders', { id: randomUUID(), quotationId: draft.id })),
  );
  await sync(a, b);
  expect(b.store.writeState('purchase-orders', second.id)).toEqual(failure('order_exists'));
  expect(b.store.row('quotations', draft.id).purchaseOrderId).toBe(first.id);
  await b.store.discard('purchase-orders', second.id);

  await a.store.update('purchase-orders', first.id, { status: 'confirmed' });
  await b.store.update('purchase-orders', first.id, { status: 'confirmed', advance: 100 });
  await sync(a, b);
  expect([b.store.rows('purchase-orders'), b.store.unsent()]).toMatchObject([
    [{ number: 'PO-0001', status: 'confirmed', advance: 100 }],
    [],
  ]);
});
