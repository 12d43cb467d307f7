import { areaInSqft, areaObstacle, hasArea } from '../area';
import { plain } from '../decimal';
import { invalid } from '../errors';
import type { Measurements } from '../measure';
import { numberProblem } from '../numberRules';
import { figureLine, type LineFigures, type PriceTerms } from '../totals';
import type { Product } from './product';

/** A line as it is entered. A field with nothing to say is left out. */
export interface LineInput extends PriceTerms {
  id?: string;
  /** Null for a custom line, such as transport. */
  productId?: string | null;
  nameSnapshot: string;
  photoPath?: string;
  sku?: string;
  brand?: string;
  size?: string;
  finish?: string;
  coverageSqftPerBox?: number;
  piecesPerBox?: number;
  room?: string;
  measurements?: Measurements;
  note?: string;
}

export interface QuoteLine extends LineInput {
  id: string;
  productId: string | null;
  lineDiscountPct: number;
  qty: number;
  boxes?: number;
  lineTotal: number;
}

/** What a line copies from the catalogue, so that later changes there leave it alone. */
export function snapshotOf(product: Product): LineInput {
  return {
    productId: product.id,
    nameSnapshot: product.name,
    photoPath: product.photoPaths[0],
    sku: product.sku,
    brand: product.brand ?? undefined,
    size: product.size ?? undefined,
    finish: product.finish ?? undefined,
    unit: product.unit,
    unitPrice: product.price,
    coverageSqftPerBox: product.coverageSqftPerBox ?? undefined,
    piecesPerBox: product.piecesPerBox ?? undefined,
    taxPct: product.taxPct ?? undefined,
    priceIncludesTax: product.priceIncludesTax || undefined,
  };
}

function amountField(line: PriceTerms): 'qty' | 'areaSqft' | 'areaSqm' {
  if (!hasArea(line)) return 'qty';
  return line.areaSqm === undefined ? 'areaSqft' : 'areaSqm';
}

function amountProblem(line: PriceTerms): string | null {
  const field = amountField(line);
  const amount = line[field];
  if (amount === undefined) return 'Enter a quantity or an area';
  return field === 'qty'
    ? numberProblem(amount, 'quantity', 'Quantity')
    : (areaObstacle(line) ?? numberProblem(amount, 'quantity', 'Area'));
}

/** Throws a RuleError, its field under `path`, when the quantity or area is missing or cannot be used. */
export function checkedFigures(line: PriceTerms, taxPct: number, path: string = ''): LineFigures {
  const entered = amountProblem(line);
  if (entered) throw invalid(path + amountField(line), entered);
  const figures = figureLine(line, taxPct);
  const derived = numberProblem(figures.qty, 'quantity', 'The quantity for this area');
  if (derived) throw invalid(path + amountField(line), derived);
  return figures;
}

/** The stored form. Its keys have one order, so that equal lines are equal as JSON. */
export function quoteLine(line: LineInput, id: string, figures: LineFigures): QuoteLine {
  const byArea = hasArea(line);
  return {
    id,
    productId: line.productId ?? null,
    nameSnapshot: line.nameSnapshot,
    photoPath: line.photoPath,
    sku: line.sku,
    brand: line.brand,
    size: line.size,
    finish: line.finish,
    room: line.room,
    note: line.note,
    unit: line.unit,
    unitPrice: line.unitPrice,
    coverageSqftPerBox: line.coverageSqftPerBox,
    piecesPerBox: line.piecesPerBox,
    areaSqft: line.areaSqm === undefined ? line.areaSqft : plain(areaInSqft(line)),
    areaSqm: line.areaSqm,
    measurements: byArea ? line.measurements : undefined,
    wastagePct: byArea ? line.wastagePct || undefined : undefined,
    qtyOverride: byArea ? line.qtyOverride : undefined,
    lineDiscountPct: line.lineDiscountPct ?? 0,
    taxPct: line.taxPct,
    priceIncludesTax: line.priceIncludesTax || undefined,
    qty: figures.qty,
    boxes: figures.boxes,
    lineTotal: plain(figures.lineTotal),
  };
}
