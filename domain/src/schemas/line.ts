import { z } from 'zod';
import { LIMITS } from '../limits';
import type { LineInput } from '../records/line';
import { UNITS } from '../units';
import { anyNumber, flag, list, number, omissible, oneOf, photoPath, requiredText, text, uuid } from './fields';

const LENGTH_CHARACTERS = 40;

const measuredPart = z.object({
  label: omissible(text('Label', LIMITS.name)),
  length: requiredText('Length', LENGTH_CHARACTERS),
  width: requiredText('Width', LENGTH_CHARACTERS),
  count: number('Count', 'count').default(1),
  deduct: flag('deduct').default(false),
});

export const lineSchema: z.ZodType<LineInput> = z.object({
  id: omissible(uuid("A line's id")),
  productId: omissible(uuid('productId')),
  nameSnapshot: requiredText("A line's name"),
  photoPath: omissible(photoPath),
  sku: omissible(text('SKU', LIMITS.name)),
  brand: omissible(text('Brand', LIMITS.name)),
  size: omissible(text('Size', LIMITS.name)),
  finish: omissible(text('Finish', LIMITS.name)),
  room: omissible(text('Room', LIMITS.name)),
  note: omissible(text('Note', LIMITS.notes)),
  unit: oneOf('Unit', UNITS),
  unitPrice: number('Rate', 'price'),
  coverageSqftPerBox: omissible(number('Coverage', 'quantity')),
  piecesPerBox: omissible(number('Pieces per box', 'count')),
  // Only one of these three counts, and pricing checks that one. The others are derived, so any value is ignored.
  qty: omissible(anyNumber('Quantity')),
  areaSqft: omissible(anyNumber('Area')),
  areaSqm: omissible(anyNumber('Area')),
  measurements: omissible(
    z.object({
      unit: oneOf('Unit of length', ['ft', 'm']),
      parts: list(measuredPart, LIMITS.measuredParts, `A line can have at most ${LIMITS.measuredParts} measurements`),
    }),
  ),
  wastagePct: omissible(number('Wastage', 'percent')),
  qtyOverride: omissible(number('Quantity', 'quantity')),
  lineDiscountPct: omissible(number('Discount', 'percent')),
  taxPct: omissible(number('Tax', 'percent')),
  priceIncludesTax: omissible(flag('priceIncludesTax')),
});
