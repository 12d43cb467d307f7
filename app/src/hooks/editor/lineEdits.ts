import { typedText } from '@quotation/domain/typedNumber';
import { isMeasured, readParts } from '@/services/editor/readParts';
import type { LineField, TypedLine, TypedMeasurements } from '@/services/editor/workingCopy';

export type LineChanges = Partial<Pick<TypedLine, LineField | 'entry' | 'unit' | 'photoPath' | 'priceIncludesTax'>>;

function differs(line: TypedLine, changes: LineChanges, fields: readonly (keyof LineChanges)[]): boolean {
  return fields.some((field) => field in changes && changes[field] !== line[field]);
}

/** An area typed by hand is no longer the measured one. */
export function dropsMeasurements(line: TypedLine, changes: LineChanges): boolean {
  return isMeasured(line.measurements) && differs(line, changes, ['amount', 'entry']);
}

export function changedLine(line: TypedLine, changes: LineChanges): TypedLine {
  if (!differs(line, changes, Object.keys(changes) as (keyof LineChanges)[])) return line;
  return {
    ...line,
    ...(differs(line, changes, ['amount', 'entry', 'wastagePct', 'unit']) && { qtyOverride: '' }),
    ...(dropsMeasurements(line, changes) && { measurements: undefined }),
    ...changes,
  };
}

/** Until a length is typed, the line keeps the area that it had. */
export function measuredLine(line: TypedLine, measurements: TypedMeasurements): TypedLine {
  if (!isMeasured(measurements) && !isMeasured(line.measurements)) return { ...line, measurements };
  const reading = readParts(measurements);
  const amount = typedText('area' in reading ? reading.area : null);
  return { ...changedLine(line, { amount, entry: measurements.unit === 'm' ? 'sqm' : 'sqft' }), measurements };
}
