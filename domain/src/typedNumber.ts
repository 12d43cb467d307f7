import { plainCharacters } from './digits';
import { numberProblem, ruleFor, tooPrecise, type NumberKind } from './numberRules';

/** A blank field reads as `null`. */
export type Reading<T> = { ok: true; value: T | null } | { ok: false; message: string };

const CURRENCY_MARKS = /^(?:[₹₨$€£]|rs\.?|inr)\s*|\s*(?:\/[-=]|[₹€]|rs\.?)$/gi;
const PLAIN = /^(?:\d+\.?\d*|\.\d+)$/;
const GROUPED = /^(?:[1-9]\d{0,2}(?:[,\s]\d{3})+|[1-9]\d?(?:[,\s]\d{2})+[,\s]\d{3})(?:\.\d*)?$/;
const DECIMAL_COMMA = /^(?:\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+),\d*$/;

/** The digits and point of a typed decimal, or null if any of the text is something else. */
export function decimalText(text: string): string | null {
  if (PLAIN.test(text)) return text;
  if (GROUPED.test(text)) return text.replace(/[,\s]/g, '');
  if (text !== ',' && DECIMAL_COMMA.test(text)) return text.replace(/[.\s]/g, '').replace(',', '.');
  return null;
}

/** A sign of the wrong kind stays, and is refused: `10%` in an amount field is not ten rupees. */
function withoutSign(text: string, kind: NumberKind): string {
  const { sign } = ruleFor(kind);
  if (sign === 'currency') return text.replace(CURRENCY_MARKS, '');
  return sign === 'percent' ? text.replace(/\s*%$/, '') : text;
}

export function readNumber(typed: string, kind: NumberKind, label: string): Reading<number> {
  const text = plainCharacters(typed).trim();
  if (text === '') return { ok: true, value: null };
  const bare = withoutSign(text, kind);
  const digits = decimalText(bare.replace(/^[-−]\s*/, ''));
  if (digits === null) return { ok: false, message: `${label} is not a number` };
  if (/^[-−]/.test(bare)) return { ok: false, message: `${label} ${ruleFor(kind).outOfRange}` };
  const decimals = digits.split('.')[1] ?? '';
  if (/[1-9]/.test(decimals.slice(ruleFor(kind).decimals))) return { ok: false, message: tooPrecise(kind, label) };
  const value = Number(digits);
  const message = numberProblem(value, kind, label);
  return message ? { ok: false, message } : { ok: true, value };
}

/** The text that a field starts with for a stored number. */
export function typedText(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : String(value);
}
