import { may, type Permission } from '@quotation/domain/permissions';
import type { FastifyInstance } from 'fastify';
import type { Backend } from '../services/backend';
import { notSignedIn, wrongRole } from '../services/refusals';
import { callerWith, staffOf, type Caller } from '../services/sessions';
import { spend } from '../services/throttles';

/** `browser`: the web app's own files. `account`: signed in, with or without a shop. */
export type Access = 'browser' | 'anyone' | 'account' | 'member' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `member` unless given, so that a new route is closed until it says otherwise. */
    access?: Access;
    /** The JSON Schema of each good reply, by its status. The lowest status is sent unless the route sets another. */
    replies?: Record<number, object>;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Runs before the body is read, so that nobody can make the server parse what they may not send. */
export function guardRoutes(app: FastifyInstance, backend: Backend): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request, reply) => {
    const { access = 'member', replies = {} } = request.routeOptions.config;
    if (access === 'browser') return;
    reply.code(Number(Object.keys(replies)[0] ?? 200)).header('cache-control', 'no-store');
    if (access === 'anyone') return spend(backend.throttles.calls, request.ip, 'requests');

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    request.caller = await callerWith(backend, token);
    await spend(backend.throttles.calls, request.caller.accountId, 'requests');
    if (access === 'account') return;
    const { role } = staffOf(request.caller);
    if (access !== 'member' && !may(role, access)) throw wrongRole();
  });
}
