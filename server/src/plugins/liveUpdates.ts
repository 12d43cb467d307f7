import type { ShopChange } from '@quotation/domain/api';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { Server } from 'socket.io';
import type { Backend } from '../services/backend';
import { Refusal } from '../services/refusals';
import { callerWith, staffOf } from '../services/sessions';

type Sockets = Server<Record<string, never>, { 'shop:changed': (change: ShopChange) => void }>;
type News = { shopId: string; change: ShopChange } | { endedSession: string };

/** A client sends nothing but its token. */
const LARGEST_MESSAGE_BYTES = 4096;
const ADMIT_RETRY_MS = 2000;

function admitMembers(io: Sockets, backend: Backend): void {
  async function roomsFor(token: unknown): Promise<string[]> {
    const caller = await callerWith(backend, typeof token === 'string' ? token : '');
    return [`shop ${staffOf(caller).shopId}`, `session ${caller.sessionId}`];
  }
  io.use(function admit(socket, next): void {
    roomsFor(socket.handshake.auth.token).then(
      async (rooms) => {
        await socket.join(rooms);
        next();
      },
      (error: unknown) => {
        if (error instanceof Refusal) next(Object.assign(new Error(error.problem.message), { data: error.problem }));
        // A refused client never tries again, so it is kept waiting while the database is away.
        else if (socket.conn.readyState === 'open') setTimeout(admit, ADMIT_RETRY_MS, socket, next).unref();
      },
    );
  });
  // A token that ended during the handshake was announced before this socket could hear it.
  io.on('connection', (socket) => void roomsFor(socket.handshake.auth.token).catch(() => socket.conn.close()));
}

/** Tells a shop's members of each committed change, for as long as their tokens last. */
export function sendLiveUpdates(app: FastifyInstance, backend: Backend): void {
  const io: Sockets = new Server(app.server, { serveClient: false, maxHttpBufferSize: LARGEST_MESSAGE_BYTES });
  const { relay, announcements } = backend;
  const thisProcess = randomUUID();
  admitMembers(io, backend);

  function deliver(news: News): void {
    if ('change' in news) io.to(`shop ${news.shopId}`).emit('shop:changed', news.change);
    else io.in(`session ${news.endedSession}`).disconnectSockets(true);
  }
  function spread(news: News): void {
    deliver(news);
    if (relay) backend.inBackground('reach the other server processes', () => relay.send(JSON.stringify([thisProcess, news])));
  }

  announcements.on('changed', (shopId, change) => spread({ shopId, change }));
  announcements.on('signedOut', (sessionIds) => sessionIds.forEach((endedSession) => spread({ endedSession })));

  let stopListening: (() => Promise<void>) | undefined;
  app.addHook('onReady', async () => {
    stopListening = await relay?.listen({
      message(text) {
        const [sender, news]: [string, News] = JSON.parse(text);
        if (sender !== thisProcess) deliver(news);
      },
      // With its transport closed a client comes back, proves its token and catches up. After a disconnect it would not.
      resumed: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
    });
  });
  app.addHook('preClose', async () => {
    io.engine.close();
    await stopListening?.();
  });
}
