import { createAdapter } from '@socket.io/postgres-adapter';
import type { ShopChange } from '@quotation/domain/api';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Backend } from '../services/backend';
import { Refusal } from '../services/refusals';
import { callerWith, staffOf } from '../services/sessions';
import { logFailure } from './problems';

type Hints = { 'shop:changed': (change: ShopChange) => void };

/** A client sends nothing but its token. */
const LARGEST_MESSAGE_BYTES = 4096;

/** Tells a shop's members of each committed change, for as long as their tokens last. */
export function sendLiveUpdates(app: FastifyInstance, backend: Backend): void {
  const io = new Server<Record<string, never>, Hints>(app.server, {
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
  });
  if (backend.pool) {
    io.adapter(
      createAdapter(backend.pool, { errorHandler: (error) => logFailure(app.log, 'reach the other server processes', error) }),
    );
  }

  async function roomsFor(token: unknown): Promise<string[]> {
    const caller = await callerWith(backend, typeof token === 'string' ? token : '');
    return [`shop ${staffOf(caller).shopId}`, `session ${caller.sessionId}`];
  }

  io.use((socket, next) => {
    roomsFor(socket.handshake.auth.token).then(
      async (rooms) => {
        await socket.join(rooms);
        next();
      },
      (error: unknown) => {
        const data = error instanceof Refusal ? error.problem : { code: 'unavailable', message: 'Try again shortly' };
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });
  // A token that ended during the handshake was announced before this socket could hear it.
  io.on('connection', (socket) => void roomsFor(socket.handshake.auth.token).catch(() => socket.disconnect(true)));

  backend.announcements.on('changed', (shopId, change) => io.to(`shop ${shopId}`).emit('shop:changed', change));
  backend.announcements.on('signedOut', (sessionIds) => {
    for (const id of sessionIds) io.in(`session ${id}`).disconnectSockets(true);
  });

  // Closing the transports, where disconnecting would tell clients not to come back.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => io.of('/').adapter.close());
}
