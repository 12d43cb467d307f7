import fastifyStatic from '@fastify/static';
import { extname } from 'node:path';
import { notFound } from '../services/refusals';
import type { Api } from './api';

const CONTENT_HASHED = /^(_expo\/static|assets)\//;
const PAGE = { schema: { hide: true }, config: { access: 'browser' }, compress: false } as const;

/** A path with no extension is one of the app's screens, which the page itself opens. */
export function webAppRoutes(api: Api, webDir: string): void {
  api.register(async (web) => {
    await web.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true, cacheControl: false });
    for (const path of ['/', '/app']) web.get(path, PAGE, (_, reply) => reply.redirect('/app/'));

    web.get<{ Params: { '*': string } }>('/app/*', PAGE, ({ params }, reply) => {
      const path = params['*'];
      if (/\0|\\|(^|\/)\.\.(\/|$)/.test(path)) throw notFound();
      const hashed = CONTENT_HASHED.test(path);
      reply
        .header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache')
        .header('vary', 'accept-encoding');
      return reply.sendFile(hashed || extname(path) ? path : 'index.html');
    });
  });
}
