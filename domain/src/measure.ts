import Big from 'big.js';
import { divideToQuantity, plain, ZERO } from './decimal';
import { plainCharacters } from './digits';
import { decimalText, type Reading } from './typedNumber';

export type LengthUnit = 'ft' | 'm';

/** A floor or wall, or with `deduct` a door or window. Lengths stay as typed, since 12'8" has no exact decimal. */
export interface MeasuredPart {
  label?: string;
  length: string;
  width: string;
  count: number;
  deduct: boolean;
}

export interface Measurements {
  unit: LengthUnit;
  parts: MeasuredPart[];
}

const FEET_AND_INCHES = /^(?:([\d.,]+)\s*(?:'|ft\.?|feet|foot)[\s-]*)?(?:([\d.,]+)\s*("|in\.?|inch(?:es)?)?)?$/i;
const METRIC = /^([\d.,]+)\s*(mm|cm|m|mtrs?|met(?:re|er)s?)?$/i;
const CENTIMETRES_IN: Record<string, number> = { mm: 0.1, cm: 1 };
/** Lengths are worked in inches or centimetres, and divided once at the end. */
const SMALL_UNITS: Record<LengthUnit, number> = { ft: 12, m: 100 };
const EXAMPLES: Record<LengthUnit, string> = { ft: `12.5 or 12'6"`, m: '3.6 or 360 cm' };

function decimal(text: string | undefined): Big | null {
  const digits = decimalText(text ?? '0');
  return digits === null ? null : new Big(digits);
}

function inchesOf(text: string): Big | null {
  const match = FEET_AND_INCHES.exec(text);
  if (!match) return null;
  const [, feetText, lastText, inchMark] = match;
  const feet = decimal(feetText);
  const last = decimal(lastText);
  if (!feet || !last) return null;
  return feetText === undefined && !inchMark ? last.times(12) : feet.times(12).plus(last);
}

function centimetresOf(text: string): Big | null {
  const match = METRIC.exec(text);
  if (!match) return null;
  const perUnit = CENTIMETRES_IN[match[2]?.toLowerCase() ?? ''] ?? 100;
  // No wall is 3,600 metres long: in metres a comma is the decimal point.
  return decimal(perUnit === 100 ? match[1]?.replace(',', '.') : match[1])?.times(perUnit) ?? null;
}

/** The length in inches (for feet) or centimetres (for metres). */
export function readLength(typed: string, unit: LengthUnit, label: string): Reading<Big> {
  const text = plainCharacters(typed).trim();
  if (text === '') return { ok: true, value: null };
  const value = unit === 'ft' ? inchesOf(text) : centimetresOf(text);
  if (!value) return { ok: false, message: `${label} should look like ${EXAMPLES[unit]}` };
  return value.gt(0) ? { ok: true, value } : { ok: false, message: `${label} must be above 0` };
}

/** Floors and walls less openings, in sq ft or sq m. Null while any length is blank or unreadable. */
export function measuredArea({ unit, parts }: Measurements): number | null {
  let sum = ZERO;
  for (const part of parts) {
    const length = readLength(part.length, unit, 'Length');
    const width = readLength(part.width, unit, 'Width');
    if (!length.ok || !width.ok || !length.value || !width.value) return null;
    sum = sum.plus(length.value.times(width.value).times(part.deduct ? -part.count : part.count));
  }
  return plain(divideToQuantity(sum, SMALL_UNITS[unit] ** 2));
}
