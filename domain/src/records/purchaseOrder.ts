import type { CalendarDate } from '../calendar';
import { sumMoney } from '../decimal';
import { conflict, invalid } from '../errors';
import type { PurchaseOrderInput, PurchaseOrderPatch } from '../schemas/purchaseOrder';
import type { Footer } from '../totals';
import type { Addressee } from './customer';
import type { QuoteLine } from './line';
import type { Quotation } from './quotation';
import { stamped, withChanges, type ShopRecord, type Writer } from './record';

export const ORDER_STAGES = ['open', 'confirmed', 'delivered', 'closed', 'cancelled'] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

export interface PurchaseOrder extends ShopRecord, Footer {
  /** Null on a device until the server has stored the order. */
  number: string | null;
  quotationId: string;
  quotationNumber: string | null;
  customerId: string;
  customerSnapshot: Addressee;
  lines: QuoteLine[];
  taxPct: number;
  taxLabel: string;
  discountPct: number;
  advance: number;
  deliveryDate: CalendarDate | null;
  status: OrderStage;
}

const NEXT: Record<OrderStage, readonly OrderStage[]> = {
  open: ['confirmed', 'cancelled'],
  confirmed: ['delivered', 'cancelled'],
  delivered: ['closed'],
  closed: [],
  cancelled: [],
};

export function nextStages(status: OrderStage): readonly OrderStage[] {
  return NEXT[status];
}

/** Home counts these. */
export function isOpenOrder({ status }: Pick<PurchaseOrder, 'status'>): boolean {
  return status === 'open' || status === 'confirmed';
}

export function isFinishedOrder({ status }: Pick<PurchaseOrder, 'status'>): boolean {
  return NEXT[status].length === 0;
}

export function balanceOf({ total, advance }: Pick<PurchaseOrder, 'total' | 'advance'>): number {
  return sumMoney([total, -advance]);
}

/** Conflicts: `not_accepted`, `order_exists`. */
export function newPurchaseOrder(input: PurchaseOrderInput, quotation: Quotation, { shop, now }: Writer): PurchaseOrder {
  const { customerId, customerSnapshot, lines, taxPct, discountPct, subtotal, discount, taxable, taxes, roundOff, total } =
    quotation;
  if (quotation.status !== 'accepted' || !customerId || !customerSnapshot) {
    throw conflict('not_accepted', 'A purchase order needs an accepted quotation', 'quotationId');
  }
  if (quotation.purchaseOrderId && quotation.purchaseOrderId !== input.id) {
    throw conflict('order_exists', 'This quotation already has a purchase order', 'quotationId');
  }
  const order: PurchaseOrder = {
    ...stamped(input, now),
    shopId: shop.id,
    number: null,
    quotationId: quotation.id,
    quotationNumber: quotation.number,
    taxLabel: (quotation.shopSnapshot ?? shop).taxLabel,
    ...{ customerId, customerSnapshot, lines, taxPct, discountPct, subtotal, discount, taxable, taxes, roundOff, total },
    advance: 0,
    deliveryDate: null,
    status: 'open',
  };
  return patchedPurchaseOrder(order, { advance: input.advance, deliveryDate: input.deliveryDate });
}

/** Conflicts: `status_repeated`, `status_forbids`. */
export function patchedPurchaseOrder<O extends Pick<PurchaseOrder, 'status' | 'total' | 'advance' | 'deliveryDate'>>(
  order: O,
  patch: PurchaseOrderPatch,
): O {
  if (patch.status === order.status) throw conflict('status_repeated', `This order is already ${order.status}`, 'status');
  if (isFinishedOrder(order))
    throw conflict('status_forbids', `This order is ${order.status} and can no longer change`, 'status');
  if (patch.status && !NEXT[order.status].includes(patch.status)) {
    throw conflict('status_forbids', `This order is ${order.status}, so it cannot become ${patch.status}`, 'status');
  }
  if (patch.advance !== undefined && patch.advance > order.total) throw invalid('advance', 'The advance is more than the total');
  const { status, advance, deliveryDate } = order;
  return { ...order, ...withChanges({ status, advance, deliveryDate }, patch, ['status', 'advance', 'deliveryDate']) };
}
