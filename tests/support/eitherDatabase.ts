import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll } from 'vitest';
import { startServer, type RunningServer, type ServerOptions } from './server';

/** A new, empty database on that PostgreSQL. */
export async function newDatabase(serverUrl: string): Promise<string> {
  const url = new URL(serverUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${url.pathname.slice(1)}`).finally(() => client.end());
  return url.href;
}

/** Undefined, which means SQLite, unless the tests were given a PostgreSQL in TEST_DATABASE_URL. */
export async function testDatabaseUrl(): Promise<string | undefined> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? newDatabase(serverUrl) : undefined;
}

export interface ClockedServer extends RunningServer {
  /** Stands still until a test moves it. */
  clock: { now: number };
}

/** One server for a test file, on whichever database is being tested. */
export async function serverForFile(options: ServerOptions = {}): Promise<ClockedServer> {
  const clock = { now: Date.parse('2027-01-06T06:00:00Z') };
  const server = await startServer({ databaseUrl: await testDatabaseUrl(), now: () => clock.now, ...options });
  afterAll(() => server.close());
  return { ...server, clock };
}
