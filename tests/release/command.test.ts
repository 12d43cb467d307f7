import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { afterAll, describe, expect, test } from 'vitest';
import { version } from '../../package.json';
import { settingsOf } from '../../server/src/commands/settings';
import { buildCommand } from '../support/command';
import { apiClient, PASSWORD, signUpOwner } from '../support/server';
import { listenAs, postOneOfEach } from '../support/shopSamples';

const command = await buildCommand();
afterAll(command.remove);
mkdirSync(join(command.folder, 'web'));
writeFileSync(join(command.folder, 'web/index.html'), '<p>the app');

test('--version and --help answer, and a mistyped command fails', async () => {
  expect(await command.run(['--version'])).toEqual({ code: 0, output: `${version}\n` });
  expect(await command.run(['--help'])).toEqual({ code: 0, output: expect.stringContaining('backup FOLDER') });
  expect(await command.run(['bakup', 'x'])).toEqual({ code: 1, output: expect.stringContaining('Cannot run "bakup x"') });
});

describe('settings', () => {
  test.each([
    [{ PORT: '80a' }, /^PORT must be a whole number/],
    [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, /unencrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY/],
    [{ HOST: '127.0.0.1.example.com' }, /unencrypted/],
    [{ TLS_CERT: 'cert.pem' }, /set together/],
    [{ TLS_CERT: 'package.json', TLS_KEY: 'package.json' }, /PEM certificate/],
    [{ TRUST_PROXY: 'nginx' }, /^TRUST_PROXY must be/],
    [{ PUBLIC_URL: 'shop.example.com' }, /^PUBLIC_URL must be/],
    [{ PUBLIC_URL: 'http://shop.example.com' }, /https/],
    [{ PUBLIC_URL: 'https://shop.example.com/app' }, /no path/],
    [{ SMTP_URL: 'smtp://mail.example.com' }, /MAIL_FROM/],
    [
      { DATABASE_URL: 'mysql://user:secret@db/shop' },
      /^DATABASE_URL must be an address that starts with postgres:\/\/ or postgresql:\/\/$/,
    ],
    [{ RATE_LIMIT_PER_MINUTE: '0' }, /^RATE_LIMIT_PER_MINUTE must be/],
  ])('%o is refused', (env, message) => {
    expect(() => settingsOf(env)).toThrow(message);
  });

  test('with none, it stays on this machine', () => {
    expect(settingsOf({ PORT: ' ' })).toMatchObject({ host: '127.0.0.1', port: 3000 });
  });
});

test('it serves the app and the API, keeps its data private, prints a reset link, and says when its port is taken', async () => {
  const DATA_DIR = join(command.scratch(), 'data');
  const server = await command.serve({ DATA_DIR });
  expect(await (await fetch(server.url)).text()).toBe('<p>the app');
  const owner = await signUpOwner(server.url);
  await postOneOfEach(owner);
  expect(await owner.get('/analytics')).toMatchObject({ conversionPct: 100 });
  const paths = ['.', ...readdirSync(DATA_DIR, { recursive: true })];
  expect(paths.filter((path) => statSync(join(DATA_DIR, path)).mode & 0o077)).toEqual([]);

  const PORT = new URL(server.url).port;
  const { output } = await command.run(['reset-link', owner.email.toUpperCase()], { DATA_DIR, PORT });
  const [page, token] = output.trim().split('#token=');
  expect(page).toBe(`${server.url}/app/reset`);
  expect(await apiClient(server.url).post('/auth/reset', { token, password: 'a new password' })).toMatchObject({
    uid: owner.uid,
  });
  expect(await command.run([], { PORT })).toEqual({
    code: 1,
    output: `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.\n`,
  });
  await owner.get('/openapi.json');
  await owner.call('GET', '/unknown');
  // No warning either, from Node or from a library.
  expect(await server.stop()).toEqual({ code: 0, output: `Retail Sales Quotation is at ${server.url}\n` });
});

test('SIGTERM lets a request finish, and sockets are told to come back', async () => {
  const server = await command.serve();
  const { token, email } = await signUpOwner(server.url);
  const { socket } = await listenAs(server.url, token);
  const slow = request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  slow.flushHeaders();
  await once(slow, 'continue');
  const stopped = server.stop();
  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
  expect(socket.active).toBe(true);
  const [response] = await once(slow.end(JSON.stringify({ email, password: PASSWORD })), 'response');
  expect(await json(response)).toMatchObject({ role: 'owner' });
  expect((await stopped).code).toBe(0);
});

describe('TLS', () => {
  test('with a certificate it speaks only TLS, with HSTS, to requests and sockets', async () => {
    const folder = command.scratch();
    const subject = '-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
    const options = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key.pem -out cert.pem ${subject}`;
    execFileSync('openssl', options.split(' '), { cwd: folder, stdio: 'ignore' });
    const { url } = await command.serve({ TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') });
    const ca = readFileSync(join(folder, 'cert.pem'), 'utf8');
    for (const [path, statusCode] of [
      ['/health', 200],
      ['/app/', 200],
      ['/products', 401],
    ]) {
      const [response] = await once(get(url + path, { ca, agent: false }), 'response');
      expect([response.resume().statusCode, response.headers['strict-transport-security']]).toEqual([
        statusCode,
        'max-age=31536000',
      ]);
    }
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
    const socket = io(url, { ca, transports: ['websocket'], reconnection: false });
    expect((await new Promise((resolve) => socket.on('connect_error', resolve))).data.code).toBe('unauthorized');
    socket.close();
  });

  test("behind a proxy it sends HSTS, refuses what came in the clear, and believes only the proxy's own word on the address", async () => {
    const anyone = apiClient((await command.serve({ TRUST_PROXY: 'true', RATE_LIMIT_PER_MINUTE: '1' })).url);
    const from = (addresses, protocol = 'https') =>
      anyone.call('GET', '/health', undefined, { 'x-forwarded-for': addresses, 'x-forwarded-proto': protocol });
    expect((await from('127.0.0.2')).headers.get('strict-transport-security')).toBe('max-age=31536000');
    expect([(await from('127.0.0.9, 127.0.0.2')).status, (await from('127.0.0.3')).status]).toEqual([429, 200]);
    expect((await from('127.0.0.4', 'http')).body.code).toBe('tls_required');
  });
});
