import { uuid } from '@quotation/domain/schemas/fields';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';
import type { WriteKey } from '../services/idempotency';
import { digest } from '../services/secrets';

export type Api = FastifyInstance<RawServerDefault, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

const KEY_LENGTH = 'An Idempotency-Key has 1 to 200 characters';

export const idParams = z.object({ id: uuid() });
export const keyHeaders = z.looseObject({ 'idempotency-key': z.string().min(1, KEY_LENGTH).max(200, KEY_LENGTH).optional() });

/** `?q=` means the same as no `q`. */
export function unlessBlank<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

export function writeKeyOf({ headers, method, url, bodyText }: FastifyRequest): WriteKey | undefined {
  const key = headers['idempotency-key'];
  return typeof key === 'string' ? { key, fingerprint: digest(`${method} ${url} ${bodyText}`) } : undefined;
}

/** For text that is JSON already. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
