import type { CalendarDate, Instant } from '@quotation/domain/calendar';
import type { LengthUnit } from '@quotation/domain/measure';
import type { LineInput } from '@quotation/domain/records/line';

// A working copy holds text as it was typed, so that a half-typed or wrong value survives a reload too.
// It is stored as it is: any change to these types but a new optional field needs a new format version in WorkingCopies.ts.

/** What the amount of a line counts. */
export type EntryUnit = 'qty' | 'sqft' | 'sqm';

export interface TypedPart {
  label?: string;
  length: string;
  width: string;
  count: string;
  deduct: boolean;
}

export interface TypedMeasurements {
  unit: LengthUnit;
  parts: TypedPart[];
}

/** Named as the stored line names them. `amount` is its quantity or its area. */
export type LineField =
  'nameSnapshot' | 'amount' | 'wastagePct' | 'qtyOverride' | 'unitPrice' | 'lineDiscountPct' | 'taxPct' | 'note';

type Snapshot = Pick<
  LineInput,
  'photoPath' | 'sku' | 'brand' | 'size' | 'finish' | 'unit' | 'coverageSqftPerBox' | 'piecesPerBox' | 'priceIncludesTax'
>;

export interface TypedLine extends Snapshot, Record<LineField, string> {
  id: string;
  productId: string | null;
  room: string | null;
  entry: EntryUnit;
  measurements?: TypedMeasurements;
}

export interface WorkingCopy {
  /** Also the quotation's. */
  id: string;
  createdAt: Instant;
  /** The version of the saved draft that it was opened from. */
  baseUpdatedAt?: Instant;
  duplicatedFromId: string | null;
  /** It differs from what was opened. */
  touched: boolean;
  /** Its prices come from an older quotation, and nobody has yet chosen to keep or update them. */
  oldPrices: boolean;
  customerId: string | null;
  /** Some may have no line yet. */
  rooms: string[];
  /** Where the next line goes. */
  currentRoom: string | null;
  /** Those in no room, then room by room. */
  lines: TypedLine[];
  taxPct: number;
  discountKind: 'percent' | 'amount';
  discount: string;
  roundTotal: boolean;
  notes: string;
  validUntil: CalendarDate | null;
}

export function holdsWork({ touched, baseUpdatedAt, customerId, rooms, lines, notes }: WorkingCopy): boolean {
  return touched && (!!baseUpdatedAt || !!customerId || rooms.length > 0 || lines.length > 0 || notes.trim() !== '');
}
