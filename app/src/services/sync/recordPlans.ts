import type { Records, Resource } from '@quotation/domain/api';
import { conflict } from '@quotation/domain/errors';
import { newCustomer, patchedCustomer } from '@quotation/domain/records/customer';
import { newProduct, patchedProduct, skuKey, type Product } from '@quotation/domain/records/product';
import { newPurchaseOrder, patchedPurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import { patchedShop } from '@quotation/domain/records/shop';
import type { Step } from './Ledger';
import type { Plan } from './plan';
import type { Intent } from './queuedWrite';
import { planDraft, planQuotationChange } from './quotationPlans';
import { writerOf, type Replica } from './replica';
import { differences, type AnyRecord, type Fields } from './resources';
import type { Creates, Patches } from './types';

function creation(replica: Replica, resource: Resource, input: object, record: AnyRecord): Plan {
  const { id, createdAt } = record;
  const intent: Intent = { resource, id, kind: 'create', body: { ...input, createdAt }, effect: { ...record } };
  return { id, steps: [[replica.queue.add(intent)]] };
}

/** An edit of a record whose write was refused mends that write too, and lets it try again. */
function mend({ queue }: Replica, resource: Resource, id: string, { status, ...changes }: Fields): Step[] {
  const stuck = queue.stuck(resource, id).map((write) => {
    const carried = Object.entries(changes).filter(([field]) => write.kind === 'create' || field in write.body);
    return queue.rewrite(write, { body: { ...write.body, ...Object.fromEntries(carried) } });
  });
  return [stuck.slice(1), stuck.slice(0, 1)];
}

function edit<T extends AnyRecord, P extends object>(
  replica: Replica,
  resource: Resource,
  before: T,
  patch: P,
  apply: (record: T, changes: Partial<P>) => T,
): Plan {
  const { id } = before;
  const body: Fields = differences(before, patch);
  const effect = Object.keys(body).length > 0 ? differences(before, apply(before, body as Partial<P>)) : {};
  if (Object.keys(effect).length === 0) return { id, steps: [] };
  const from = body.status ? (before as { status?: string }).status : undefined;
  const intent: Intent = { resource, id, kind: 'update', body, effect, from };
  return { id, steps: [[replica.queue.add(intent)], ...mend(replica, resource, id, body)] };
}

function withFreeSku({ view }: Replica, product: Product, before?: Product): Product {
  const key = skuKey(product.sku);
  if (before && skuKey(before.sku) === key) return product;
  const holder = view.rows('products').find((other) => skuKey(other.sku) === key);
  if (!holder) return product;
  throw conflict('sku_taken', `This SKU is already used by ${holder.name}${holder.archived ? ' (archived)' : ''}`, 'sku');
}

type CreatePlans = { [R in keyof Creates]: (replica: Replica, input: Creates[R]) => Plan | Promise<Plan> };
type UpdatePlans = { [R in keyof Patches]: (replica: Replica, before: Records[R], patch: Patches[R]) => Plan };

export const CREATE_PLANS: CreatePlans = {
  products: (replica, input) => creation(replica, 'products', input, withFreeSku(replica, newProduct(input, writerOf(replica)))),
  customers: (replica, input) => creation(replica, 'customers', input, newCustomer(input, writerOf(replica))),
  quotations: planDraft,
  async 'purchase-orders'(replica, input) {
    const quotation = await replica.view.whole('quotations', input.quotationId);
    if (!quotation) throw conflict('not_accepted', 'That quotation is not on this device', 'quotationId');
    return creation(replica, 'purchase-orders', input, newPurchaseOrder(input, quotation, writerOf(replica)));
  },
};

export const UPDATE_PLANS: UpdatePlans = {
  shops(replica, shop, patch) {
    if (patch.currency && patch.currency !== shop.currency && replica.view.rows('products').length > 0) {
      throw conflict('currency_fixed', 'The currency cannot change once the shop has a product', 'currency');
    }
    return edit(replica, 'shops', shop, patch, patchedShop);
  },
  products: (replica, before, patch) =>
    edit(replica, 'products', before, patch, (product, changes) =>
      withFreeSku(replica, patchedProduct(product, changes), product),
    ),
  customers: (replica, before, patch) => edit(replica, 'customers', before, patch, patchedCustomer),
  quotations: planQuotationChange,
  // Two writes, so that the terms still arrive when a colleague has already set the same status.
  'purchase-orders'(replica, order, { status, ...terms }) {
    const plans = [terms, { status }].map((patch) => edit(replica, 'purchase-orders', order, patch, patchedPurchaseOrder));
    const [ofTerms = [], ofStatus = []] = plans.map(({ steps }) => steps);
    return { id: order.id, steps: ofTerms.length > 0 ? [...ofTerms, ...ofStatus.slice(0, 1)] : ofStatus };
  },
};
