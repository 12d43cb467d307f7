import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { addSalesperson, signUpOwner } from '../../../tests/support/server';
import { boxesOfTile, postCustomer, postProduct, postQuotation } from '../../../tests/support/shopSamples';

const { url, clock } = await serverForFile();

test('four sent and one accepted convert at 25%, with revenue after discounts and before tax', async () => {
  const owner = await signUpOwner(url);
  expect(await owner.get('/analytics')).toMatchObject({
    quotationCount: 0,
    quotationValue: 0,
    conversionPct: null,
    topProducts: [],
  });
  const [product, customer, gone] = [await postProduct(owner, { name: 'Named now' }), await postCustomer(owner), randomUUID()];
  const lines = [
    boxesOfTile(4, { productId: product.id }),
    boxesOfTile(3, { productId: product.id }),
    boxesOfTile(2, { productId: gone }),
    boxesOfTile(1),
  ];
  await postQuotation(owner, { customerId: customer.id, lines, discountPct: 10 }, 'sent', 'accepted');
  for (const statuses of [[], ['sent'], ['sent'], ['sent', 'rejected']]) await postQuotation(owner, {}, ...statuses);
  const figures = await owner.get('/analytics?days=30');
  expect(figures).toMatchObject({
    quotationCount: 4,
    quotationValue: 1062 + 3 * 1180,
    conversionPct: 25,
    topProducts: [
      { productId: product.id, name: 'Named now', value: 630 },
      { productId: gone, name: 'Carrara', value: 180 },
    ],
    topCustomers: [{ customerId: customer.id, name: 'Asha Rao', value: 900 }],
  });
  expect([figures.revenueByDay.length, figures.revenueByDay.at(-1)]).toEqual([30, { date: '2027-01-06', revenue: 900 }]);
});

test('a cancelled order earns nothing, and only ten are top', async () => {
  const owner = await signUpOwner(url);
  const lines = Array.from({ length: 12 }, (_, index) => boxesOfTile(index + 1, { productId: randomUUID() }));
  const { id } = await postQuotation(owner, { lines }, 'sent', 'accepted');
  const order = await owner.post('/purchase-orders', { id: randomUUID(), quotationId: id });
  expect((await owner.get('/analytics')).topProducts.map(({ value }) => value / 100)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
  await owner.patch(`/purchase-orders/${order.id}`, { status: 'cancelled' });
  expect(await owner.get('/analytics')).toMatchObject({ conversionPct: 100, topProducts: [], topCustomers: [] });
});

test("a salesperson sees their own figures, and the owner anyone's", async () => {
  const owner = await signUpOwner(url);
  const sales = await addSalesperson(url, owner);
  for (const user of [owner, owner, sales]) await postQuotation(user, {}, 'sent');
  const count = async (user, uid = '') => (await user.get(`/analytics?uid=${uid}`)).quotationCount;
  expect([await count(owner), await count(owner, sales.uid), await count(sales), await count(sales, sales.uid)]).toEqual([
    3, 1, 1, 1,
  ]);
  expect((await sales.call('GET', `/analytics?uid=${owner.uid}`)).status).toBe(403);
});

test("days are the shop's own, across a change to daylight saving", async () => {
  const owner = await signUpOwner(url, { timeZone: 'America/New_York' });
  for (const at of ['2027-03-09T04:59:59Z', '2027-03-09T05:00:00Z', '2027-03-15T03:59:59Z', '2027-03-15T04:00:00Z']) {
    clock.now = Date.parse(at);
    await postQuotation(owner, {}, 'sent', 'accepted');
  }
  const { quotationCount, revenueByDay } = await owner.get('/analytics?days=7');
  expect([quotationCount, revenueByDay[0].date]).toEqual([3, '2027-03-09']);
  expect(revenueByDay.map(({ revenue }) => revenue)).toEqual([1000, 0, 0, 0, 0, 1000, 1000]);
});
