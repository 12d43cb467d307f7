import { measuredArea, readLength, type LengthUnit, type MeasuredPart, type Measurements } from '@quotation/domain/measure';
import { readNumber } from '@quotation/domain/typedNumber';
import type { TypedMeasurements, TypedPart } from './workingCopy';

interface PartReading {
  errors: Partial<Record<'length' | 'width' | 'count', string>>;
  /** Null until it is whole and right. */
  part: MeasuredPart | null;
}

function isBlankPart({ length, width }: TypedPart): boolean {
  return length.trim() === '' && width.trim() === '';
}

export function readPart(typed: TypedPart, unit: LengthUnit): PartReading {
  const length = readLength(typed.length, unit, 'Length');
  const width = readLength(typed.width, unit, 'Width');
  const count = readNumber(typed.count, 'count', 'Count');
  const whole = length.ok && length.value && width.ok && width.value && count.ok;
  return {
    errors: {
      length: length.ok ? undefined : length.message,
      width: width.ok ? undefined : width.message,
      count: count.ok ? undefined : count.message,
    },
    part: whole ? { ...typed, count: count.value ?? 1 } : null,
  };
}

/** Rows left blank are passed over. */
export function readParts({
  unit,
  parts,
}: TypedMeasurements): { measurements: Measurements; area: number } | { problem: string } {
  const read = parts.filter((part) => !isBlankPart(part)).map((part) => readPart(part, unit).part);
  const measurements = { unit, parts: read.filter((part) => part !== null) };
  const area = read.includes(null) ? null : measuredArea(measurements);
  if (area === null) return { problem: 'Finish the measurements' };
  return area > 0 ? { measurements, area } : { problem: 'The doors and windows leave no area' };
}

export function isMeasured(measurements: TypedMeasurements | undefined): measurements is TypedMeasurements {
  return !!measurements && !measurements.parts.every(isBlankPart);
}
