import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { apiClient, PASSWORD, signUp, signUpOwner } from '../../../tests/support/server';
import { boxesOfTile, postOneOfEach, postQuotation } from '../../../tests/support/shopSamples';

const { url, app } = await serverForFile();
const { paths } = await apiClient(url).get('/openapi.json');
const RUNS = Number(process.env.ODD_INPUT_RUNS ?? 30);

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0',
    '\ud800',
    'ﷺ'.repeat(200),
    "'; drop table shops; --",
    '%',
    '__proto__',
    '../..',
    '1e309',
    '-1',
  ),
  fc.constantFrom(
    '1969-01-01T00:00:00+23:59',
    '9998-12-31T23:59:59-23:59',
    '0000-01-01',
    '2999-12-31',
    '2027-02-30',
    'Etc/GMT-14',
    '+05:45',
  ),
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(
    null,
    true,
    [],
    {},
    [null],
    [[]],
    { toString: 1 },
    0,
    -1,
    1e-7,
    5e-324,
    0.0001,
    100,
    1e6,
    99_999_999.99,
    1e21,
    1.7e308,
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A good body with a field or two replaced, so that odd values get past the first check. */
function spoilt(good, schema) {
  const fields = Object.entries(schema?.properties ?? {}).map(([name, field]) =>
    fc.tuple(fc.constant(name), field.enum ? fc.oneof(fc.constantFrom(...field.enum), oddValue) : oddValue),
  );
  if (fields.length === 0) return oddValue;
  const changed = fc
    .array(fc.oneof(...fields), { minLength: 1, maxLength: 2 })
    .map((changes) => ({ ...good, ...Object.fromEntries(changes) }));
  const line = schema.properties.lines?.items;
  return line
    ? fc.oneof(
        changed,
        spoilt(boxesOfTile(1, { coverageSqftPerBox: 15 }), line).map((odd) => ({ ...good, lines: [odd] })),
      )
    : changed;
}

const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method: method.toUpperCase(), path, operation })),
);

test.each(operations)('$method $path never fails on odd input', async ({ method, path, operation }) => {
  const owner = await signUpOwner(url);
  const made = await postOneOfEach(owner);
  const [draft, accepted] = [await postQuotation(owner), await postQuotation(owner, {}, 'sent', 'accepted')];
  const ids = {
    shops: owner.shopId,
    members: owner.uid,
    products: made.product.id,
    customers: made.customer.id,
    quotations: draft.id,
    'purchase-orders': made.order.id,
    media: made.photo,
  };
  const good = {
    name: 'Good',
    price: 1,
    email: owner.email,
    password: `not ${PASSWORD}`,
    quotationId: accepted.id,
    customerId: made.customer.id,
  };
  const schema = operation.requestBody?.content['application/json']?.schema;
  const queryNames = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query').map(({ name }) => name);
  const request = fc.record({
    id: fc.oneof(
      { weight: 5, arbitrary: fc.constant(ids[path.split('/')[1]] ?? randomUUID()) },
      { weight: 1, arbitrary: oddText },
    ),
    query: fc.dictionary(fc.constantFrom('other', ...queryNames), oddText, { maxKeys: 1 }),
    body: fc.oneof({ weight: 6, arbitrary: spoilt(good, schema) }, { weight: 1, arbitrary: oddValue }),
    cut: fc.oneof({ weight: 9, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: fc.nat(30) }),
    type: fc.oneof(
      { weight: 8, arbitrary: fc.constant('application/json') },
      { weight: 1, arbitrary: fc.constantFrom('text/plain', ';', 'multipart/form-data', 'multipart/form-data; boundary=x') },
    ),
  });
  let calls = 0;
  await fc.assert(
    fc.asyncProperty(request, async ({ id, query, body, cut, type }) => {
      const { token } = method === 'POST' && path === '/shops' ? await signUp(url) : owner;
      const reply = await app.inject({
        method,
        url: `${path.replace(/\{\w+\}/, () => encodeURIComponent(id.toWellFormed()))}?${new URLSearchParams({ order: 'newest', ...query })}`,
        headers: { authorization: `Bearer ${token}`, 'content-type': type },
        payload: method === 'GET' ? undefined : JSON.stringify(body?.name ? { id: randomUUID(), ...body } : body).slice(0, cut),
        remoteAddress: `127.2.0.${calls++ % 256}`,
      });
      expect(reply.statusCode).toBeLessThan(500);
      if (reply.statusCode >= 400)
        expect(reply.json()).toMatchObject({ code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) });
    }),
    { seed: 7, numRuns: RUNS },
  );
});
