import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

const PROBLEM = {
  description: 'A refusal',
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { type: 'string' }, message: { type: 'string' }, field: { type: 'string' } },
};

const describeRoute: SwaggerTransform = (documented) => {
  const { schema, url } = jsonSchemaTransform(documented);
  const { access = 'member', success = 200, formBody } = documented.route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      ...(formBody && { consumes: ['multipart/form-data'], body: formBody }),
      'x-access': access,
      security: access === 'anyone' ? [] : [{ token: [] }],
      response: { [success]: { description: 'Done', ...(success === 204 && { type: 'null' }) }, default: PROBLEM },
    },
  };
};

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The JSON Schema of a multipart body, which its route reads and checks by itself. */
    formBody?: object;
  }
}

/** The document is made from the routes' schemas when it is first asked for. */
export function describeRoutes(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Retail Sales Quotation', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
}
