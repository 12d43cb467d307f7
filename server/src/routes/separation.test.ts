import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { addSalesperson, apiClient, PASSWORD, photoForm, signUp, signUpOwner } from '../../../tests/support/server';
import { boxesOfTile, listenAs, plainJpeg, postCustomer, postOneOfEach, postQuotation } from '../../../tests/support/shopSamples';
import { SHOP_TABLES } from '../db/tables';

const { url, backend } = await serverForFile();
const owner = await signUpOwner(url, { name: 'Secret Tiles' });
const sales = await addSalesperson(url, owner);
const ours = await postOneOfEach(owner, 'Secret');
const leaver = await addSalesperson(url, owner);
const deletion = await leaver.post('/deletion-requests', { id: randomUUID(), password: PASSWORD });
const rival = await signUpOwner(url);
const theirs = await postOneOfEach(rival);

const IDS = {
  shops: owner.shopId,
  members: sales.uid,
  products: ours.product.id,
  customers: ours.customer.id,
  quotations: ours.quotation.id,
  'purchase-orders': ours.order.id,
  'deletion-requests': deletion.id,
  media: ours.photo,
};

// What each route is expected to allow is written here, apart from the routes. One that is not listed must be members only.
const OPEN = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/invite/accept',
];
const WITHOUT_A_SHOP = ['POST /auth/logout', 'POST /shops', 'POST /deletion-requests'];
const OWNER_ONLY = [
  'PATCH /shops/{id}',
  'POST /members',
  'PATCH /members/{id}',
  'GET /deletion-requests',
  'GET /deletion-requests/{id}',
  'PATCH /deletion-requests/{id}',
];

const { paths } = await apiClient(url).get('/openapi.json');
const routes = Object.entries(paths).flatMap(([template, methods]) =>
  Object.keys(methods).map((verb) => {
    const [method, resource] = [verb.toUpperCase(), template.split('/')[1]];
    const path = template.replace(/\{\w+\}/, () => IDS[resource] ?? expect.fail(`Give ${template} an id to try`));
    const body = {
      GET: undefined,
      PATCH: { name: 'Taken over', ...(resource === 'members' && { status: 'removed' }) },
      POST: {},
    }[method];
    return { name: `${method} ${template}`, resource, method, path, body, hasId: path !== template };
  }),
);
const guarded = routes.filter(({ name }) => !OPEN.includes(name));
const call = (user, { method, path, body }) => user.call(method, path, body);
const ourRows = () =>
  Promise.all(
    SHOP_TABLES.map((table) =>
      backend.db.selectFrom(table).selectAll().where('shop_id', '=', owner.shopId).orderBy('id').execute(),
    ),
  );

test('the document lists the routes that this test names', () => {
  expect(routes.map(({ name }) => name)).toEqual(
    expect.arrayContaining([...OPEN, ...WITHOUT_A_SHOP, ...OWNER_ONLY, 'GET /media/{path}']),
  );
});

describe.each(guarded)('$name', (route) => {
  test('needs a token', async () => {
    for (const token of [undefined, 'made-up'])
      expect(await call(apiClient(url, token), route)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('lets in only whom it should', async () => {
    const newcomer = await signUp(url);
    expect((await call(newcomer, route)).body.code === 'no_shop').toBe(!WITHOUT_A_SHOP.includes(route.name));
    const salesperson = route.name === 'POST /auth/logout' ? await addSalesperson(url, owner) : sales;
    const { status } = await call(salesperson, { ...route, body: route.body && {} });
    expect(status === 403).toBe(OWNER_ONLY.includes(route.name));
  });

  test('shows and changes nothing of ours for another shop', async () => {
    const before = await ourRows();
    const stranger = route.name === 'POST /auth/logout' ? await signUpOwner(url) : rival;
    const { status, body } = await call(stranger, route);
    if (route.hasId) expect(status).toBe(404);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Secret|${Object.values(IDS).join('|')}`));
    expect(await ourRows()).toEqual(before);
  });
});

describe('our ids in what another shop sends', () => {
  test.each(routes.filter(({ method, resource }) => method === 'POST' && resource in IDS && resource !== 'media'))(
    '$name refuses a taken id',
    async ({ path, resource }) => {
      const before = await ourRows();
      const quotationId = (await postQuotation(rival, {}, 'sent', 'accepted')).id;
      const sender = resource === 'shops' ? await signUp(url) : rival;
      const body = { id: IDS[resource], name: 'Mine', price: 1, email: 'x@example.com', password: PASSWORD, quotationId };
      expect(await sender.call('POST', path, body)).toMatchObject({ status: 409, body: { code: 'id_taken' } });
      expect((await sender.call('GET', `/shops/${owner.shopId}`)).status).toBe(resource === 'shops' ? 403 : 404);
      expect(await ourRows()).toEqual(before);
    },
  );

  test('a customer or a quotation is refused as if it did not exist', async () => {
    const draft = await postQuotation(rival);
    expect((await rival.call('POST', '/quotations', { id: randomUUID(), customerId: ours.customer.id })).status).toBe(422);
    expect((await rival.call('PATCH', `/quotations/${draft.id}`, { status: 'sent', customerId: ours.customer.id })).status).toBe(
      422,
    );
    expect((await rival.call('POST', '/purchase-orders', { id: randomUUID(), quotationId: ours.quotation.id })).status).toBe(404);
    expect(await postCustomer(rival, { shopId: owner.shopId })).toMatchObject({ shopId: rival.shopId });
  });

  test('a product, a filter or a member leads nowhere', async () => {
    await postQuotation(rival, { lines: [boxesOfTile(1, { productId: ours.product.id })] }, 'sent', 'accepted');
    expect(JSON.stringify(await rival.get('/analytics'))).not.toContain('Secret');
    expect(await rival.get(`/analytics?uid=${owner.uid}`)).toMatchObject({ quotationCount: 0 });
    for (const filter of [`customerId=${ours.customer.id}`, 'q=secret']) {
      expect(await rival.get(`/quotations?order=newest&${filter}`)).toMatchObject({ items: [], counts: { accepted: 0 } });
    }
  });

  test("a photo under our photo's name is theirs alone", async () => {
    const original = await owner.get(`/media/${ours.photo}`);
    await rival.call('POST', '/media', photoForm(await plainJpeg(9, 9, 'red'), ours.photo.replace('.jpg', '')));
    expect(await owner.get(`/media/${ours.photo}`)).toEqual(original);
    expect(await rival.get(`/media/${ours.photo}`)).not.toEqual(original);
  });
});

test("a socket needs a member's token, and hears only that shop", async () => {
  for (const token of [undefined, {}, 'made-up'])
    await expect(listenAs(url, token)).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  await expect(listenAs(url, (await signUp(url)).token)).rejects.toMatchObject({ data: { code: 'no_shop' } });
  const [colleague, stranger] = [await listenAs(url, sales.token), await listenAs(url, rival.token)];
  await owner.patch(`/customers/${ours.customer.id}`, { notes: 'ours' });
  await rival.patch(`/products/${theirs.product.id}`, { price: 2 });
  await expect.poll(() => colleague.heard).toEqual([{ resource: 'customers', id: ours.customer.id }]);
  await expect.poll(() => stranger.heard).toEqual([{ resource: 'products', id: theirs.product.id }]);
});
