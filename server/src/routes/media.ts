import multipart from '@fastify/multipart';
import type { StoredPhoto } from '@quotation/domain/api';
import { invalid } from '@quotation/domain/errors';
import { LIMITS } from '@quotation/domain/limits';
import { oneOf, photoPath, uuid } from '@quotation/domain/schemas/fields';
import { parseInput } from '@quotation/domain/schemas/parse';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { codeOf } from '../db/failures';
import type { Backend } from '../services/backend';
import { readPhoto, storePhoto } from '../services/photos';
import { Refusal } from '../services/refusals';
import { staffOf } from '../services/sessions';
import { unlessBlank, type Api } from './api';
import { shapeOf } from './replies';

const tags = ['media'];
const FORM = 'Send the photo as multipart/form-data, with one `file` and an optional `id`';
const formFields = z.object({ id: unlessBlank(uuid()) });
const formBody = {
  type: 'object',
  required: ['file'],
  properties: { id: { type: 'string', format: 'uuid' }, file: { type: 'string', contentMediaType: 'image/jpeg' } },
};
const JPEG = { content: { 'image/jpeg': { schema: {} } } };

async function readForm(request: FastifyRequest): Promise<{ id?: unknown; file?: Buffer }> {
  const form: { id?: unknown; file?: Buffer } = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') form.file = await part.toBuffer();
      else if (part.fieldname === 'id') form.id = part.value;
    }
  } catch (error) {
    if (codeOf(error) !== 'FST_REQ_FILE_TOO_LARGE') throw invalid('file', FORM);
    throw new Refusal(413, { code: 'too_large', message: 'A photo can be at most 1 MB', field: 'file' });
  }
  return form;
}

export function mediaRoutes(api: Api, backend: Backend): void {
  api.register(async (uploads) => {
    await uploads.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 200 } });
    const config = { formBody, replies: { 201: shapeOf('storedPhoto') } };
    uploads.post('/media', { schema: { tags, summary: 'Store a JPEG' }, config }, async (request): Promise<StoredPhoto> => {
      const { file, ...fields } = await readForm(request);
      if (!file) throw invalid('file', FORM);
      const { id = randomUUID() } = parseInput(formFields, fields);
      return { path: await storePhoto(backend, staffOf(request.caller).shopId, id, file) };
    });
  });

  const schema = {
    tags,
    summary: 'Get a photo, or its 400 px thumbnail',
    params: z.object({ path: photoPath }),
    querystring: z.object({ size: unlessBlank(oneOf('size', ['full', 'thumb'])) }),
  };
  api.get('/media/:path', { schema, config: { replies: { 200: JPEG } } }, async ({ caller, params, query }, reply) => {
    const photo = await readPhoto(backend, staffOf(caller).shopId, params.path, query.size ?? 'full');
    return reply.type('image/jpeg').send(photo);
  });
}
