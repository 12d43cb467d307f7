import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { problemOf } from '@/services/problemOf';
import { signUpOwner } from '../support/server';
import { boxesOfTile, setUpServer, whole } from './support/fixtures';
import { DEAD_LINK, OPEN_LINK, REPLIES_LOST, syncedDevice } from './support/TestDevice';

const server = setUpServer();
const product = (fields = {}) => ({ id: randomUUID(), name: 'Carrara', price: 50, ...fields });
const answering = (status, type, data) => async (config) => ({ status, headers: { 'content-type': type }, data, config });
const problem = (status) => answering(status, 'application/json', JSON.stringify({ code: 'x', message: 'No' }));

test('a customer, a draft and an edit arrive in order across a dropped link and a restart, and the quantity never goes back', async () => {
  const { a, quotations } = await server.shop();
  const [customerId, id] = [randomUUID(), randomUUID()];
  await a.store.create('customers', { id: customerId, name: 'Arjun' });
  const { updatedAt } = await a.store.create('quotations', { id, customerId, lines: boxesOfTile(5) });
  await a.store.update('quotations', id, { lines: boxesOfTile(8), baseUpdatedAt: updatedAt });
  a.link = (request, deliver) => (request.url === '/customers' ? deliver() : DEAD_LINK(request, deliver));
  await a.store.exchange.send();

  const store = await a.restart();
  const seen = [];
  a.link = async (_, deliver) => {
    seen.push((await whole(store, id)).lines[0].qty);
    return deliver();
  };
  expect(store.row('quotations', id)).toMatchObject({ number: null, total: 4720 });
  await store.exchange.pull('quotations');
  await store.refresh();

  expect(new Set(seen)).toEqual(new Set([8]));
  expect((await quotations())[1]).toMatchObject({ id, number: 'QT-0002', customerId, lines: [{ qty: 8 }] });
  expect(store.status()).toMatchObject({ waiting: 0, failed: 0, offline: false });
});

test('two tabs that hold one queued draft make one quotation with one number', async () => {
  const owner = await signUpOwner(server.url());
  const first = await syncedDevice(server.url(), owner, undefined, true);
  const { id } = await first.store.create('quotations', { id: randomUUID(), lines: boxesOfTile(5) });
  const second = await syncedDevice(server.url(), owner, first.disk, true);
  await Promise.all([first.store.refresh(), second.store.refresh()]);
  expect([...first.bodies(), ...second.bodies()]).toHaveLength(1);
  for (const { store } of [first, second]) expect(store.rows('quotations')).toMatchObject([{ id, number: 'QT-0001' }]);
});

test('a replayed old update does not undo a newer one', async () => {
  const { a, b, owner } = await server.shop();
  const { id } = await a.store.create('products', product());
  await a.store.refresh();
  await b.store.refresh();
  a.link = REPLIES_LOST;
  await a.store.update('products', id, { price: 60 });
  await a.store.refresh();
  await b.store.update('products', id, { price: 70 });
  await b.store.refresh();
  a.link = OPEN_LINK;
  await a.store.refresh();
  expect([(await owner.get(`/products/${id}`)).price, a.store.row('products', id).price]).toEqual([70, 70]);
});

test('an update sends only what differs, and nothing when nothing does', async () => {
  const { a, draft } = await server.shop();
  const saved = await a.store.create('products', product({ brand: 'Kajaria' }));
  await a.store.update('products', saved.id, { ...saved, price: 60 });
  await a.store.update('products', saved.id, { ...saved, price: 60, name: ' Carrara ' });
  await a.store.update('quotations', draft.id, {
    ...draft,
    status: undefined,
    notes: 'Ground floor',
    baseUpdatedAt: draft.updatedAt,
  });
  await a.store.refresh();
  expect(a.bodies().slice(1)).toEqual([{ price: 60 }, { notes: 'Ground floor', baseUpdatedAt: draft.updatedAt }]);
});

test('what the device can tell is refused at once, on its field, and queues nothing', async () => {
  const { a, draft } = await server.shop();
  const { store } = a;
  await store.create('products', product({ sku: 'CR-60' }));
  await store.update('quotations', draft.id, { status: 'sent' });
  await store.update('quotations', draft.id, { status: 'accepted' });
  const order = await store.create('purchase-orders', { id: randomUUID(), quotationId: draft.id });
  expect(store.row('quotations', draft.id).purchaseOrderId).toBe(order.id);
  const refusals = await Promise.all(
    [
      store.create('products', product({ sku: ' cr-60 ' })),
      store.create('products', product({ name: ' ', price: -1 })),
      store.create('purchase-orders', { id: randomUUID(), quotationId: draft.id }),
      store.update('shops', draft.shopId, { currency: 'usd' }),
    ].map((save) => save.catch((error) => Object.keys(problemOf(error).fieldErrors).sort())),
  );
  expect(refusals).toEqual([['sku'], ['name', 'price'], ['quotationId'], ['currency']]);
  expect(store.status().waiting).toBe(3);
});

test.for([
  ['a Wi-Fi login page', answering(200, 'text/html', '<html>Log in</html>'), true],
  ["a proxy's 401", answering(401, 'text/html', 'Who are you?'), true],
  ["a proxy's 404", answering(404, 'text/html', 'Not here'), true],
  ['a 503', problem(503), true],
  ['a 500', problem(500), false],
  ['a 429', problem(429), false],
])('after %s a write still waits, and is sent later', async ([, link, offline]) => {
  const { a, owner } = await server.shop();
  const { id } = await a.store.create('products', product());
  a.link = link;
  expect(await a.store.exchange.send()).toBe(false);
  expect([a.store.writeState('products', id).state, a.store.status().offline, a.unauthorized]).toEqual(['waiting', offline, 0]);
  a.link = OPEN_LINK;
  await a.store.refresh();
  expect(await owner.get(`/products/${id}`)).toMatchObject({ price: 50 });
});

test('a write that the server keeps failing on holds up no other record', async () => {
  const { a } = await server.shop();
  const [bad, good] = [await a.store.create('products', product()), await a.store.create('products', product())];
  a.link = (request, deliver) => (request.data?.includes(bad.id) ? problem(500)(request) : deliver());
  await a.store.refresh();
  expect([bad, good].map(({ id }) => a.store.writeState('products', id).state)).toEqual(['waiting', 'synced']);
});

test('a refused customer holds back its quotation, and a refused product does not', async () => {
  const { a } = await server.shop();
  const { id: customerId } = await a.store.create('customers', { id: randomUUID(), name: 'Arjun' });
  const { id: productId } = await a.store.create('products', product());
  const held = await a.store.create('quotations', { id: randomUUID(), customerId });
  const free = await a.store.create('quotations', { id: randomUUID(), lines: [{ ...boxesOfTile(1)[0], productId }] });
  a.link = (request, deliver) => (request.method === 'post' && request.url !== '/quotations' ? problem(422)(request) : deliver());
  await a.store.refresh();
  expect([held, free].map(({ id }) => a.store.row('quotations', id).number)).toEqual([null, 'QT-0002']);
  a.link = OPEN_LINK;
  await a.store.retry('customers', customerId);
  await a.store.refresh();
  expect(a.store.row('quotations', held.id).number).toBe('QT-0003');
});

test("a salesperson's change to the shop fails with the role's message", async () => {
  const { b, draft } = await server.shop();
  await b.store.update('shops', draft.shopId, { taxPct: 5 });
  await b.store.refresh();
  expect(b.store.writeState('shops', draft.shopId)).toMatchObject({ problem: { message: 'Not allowed for your role' } });
  await b.store.discard('shops', draft.shopId);
  expect(b.store.rows('shops')[0].taxPct).toBe(18);
});

test('a save that storage refuses is reported and shows nowhere', async () => {
  const { a } = await server.shop();
  a.diskFull = true;
  const error = await a.store.create('products', product()).catch((thrown) => thrown);
  expect(problemOf(error).message).toMatch(/Free some storage space/);
  expect([a.store.rows('products'), a.store.status().storageProblem]).toEqual([[], error.message]);
  a.diskFull = false;
  await a.store.create('products', product());
  expect(a.store.status().storageProblem).toBeNull();
});

test('awaitNumber gives the number when it comes, and does not wait offline', async () => {
  const { a } = await server.shop();
  const { id } = await a.store.create('quotations', { id: randomUUID() });
  a.link = DEAD_LINK;
  await a.store.refresh();
  expect(await a.store.awaitNumber(id, 3_600_000)).toBeNull();
  a.link = OPEN_LINK;
  await a.store.exchange.pull('shops');
  const number = a.store.awaitNumber(id, 3_600_000);
  await a.store.refresh();
  expect(await number).toBe('QT-0002');
});

test("a second shop's user sees nothing of the first, whose unsent writes and notes survive signing out", async () => {
  const { a, draft, quotations } = await server.shop();
  await a.store.update('quotations', draft.id, { lines: boxesOfTile(8) });
  await a.store.notes.set('copy/1', 'half typed');
  await a.store.close('cache');
  expect([...a.disk.texts.values()].join()).not.toMatch(/Meera|Test Tiles/);

  const other = await syncedDevice(server.url(), await signUpOwner(server.url(), { name: 'Other' }), a.disk);
  expect([other.store.rows('quotations'), other.store.unsent(), await other.store.notes.entries('')]).toEqual([[], [], []]);
  await other.store.close('everything');

  await (await a.restart()).refresh();
  expect(await quotations()).toMatchObject([{ lines: [{ qty: 8 }] }]);
  expect(await a.store.notes.entries('copy/')).toEqual([['copy/1', 'half typed']]);
  await a.store.close('everything');
  expect([...a.disk.texts.keys()]).toEqual([]);
});

test('a row and a list keep their identity until they change', async () => {
  const { a, b } = await server.shop();
  const [one, two] = [await b.store.create('products', product()), await b.store.create('products', product())];
  await b.store.refresh();
  await a.store.refresh();
  const [rows, row] = [a.store.rows('products'), a.store.row('products', one.id)];
  await a.store.create('customers', { id: randomUUID(), name: 'Arjun' });
  await a.store.refresh();
  expect(a.store.rows('products')).toBe(rows);
  await b.store.update('products', two.id, { price: 1 });
  await b.store.refresh();
  await a.store.refresh();
  expect(a.store.rows('products')).not.toBe(rows);
  expect(a.store.row('products', one.id)).toBe(row);
});

test('replaying a queue writes to the disk in proportion to its length', async () => {
  const costs = [];
  for (const length of [50, 200]) {
    const { a, draft, quotations } = await server.shop();
    a.disk.charactersWritten = 0;
    for (let qty = 1; qty <= length; qty++) {
      await a.store.update('quotations', draft.id, { lines: boxesOfTile(qty), baseUpdatedAt: draft.updatedAt });
    }
    await a.store.refresh();
    expect(await quotations()).toMatchObject([{ lines: [{ qty: length }] }]);
    costs.push(a.disk.charactersWritten / length);
  }
  expect(costs[1]).toBeLessThan(costs[0] * 1.1);
});
