import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { copyTables } from '../../server/src/db/copy';
import { migrate, MIGRATIONS } from '../../server/src/db/migrations';
import { openPostgres } from '../../server/src/db/postgres';
import { openSqlite } from '../../server/src/db/sqlite';
import { buildCommand } from '../support/command';
import { newDatabase } from '../support/eitherDatabase';
import { addSalesperson, apiClient, signUpOwner, startServer } from '../support/server';
import { listenAs, postCustomer, postOneOfEach, readAll, readWholeShop } from '../support/shopSamples';

const [command, postgres] = await Promise.all([buildCommand(), startPostgres()]);
afterAll(() => command.remove().finally(postgres.stop));
const soon = (read) => expect.poll(read, { timeout: 20_000 });

// Both start at once on an empty database.
const env = { DATABASE_URL: postgres.url, DATA_DIR: command.scratch() };
const [first, second] = await Promise.all([command.serve(env), command.serve(env)]);

test('two processes give unique numbers, apply a retry once, and let no reader miss a row', async () => {
  const { token } = await signUpOwner(first.url);
  const clients = [first, second].map(({ url }) => apiClient(url, token));
  const ids = Array.from({ length: 40 }, () => randomUUID());
  let writing = true;
  const writes = Promise.all(ids.flatMap((id) => clients.map((client) => client.post('/quotations', { id })))).finally(
    () => (writing = false),
  );
  const seen = [];
  while (writing) seen.push(...(await readAll(clients[0], 'quotations', seen.at(-1)?.updatedAt)));
  await writes;
  seen.push(...(await readAll(clients[1], 'quotations', seen.at(-1)?.updatedAt)));
  expect(seen.map(({ number }) => Number(number.slice(3)))).toEqual(ids.map((_, index) => index + 1));
});

test("each process delivers the other's changes, and ends a removed member's socket there", async () => {
  const owner = await signUpOwner(first.url);
  const sales = await addSalesperson(second.url, owner);
  const [here, there] = [await listenAs(first.url, owner.token), await listenAs(second.url, sales.token)];
  const made = [await postCustomer(owner), await postCustomer(sales)].map(({ id }) => id).sort();
  for (const { heard } of [here, there]) {
    await soon(() => heard.flatMap(({ resource, id }) => (resource === 'customers' ? [id] : [])).sort()).toEqual(made);
  }
  await owner.patch(`/members/${sales.uid}`, { status: 'removed' });
  await soon(() => there.socket.connected).toBe(false);
});

test('an absent database is a 503, and both processes and their sockets carry on when it is back', async () => {
  const owner = await signUpOwner(first.url);
  const [steady, dropped] = [await listenAs(second.url, owner.token), await listenAs(second.url, owner.token)];
  let reconnected = 0;
  for (const { socket } of [steady, dropped]) socket.once('connect', () => reconnected++);
  await postgres.interrupt(async () => {
    dropped.socket.io.engine.close();
    await new Promise((resolve) => dropped.socket.io.once('reconnect', resolve));
    for (const answer of [await owner.call('GET', '/health'), await owner.call('POST', '/quotations', { id: randomUUID() })]) {
      expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    const refused = await command.run([], env);
    expect(refused).toEqual({
      code: 1,
      output: expect.stringMatching(/^Cannot use the database at DATABASE_URL: .*ECONNREFUSED/),
    });
    expect(refused.output).not.toContain(new URL(postgres.url).password);
  });
  await soon(() => reconnected).toBe(2);
  // A hint sent before the processes have found each other again is lost.
  await soon(() => postCustomer(owner).then(() => [steady, dropped].map(({ heard }) => heard.at(-1)))).toMatchObject([
    { resource: 'customers' },
    { resource: 'customers' },
  ]);
});

test('its backup restores into PostgreSQL and into SQLite', async () => {
  const owner = await signUpOwner(first.url);
  await postOneOfEach(owner);
  const backup = join(command.scratch(), 'backup');
  expect((await command.run(['backup', backup], env)).code).toBe(0);
  for (const DATABASE_URL of [await newDatabase(postgres.url), undefined]) {
    const place = { DATABASE_URL, DATA_DIR: command.scratch() };
    expect((await command.run(['restore', backup], place)).code).toBe(0);
    const restored = await command.serve(place);
    expect(await readWholeShop(apiClient(restored.url, owner.token))).toEqual(await readWholeShop(owner));
    expect((await restored.stop()).code).toBe(0);
  }
});

test.each(['may', 'may not'])('a database of format 1 opens whole, for a user who %s add extensions', async (right) => {
  const dataDir = command.scratch();
  cpSync(join(import.meta.dirname, 'formats/1'), dataDir, { recursive: true });
  const { now, email, password, shop } = JSON.parse(readFileSync(join(dataDir, 'expected.json'), 'utf8'));
  const address = new URL(await newDatabase(postgres.url));
  if (right === 'may not') {
    const admin = openPostgres(address.href);
    await sql`create user plain password 'plain'; grant create on schema public to plain`.execute(admin.db).finally(admin.close);
    address.username = address.password = 'plain';
  }
  const [sample, old] = [openSqlite(join(dataDir, 'quotations.sqlite')), openPostgres(address.href)];
  await migrate(old, MIGRATIONS.slice(0, 1));
  await copyTables(sample.db, old.db).finally(() => Promise.all([sample.close(), old.close()]));

  const { url, close } = await startServer({ dataDir, databaseUrl: address.href, now: () => now });
  onTestFinished(close);
  const owner = apiClient(url, (await apiClient(url).post('/auth/login', { email, password })).token);
  expect(await readWholeShop(owner)).toMatchObject(shop);
  expect((await owner.get('/quotations?order=newest&q=QT-0002')).items).toMatchObject([{ number: 'QT-0002' }]);
});
