import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { shapeOf } from '../routes/replies';
import { definitions } from '../routes/replies.json';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The JSON Schema of a multipart body, which its route reads and checks by itself. */
    formBody?: object;
  }
}

const describeRoute: SwaggerTransform = (documented) => {
  const { schema, url } = jsonSchemaTransform(documented);
  const { access = 'member', replies, formBody } = documented.route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      ...(formBody && { consumes: ['multipart/form-data'], body: formBody }),
      'x-access': access,
      security: access === 'anyone' ? [] : [{ token: [] }],
      response: {
        ...Object.fromEntries(
          Object.entries(replies ?? {}).map(([status, shape]) => [status, { description: 'Done', ...shape }]),
        ),
        default: { description: 'A refusal', ...shapeOf('problem') },
      },
    },
  };
};

/** The document is made from the routes' schemas when it is first asked for. */
export function describeRoutes(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Retail Sales Quotation', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
        schemas: definitions as Record<string, object>,
      },
    },
    transform: describeRoute,
  });
}
