import { refuseIfAny, RuleError, type FieldErrors } from '@quotation/domain/errors';
import type { QuotationContent } from '@quotation/domain/records/quotation';
import { footerOf, type Footer, type FooterTerms } from '@quotation/domain/totals';
import { readNumber } from '@quotation/domain/typedNumber';
import { readLine, type PricedLine } from './readLine';
import type { WorkingCopy } from './workingCopy';

export interface CopyReading {
  priced: PricedLine[];
  /** Lines that wait for a quantity or a rate. The footer leaves them out. */
  waiting: number;
  wrongLines: number;
  /** On `discount`, or on `lines` for a total past the limit. */
  errors: FieldErrors;
  terms: Required<FooterTerms>;
  /** Null while any figure is wrong. */
  footer: (Footer & { discountPct: number }) | null;
}

function readAnew(copy: WorkingCopy): CopyReading {
  const priced: PricedLine[] = [];
  let wrongLines = 0;
  for (const line of copy.lines) {
    const reading = readLine(line, copy.taxPct);
    if (reading.priced) priced.push(reading.priced);
    else if (Object.keys(reading.wrong).length > 0) wrongLines += 1;
  }
  const discount = readNumber(copy.discount, copy.discountKind, 'Discount');
  const value = discount.ok ? discount.value : null;
  const terms = {
    discountPct: (copy.discountKind === 'percent' && value) || 0,
    discountAmount: (copy.discountKind === 'amount' && value) || null,
    roundTotal: copy.roundTotal,
  };
  const errors: FieldErrors = discount.ok ? {} : { discount: discount.message };
  const reading = { priced, wrongLines, waiting: copy.lines.length - priced.length - wrongLines, errors, terms, footer: null };
  if (!discount.ok || wrongLines > 0) return reading;
  try {
    const figures = priced.map((line) => line.figures);
    return { ...reading, footer: { ...footerOf(figures, terms), discountPct: terms.discountPct } };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { ...reading, errors: { [error.field === 'lines' ? 'lines' : 'discount']: error.message } };
  }
}

const readings = new WeakMap<WorkingCopy, CopyReading>();

export function readCopy(copy: WorkingCopy): CopyReading {
  const reading = readings.get(copy) ?? readAnew(copy);
  readings.set(copy, reading);
  return reading;
}

/** Throws a RuleError with every field at fault, the given ones first. A line's fields are named `<its id>.<field>`. */
export function contentOfCopy(copy: WorkingCopy, given: FieldErrors = {}): QuotationContent {
  const { priced, terms, errors } = readCopy(copy);
  const faults = { ...given };
  for (const line of copy.lines) {
    const { wrong, missing } = readLine(line, copy.taxPct);
    for (const [field, message] of Object.entries({ ...wrong, ...missing })) faults[`${line.id}.${field}`] = message;
  }
  refuseIfAny({ ...faults, ...errors, ...(copy.validUntil ? {} : { validUntil: 'Choose the validity date' }) });
  const { customerId, taxPct, notes, validUntil } = copy;
  return { customerId, taxPct, ...terms, notes: notes || null, validUntil: validUntil!, lines: priced.map((line) => line.input) };
}

const FIELD_NAMES: Record<string, string> = {
  qty: 'amount',
  areaSqft: 'amount',
  areaSqm: 'amount',
  measurements: 'amount',
  discountPct: 'discount',
  discountAmount: 'discount',
};

/** Turns a path into the stored quotation, such as `lines.3.areaSqft`, into the editor's name for that field. */
export function editorField(path: string, copy: WorkingCopy): string {
  const [, index, field = path] = /^lines\.(\d+)\.(\w+)/.exec(path) ?? [];
  const name = FIELD_NAMES[field] ?? field;
  return index === undefined ? name : `${copy.lines[Number(index)]?.id}.${name}`;
}
