import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { Refusal } from '../services/refusals';

const SELF = "'self'";
const MADE_ON_THE_DEVICE = ['data:', 'blob:'];

const directives = {
  defaultSrc: ["'none'"],
  // The QR decoder is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, ...MADE_ON_THE_DEVICE],
  fontSrc: [SELF, ...MADE_ON_THE_DEVICE],
  connectSrc: [SELF, ...MADE_ON_THE_DEVICE],
  mediaSrc: [SELF, 'blob:'],
  frameSrc: [SELF, 'blob:'],
  workerSrc: [SELF],
  manifestSrc: [SELF],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: [SELF],
};

export function setSecurityHeaders(app: FastifyInstance, overTls: boolean): void {
  // Fastify's own plugin would build this again for each request.
  const addHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: overTls && { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, () => done()));
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    // A proxy that also passes plain HTTP on must not put the API there.
    const inTheClear = overTls && request.headers['x-forwarded-proto'] === 'http';
    done(inTheClear ? new Refusal(403, { code: 'tls_required', message: 'Use the https:// address of this server' }) : undefined);
  });
}
