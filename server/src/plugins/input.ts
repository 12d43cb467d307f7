import { invalid } from '@quotation/domain/errors';
import { refusalOf } from '@quotation/domain/schemas/parse';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { notFound } from '../services/refusals';

const UTF8 = new TextDecoder('utf-8', { fatal: true });

declare module 'fastify' {
  interface FastifyRequest {
    /** The JSON body as it came. */
    bodyText: string;
  }
}

/** Bodies are JSON, and each part of a request is checked by its route's zod schema. */
export function readInput(app: FastifyInstance): void {
  app.decorateRequest('bodyText', '');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    async (request: { bodyText: string }, bytes: Buffer) => {
      try {
        request.bodyText = UTF8.decode(bytes);
        // Schemas copy only the fields that they know, so a `__proto__` key reaches nothing.
        return bytes.length > 0 ? JSON.parse(request.bodyText) : undefined;
      } catch {
        throw invalid(undefined, 'The request body is not valid JSON in UTF-8');
      }
    },
  );

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    let compiled: z.ZodType | undefined;
    return (data: unknown) => {
      if (typeof data !== 'object' || !data || Array.isArray(data))
        return { error: invalid(undefined, 'The request body must be a JSON object') };
      const result = (compiled ??= z.compile(schema)).safeParse(data);
      if (result.success) return { value: result.data };
      return { error: httpPart === 'params' ? notFound() : refusalOf(result.error) };
    };
  });
}
