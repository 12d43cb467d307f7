import compress from '@fastify/compress';
import { LIMITS } from '@quotation/domain/limits';
import AsyncLock from 'async-lock';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { constants } from 'node:zlib';
import { sharedCommits } from './db/sharedCommits';
import type { Storage } from './db/storage';
import { guardRoutes } from './plugins/access';
import { readInput } from './plugins/input';
import { sendLiveUpdates } from './plugins/liveUpdates';
import { describeRoutes } from './plugins/openApi';
import { answerWithProblems, logFailure, sendProblem } from './plugins/problems';
import { setSecurityHeaders } from './plugins/securityHeaders';
import { sweepRegularly } from './plugins/sweeping';
import { aboutRoutes } from './routes/about';
import { analyticsRoutes } from './routes/analytics';
import { deletionRoutes } from './routes/deletionRequests';
import { joiningRoutes } from './routes/joining';
import { mediaRoutes } from './routes/media';
import { recordRoutes } from './routes/records';
import { signInRoutes } from './routes/signIn';
import { webAppRoutes } from './routes/webApp';
import type { Backend } from './services/backend';
import { smtpMailer, type MailSettings } from './services/mail';
import { passwordsAt, type PasswordCost } from './services/secrets';
import { newThrottles } from './services/throttles';

const USUAL_CALLS_PER_MINUTE = 3000;
const REQUEST_TIMEOUT_MS = 120_000;
const ROUTES = [aboutRoutes, signInRoutes, joiningRoutes, recordRoutes, mediaRoutes, analyticsRoutes, deletionRoutes];

export interface AppOptions {
  /** The built web app. Without it only the API is served. */
  webDir?: string;
  publicUrl?: string;
  mail?: MailSettings;
  tls?: { cert: Buffer; key: Buffer };
  /** Which peers are the TLS proxy in front. */
  trustProxy?: FastifyServerOptions['trustProxy'];
  callsPerMinute?: number;
  logger?: FastifyServerOptions['logger'];
  /** For tests, as is `passwordCost`. No setting reaches either. */
  now?: () => number;
  passwordCost?: PasswordCost;
}

export interface QuotationServer {
  app: FastifyInstance;
  backend: Backend;
}

function backendFor(app: FastifyInstance, storage: Storage, options: AppOptions): Backend {
  const unfinished = new Set<Promise<void>>();
  app.addHook('onClose', async () => void (await Promise.all(unfinished)));
  return {
    ...storage,
    now: options.now ?? Date.now,
    publicUrl: () => options.publicUrl ?? (app.server.listening ? app.listeningOrigin : 'http://localhost'),
    mailer: options.mail && smtpMailer(options.mail),
    passwords: passwordsAt(options.passwordCost),
    throttles: newThrottles(options.callsPerMinute ?? USUAL_CALLS_PER_MINUTE),
    turns: new AsyncLock({ maxPending: Infinity }),
    commit: sharedCommits(storage.db),
    announcements: new EventEmitter(),
    inBackground(what, work) {
      const done: Promise<void> = setImmediate()
        .then(work)
        .catch((error: unknown) => logFailure(app.log, what, error))
        .finally(() => unfinished.delete(done));
      unfinished.add(done);
    },
  };
}

/** Closing the app leaves the storage open. */
export function buildApp(storage: Storage, options: AppOptions = {}): QuotationServer {
  const app: FastifyInstance = Fastify({
    ...(options.tls && { https: options.tls }),
    trustProxy: options.trustProxy,
    logger: options.logger,
    // A URL can hold a customer's name or phone.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendProblem,
  });
  const backend = backendFor(app, storage, options);

  answerWithProblems(app);
  setSecurityHeaders(app, Boolean(options.tls ?? options.trustProxy));
  readInput(app);
  describeRoutes(app);
  sendLiveUpdates(app, backend);
  sweepRegularly(app, backend);
  app.register(compress, {
    globalDecompression: false,
    threshold: 16 * 1024,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
  });
  app.register(async (guarded) => {
    guardRoutes(guarded, backend);
    const api = guarded.withTypeProvider<ZodTypeProvider>();
    for (const addRoutes of ROUTES) addRoutes(api, backend);
    if (options.webDir) webAppRoutes(api, options.webDir);
  });
  return { app, backend };
}
