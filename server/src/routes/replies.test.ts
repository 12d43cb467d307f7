import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { createGenerator } from 'ts-json-schema-generator';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { addSalesperson, PASSWORD, photoForm, signUpOwner } from '../../../tests/support/server';
import { plainJpeg, postOneOfEach } from '../../../tests/support/shopSamples';

const { url } = await serverForFile();
const owner = await signUpOwner(url);
const { paths, components } = await owner.get('/openapi.json');

test('replies.json follows from the types. After changing one, run this file with --update', async () => {
  const filepath = join(import.meta.dirname, 'replies.json');
  const { properties, definitions } = createGenerator({
    path: join(import.meta.dirname, 'replies.ts'),
    tsconfig: join(import.meta.dirname, '../../tsconfig.json'),
    topRef: false,
    encodeRefs: false,
    skipTypeCheck: true,
    // A later release may add fields.
    additionalProperties: true,
  }).createSchema('Replies');
  const text = JSON.stringify({ properties, definitions })
    .replaceAll('#/definitions/', '#/components/schemas/')
    .replaceAll('<unknown>', '');
  await expect(await format(text, { ...(await resolveConfig(filepath)), filepath })).toMatchFileSnapshot(filepath);
});

test('every route describes its reply, and real replies fit', async () => {
  const undescribed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { responses }]) =>
      Object.entries(responses).flatMap(([status, { content }]) => (content || status === '204' ? [] : `${method} ${path}`)),
    ),
  );
  expect(undescribed).toEqual([]);

  const { quotation, order } = await postOneOfEach(owner);
  await (await addSalesperson(url, owner)).post('/deletion-requests', { id: randomUUID(), password: PASSWORD });
  const lists = Object.keys(paths).filter((path) => paths[path].get && !path.includes('{'));
  for (const [method, path, body] of [
    ...lists.map((list) => ['get', list]),
    ['get', '/quotations?order=newest'],
    ['get', `/quotations/${quotation.id}`],
    ['get', `/products/${randomUUID()}`],
    ['patch', `/purchase-orders/${order.id}`, { advance: 5 }],
    ['post', '/auth/login', { email: owner.email, password: PASSWORD }],
    ['post', '/auth/reset', { email: owner.email }],
    ['post', '/members', { id: randomUUID(), email: 'new@example.com' }],
    ['post', '/media', photoForm(await plainJpeg())],
  ]) {
    const answer = await owner.call(method.toUpperCase(), path, body);
    const { responses } = paths[path.replace(/\?.*/, '').replace(/[\w-]{36}/, '{id}')][method];
    const { schema } = (responses[answer.status] ?? responses.default).content['application/json'];
    const described = JSON.stringify({ ...schema, $defs: components.schemas }).replaceAll('components/schemas', '$defs');
    const shape = z.fromJSONSchema(JSON.parse(described));
    expect([shape.safeParse(answer.body).error, shape.safeParse([]).success], path).toEqual([undefined, false]);
  }
});
