import pg from 'pg';

const CHANNEL = 'quotation_events';
const RECONNECT_MS = 1000;

export interface RelayListener {
  message(text: string): void;
  /** The link is back, and whatever was sent while it was down is lost. */
  resumed(): void;
}

/** Carries short messages to every server process on one PostgreSQL database, the sender included. */
export interface Relay {
  send(text: string): Promise<void>;
  /** Gives the way to stop listening. */
  listen(listener: RelayListener): Promise<() => Promise<void>>;
}

export function relayThrough(pool: pg.Pool): Relay {
  return {
    async send(text) {
      await pool.query('select pg_notify($1, $2)', [CHANNEL, text]);
    },
    async listen(listener) {
      let client: pg.Client;
      let stopped = false;
      // A connection of its own: one taken from the pool would be lost to it whenever the database restarts.
      async function connect(): Promise<void> {
        client = new pg.Client(pool.options);
        client.on('notification', ({ payload = '' }) => listener.message(payload));
        client.on('error', () => {});
        client.once('end', () => setTimeout(reconnect, RECONNECT_MS).unref());
        await client.connect();
        await client.query(`listen ${CHANNEL}`);
      }
      function reconnect(): void {
        if (!stopped) connect().then(listener.resumed, () => client.end());
      }
      await connect();
      return () => {
        stopped = true;
        return client.end();
      };
    },
  };
}
