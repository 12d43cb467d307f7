import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ThumbnailFetcher } from '@/services/sync/ThumbnailFetcher';
import { setUpServer, tilePhoto } from './support/fixtures';
import { DEAD_LINK, OPEN_LINK } from './support/TestDevice';

const server = setUpServer();
const uploads = (request, path) => request.url === '/media' && request.data.get('id') === path.slice(0, -4);

test('a queued photo outlasts a restart and signing out, and then reaches the other device', async () => {
  const { a, b } = await server.shop();
  const photo = await tilePhoto();
  const path = await a.store.photos.add(photo);
  await a.store.close('cache');
  const { photos, uploads } = await a.restart();
  expect([photos.uploadState(path).state, (await photos.forDocument(path))?.src]).toEqual(['waiting', photo.thumbUri]);
  expect([await b.store.photos.uri(path, 'thumb'), b.store.status().offline]).toEqual([null, false]);

  const arrived = new Promise((resolve) => b.store.photos.watch(path, 'thumb', resolve));
  expect(await uploads.sendAll()).toBe(true);
  await arrived;
  expect((await b.store.photos.forDocument(path))?.src).toContain(';base64,/9j/');
  await a.store.close('cache');
  expect(a.disk.files.size).toBe(0);
});

test('a stuck photo holds up neither its product nor another photo', async () => {
  const { a, owner } = await server.shop();
  const [stuck, other] = [await a.store.photos.add(await tilePhoto()), await a.store.photos.add(await tilePhoto('red'))];
  const { id } = await a.store.create('products', { id: randomUUID(), name: 'Carrara', price: 50, photoPaths: [stuck, other] });
  let timeOut;
  a.link = (request, deliver) => (uploads(request, stuck) ? new Promise((_, reject) => (timeOut = reject)) : deliver());
  const all = a.store.uploads.sendAll();
  await Promise.all([a.store.refresh(), a.store.uploads.send(other)]);
  expect((await owner.get(`/products/${id}`)).photoPaths).toEqual([stuck, other]);
  expect((await owner.call('GET', `/media/${other}`)).status).toBe(200);

  timeOut(new Error('Timed out'));
  expect([await all, a.store.photos.uploadState(stuck).state, a.store.status().offline]).toEqual([false, 'failed', false]);
  a.link = OPEN_LINK;
  a.store.photos.retry(stuck);
  await expect.poll(() => a.store.photos.uploadState(stuck).state).toBe('synced');
});

test("a refused photo shows the server's message, is not sent again unasked, and can be given up", async () => {
  const { a } = await server.shop();
  const path = await a.store.photos.add({ fullUri: 'data:,broken', thumbUri: 'data:,broken' });
  await a.store.uploads.sendAll();
  await (await a.restart()).uploads.sendAll();
  expect(a.store.photos.uploadState(path)).toMatchObject({ problem: { message: expect.stringContaining('not a JPEG') } });
  expect(a.requests.filter((request) => uploads(request, path))).toHaveLength(1);
  await a.store.photos.discard(path);
  expect(a.store.status().failed).toBe(0);
});

async function catalogueOf(owner, count) {
  const jpeg = Buffer.from((await tilePhoto()).fullUri.split(',')[1], 'base64');
  const paths = [];
  for (let index = 0; index < count; index++) {
    paths.push(await owner.upload(jpeg));
    await owner.post('/products', {
      id: randomUUID(),
      name: 'Tile',
      price: 5,
      photoPaths: [paths[index]],
      archived: index === 0,
    });
  }
  return paths;
}

test("the catalogue's thumbnails are fetched ahead, once, and then serve offline", async () => {
  const { a, owner } = await server.shop();
  const paths = await catalogueOf(owner, 4);
  await a.store.refresh();
  for (let start = 0; start < 2; start++) {
    const { replica, photos } = await a.restart();
    await new ThumbnailFetcher(replica, photos).run(async () => true);
  }
  expect(a.requests.filter(({ url }) => url.startsWith('/media/'))).toHaveLength(3);
  a.link = DEAD_LINK;
  expect(await Promise.all(paths.map(async (path) => (await a.store.photos.uri(path, 'thumb')) !== null))).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('fetching ahead stops at its budget, and only photos that can be fetched again are dropped', async () => {
  const { a, owner } = await server.shop();
  const paths = await catalogueOf(owner, 6);
  await a.store.refresh();
  const { replica, photos } = a.store;
  await photos.uri(paths[1], 'full');
  const queued = await photos.add(await tilePhoto());
  const thumbBytes = (await owner.get(`/media/${paths[1]}?size=thumb`)).length;
  await new ThumbnailFetcher(replica, photos, { ahead: 100_000 + thumbBytes, most: 0 }).run(async () => true);
  const names = (await photos.files.list()).map(({ name }) => name);
  expect(names.sort()).toEqual([`full-${queued}`, `thumb-${queued}`, `thumb-${paths[5]}`, `thumb-${paths[4]}`].sort());
});
