import { z } from 'zod';
import { LIMITS } from '../limits';
import { QUOTATION_STATUSES } from '../records/quotation';
import { addresseeSchema } from './customer';
import { calendarDate, clearableText, flag, instant, list, number, oneOf, recordStart, uuid } from './fields';
import { lineSchema } from './line';
import { letterheadSchema } from './shop';

const content = z
  .object({
    customerId: uuid('customerId').nullable(),
    lines: list(lineSchema, LIMITS.lines, `A quotation can have at most ${LIMITS.lines} lines`),
    taxPct: number('Tax', 'percent'),
    discountPct: number('Discount', 'percent')
      .nullable()
      .transform((pct) => pct ?? 0),
    discountAmount: number('Discount', 'amount').nullable(),
    roundTotal: flag('roundTotal'),
    notes: clearableText('Notes', LIMITS.notes),
    validUntil: calendarDate('The validity date'),
  })
  .partial();

export const quotationInputSchema = content.extend({
  ...recordStart,
  duplicatedFromId: uuid('duplicatedFromId').nullish(),
  printedAsId: uuid('printedAsId').nullish(),
});

export const quotationPatchSchema = content.extend({
  baseUpdatedAt: instant('baseUpdatedAt').optional(),
  status: oneOf('Status', QUOTATION_STATUSES).optional(),
  at: instant('at').optional(),
  reason: clearableText('Reason', LIMITS.notes).optional(),
  customerSnapshot: addresseeSchema.nullish(),
  shopSnapshot: letterheadSchema.nullish(),
});

export type QuotationInput = z.output<typeof quotationInputSchema>;
export type QuotationPatch = z.output<typeof quotationPatchSchema>;
