import type { ChangePage, Resource } from '@quotation/domain/api';
import type { Permission } from '@quotation/domain/permissions';
import { memberPatchSchema } from '@quotation/domain/schemas/account';
import { customerInputSchema, customerPatchSchema } from '@quotation/domain/schemas/customer';
import { productInputSchema, productPatchSchema } from '@quotation/domain/schemas/product';
import { purchaseOrderInputSchema, purchaseOrderPatchSchema } from '@quotation/domain/schemas/purchaseOrder';
import { quotationInputSchema, quotationPatchSchema } from '@quotation/domain/schemas/quotation';
import { shopPatchSchema } from '@quotation/domain/schemas/shop';
import type { z } from 'zod';
import type { DocumentResource } from '../db/documents';
import type { Backend } from '../services/backend';
import { addCustomer, editCustomer } from '../services/customers';
import { removeMember } from '../services/members';
import { readNewest, STATUSES_OF } from '../services/newest';
import { addProduct, editProduct } from '../services/products';
import { addPurchaseOrder, editPurchaseOrder } from '../services/purchaseOrders';
import { addQuotation, editQuotation } from '../services/quotations';
import { jsonAsOfToday, readChanges, readRecord } from '../services/reading';
import { addRecord, changeRecord, type Changer, type Maker } from '../services/recordWrites';
import { staffOf } from '../services/sessions';
import { editShop } from '../services/shops';
import { idParams, keyHeaders, sendJson, writeKeyOf, type Api } from './api';
import { changeQuery, documentQuery } from './listQueries';
import { pageOf, shapeOf } from './replies';

const DOCUMENT_QUERIES = {
  quotations: documentQuery(STATUSES_OF.quotations),
  'purchase-orders': documentQuery(STATUSES_OF['purchase-orders']),
};

function pageJson({ items, ...rest }: ChangePage<string>): string {
  return `{"items":[${items.join(',')}],${JSON.stringify(rest).slice(1)}`;
}

/** List, get, create and update for the records that devices keep. Shops and members are created by routes of their own. */
export function recordRoutes(api: Api, backend: Backend): void {
  function list(resource: Resource): void {
    const schema = { tags: [resource], summary: 'List what changed, oldest first', querystring: changeQuery };
    const config = { replies: { 200: pageOf(resource, 'changePage') } };
    api.get(`/${resource}`, { schema, config }, async ({ caller, query }, reply) =>
      sendJson(reply, pageJson(await readChanges(backend, staffOf(caller), resource, query))),
    );
  }

  function listDocuments(resource: DocumentResource): void {
    const schema = {
      tags: [resource],
      summary: 'List what changed, or search the newest',
      querystring: DOCUMENT_QUERIES[resource],
    };
    const config = { replies: { 200: pageOf(resource, 'newestPage', 'changePage') } };
    api.get(`/${resource}`, { schema, config }, async ({ caller, query }, reply) => {
      const read = query.order ? readNewest : readChanges;
      return sendJson(reply, pageJson(await read(backend, staffOf(caller), resource, query)));
    });
  }

  function get(resource: Resource): void {
    const schema = { tags: [resource], summary: 'Get one', params: idParams };
    api.get(`/${resource}/:id`, { schema, config: { replies: { 200: shapeOf(resource) } } }, async ({ caller, params }, reply) =>
      sendJson(reply, await readRecord(backend, staffOf(caller), resource, params.id)),
    );
  }

  function create<R extends Resource, I extends { id: string }>(resource: R, body: z.ZodType<I>, make: Maker<R, I>): void {
    const schema = { tags: [resource], summary: 'Create one, or get the one that has this id', headers: keyHeaders, body };
    api.post(`/${resource}`, { schema, config: { replies: { 201: shapeOf(resource) } } }, async (request, reply) => {
      const call = { resource, staff: staffOf(request.caller), writeKey: writeKeyOf(request) };
      return sendJson(reply, jsonAsOfToday(backend, call.staff, await addRecord(backend, call, request.body as I, make)));
    });
  }

  function update<R extends Resource, P extends object>(
    resource: R,
    body: z.ZodType<P>,
    change: Changer<R, P>,
    access?: Permission,
  ): void {
    const schema = { tags: [resource], summary: 'Change the fields that are given', params: idParams, headers: keyHeaders, body };
    api.patch(`/${resource}/:id`, { schema, config: { access, replies: { 200: shapeOf(resource) } } }, async (request, reply) => {
      const call = { resource, staff: staffOf(request.caller), writeKey: writeKeyOf(request) };
      const changed = await changeRecord(backend, call, request.params.id, request.body as P, change);
      return sendJson(reply, jsonAsOfToday(backend, call.staff, changed));
    });
  }

  for (const resource of ['shops', 'members', 'products', 'customers'] as const) {
    list(resource);
    get(resource);
  }
  for (const resource of ['quotations', 'purchase-orders'] as const) {
    listDocuments(resource);
    get(resource);
  }
  create('products', productInputSchema, addProduct);
  create('customers', customerInputSchema, addCustomer);
  create('quotations', quotationInputSchema, addQuotation);
  create('purchase-orders', purchaseOrderInputSchema, addPurchaseOrder);
  update('shops', shopPatchSchema, editShop, 'editShop');
  update('members', memberPatchSchema, removeMember, 'manageStaff');
  update('products', productPatchSchema, editProduct);
  update('customers', customerPatchSchema, editCustomer);
  update('quotations', quotationPatchSchema, editQuotation);
  update('purchase-orders', purchaseOrderPatchSchema, editPurchaseOrder);
}
