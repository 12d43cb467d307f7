import { newProduct } from '@quotation/domain/records/product';
import { newQuotation } from '@quotation/domain/records/quotation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { newId } from '@/services/newId';
import { readSession } from '@/services/session/savedSession';
import { thisDevice } from '@/services/session/thisDevice';
import { DeviceStore } from '@/services/sync/DeviceStore';
import { signInOffline, testWriter } from '@/testing/renderInShop';
import { deviceStorage } from './storage';

const MB = 1024 * 1024;
const rows = () => Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__);

/** Android cannot read a row past 2 MB, the app config allows 256 MB in all, and half a character does not survive the bridge. */
function expectWithinAndroidLimits() {
  const sizes = rows().map(([key, value]) => Buffer.byteLength(key + value));
  expect(Math.max(...sizes)).toBeLessThan(2 * MB);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(256 * MB);
  expect(rows().filter(([, value]) => !value.isWellFormed())).toEqual([]);
}

async function restart() {
  const { serverUrl, login } = await readSession();
  const store = new DeviceStore(thisDevice, { serverUrl, ...login.account }, {});
  await store.load();
  return store;
}

beforeEach(() => AsyncStorage.clear());

test('a value too long for one row is read back whole, and leaves no parts behind', async () => {
  const long = `x${'🙂'.repeat(300_000)}${'श'.repeat(700_000)}`;
  for (const value of [long, `${long}!`, '\u0001["looks like parts"]']) {
    await deviceStorage.write([[['note', value]]]);
    expectWithinAndroidLimits();
    expect((await deviceStorage.entries('no'))[0][1] === value).toBe(true);
  }
  await deviceStorage.write([[['note', null]]]);
  expect(rows()).toEqual([]);
});

test('a long value that fails halfway leaves the one before it', async () => {
  const [before, after] = ['a'.repeat(900_000), 'b'.repeat(900_000)];
  await deviceStorage.write([[['note', before]]]);
  AsyncStorage.multiSet
    .mockImplementationOnce(AsyncStorage.multiSet.getMockImplementation())
    .mockRejectedValueOnce(new Error('Full'));
  await expect(deviceStorage.write([[['note', after]]])).rejects.toThrow('Full');
  expect((await deviceStorage.read(['note']))[0] === before).toBe(true);
});

test('5,000 products, 2,000 quotations and queued photos are all readable after a restart with no network', async () => {
  const product = newProduct({ id: newId(), name: 'Carrara', price: 50 }, testWriter);
  const lines = Array.from({ length: 20 }, () => ({ nameSnapshot: 'Carrara 600 × 600', unit: 'box', unitPrice: 50, qty: 7 }));
  const quotation = newQuotation({ id: newId(), lines, notes: 'श'.repeat(4000) }, testWriter);
  const copies = (record, length) => Array.from({ length }, () => ({ ...record, id: newId() }));
  const quotations = copies(quotation, 2000);
  await signInOffline({ rows: { products: copies(product, 5000), quotations } });
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(new Uint8Array([0xff, 0xd8, 0xff]));
  const path = await (await restart()).photos.add({ fullUri: picked.uri, thumbUri: picked.uri });
  picked.delete();
  expectWithinAndroidLimits();

  AsyncStorage.multiGet.mockClear();
  const store = await restart();
  expect(AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys).length).toBeLessThan(200);
  expect([store.rows('products').length, store.rows('quotations').length]).toEqual([5000, 2000]);
  expect(await store.lookUp('quotations', quotations[1999].id)).toEqual({ state: 'ready', record: quotations[1999] });
  expect([store.photos.uploadState(path).state, await store.photos.forDocument(path)]).toEqual([
    'waiting',
    { src: 'data:image/jpeg;base64,/9j/', bytes: 3 },
  ]);
  expect(await store.photos.uri(path, 'full')).toContain(Paths.document.uri);
});
