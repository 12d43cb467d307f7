import { areaObstacle } from '@quotation/domain/area';
import { snapshotOf, type LineInput } from '@quotation/domain/records/line';
import type { Product } from '@quotation/domain/records/product';
import { typedText } from '@quotation/domain/typedNumber';
import type { EntryUnit, TypedLine } from './workingCopy';

function entryOf(line: LineInput): EntryUnit {
  if (line.areaSqm !== undefined) return 'sqm';
  return line.areaSqft === undefined ? 'qty' : 'sqft';
}

export function typedLine(line: LineInput, id: string): TypedLine {
  const { photoPath, sku, brand, size, finish, unit, coverageSqftPerBox, piecesPerBox, priceIncludesTax, measurements } = line;
  return {
    ...{ photoPath, sku, brand, size, finish, unit, coverageSqftPerBox, piecesPerBox, priceIncludesTax },
    id,
    productId: line.productId ?? null,
    room: line.room ?? null,
    nameSnapshot: line.nameSnapshot,
    entry: entryOf(line),
    amount: typedText(line.areaSqm ?? line.areaSqft ?? line.qty),
    measurements: measurements && {
      unit: measurements.unit,
      parts: measurements.parts.map((part) => ({ ...part, count: typedText(part.count) })),
    },
    wastagePct: typedText(line.wastagePct || null),
    qtyOverride: typedText(line.qtyOverride),
    unitPrice: typedText(line.unitPrice),
    lineDiscountPct: typedText(line.lineDiscountPct || null),
    taxPct: typedText(line.taxPct),
    note: line.note ?? '',
  };
}

/** A tile waits for its area, since a guess of one box could be sent unnoticed. Anything else starts at one. */
export function productLine(product: Product, id: string, wastagePct: number, areaUnit: EntryUnit): TypedLine {
  const line = typedLine({ ...snapshotOf(product), wastagePct }, id);
  return areaObstacle(product) ? { ...line, amount: '1' } : { ...line, entry: areaUnit };
}

export function customLine(name: string, id: string): TypedLine {
  return { ...typedLine({ nameSnapshot: name, unit: 'piece', unitPrice: 0, qty: 1 }, id), unitPrice: '' };
}

/** The area stays. A quantity stays only while it counts the same thing. */
export function withProduct(line: TypedLine, product: Product): TypedLine {
  const { id, room, entry, measurements, wastagePct, lineDiscountPct, note } = line;
  const amount = entry === 'qty' && line.unit !== product.unit ? '' : line.amount;
  return { ...typedLine(snapshotOf(product), id), room, entry, amount, measurements, wastagePct, lineDiscountPct, note };
}

export function withCataloguePrice(line: TypedLine, product: Product): TypedLine {
  if (line.unit !== product.unit) return withProduct(line, product);
  return { ...line, unitPrice: typedText(product.price), priceIncludesTax: product.priceIncludesTax || undefined };
}
