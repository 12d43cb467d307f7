import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildCommand } from '../support/command';
import { photoForm, signUpOwner, startServer } from '../support/server';
import { boxesOfTile, plainJpeg, postQuotation, readAll } from '../support/shopSamples';

const command = await buildCommand();
afterAll(command.remove);

describe('with 96 MB of heap', async () => {
  const { url } = await command.serve({ NODE_OPTIONS: '--max-old-space-size=96' });
  const owner = await signUpOwner(url);
  const lines = (count, more) => ({ lines: Array(count).fill(boxesOfTile(1, more)) });

  test.each([
    ['501 lines', '/quotations', lines(501), 422, /at most 500 lines/],
    ['600,000 empty lines', '/quotations', { lines: Array(600_000).fill({}) }, 422, /at most 500 lines/],
    [
      '25,000 bad measurements',
      '/quotations',
      lines(500, { measurements: { unit: 'ft', parts: Array(50).fill({}) } }),
      422,
      /Length is required/,
    ],
    ['a long name', '/customers', { name: 'n'.repeat(201) }, 422, /at most 200 characters/],
    ['a very long e-mail', '/customers', { name: 'n', email: `a@${'a.'.repeat(900_000)}` }, 422, /at most 254 characters/],
    ['long notes', '/quotations', { notes: 'n'.repeat(4001) }, 422, /at most 4,000 characters/],
    ['a NUL', '/customers', { name: 'a\0b' }, 422, /NUL/],
    ['a price of 10⁸', '/products', { name: 'n', price: 1e8 }, 422, /under 100,000,000/],
    ['a quantity past 10⁶', '/quotations', lines(1, { qty: 1e6 + 1 }), 422, /at most 1,000,000/],
    ['an area of 10³⁰⁸', '/quotations', lines(1, { unit: 'sqft', areaSqm: 1e308 }), 422, /at most 1,000,000/],
    ['a total of 10¹²', '/quotations', lines(1, { qty: 1e6, unitPrice: 1e6 }), 422, /under 1,000,000,000,000/],
    ['a short password', '/auth/signup', { email: 'a@example.com', password: '1234567' }, 422, /8 to 200/],
    ['a long password', '/auth/login', { email: 'a@example.com', password: 'p'.repeat(201) }, 422, /8 to 200/],
    ['a body past 2 MB', '/quotations', { notes: 'n'.repeat(2 * 1024 * 1024) }, 413, /at most 2 MB/],
    ['broken JSON', '/products', '{"name":', 422, /not valid JSON/],
    ['deep JSON', '/products', '['.repeat(500_000) + ']'.repeat(500_000), 422, /JSON object/],
  ])('%s is refused by name', async (_, path, fields, status, message) => {
    const answer = await owner.call('POST', path, typeof fields === 'string' ? fields : { id: randomUUID(), ...fields });
    expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(message)]);
  });

  test('a small file that claims 60,000 px is refused without being decoded', async () => {
    const jpeg = await plainJpeg();
    const sizeAt = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    for (const offset of [0, 2]) jpeg.writeUInt16BE(60_000, sizeAt + offset);
    expect((await owner.call('POST', '/media', photoForm(jpeg))).body.message).toMatch(/60000 × 60000/);
  });

  test('the largest quotations are stored and read back', async () => {
    for (let count = 0; count < 12; count++) await postQuotation(owner, lines(500, { note: 'n'.repeat(4000) }));
    expect(await readAll(owner, 'quotations')).toHaveLength(12);
  });
});

describe('a full disk', () => {
  test('refuses a write with 503, still serves reads, and takes the retry once there is room', async () => {
    const { url, backend, close } = await startServer({ logger: false });
    onTestFinished(close);
    const owner = await signUpOwner(url);
    const body = { id: randomUUID(), lines: Array(500).fill(boxesOfTile(1)) };
    const send = () => owner.call('POST', '/quotations', body, { 'idempotency-key': 'k' });
    await sql`pragma max_page_count = 1`.execute(backend.db);
    expect(await send()).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect(await readAll(owner, 'quotations')).toEqual([]);
    await sql`pragma max_page_count = 1000000`.execute(backend.db);
    expect(await send()).toMatchObject({ status: 201, body: { number: 'QT-0001' } });
  });

  test('refuses a photo with 503, and keeps no part of it', async () => {
    const { url } = await command.serve({}, ['bash', '-c', 'ulimit -f 600 && exec "$@"', 'bash']);
    const owner = await signUpOwner(url);
    const noise = await sharp(randomBytes(3_000_000), { raw: { width: 1000, height: 1000, channels: 3 } })
      .jpeg({ quality: 90 })
      .toBuffer();
    const id = randomUUID();
    expect((await owner.call('POST', '/media', photoForm(noise, id))).status).toBe(503);
    expect((await owner.call('GET', `/media/${id}.jpg`)).status).toBe(404);
  });
});
