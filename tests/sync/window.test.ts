import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test, vi } from 'vitest';
import { isStored } from '@/services/quotations/isStored';
import { signUpOwner } from '../support/server';
import { boxesOfTile, setUpServer } from './support/fixtures';
import { DEAD_LINK, OPEN_LINK, syncedDevice, TestDevice } from './support/TestDevice';

vi.mock('@/config/sync', async (original) => ({ ...(await original()), HELD_QUOTATIONS: 4 }));

const server = setUpServer();
const LONG_AGO = '2020-01-01T00:00:00.000Z';
const ids = (rows) => rows.map(({ id }) => id).sort();

async function history() {
  const owner = await signUpOwner(server.url());
  const { id: customerId } = await owner.post('/customers', { id: randomUUID(), name: 'Meera' });
  let minute = 0;
  async function add(statuses, validUntil = '2999-01-01') {
    const [id, createdAt] = [randomUUID(), new Date(Date.parse(LONG_AGO) + 60_000 * minute++).toISOString()];
    await owner.post('/quotations', { id, customerId, createdAt, validUntil, lines: boxesOfTile(1) });
    for (const status of statuses) await owner.patch(`/quotations/${id}`, { status, at: createdAt });
    return { id };
  }
  async function order(status) {
    const quotation = await add(['sent', 'accepted']);
    const { id } = await owner.post('/purchase-orders', { id: randomUUID(), quotationId: quotation.id });
    await owner.patch(`/purchase-orders/${id}`, { status });
    return { id };
  }
  const inPlay = [await add([]), await add(['sent'])];
  const done = [await add(['sent'], '2020-02-01'), await add(['sent', 'rejected'])];
  const [unfinished] = [await order('confirmed'), await order('cancelled')];
  const newest = [];
  for (let count = 0; count < 4; count++) newest.push(await add(['sent', 'accepted']));
  return { owner, add, inPlay, done, unfinished, newest };
}

let shop;
beforeAll(async () => void (shop = await history()));

test('a device holds the newest quotations, and older ones and orders that are still in play', async () => {
  const { store } = await syncedDevice(server.url(), shop.owner);
  expect(ids(store.rows('quotations'))).toEqual(ids([...shop.inPlay, ...shop.newest]));
  expect(ids(store.rows('purchase-orders'))).toEqual([shop.unfinished.id]);
  expect(store.status()).toMatchObject({ firstSync: null, holdsAllHistory: false });
  expect(store.rows('quotations')[0]).not.toHaveProperty('lines');
});

test('an older quotation opens through the server, and is let go after the next start', async () => {
  const device = await syncedDevice(server.url(), shop.owner);
  const { id } = shop.done[1];
  device.link = DEAD_LINK;
  expect(await device.store.lookUp('quotations', id)).toEqual({ state: 'offline' });
  device.link = OPEN_LINK;
  await device.store.refresh();
  expect(await device.store.lookUp('quotations', id)).toMatchObject({ record: { status: 'rejected', lines: [{ qty: 1 }] } });
  for (const unknown of [randomUUID(), '../shops'])
    expect(await device.store.lookUp('quotations', unknown)).toEqual({ state: 'missing' });
  await device.store.refresh();
  expect(device.store.row('quotations', id)).toBeDefined();
  await (await device.restart()).refresh();
  expect([...device.disk.texts].join()).not.toContain(id);
});

test('a first sync that is cut short goes on from where it stopped, and misses nothing that changed meanwhile', async () => {
  const { owner, add, inPlay, newest } = await history();
  const device = new TestDevice(server.url(), owner);
  device.link = (request, deliver) => (request.params.before ? DEAD_LINK(request, deliver) : deliver());
  await (await device.restart()).refresh();
  expect(device.store.status()).toMatchObject({ firstSync: { done: 9 }, syncProblem: "Can't reach server, try again" });

  const added = await add([]);
  await owner.patch(`/quotations/${inPlay[0].id}`, { notes: 'Changed' });
  device.link = OPEN_LINK;
  await (await device.restart()).refresh();
  expect(ids(device.store.rows('quotations'))).toEqual(ids([...inPlay, ...newest.slice(1), added]));
  expect(device.store.row('quotations', inPlay[0].id).notes).toBe('Changed');
  expect(device.requests.filter(({ url, params }) => url === '/quotations' && params.order && !params.before)).toHaveLength(1);
});

test('on a link too weak for a full page, pages shrink until they get through', async () => {
  const device = new TestDevice(server.url(), shop.owner);
  const timedOut = Object.assign(new Error('Timed out'), { code: 'ETIMEDOUT' });
  device.link = (request, deliver) =>
    request.url === '/products' && request.params.limit > 200 ? Promise.reject(timedOut) : deliver();
  const store = await device.restart();
  for (let tries = 0; tries < 4; tries++) await store.refresh();
  expect(store.status()).toMatchObject({ firstSync: null, syncProblem: null });
});

test('rows that are left with no cursor are checked against the server, not trusted', async () => {
  const { a, draft, quotations } = await server.shop();
  const stray = { ...draft, id: randomUUID(), number: 'QT-0009' };
  const { ledger, cache, cursors } = a.store.replica;
  await ledger.transact(() =>
    ledger.commit([...cache.change('quotations', [stray]), cursors.all().map(([name]) => cursors.drop(name))]),
  );
  await a.store.refresh();
  expect(ids(await quotations())).toEqual(ids([draft, stray]));
});

test('work opened from a quotation that the device has let go is saved as an update of it', async () => {
  const { store } = await syncedDevice(server.url(), shop.owner);
  const { id } = shop.done[1];
  expect(store.row('quotations', id)).toBeUndefined();
  expect(await isStored(store, { id, baseUpdatedAt: LONG_AGO })).toBe(true);
  expect(await isStored(store, { id: randomUUID(), baseUpdatedAt: LONG_AGO })).toBe(false);
});
