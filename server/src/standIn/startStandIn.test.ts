import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../../tests/support/server';
import { startStandIn } from './startStandIn';

const { url, owner, sales, switches, close } = await startStandIn();
afterAll(close);
const api = apiClient(url, sales.token);

test('its fixed users sign in to one empty shop', async () => {
  for (const [{ email, password, uid }, role] of [
    [owner, 'owner'],
    [sales, 'sales'],
  ]) {
    expect(await apiClient(url).post('/auth/login', { email, password })).toMatchObject({ uid, role, shopId: owner.shopId });
  }
  expect((await api.get('/products')).items).toEqual([]);
});

test('each switch takes effect, and can be turned back', async () => {
  const write = () => api.call('POST', '/quotations', { id: randomUUID() });
  switches.refusing = true;
  expect([(await write()).status, (await api.call('GET', '/quotations')).status]).toEqual([422, 200]);
  Object.assign(switches, { refusing: false, slowMs: 600_000 });
  await expect(fetch(`${url}/health`, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({ name: 'TimeoutError' });
  Object.assign(switches, { slowMs: 0, offline: true });
  await expect(write()).rejects.toThrow('fetch failed');
  switches.offline = false;
  await expect.poll(async () => (await write()).body.number).toBe('QT-0001');
});
