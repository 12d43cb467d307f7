import Big from 'big.js';
import { boxesSold, quantityOf, type AreaTerms, type Quantity } from './area';
import { divideToMoney, HUNDREDTH, ONE, percentFactor, plain, roundMoney, roundWhole, toMinorUnits, ZERO } from './decimal';
import { invalid } from './errors';
import { LIMITS } from './limits';

export interface PriceTerms extends AreaTerms {
  unitPrice: number;
  lineDiscountPct?: number;
  taxPct?: number;
  priceIncludesTax?: boolean;
}

/** One line, worked out. The editor keeps these, so that a keystroke prices only its own line. */
export interface LineFigures extends Quantity {
  taxRate: number;
  lineTotal: Big;
  /** The line total in hundredths, which add up exactly, and far faster than decimals. */
  minor: number;
  /** The same with its tax, for a line whose price includes it. */
  minorWithTax?: number;
}

export interface FooterTerms {
  discountPct?: number;
  discountAmount?: number | null;
  roundTotal?: boolean;
}

export interface Footer {
  subtotal: number;
  discount: number;
  taxable: number;
  /** By rising rate. */
  taxes: { taxPct: number; amount: number }[];
  roundOff: number;
  total: number;
}

export function figureLine(line: PriceTerms, quotationTaxPct: number): LineFigures {
  const { qty, boxes } = quantityOf(line);
  const taxRate = line.taxPct ?? quotationTaxPct;
  const amount = new Big(qty).times(line.unitPrice).times(percentFactor(-(line.lineDiscountPct ?? 0)));
  const lineTotal = line.priceIncludesTax ? divideToMoney(amount, percentFactor(taxRate)) : roundMoney(amount);
  const minorWithTax = line.priceIncludesTax ? toMinorUnits(roundMoney(amount)) : undefined;
  return { qty, boxes, taxRate, lineTotal, minor: toMinorUnits(lineTotal), minorWithTax };
}

/** The price of one unit before tax, shown beside a tax-inclusive price. */
export function rateBeforeTax(line: PriceTerms, quotationTaxPct: number): number {
  return line.priceIncludesTax
    ? plain(divideToMoney(line.unitPrice, percentFactor(line.taxPct ?? quotationTaxPct)))
    : line.unitPrice;
}

interface Sums {
  subtotal: Big;
  gross: Big;
  byRate: Map<number, Big>;
}

/** Exact up to 90 times the limit of a total. */
function sumLines(lines: readonly LineFigures[]): Sums {
  const minors = new Map<number, { net: number; untaxed: number; taxed: number }>();
  for (const { taxRate, minor, minorWithTax } of lines) {
    const sums = minors.get(taxRate) ?? { net: 0, untaxed: 0, taxed: 0 };
    minors.set(taxRate, sums);
    sums.net += minor;
    if (minorWithTax === undefined) sums.untaxed += minor;
    else sums.taxed += minorWithTax;
  }
  const byRate = new Map<number, Big>();
  let gross = ZERO;
  for (const [rate, { net, untaxed, taxed }] of minors) {
    byRate.set(rate, HUNDREDTH.times(net));
    gross = gross.plus(percentFactor(rate).times(untaxed).plus(taxed).times(HUNDREDTH));
  }
  return { subtotal: [...byRate.values()].reduce((sum, part) => sum.plus(part), ZERO), gross, byRate };
}

/** Applies the quotation's discount. It multiplies first and divides last: a ratio worked out alone loses a paisa. */
function discounter(subtotal: Big, { discountPct = 0, discountAmount }: FooterTerms): (value: Big) => Big {
  if (discountAmount && discountPct) throw invalid('discountAmount', 'Give the discount as a percentage or an amount, not both');
  if (discountAmount && subtotal.lt(discountAmount)) throw invalid('discountAmount', 'The discount is more than the subtotal');
  const [kept, whole] = discountAmount ? [subtotal.minus(discountAmount), subtotal] : [percentFactor(-discountPct), ONE];
  return (value) => divideToMoney(value.times(kept), whole);
}

/** Throws a RuleError for a discount that cannot apply, or a total past the limit. */
export function footerOf(lines: readonly LineFigures[], terms: FooterTerms): Footer {
  const { subtotal, gross, byRate } = sumLines(lines);
  if (roundWhole(gross).gte(LIMITS.total)) throw invalid('lines', 'The total must be under 1,000,000,000,000');
  const discounted = discounter(subtotal, terms);
  const taxable = discounted(subtotal);
  const total = terms.roundTotal ? roundWhole(discounted(gross)) : discounted(gross);
  const taxes = [...byRate]
    .filter(([rate, base]) => rate > 0 && base.gt(0))
    .sort(([a], [b]) => a - b)
    .map(([taxPct, base]) => ({ taxPct, amount: divideToMoney(taxable.times(base).times(taxPct), subtotal.times(100)) }));
  return {
    subtotal: plain(subtotal),
    discount: plain(subtotal.minus(taxable)),
    taxable: plain(taxable),
    taxes: taxes.map(({ taxPct, amount }) => ({ taxPct, amount: plain(amount) })),
    roundOff: plain(taxes.reduce((rest, tax) => rest.minus(tax.amount), total.minus(taxable))),
    total: plain(total),
  };
}

/** The terms that make the total exactly `target`. Throws a RuleError on `finalPrice` if no discount can. */
export function termsForFinalPrice(lines: readonly LineFigures[], target: number): Required<FooterTerms> {
  const { subtotal, gross } = sumLines(lines);
  if (!Number.isInteger(target) || target < 0) throw invalid('finalPrice', 'The final price must be a whole amount');
  if (roundWhole(roundMoney(gross)).lt(target))
    throw invalid('finalPrice', 'The final price is more than the total without a discount');
  const discountAmount = gross.gt(target) ? plain(divideToMoney(subtotal.times(gross.minus(target)), gross)) : 0;
  return { discountPct: 0, discountAmount, roundTotal: true };
}

/** What the customer saves, tax included, through line discounts and the quotation's discount. */
export function savingOf(lines: readonly PriceTerms[], terms: FooterTerms & { taxPct: number }): number {
  const listed = lines.map((line) => figureLine({ ...line, lineDiscountPct: 0 }, terms.taxPct));
  const quoted = lines.map((line) => figureLine(line, terms.taxPct));
  return savingBetween(listed, quoted, terms);
}

/** The same for lines already worked out, without and with their discounts. */
export function savingBetween(listed: readonly LineFigures[], quoted: readonly LineFigures[], terms: FooterTerms): number {
  const { subtotal, gross } = sumLines(quoted);
  return plain(roundMoney(sumLines(listed).gross).minus(discounter(subtotal, terms)(gross)));
}

/** Boxes to load. An opened box counts as one. */
export function boxCount(lines: readonly (AreaTerms & Quantity)[]): number {
  return lines.reduce((count, line) => count + Math.ceil(boxesSold(line) ?? 0), 0);
}
