import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { signUpOwner } from '../../../tests/support/server';

const folder = mkdtempSync(join(tmpdir(), 'quotation-web-'));
afterAll(() => rmSync(folder, { recursive: true }));
const FILES = {
  'outside.txt': 'private',
  'web/index.html': '<p>page',
  'web/sw.js': 'worker',
  'web/_expo/static/a.js': 'script',
  'web/_expo/static/a.js.br': brotliCompressSync('script'),
  'web/assets/__node_modules/fonts/a.ttf': 'font',
};
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(folder, name)), { recursive: true });
  writeFileSync(join(folder, name), content);
}
const { url, app } = await serverForFile({ webDir: join(folder, 'web'), callsPerMinute: 5 });
const FOR_EVER = 'public, max-age=31536000, immutable';

test.each([
  ['/', '<p>page', 'no-cache'],
  ['/app', '<p>page', 'no-cache'],
  ['/app/quotations/123/edit?q=a.b', '<p>page', 'no-cache'],
  ['/app/sw.js', 'worker', 'no-cache'],
  ['/app/_expo/static/a.js', 'script', FOR_EVER],
  ['/app/assets/__node_modules/fonts/a.ttf', 'font', FOR_EVER],
])('%s is served', async (path, content, caching) => {
  const response = await fetch(url + path);
  expect([await response.text(), response.headers.get('cache-control')]).toEqual([content, caching]);
});

test('the compressed copy goes to those who take it', async () => {
  const { headers } = await app.inject({ url: '/app/_expo/static/a.js', headers: { 'accept-encoding': 'gzip, br' } });
  expect(headers).toMatchObject({ 'content-encoding': 'br', 'content-type': expect.stringContaining('javascript') });
});

test.each(['/app/gone.js', '/app/assets/gone', '/app/assets/', '/app/..%2Foutside.txt', '/app/a%00.js', '/app//a.js'])(
  '%s is 404, and not cached',
  async (path) => {
    const reply = await app.inject(path);
    expect([reply.statusCode, reply.json().code, reply.headers['cache-control']]).toEqual([404, 'not_found', 'no-store']);
  },
);

test('the page may load nothing from another host, and run no inline script', async () => {
  const policy = (await app.inject('/app/')).headers['content-security-policy'];
  expect(policy.split(';')).toEqual(expect.arrayContaining(["default-src 'none'", "script-src 'self' 'wasm-unsafe-eval'"]));
  expect(policy).not.toMatch(/\*|https?:|wss?:/);
});

test("one user's calls are limited without holding up another's, or the app's files", async () => {
  const [busy, calm] = [await signUpOwner(url), await signUpOwner(url)];
  for (let count = 0; count < 4; count++) await busy.get('/products');
  const { status, body, headers } = await busy.call('GET', '/products');
  expect([status, body.code, Number(headers.get('retry-after')) > 0]).toEqual([429, 'too_many', true]);
  expect([(await calm.call('GET', '/products')).status, (await busy.call('GET', '/app/')).status]).toEqual([200, 200]);
});
