import { documentNumber, ORDER_PREFIX } from '@quotation/domain/numbering';
import { newPurchaseOrder, patchedPurchaseOrder, type PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import type { PurchaseOrderInput, PurchaseOrderPatch } from '@quotation/domain/schemas/purchaseOrder';
import { Refusal } from './refusals';
import { indexedSearchText } from './searchText';
import type { Saved, ShopWrite } from './shopWrite';

export async function addPurchaseOrder(write: ShopWrite, input: PurchaseOrderInput): Promise<Saved<PurchaseOrder>> {
  const quotation = await write.find('quotations', input.quotationId);
  if (!quotation)
    throw new Refusal(404, { code: 'not_found', message: 'That quotation is not in this shop', field: 'quotationId' });
  const unnumbered = newPurchaseOrder(input, quotation, write);
  const order = { ...unnumbered, number: documentNumber(ORDER_PREFIX, write.takeNumber('nextOrderNo')) };
  write.countStatus('purchase-orders', null, order.status);
  await write.update('quotations', { ...quotation, purchaseOrderId: order.id }, {});
  return write.insert('purchase-orders', order, {
    status: order.status,
    valid_until: null,
    customer_id: order.customerId,
    search: indexedSearchText(order, order.customerSnapshot),
    quotation_id: quotation.id,
  });
}

export function editPurchaseOrder(
  write: ShopWrite,
  stored: PurchaseOrder,
  patch: PurchaseOrderPatch,
): Promise<Saved<PurchaseOrder>> {
  const order = patchedPurchaseOrder(stored, patch);
  write.countStatus('purchase-orders', stored.status, order.status);
  return write.update('purchase-orders', order, { status: order.status });
}
