import axios, { AxiosHeaders, type AxiosResponse } from 'axios';
import { sql } from 'kysely';
import { SHOP_TABLES } from '../../../server/src/db/tables';
import { setImmediate } from 'node:timers/promises';
import type { Storage } from '../../../server/src/db/storage';
import { buildTestApp, openMemoryStorage } from '../../support/server';
import type { Request } from '../support/TestDevice';

const START = Date.parse('2027-01-06T06:00:00Z');

/** The real server on a database in memory and a stepped clock, called without sockets. */
export class SimServer {
  now = START;
  private busy = 0;
  private calls = 0;
  private running: ReturnType<typeof buildTestApp>;

  private constructor(private readonly storage: Storage) {
    this.running = this.build();
  }

  static async start(): Promise<SimServer> {
    return new SimServer(await openMemoryStorage());
  }

  private build(): ReturnType<typeof buildTestApp> {
    return buildTestApp(this.storage, { now: () => this.now });
  }

  rewindClock(): void {
    this.now = START;
  }

  async restart(): Promise<void> {
    await this.quiet();
    await this.running.app.close();
    this.running = this.build();
  }

  /** Gives the way to put the shop back as it is now, under a new epoch, as restoring a backup does. */
  async backUp(shopId: string): Promise<() => Promise<void>> {
    const { db } = this.storage;
    const tables: { name: (typeof SHOP_TABLES)[number]; rows: never[] }[] = [];
    for (const name of SHOP_TABLES)
      tables.push({ name, rows: await db.selectFrom(name).selectAll().where('shop_id', '=', shopId).execute() });
    return () =>
      db.transaction().execute(async (tx) => {
        await sql`pragma defer_foreign_keys = on`.execute(tx);
        for (const { name } of [...tables].reverse()) await tx.deleteFrom(name).where('shop_id', '=', shopId).execute();
        for (const { name, rows } of tables) if (rows.length > 0) await tx.insertInto(name).values(rows).execute();
        await tx.updateTable('shops').set({ epoch: 'restored' }).where('id', '=', shopId).execute();
      });
  }

  async close(): Promise<void> {
    await this.running.app.close();
    await this.storage.close();
  }

  /** Resolves when neither the server nor any device has work that it can get on with. */
  async quiet(): Promise<void> {
    do await setImmediate();
    while (this.busy > 0);
  }

  async call<T>(method: string, url: string, token?: string, body?: object): Promise<T> {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...(body && { 'content-type': 'application/json' }) };
    const { status, data } = await this.answer({ method, url, headers: new AxiosHeaders(headers), data: JSON.stringify(body) });
    if (status >= 300) throw new Error(`${method} ${url} gave ${status}: ${data}`);
    return data && JSON.parse(data);
  }

  async answer(config: Request): Promise<AxiosResponse> {
    this.busy++;
    try {
      const reply = await this.running.app.inject({
        method: config.method?.toUpperCase() as 'GET',
        url: axios.getUri({ url: config.url, params: config.params }),
        headers: config.headers.toJSON(true) as Record<string, string>,
        payload: config.data,
        // Sign-ups are limited by address.
        remoteAddress: `127.1.${(++this.calls >> 8) % 256}.${this.calls % 256}`,
      });
      const headers = { 'content-type': String(reply.headers['content-type']) };
      return { status: reply.statusCode, statusText: '', headers, data: reply.body, config };
    } finally {
      this.busy--;
    }
  }
}
