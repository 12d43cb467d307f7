import { areaObstacle, type Quantity } from '@quotation/domain/area';
import { plain } from '@quotation/domain/decimal';
import { RuleError } from '@quotation/domain/errors';
import type { NumberKind } from '@quotation/domain/numberRules';
import { checkedFigures, type LineInput } from '@quotation/domain/records/line';
import type { Product } from '@quotation/domain/records/product';
import { boxCount, figureLine, type LineFigures } from '@quotation/domain/totals';
import { readNumber } from '@quotation/domain/typedNumber';
import { isMeasured, readParts } from './readParts';
import type { LineField, TypedLine } from './workingCopy';

type LineMessages = Partial<Record<LineField, string>>;

export interface PricedLine {
  input: LineInput & Quantity;
  figures: LineFigures;
  /** Without the line's discount. */
  listed: LineFigures;
  lineTotal: number;
  boxesToLoad: number;
}

interface LineReading {
  /** Fields whose text cannot be used. */
  wrong: LineMessages;
  /** Fields that are needed and still blank. */
  missing: LineMessages;
  /** Null while a figure is wrong or missing. */
  priced: PricedLine | null;
}

const AMOUNT_KEYS = { qty: 'qty', sqft: 'areaSqft', sqm: 'areaSqm' } as const;

function priceLine(input: LineInput, taxPct: number): PricedLine {
  const figures = checkedFigures(input, taxPct);
  const sold = { ...input, qty: figures.qty, boxes: figures.boxes };
  const listed = input.lineDiscountPct ? figureLine({ ...input, lineDiscountPct: 0 }, taxPct) : figures;
  return { input: sold, figures, listed, lineTotal: plain(figures.lineTotal), boxesToLoad: boxCount([sold]) };
}

function readAnew(line: TypedLine, taxPct: number): LineReading {
  const wrong: LineMessages = {};
  const missing: LineMessages = {};
  const number = (field: LineField, kind: NumberKind, label: string, whenBlank?: string): number | undefined => {
    const reading = readNumber(line[field], kind, label);
    if (!reading.ok) wrong[field] = reading.message;
    else if (reading.value === null && whenBlank) missing[field] = whenBlank;
    return (reading.ok ? reading.value : null) ?? undefined;
  };

  const { entry, amount: _amount, measurements, ...rest } = line;
  const byArea = entry !== 'qty';
  const measured = isMeasured(measurements) ? readParts(measurements) : undefined;
  const obstacle = (byArea && areaObstacle(line)) || (measured && 'problem' in measured && measured.problem);
  if (obstacle) wrong.amount = obstacle;
  const amountLabel = byArea ? 'Area' : 'Quantity';
  const input: LineInput = {
    ...rest,
    room: line.room ?? undefined,
    note: line.note || undefined,
    [AMOUNT_KEYS[entry]]: obstacle
      ? undefined
      : number('amount', 'quantity', amountLabel, `Enter the ${amountLabel.toLowerCase()}`),
    measurements: measured && 'area' in measured ? measured.measurements : undefined,
    wastagePct: byArea ? number('wastagePct', 'percent', 'Wastage') : undefined,
    qtyOverride: byArea ? number('qtyOverride', 'quantity', 'Quantity') : undefined,
    unitPrice: number('unitPrice', 'price', 'Rate', 'Enter the rate') ?? 0,
    lineDiscountPct: number('lineDiscountPct', 'percent', 'Discount'),
    taxPct: number('taxPct', 'percent', 'Tax'),
  };
  const usable = Object.keys({ ...wrong, ...missing }).length === 0;
  if (line.nameSnapshot.trim() === '') missing.nameSnapshot = 'Say what this line is for';
  try {
    return { wrong, missing, priced: usable ? priceLine(input, taxPct) : null };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { wrong: { amount: error.message }, missing, priced: null };
  }
}

const readings = new WeakMap<TypedLine, { taxPct: number; reading: LineReading }>();

/** Kept for as long as the line stays the same object, so that a keystroke prices only its own line. */
export function readLine(line: TypedLine, taxPct: number): LineReading {
  const known = readings.get(line);
  if (known?.taxPct === taxPct) return known.reading;
  const reading = readAnew(line, taxPct);
  readings.set(line, { taxPct, reading });
  return reading;
}

export function differsFromCatalogue(line: TypedLine, product: Product): boolean {
  const rate = readNumber(line.unitPrice, 'price', 'Rate');
  const samePrice = rate.ok && rate.value === product.price;
  return !samePrice || line.unit !== product.unit || !!line.priceIncludesTax !== product.priceIncludesTax;
}
