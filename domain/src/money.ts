import { unitName, type Unit } from './units';

const SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };
const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;

// Intl is not used: on phones its Indian grouping depends on the OS.
function grouped(digits: string, indian: boolean): string {
  const [whole = '', fraction] = digits.split('.');
  return whole.replace(indian ? LAKHS : THOUSANDS, ',') + (fraction ? `.${fraction}` : '');
}

export function currencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}

/** `12,34,567.50`, for columns whose heading names the currency. */
export function showFigure(amount: number, currency: string): string {
  return (amount < 0 ? '−' : '') + grouped(Math.abs(amount).toFixed(2), currency === 'INR');
}

/** `₹12,34,567.50` */
export function showMoney(amount: number, currency: string): string {
  return (amount < 0 ? '−' : '') + (SYMBOLS[currency] ?? `${currency}\u00A0`) + showFigure(Math.abs(amount), currency);
}

/** `₹58.00 / sq ft` */
export function showRate(price: number, unit: Unit, currency: string): string {
  return `${showMoney(price, currency)} / ${unitName(unit)}`;
}

/** A quantity, area or percentage, without trailing zeros. */
export function showNumber(value: number): string {
  return grouped(String(Number(value.toFixed(4))), false);
}

/** `23 boxes` */
export function showQuantity(qty: number, unit: Unit): string {
  return `${showNumber(qty)} ${unitName(unit, qty)}`;
}
