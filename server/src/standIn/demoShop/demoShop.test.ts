import type { Analytics, ChangePage } from '@quotation/domain/api';
import { ORDER_STAGES, type PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import { QUOTATION_STATUSES, type Quotation } from '@quotation/domain/records/quotation';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { stockDemoShop, type DemoShop } from '.';
import house from '../../../../tests/cases/house.json';
import { apiClient, type ApiClient } from '../../../../tests/support/server';
import { startStandIn, type StandIn } from '../startStandIn';

let standIn: StandIn;
let shop: DemoShop;
let owner: ApiClient;

beforeAll(async () => {
  standIn = await startStandIn();
  shop = await stockDemoShop(standIn);
  owner = apiClient(standIn.url, standIn.owner.token);
});
afterAll(() => standIn.close());

test('the flat is sent, with the figures worked out for that house', () => {
  expect(shop.flat).toMatchObject({ status: 'sent', ...house.expected });
  expect(shop.flat.lines).toMatchObject(house.quotation.lines);
});

test('every status and stage occurs, and both users have sold this month', async () => {
  const quotations = await owner.get<ChangePage<Quotation>>('/quotations');
  const orders = await owner.get<ChangePage<PurchaseOrder>>('/purchase-orders');
  expect(new Set(quotations.items.map(({ status }) => status))).toEqual(new Set(QUOTATION_STATUSES));
  expect(new Set(orders.items.map(({ status }) => status))).toEqual(new Set(ORDER_STAGES));
  for (const { uid } of [standIn.owner, standIn.sales]) {
    expect((await owner.get<Analytics>(`/analytics?days=30&uid=${uid}`)).conversionPct).toBeGreaterThan(0);
  }
});

test("every product has a picture, and a tile's is in its own proportions", async () => {
  for (const { name, size, photoPaths } of shop.products) {
    const { width, height } = await sharp(await owner.get<Buffer>(`/media/${photoPaths[0]}`)).metadata();
    const [short = 1, long = 1] = size?.match(/\d+/g)?.map(Number) ?? [];
    expect(Math.min(width, height) / Math.max(width, height), name).toBeCloseTo(short / long, 2);
  }
});
