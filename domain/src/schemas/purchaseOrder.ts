import { z } from 'zod';
import { ORDER_STAGES } from '../records/purchaseOrder';
import { calendarDate, number, oneOf, recordStart, uuid } from './fields';

const terms = z
  .object({ advance: number('Advance', 'amount'), deliveryDate: calendarDate('The delivery date').nullable() })
  .partial();

export const purchaseOrderInputSchema = terms.extend({ ...recordStart, quotationId: uuid('quotationId') });
export const purchaseOrderPatchSchema = terms.extend({ status: oneOf('Status', ORDER_STAGES).optional() });

export type PurchaseOrderInput = z.output<typeof purchaseOrderInputSchema>;
export type PurchaseOrderPatch = z.output<typeof purchaseOrderPatchSchema>;
