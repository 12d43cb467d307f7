import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { keepInSync } from '@/services/sync/keepInSync';
import { signUpOwner, startServer } from '../support/server';
import { setUpServer, shopWithTwoDevices, tilePhoto } from './support/fixtures';
import { DEAD_LINK, OPEN_LINK, syncedDevice } from './support/TestDevice';

// Every wait here is far shorter than the pull that happens each minute, so none can pass by that.
const SOON = { timeout: 20_000 };
const server = setUpServer();
const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

const addProduct = (user) => user.post('/products', { id: randomUUID(), name: 'Carrara', price: 50 });
const pulls = (device) => device.requests.filter(({ url }) => url === '/members').length;

/** Gives the device's own events. A wrong token keeps the socket from opening. */
async function run(device, socketToken = device.user.token) {
  const events = {};
  const watch = (name) => (listener) => ((events[name] = listener), () => undefined);
  const before = pulls(device);
  cleanUps.push(keepInSync(device.store, { watchLink: watch('link'), watchFocus: watch('focus') }, socketToken));
  // One sync at the start, and one when the socket opens.
  await expect.poll(() => pulls(device) - before, SOON).toBe(socketToken === device.user.token ? 2 : 1);
  await device.store.exchange.syncAll();
  return events;
}

test("a save reaches a colleague's device unasked, with its photo, and another shop's device hears nothing", async () => {
  const { a, b } = await server.shop();
  const stranger = await syncedDevice(server.url(), await signUpOwner(server.url()));
  await Promise.all([run(a), run(b), run(stranger)]);
  stranger.requests.length = 0;
  const path = await a.store.photos.add(await tilePhoto());
  await expect.poll(() => a.store.photos.uploadState(path).state, SOON).toBe('synced');
  await a.store.create('products', { id: randomUUID(), name: 'Carrara', price: 50, photoPaths: [path] });
  await expect.poll(() => b.store.rows('products'), SOON).toMatchObject([{ name: 'Carrara' }]);
  await expect.poll(() => b.disk.files.size, SOON).toBe(1);
  expect(stranger.requests).toEqual([]);
});

test('without the socket a device catches up on focus and when the link returns', async () => {
  const { a, owner } = await server.shop();
  const events = await run(a, 'wrong');
  await addProduct(owner);
  events.focus();
  await expect.poll(() => a.store.rows('products').length, SOON).toBe(1);

  a.link = DEAD_LINK;
  events.link(false);
  expect(a.store.status().offline).toBe(true);
  await addProduct(owner);
  a.link = OPEN_LINK;
  events.link(true);
  await expect.poll(() => [a.store.rows('products').length, a.store.status().offline], SOON).toEqual([2, false]);
});

test('a device notices that the server is gone, and sends its queue by itself once it is back', async () => {
  const keeper = await startServer();
  cleanUps.push(() => keeper.close());
  const first = await startServer({ dataDir: keeper.dataDir });
  const { a, quotations } = await shopWithTwoDevices(first.url);
  await run(a);
  await first.close();
  await expect.poll(() => a.store.status().offline, SOON).toBe(true);
  const { id } = await a.store.create('quotations', { id: randomUUID() });

  const second = await startServer({ dataDir: keeper.dataDir, port: Number(new URL(first.url).port) });
  cleanUps.push(() => second.close());
  await expect.poll(() => a.store.row('quotations', id).number, SOON).toBe('QT-0002');
  expect(await quotations()).toHaveLength(2);
});

test("a removed member's device learns of it at once", async () => {
  const { b, owner } = await server.shop();
  await run(b);
  await owner.patch(`/members/${b.user.uid}`, { status: 'removed' });
  await expect.poll(() => b.unauthorized, SOON).toBeGreaterThan(0);
});
