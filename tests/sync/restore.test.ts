import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { RESOURCES, rowOf } from '@/services/sync/resources';
import { backUp, restore } from '../../server/src/commands/backup';
import { startServer } from '../support/server';
import { boxesOfTile, shopWithTwoDevices, tilePhoto } from './support/fixtures';

async function shopWithBackup() {
  const scratch = mkdtempSync(join(tmpdir(), 'quotation-restore-'));
  let server = await startServer();
  onTestFinished(async () => {
    await server.close();
    rmSync(scratch, { recursive: true });
  });
  const shop = await shopWithTwoDevices(server.url);
  await backUp(server, join(scratch, 'backup'));
  async function loseTheDisk() {
    await server.close();
    const dataDir = join(scratch, 'data');
    await restore({ dataDir }, join(scratch, 'backup'));
    server = await startServer({ dataDir, port: Number(new URL(server.url).port) });
    // A connection that was kept open to the old server fails once.
    await expect.poll(async () => (await shop.owner.call('GET', '/health')).status).toBe(200);
  }
  return { ...shop, loseTheDisk };
}

async function expectConverged(owner, devices) {
  for (const { store } of [...devices, ...devices]) await expect.poll(() => store.exchange.syncAll()).toBe(true);
  for (const resource of RESOURCES) {
    const rows = new Set((await owner.get(`/${resource}`)).items.map(rowOf));
    for (const { store } of devices) expect([new Set(store.rows(resource)), store.unsent()]).toEqual([rows, []]);
  }
}

test('after a restore, devices give back what the server lost, once, and an edit that waited still applies', async () => {
  const { a, b, owner, draft, quotations, loseTheDisk } = await shopWithBackup();
  const { store } = a;
  const photo = await store.photos.add(await tilePhoto());
  const product = await store.create('products', { id: randomUUID(), name: 'Carrara', price: 50, photoPaths: [photo] });
  const { id: customerId } = await store.create('customers', { id: randomUUID(), name: 'Arjun' });
  const lost = await store.create('quotations', { id: randomUUID(), customerId, lines: boxesOfTile(2) });
  await store.update('quotations', draft.id, { status: 'sent', lines: boxesOfTile(6) });
  await store.update('quotations', draft.id, { status: 'accepted' });
  const order = await store.create('purchase-orders', { id: randomUUID(), quotationId: draft.id, advance: 100 });
  await store.update('purchase-orders', order.id, { status: 'confirmed' });
  await Promise.all([store.refresh(), store.uploads.sendAll()]);
  await b.store.refresh();
  const [accepted] = await quotations();

  await loseTheDisk();
  await store.update('quotations', lost.id, { lines: boxesOfTile(3), baseUpdatedAt: lost.updatedAt });
  await expectConverged(owner, [b, a]);
  await store.uploads.sendAll();

  expect(await quotations()).toMatchObject([
    { ...accepted, updatedAt: expect.any(String), statusLog: accepted.statusLog.map(({ status, at }) => ({ status, at })) },
    { id: lost.id, number: 'QT-0002', customerId, lines: [{ qty: 3 }] },
  ]);
  expect(b.store.rows('purchase-orders')).toMatchObject([{ id: order.id, number: 'PO-0001', status: 'confirmed', advance: 100 }]);
  expect(b.store.row('products', product.id).photoPaths).toEqual([photo]);
  expect((await owner.call('GET', `/media/${photo}`)).status).toBe(200);
  expect([store.status().notices, b.store.status().notices]).toEqual([[], []]);
});

test('each device is told when a quotation that was given back has another number', async () => {
  const { a, b, owner, loseTheDisk } = await shopWithBackup();
  const { id } = await a.store.create('quotations', { id: randomUUID(), lines: boxesOfTile(2) });
  await expectConverged(owner, [a, b]);
  await loseTheDisk();
  await owner.post('/quotations', { id: randomUUID() });
  await expectConverged(owner, [a, b]);
  for (const { store } of [a, b]) {
    expect(store.status().notices).toMatchObject([{ about: { id }, message: expect.stringContaining('QT-0002 is now QT-0003') }]);
  }
});

test.for([
  ['given back', false, 'Cash only', []],
  ['reported to the owner, once a number has been taken', true, null, [{ about: { resource: 'shops' } }]],
])('shop settings that a restore lost are %s', async ([, numbered, terms, notices]) => {
  const { a, b, owner, loseTheDisk } = await shopWithBackup();
  await a.store.update('shops', owner.shopId, { terms: 'Cash only' });
  await expectConverged(owner, [a, b]);
  await loseTheDisk();
  if (numbered) await owner.post('/quotations', { id: randomUUID() });
  await expectConverged(owner, [b, a]);
  expect([b.store.rows('shops')[0].terms, a.store.status().notices, b.store.status().notices]).toMatchObject([
    terms,
    notices,
    [],
  ]);
});
