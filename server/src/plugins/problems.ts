import { RuleError } from '@quotation/domain/errors';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { codeOf, isStorageAway, isUniqueViolation } from '../db/failures';
import { notFound, Refusal } from '../services/refusals';

type Failure = Error & { statusCode?: number };

const RETRY_AFTER_S = 5;

/** Logs where it happened and its code, never its message: a database or a mail server may quote what users typed. */
export function logFailure(log: FastifyBaseLogger, what: string, error: unknown): void {
  const { name, stack = '', message } = error instanceof Error ? error : new Error();
  const frames = stack.replace(message, '').match(/(?<=^ +at ).*/gm);
  log.error({ error: name, code: codeOf(error), frames }, `Could not ${what}`);
}

/** Fastify's own refusals, in the API's words. */
function fromFramework(status: number): Refusal {
  if (status === 413) return new Refusal(413, { code: 'too_large', message: 'A request body can be at most 2 MB' });
  if (status === 415) return new Refusal(422, { code: 'invalid', message: 'Send the body as application/json' });
  if (status === 400) return new Refusal(422, { code: 'invalid', message: 'The request is malformed' });
  return [403, 404, 414].includes(status)
    ? notFound()
    : new Refusal(status, { code: 'refused', message: 'The request was refused' });
}

function refusalFor(error: Failure): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof RuleError) {
    return new Refusal(error.kind === 'conflict' ? 409 : 422, { code: error.code, message: error.message, field: error.field });
  }
  if (error.statusCode && error.statusCode < 500) return fromFramework(error.statusCode);
  if (isUniqueViolation(error))
    return new Refusal(409, { code: 'clash', message: 'That clashes with a change made at the same moment' });
  if (isStorageAway(error)) {
    const message = "The server's database or disk is unavailable. Try again shortly";
    return new Refusal(503, { code: 'unavailable', message }, RETRY_AFTER_S);
  }
  return new Refusal(500, { code: 'internal', message: 'Something went wrong on the server' });
}

export function sendProblem(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const { status, problem, retryAfterSeconds } = refusalFor(error);
  const clientHungUp = request.raw.socket.destroyed && codeOf(error) === 'ERR_STREAM_PREMATURE_CLOSE';
  if (status >= 500 && !clientHungUp) logFailure(request.log, `answer ${request.method} ${request.routeOptions.url}`, error);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).header('cache-control', 'no-store').type('application/json').send(problem);
}

/** Every refusal is `{code, message, field?}`. */
export function answerWithProblems(app: FastifyInstance): void {
  app.setErrorHandler<Failure>(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply));
}
