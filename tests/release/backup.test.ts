import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { buildCommand } from '../support/command';
import { apiClient, PASSWORD, signUpOwner, startServer } from '../support/server';
import { postOneOfEach, postQuotation, readAll, readWholeShop } from '../support/shopSamples';

const command = await buildCommand();
afterAll(command.remove);

async function serve(options) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

test('a backup made during writes restores whole into an empty folder, under a new epoch', async () => {
  const { url, dataDir } = await serve();
  const [owner, busy] = [await signUpOwner(url), await signUpOwner(url)];
  const { product } = await postOneOfEach(owner);
  const { inviteToken } = await owner.post('/members', { id: randomUUID(), email: 'new@example.com' });
  const reprice = (user) => user.call('PATCH', `/products/${product.id}`, { price: 5 }, { 'idempotency-key': 'k' });
  const repriced = await reprice(owner);
  const [before, { epoch, nextSince }] = [await readWholeShop(owner), await owner.get('/quotations')];

  const [backup, DATA_DIR] = [join(command.scratch(), 'monday'), command.scratch()];
  let backedUp;
  void command.run(['backup', backup], { DATA_DIR: dataDir }).then((result) => (backedUp = result));
  while (!backedUp) await postQuotation(busy);
  expect(backedUp).toEqual({ code: 0, output: `Backed up to ${backup} (shops: 2, photos: 1).\n` });
  expect((await command.run(['restore', backup], { DATA_DIR })).code).toBe(0);

  // The new machine's clock is behind the old one's.
  const restored = await serve({ dataDir: DATA_DIR, now: () => Date.parse(before.shops[0].createdAt) });
  const again = apiClient(restored.url, owner.token);
  expect(await readWholeShop(again)).toEqual(before);
  expect((await again.get('/quotations')).epoch).not.toBe(epoch);
  expect((await reprice(again)).body).toEqual(repriced.body);
  const next = await postQuotation(again);
  expect([next.number, await readAll(again, 'quotations', nextSince)]).toEqual(['QT-0002', [next]]);
  expect((await again.call('POST', '/auth/invite/accept', { token: inviteToken, password: PASSWORD })).status).toBe(422);

  const busyAgain = apiClient(restored.url, busy.token);
  const [[shop], quotations] = [await readAll(busyAgain, 'shops'), await readAll(busyAgain, 'quotations')];
  expect(quotations).toHaveLength(shop.nextQuoteNo - 1);

  const failure = (pattern) => ({ code: 1, output: expect.stringMatching(pattern) });
  expect(await command.run(['restore', backup], { DATA_DIR })).toEqual(failure(/already holds data/));
  expect(await command.run(['backup', backup], { DATA_DIR })).toEqual(failure(/is not empty/));
  expect(await command.run(['backup', 'new'], { DATA_DIR: 'mistyped' })).toEqual(failure(/does not exist/));
  rmSync(join(backup, 'backup.json'));
  expect(await command.run(['restore', backup])).toEqual(failure(/not a finished backup/));
});

// Each folder holds data as a release stored it, and what that release served from it. They are never made again.
const FORMATS = join(import.meta.dirname, 'formats');

test.each(readdirSync(FORMATS))('stored format %s opens, takes writes and restores', async (format) => {
  const { now, email, password, shop, keyed } = JSON.parse(readFileSync(join(FORMATS, format, 'expected.json'), 'utf8'));
  const [inPlace, restored] = [command.scratch(), command.scratch()];
  cpSync(join(FORMATS, format), inPlace, { recursive: true });
  expect((await command.run(['restore', join(FORMATS, format)], { DATA_DIR: restored })).code).toBe(0);
  for (const dataDir of [inPlace, restored]) {
    const { url } = await serve({ dataDir, now: () => now });
    const owner = apiClient(url, (await apiClient(url).post('/auth/login', { email, password })).token);
    expect(await readWholeShop(owner)).toMatchObject(shop);
    if (keyed) {
      expect((await owner.call('POST', '/quotations', keyed.body, { 'idempotency-key': keyed.key })).body).toMatchObject(
        keyed.reply,
      );
    }
    for (const resource of ['quotations', 'purchase-orders']) {
      for (const { id, number } of shop[resource]) {
        expect((await owner.get(`/${resource}?order=newest&q=${number}`)).items).toMatchObject([{ id }]);
      }
    }
    expect((await postQuotation(owner, {}, 'sent')).number).toBe(`QT-000${shop.quotations.length + 1}`);
  }
});
