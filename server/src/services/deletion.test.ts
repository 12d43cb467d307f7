import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile, testDatabaseUrl } from '../../../tests/support/eitherDatabase';
import { addSalesperson, apiClient, PASSWORD, signUpOwner, startServer } from '../../../tests/support/server';
import { listenAs, postCustomer, postOneOfEach, postQuotation } from '../../../tests/support/shopSamples';
import { ALL_TABLES } from '../db/tables';
import { sweep } from './sweep';

const databaseUrl = await testDatabaseUrl();
const { url, backend, dataDir } = await serverForFile({ databaseUrl });
const askDeletion = (user, password = PASSWORD) => user.call('POST', '/deletion-requests', { id: randomUUID(), password });
const login = ({ email }) => apiClient(url).call('POST', '/auth/login', { email, password: PASSWORD });

async function allRows(tables = ALL_TABLES) {
  const rows = await Promise.all(tables.map((table) => backend.db.selectFrom(table).selectAll().orderBy('id').execute()));
  return JSON.stringify(rows).toLowerCase();
}

/** The names and bytes of every file in the data folder: the database, its log and the photos. */
function onDisk() {
  const files = readdirSync(dataDir, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  return files
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((file) => file + readFileSync(file, 'latin1'))
    .join()
    .toLowerCase();
}

test('a wrong password deletes nothing, and signs nobody out', async () => {
  const owner = await signUpOwner(url);
  expect(await askDeletion(owner, 'wrong')).toMatchObject({ status: 422, body: { field: 'password' } });
  await sweep(backend);
  expect((await owner.get('/shops')).items).toHaveLength(1);
});

test("an owner's request ends all access at once, and the sweep leaves no trace of the shop and another untouched", async () => {
  const other = await signUpOwner(url);
  await postOneOfEach(other, 'Keeper');
  const kept = ALL_TABLES.filter((table) => table !== 'deletion_requests');
  const before = await allRows(kept);

  const owner = await signUpOwner(url, { name: 'Zanzibar Tiles' }, 'zanzibar-owner@example.com');
  const sales = await addSalesperson(url, owner, 'zanzibar-sales@example.com');
  const { inviteToken } = await owner.post('/members', { id: randomUUID(), email: 'zanzibar-invited@example.com' });
  const made = [];
  for (let count = 0; count < 10; count++) made.push(await postOneOfEach(sales, 'Zanzibar'));
  // Enough for the search index to take them in. It keeps three letters at a time.
  const { id: customerId } = await postCustomer(sales, { name: 'Zanzibar ॐॐॐ' });
  for (let count = 0; count < 64; count++) await postQuotation(sales, { customerId });
  await owner.get('/analytics');
  const traces = [
    'zanzibar',
    Buffer.from('ॐॐ').toString('latin1').toLowerCase(),
    ...made.flatMap(({ photo, customer, quotation }) => [photo, customer.id, quotation.id]),
  ];
  const { socket } = await listenAs(url, sales.token);
  expect(onDisk()).toContain(made[0].photo);

  const { status, body: request } = await askDeletion(owner);
  expect([status, request.status]).toEqual([201, 'pending']);
  for (const user of [owner, sales])
    expect([(await user.call('GET', '/shops')).status, (await login(user)).status]).toEqual([401, 401]);
  expect((await apiClient(url).call('POST', '/auth/invite/accept', { token: inviteToken, password: PASSWORD })).status).toBe(422);
  await expect.poll(() => socket.connected).toBe(false);

  await sweep(backend);
  expect(await allRows(kept)).toBe(before);
  expect(await backend.db.selectFrom('deletion_requests').select(['id', 'status']).execute()).toEqual([
    { id: request.id, status: 'done' },
  ]);
  const disk = onDisk();
  expect(traces.filter((trace) => disk.includes(trace))).toEqual([]);
  const [{ photoPaths }] = (await other.get('/products')).items;
  expect((await other.call('GET', `/media/${photoPaths[0]}`)).status).toBe(200);
});

test("a salesperson's address is erased from every shop they worked in, and their quotations stay", async () => {
  const [former, owner, email] = [await signUpOwner(url), await signUpOwner(url), 'quixote@example.com'];
  await former.patch(`/members/${(await addSalesperson(url, former, email)).uid}`, { status: 'removed' });
  await owner.call('POST', '/members', { id: randomUUID(), email }, { 'idempotency-key': 'an earlier invitation' });
  const sales = await addSalesperson(url, owner, email);
  const quotation = await postQuotation(sales);

  const { body: request } = await askDeletion(sales);
  expect((await login(sales)).status).toBe(401);
  expect(await owner.get(`/members/${sales.uid}`)).toMatchObject({ email: '', status: 'removed' });
  expect(await owner.get(`/quotations/${quotation.id}`)).toEqual(quotation);
  expect((await owner.get('/deletion-requests')).items).toEqual([{ ...request, status: 'done' }]);
  expect((await owner.call('PATCH', `/deletion-requests/${request.id}`, {})).status).toBe(409);
  await sweep(backend);
  expect(((await allRows()) + onDisk()).includes('quixote')).toBe(false);
});

test('a server sweeps as it starts', async () => {
  const owner = await signUpOwner(url);
  await askDeletion(owner);
  const restarted = await startServer({ dataDir, databaseUrl });
  await restarted.close();
  expect(await backend.db.selectFrom('shops').select('id').where('id', '=', owner.shopId).execute()).toEqual([]);
});
