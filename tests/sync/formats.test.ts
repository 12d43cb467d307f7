import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { readCopy } from '@/services/editor/readCopy';
import { WorkingCopies } from '@/services/editor/WorkingCopies';
import { startStandIn } from '../../server/src/standIn/startStandIn';
import { apiClient } from '../support/server';
import { whole } from './support/fixtures';
import { TestDevice } from './support/TestDevice';

// Each sample is a device's disk as a release left it: a synced draft, and unsent a product, its photo, a sent quotation and a
// working copy. A sample never changes. A new format adds one.
const SAMPLES = 'tests/sync/formats';

test.each(readdirSync(SAMPLES))('a device stored in format %s opens whole, and sends what was waiting', async (sample) => {
  const { url, owner, close } = await startStandIn();
  onTestFinished(close);
  const { texts, files } = JSON.parse(readFileSync(`${SAMPLES}/${sample}`, 'utf8').replaceAll('SERVER', url));
  const device = new TestDevice(url, owner);
  for (const [key, text] of Object.entries(texts)) device.disk.texts.set(key, text);
  for (const [name, base64] of Object.entries(files)) device.disk.files.set(name, Buffer.from(base64, 'base64'));

  const store = await device.restart();
  const held = await Promise.all(store.rows('quotations').map(({ id }) => whole(store, id)));
  expect(held.map(({ number, status, lines, total }) => [number, status, lines[0].nameSnapshot, total]).sort()).toEqual([
    [null, 'sent', 'Carrara', 413],
    ['QT-0001', 'draft', 'Transport', 1770],
  ]);
  const copies = new WorkingCopies(store.notes, null);
  await copies.load();
  expect(copies.unsaved().map((copy) => [copy.lines[0].amount, readCopy(copy).footer.total])).toEqual([['200.', 826]]);

  await store.refresh();
  await store.uploads.sendAll();
  const server = apiClient(url, owner.token);
  expect((await server.get('/quotations?order=newest&status=sent')).items).toMatchObject([{ total: 413 }]);
  const [product] = (await server.get('/products')).items;
  expect((await server.call('GET', `/media/${product.photoPaths[0]}`)).status).toBe(200);
});
